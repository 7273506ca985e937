import { TILE_SIZE_POINTS } from '@/services/geo/mercator';
import {
  encodeTileIndex,
  formatTileKey,
  getIndexByteCount,
  type TileAddress,
} from '@/services/tiles/tileArchive';
import type { BundledArchive } from '@/services/tiles/TileServices';
import type { Viewport } from '@/services/tiles/viewportCamera';
import type { FakeTileStorage } from '../fakes/fakeTileStorage';

export const TEST_IMAGE_BYTE_COUNT = 100;

/** Returns bytes that identify the tile, in place of a PNG. */
export function createTestImage(key: string): Uint8Array {
  return Uint8Array.from(key.padEnd(TEST_IMAGE_BYTE_COUNT), (character) => character.charCodeAt(0));
}

/** Adds an archive of every tile from zoom 0 to `maxZoom` to the assets of `storage`. */
export function addTestArchive(
  storage: FakeTileStorage,
  maxZoom: number,
  contentHash = 'v1',
): BundledArchive {
  const tiles: TileAddress[] = [];
  for (let z = 0; z <= maxZoom; z++) {
    for (let index = 0; index < 4 ** z; index++)
      tiles.push({ z, x: index >> z, y: index % 2 ** z });
  }
  const entries = tiles.map((tile, index) => ({
    ...tile,
    offset: getIndexByteCount(tiles.length) + index * TEST_IMAGE_BYTE_COUNT,
    length: TEST_IMAGE_BYTE_COUNT,
  }));
  const images = tiles.map(formatTileKey).map(createTestImage);
  const assetId = storage.archiveBytes.size;
  storage.archiveBytes.set(
    assetId,
    new Uint8Array(Buffer.concat([encodeTileIndex(entries), ...images])),
  );
  return {
    assetId,
    manifest: {
      contentHash,
      minZoom: 0,
      maxZoom,
      bounds: { minX: 0, minY: 0, maxX: 1, maxY: 1 },
      tileCount: tiles.length,
      extractedByteCount: tiles.length * TEST_IMAGE_BYTE_COUNT,
    },
  };
}

/** Returns the viewport that shows exactly one tile. */
export function createTileViewport({ z, x, y }: TileAddress): Viewport {
  return {
    camera: { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z, zoom: z },
    size: { width: TILE_SIZE_POINTS, height: TILE_SIZE_POINTS },
  };
}

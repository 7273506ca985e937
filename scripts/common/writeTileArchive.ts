import { createHash } from 'node:crypto';

import type { WorldBounds } from '@/services/geo/mercator';
import {
  encodeTileIndex,
  formatTileKey,
  getIndexByteCount,
  type TileAddress,
  type TileManifest,
} from '@/services/tiles/tileArchive';
import { computeSum } from '@/utils/computeSum';

import { assertUnique } from './assertUnique';
import { writeOutputFiles } from './writeOutputFiles';

export interface RenderedTile extends TileAddress {
  image: Uint8Array;
}

export interface TilePyramid {
  /** Within one zoom, the app extracts tiles in this order. */
  tiles: readonly RenderedTile[];
  bounds: WorldBounds;
}

const CONTENT_HASH_LENGTH = 16;

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function encodeArchive(tiles: readonly RenderedTile[]): Buffer {
  const offsetsByImageHash = new Map<string, number>();
  const distinctImages: Uint8Array[] = [];
  let nextOffset = getIndexByteCount(tiles.length);
  const entries = tiles.map(({ z, x, y, image }) => {
    const imageHash = hashBytes(image);
    let offset = offsetsByImageHash.get(imageHash);
    if (offset === undefined) {
      offset = nextOffset;
      nextOffset += image.length;
      offsetsByImageHash.set(imageHash, offset);
      distinctImages.push(image);
    }
    return { z, x, y, offset, length: image.length };
  });
  return Buffer.concat([encodeTileIndex(entries), ...distinctImages]);
}

/** Writes `<archiveName>.tiles` and its manifest, `<archiveName>.json`. */
export function writeTileArchive(
  outputDirectory: string,
  archiveName: string,
  { tiles, bounds }: TilePyramid,
): TileManifest {
  if (tiles.length === 0) throw new Error('tile count must be at least 1, received 0');
  assertUnique(tiles.map(formatTileKey), 'tile');
  const sortedTiles = [...tiles].sort((first, second) => first.z - second.z);
  const archive = encodeArchive(sortedTiles);
  const manifest: TileManifest = {
    contentHash: hashBytes(archive).slice(0, CONTENT_HASH_LENGTH),
    minZoom: sortedTiles[0].z,
    maxZoom: sortedTiles[sortedTiles.length - 1].z,
    bounds,
    tileCount: tiles.length,
    extractedByteCount: computeSum(tiles.map((tile) => tile.image.length)),
  };
  writeOutputFiles(outputDirectory, {
    [`${archiveName}.tiles`]: archive,
    [`${archiveName}.json`]: `${JSON.stringify(manifest, null, 2)}\n`,
  });
  return manifest;
}

/** Decides which tiles the archive holds, and in which order. */
import type { Coordinate } from '@/models/geo';
import { createCenteredBounds, padBounds, type Bounds } from '@/services/geo/bounds';
import { PARIS_CENTER } from '@/services/geo/distance';
import { projectCoordinate } from '@/services/geo/mercator';
import { computeDistance } from '@/services/geo/points';
import { formatTileKey, type TileAddress } from '@/services/tiles/tileArchive';

import type { VectorSource } from './VectorSource';

/** The surroundings of `focusAreas` and `sights` get every zoom, even where the source stops. */
export interface CoverageInputs {
  source: VectorSource;
  focusAreas: readonly Bounds[];
  sights: readonly Coordinate[];
}

/** The highest zoom at which the source covers the whole region. */
export const MAX_REGION_ZOOM = 12;

/** Half a phone's height, so that a camera at the edge of the region shows land all round. */
const BORDER_TILE_COUNT = 2;

export function getParentTile({ z, x, y }: TileAddress): TileAddress {
  return { z: z - 1, x: x >> 1, y: y >> 1 };
}

/** Adds a margin of one tile, because a terminus (Dreux) lies just outside the source. */
export function getCameraBounds(regionBox: Bounds): Bounds {
  return padBounds(regionBox, 2 ** -MAX_REGION_ZOOM);
}

export function listTilesInBounds(box: Bounds, z: number): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let x = Math.floor(box.minX * 2 ** z); x < box.maxX * 2 ** z; x += 1) {
    for (let y = Math.floor(box.minY * 2 ** z); y < box.maxY * 2 ** z; y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function isTileInAreas(address: TileAddress, areas: readonly Bounds[]): boolean {
  return areas
    .flatMap((area) => listTilesInBounds(area, address.z))
    .some(({ x, y }) => x === address.x && y === address.y);
}

function computeDistanceToCenter({ z, x, y }: TileAddress): number {
  const tileCenter = { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z };
  return computeDistance(tileCenter, projectCoordinate(PARIS_CENTER));
}

/** Lists the tiles to render at `zoom`, central Paris first. */
export function listOutputTiles(
  zoom: number,
  { source, focusAreas, sights }: CoverageInputs,
): TileAddress[] {
  const tileSize = 2 ** -zoom;
  const addedAreas = [
    ...focusAreas.map((area) => padBounds(area, tileSize)),
    ...sights.map((sight) => createCenteredBounds(projectCoordinate(sight), tileSize)),
  ];
  const tiles =
    zoom <= MAX_REGION_ZOOM
      ? listTilesInBounds(padBounds(source.bounds, BORDER_TILE_COUNT * tileSize), zoom)
      : [...source.listTiles(zoom), ...addedAreas.flatMap((area) => listTilesInBounds(area, zoom))];
  return [...new Map(tiles.map((tile) => [formatTileKey(tile), tile])).values()].sort(
    (first, second) => computeDistanceToCenter(first) - computeDistanceToCenter(second),
  );
}

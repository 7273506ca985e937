/** Decides which tiles the archive holds, and in which order. */
import type { Coordinate } from '@/models/geo';
import { PARIS_CENTER } from '@/services/geo/distance';
import { projectCoordinate } from '@/services/geo/mercator';
import { formatTileKey, type TileAddress } from '@/services/tiles/tileArchive';

import { computeDistance, createCenteredBox, padBox, type Box } from './geometry';
import type { VectorSource } from './VectorSource';

/** The surroundings of `focusAreas` and `sights` get every zoom, even where the source stops. */
export interface CoverageInputs {
  source: VectorSource;
  focusAreas: readonly Box[];
  sights: readonly Coordinate[];
}

/** The highest zoom at which the source covers the whole region. */
export const MAX_REGION_ZOOM = 12;

/** Half a phone's height, so that a camera at the edge of the region shows land all round. */
const BORDER_TILE_COUNT = 2;

export function getTileBox({ z, x, y }: TileAddress): Box {
  const size = 2 ** -z;
  return { minX: x * size, minY: y * size, maxX: (x + 1) * size, maxY: (y + 1) * size };
}

export function getParentTile({ z, x, y }: TileAddress): TileAddress {
  return { z: z - 1, x: x >> 1, y: y >> 1 };
}

/** Adds a margin of one tile, because a terminus (Dreux) lies just outside the source. */
export function getCameraBounds(regionBox: Box): Box {
  return padBox(regionBox, 2 ** -MAX_REGION_ZOOM);
}

export function listTilesInBox(box: Box, z: number): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let x = Math.floor(box.minX * 2 ** z); x < box.maxX * 2 ** z; x += 1) {
    for (let y = Math.floor(box.minY * 2 ** z); y < box.maxY * 2 ** z; y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function isTileInAreas(address: TileAddress, areas: readonly Box[]): boolean {
  return areas
    .flatMap((area) => listTilesInBox(area, address.z))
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
    ...focusAreas.map((area) => padBox(area, tileSize)),
    ...sights.map((sight) => createCenteredBox(projectCoordinate(sight), tileSize)),
  ];
  const tiles =
    zoom <= MAX_REGION_ZOOM
      ? listTilesInBox(padBox(source.bounds, BORDER_TILE_COUNT * tileSize), zoom)
      : [...source.listTiles(zoom), ...addedAreas.flatMap((area) => listTilesInBox(area, zoom))];
  return [...new Map(tiles.map((tile) => [formatTileKey(tile), tile])).values()].sort(
    (first, second) => computeDistanceToCenter(first) - computeDistanceToCenter(second),
  );
}

import { getWorldSize, TILE_SIZE_POINTS } from '@/services/geo/mercator';
import { scalePoint, type Point } from '@/services/geo/points';
import { getTileBounds } from '@/services/tiles/visibleTiles';

import type { Feature, VectorSource } from '../../../scripts/tiles/VectorSource';

export const ZOOM = 14;
export const WEST_TILE = { z: ZOOM, x: 8298, y: 5636 };
export const EAST_TILE = { ...WEST_TILE, x: WEST_TILE.x + 1 };
export const ORIGIN = scalePoint(WEST_TILE, TILE_SIZE_POINTS);

/** Points from the top left corner of WEST_TILE. */
export type Position = [x: number, y: number];

export function toWorldPoint([x, y]: Position): Point {
  return scalePoint({ x: ORIGIN.x + x, y: ORIGIN.y + y }, 1 / getWorldSize(ZOOM));
}

export function createWay(
  name: string,
  positions: Position[],
  overrides: Partial<Feature> = {},
): Feature {
  const parts = [positions.map(toWorldPoint)];
  const flags = { isPolygon: false, isTunnel: false, isAuxiliary: false };
  return { name, parts, className: 'minor', subclassName: '', ...flags, ...overrides };
}

export function createSquare(className: string, [x, y]: Position, side: number): Feature {
  const ring: Position[] = [
    [x, y],
    [x + side, y],
    [x + side, y + side],
    [x, y + side],
    [x, y],
  ];
  return createWay('', ring, { className, isPolygon: true });
}

/** Two adjacent tiles that each repeat every feature, as real tiles do near their edges. */
export function createSource(featuresByLayer: Record<string, Feature[]>): VectorSource {
  return {
    bounds: getTileBounds(WEST_TILE),
    listTiles: (zoom) => (zoom === ZOOM ? [WEST_TILE, EAST_TILE] : []),
    readFeatures: (_, layerName) => featuresByLayer[layerName] ?? [],
  };
}

import type { Coordinate } from '@/models/geo';
import type { Bounds } from './bounds';
import type { Point } from './points';

/** A position as a fraction of the zoom 0 tile: x grows from 0 to 1 eastward, y southward. */
export type WorldPoint = Point;

/** A rectangle in WorldPoint units. */
export type WorldBounds = Bounds;

/** The width of a tile on screen at its own zoom, in points. */
export const TILE_SIZE_POINTS = 256;

/** The length of one WorldPoint unit at the latitude of Paris. */
export const METERS_PER_WORLD_UNIT = 26_370_000;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Applies the Web Mercator projection (EPSG:3857). */
export function projectCoordinate({ lat, lon }: Coordinate): WorldPoint {
  return {
    x: 0.5 + lon / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

/** Returns the number of screen points per WorldPoint unit. `zoom` may be fractional. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE_POINTS * 2 ** zoom;
}

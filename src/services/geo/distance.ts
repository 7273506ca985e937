import type { Coordinate } from '@/models/geo';

/** Kilometre zero, in front of Notre-Dame. */
export const PARIS_CENTER: Coordinate = { lat: 48.8534, lon: 2.3488 };

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WALK_METERS_PER_MINUTE = 80;

/** Haversine distance. */
export function computeDistanceMeters(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Whole minutes, rounded up. */
export function computeWalkMinutes(distanceMeters: number): number {
  return Math.ceil(distanceMeters / WALK_METERS_PER_MINUTE);
}

import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';

import { computeTurnDegrees, measurePolyline, subdividePolyline } from './polyline';

const MAX_TURN_DEGREES = 75;
const MIN_LOOP_LENGTH_METERS = 300;
const MAX_LOOP_GAP_METERS = 50;

/** Skips each stretch that comes back to where it started. */
function cutLoops(points: Coordinate[]): Coordinate[] {
  const distancesMeters = measurePolyline(points);
  const keptPoints: Coordinate[] = [];
  for (let index = 0; index < points.length;) {
    keptPoints.push(points[index]);
    const returnIndex = points.findLastIndex(
      (point, laterIndex) =>
        distancesMeters[laterIndex] - distancesMeters[index] >= MIN_LOOP_LENGTH_METERS &&
        computeDistanceMeters(points[index], point) <= MAX_LOOP_GAP_METERS,
    );
    index = Math.max(index + 1, returnIndex);
  }
  return keptPoints;
}

/** Drops each point that makes a turn too sharp for a train. */
function cutSharpTurns(polyline: Coordinate[]): Coordinate[] {
  const points: Coordinate[] = [];
  for (const point of polyline) {
    while (
      points.length >= 2 &&
      computeTurnDegrees(points.at(-2)!, points.at(-1)!, point) > MAX_TURN_DEGREES
    ) {
      points.pop();
    }
    points.push(point);
  }
  return points;
}

/** Removes the detours, some kilometers long, by which the feed's shapes reach a crossover. */
export function removeDetours(polyline: Coordinate[]): Coordinate[] {
  return cutSharpTurns(cutLoops(subdividePolyline(polyline, MAX_LOOP_GAP_METERS)));
}

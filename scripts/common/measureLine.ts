import { computeDistance, interpolatePoint, type Point } from '@/services/geo/points';
import { findFirstIndex } from '@/utils/findFirstIndex';

export interface MeasuredLine {
  length: number;
  /** Extends the first or last segment for a `distance` outside 0-`length`. */
  getPointAt(distance: number): Point;
}

/** `points` has at least two entries, and no two consecutive ones are equal. */
export function measureLine(points: readonly Point[]): MeasuredLine {
  const distances = [0];
  for (let index = 1; index < points.length; index += 1) {
    distances.push(distances[index - 1] + computeDistance(points[index - 1], points[index]));
  }
  return {
    length: distances[points.length - 1],
    getPointAt(distance) {
      const end = findFirstIndex(1, points.length - 1, (index) => distances[index] >= distance);
      const fraction = (distance - distances[end - 1]) / (distances[end] - distances[end - 1]);
      return interpolatePoint(points[end - 1], points[end], fraction);
    },
  };
}

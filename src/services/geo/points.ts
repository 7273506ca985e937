/** Planar geometry in any unit: world units, screen points or the diagram's page units. */

export interface Point {
  x: number;
  y: number;
}

export type Segment = [start: Point, end: Point];

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

/** Extrapolates when `fraction` is outside 0-1. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns where the segment is nearest to `target`: 0 at its start, 1 at its end. */
export function findNearestFraction([start, end]: Segment, target: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY));
}

export function findNearestPoint(segment: Segment, target: Point): Point {
  return interpolatePoint(segment[0], segment[1], findNearestFraction(segment, target));
}

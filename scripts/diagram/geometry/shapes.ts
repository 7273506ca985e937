import type { PagePoint, RoundedShape } from '@/models/diagram';
import {
  computeCrossProduct,
  listShapeEdges,
  measureShapeDistance,
} from '@/services/diagram/shapeGeometry';
import { computeBounds, getBoundsCenter, padBounds, type Bounds } from '@/services/geo/bounds';
import { computeDistance, type Segment } from '@/services/geo/points';

/** `angle` is in degrees, clockwise from the x axis. */
export function offsetPoint({ x, y }: PagePoint, angle: number, distance: number): PagePoint {
  const radians = (angle * Math.PI) / 180;
  return { x: x + Math.cos(radians) * distance, y: y + Math.sin(radians) * distance };
}

export function computeAngle(from: PagePoint, to: PagePoint): number {
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

export function getShapeBounds({ points, radius }: RoundedShape): Bounds {
  return padBounds(computeBounds(points), radius);
}

export function getShapeCenter({ points }: RoundedShape): PagePoint {
  return getBoundsCenter(computeBounds(points));
}

/** Returns the rectangle with rounded corners whose midline runs from `start` to `end`. */
export function createRectangle(start: PagePoint, end: PagePoint, height: number): RoundedShape {
  const angle = computeAngle(start, end);
  const radius = Math.min(height, computeDistance(start, end)) / 4;
  const left = offsetPoint(start, angle, radius);
  const right = offsetPoint(end, angle, -radius);
  const offset = height / 2 - radius;
  const points = [
    offsetPoint(left, angle - 90, offset),
    offsetPoint(right, angle - 90, offset),
    offsetPoint(right, angle + 90, offset),
    offsetPoint(left, angle + 90, offset),
  ];
  return { points, radius };
}

/** Returns one shape per segment of a polyline stroked with `width`. */
export function listStrokeShapes(points: readonly PagePoint[], width: number): RoundedShape[] {
  return points.slice(1).map((end, index) => ({ points: [points[index], end], radius: width / 2 }));
}

function separatesEnds(segment: Segment, [start, end]: Segment): boolean {
  // The tolerance keeps rounding errors from making collinear segments cross.
  return computeCrossProduct(segment, start) * computeCrossProduct(segment, end) < -1e-12;
}

/** Returns the gap between two shapes; negative when they overlap. */
export function measureGap(first: RoundedShape, second: RoundedShape): number {
  const secondEdges = listShapeEdges(second);
  const hasCrossing = listShapeEdges(first).some((edge) =>
    secondEdges.some((other) => separatesEnds(edge, other) && separatesEnds(other, edge)),
  );
  if (hasCrossing) return -first.radius - second.radius;
  return Math.min(
    ...first.points.map((point) => measureShapeDistance(second, point) - first.radius),
    ...second.points.map((point) => measureShapeDistance(first, point) - second.radius),
  );
}

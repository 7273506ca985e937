import type { PagePoint, RoundedShape } from '@/models/diagram';
import { computeDistance, findNearestPoint, type Segment } from '@/services/geo/points';

/** The sign tells on which side of the segment `point` lies. */
export function computeCrossProduct([start, end]: Segment, point: PagePoint): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** A single point has one edge, of zero length. */
export function listShapeEdges({ points }: RoundedShape): Segment[] {
  if (points.length <= 2) return [[points[0], points[points.length - 1]]];
  return points.map((point, index) => [point, points[(index + 1) % points.length]]);
}

/** Returns the distance from `point` to the outline of `shape`; negative inside it. */
export function measureShapeDistance(shape: RoundedShape, point: PagePoint): number {
  const edges = listShapeEdges(shape);
  let distance = Infinity;
  let sideSum = 0;
  for (const edge of edges) {
    distance = Math.min(distance, computeDistance(findNearestPoint(edge, point), point));
    sideSum += Math.sign(computeCrossProduct(edge, point));
  }
  const isInsidePolygon = edges.length > 2 && Math.abs(sideSum) === edges.length;
  return (isInsidePolygon ? 0 : distance) - shape.radius;
}

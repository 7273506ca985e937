import { DIAGRAM_PAGE_SIZE, type PagePoint, type RoundedShape } from '@/models/diagram';
import type { Station } from '@/models/transit';
import { getWorldSize, type WorldPoint } from '@/services/geo/mercator';

export type Segment = [start: PagePoint, end: PagePoint];

export function projectPagePoint({ x, y }: PagePoint): WorldPoint {
  return { x: x / DIAGRAM_PAGE_SIZE, y: y / DIAGRAM_PAGE_SIZE };
}

export function unprojectToPage({ x, y }: WorldPoint): PagePoint {
  return { x: x * DIAGRAM_PAGE_SIZE, y: y * DIAGRAM_PAGE_SIZE };
}

/** Returns the center of a station's symbol. */
export function getPagePoint({ diagramX, diagramY }: Station): PagePoint {
  return { x: diagramX, y: diagramY };
}

export function findNearestPoint([start, end]: Segment, target: PagePoint): PagePoint {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
  if (dotProduct <= 0) return start;
  const fraction = Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY));
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}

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
    const { x, y } = findNearestPoint(edge, point);
    distance = Math.min(distance, Math.sqrt((x - point.x) ** 2 + (y - point.y) ** 2));
    sideSum += Math.sign(computeCrossProduct(edge, point));
  }
  const isInsidePolygon = edges.length > 2 && Math.abs(sideSum) === edges.length;
  return (isInsidePolygon ? 0 : distance) - shape.radius;
}

/** Returns the on-screen length of one page unit, in points. */
export function getPageScale(zoom: number): number {
  return getWorldSize(zoom) / DIAGRAM_PAGE_SIZE;
}

export function listCorners(left: number, top: number, right: number, bottom: number): PagePoint[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

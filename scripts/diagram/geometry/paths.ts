import type { PagePoint } from '@/models/diagram';
import { computeDistance, findNearestPoint } from '@/services/geo/points';

import { computeAngle, offsetPoint } from './shapes';

export interface Corner extends PagePoint {
  radius: number;
}

export interface PathPosition {
  point: PagePoint;
  /** The distance along the path from its start. */
  distance: number;
  /** The distance from the located point to the path. */
  offset: number;
  segmentIndex: number;
}

/** The largest distance between an arc and the chords that replace it. */
const ARC_TOLERANCE = 0.008;

/** In degrees, positive clockwise; 0 at both ends of the path. */
function computeTurn(points: readonly PagePoint[], index: number): number {
  if (index === 0 || index === points.length - 1) return 0;
  const difference =
    computeAngle(points[index], points[index + 1]) - computeAngle(points[index - 1], points[index]);
  return ((difference + 540) % 360) - 180;
}

/** Replaces each corner by an arc. Two arcs that do not fit on their common segment both shrink. */
export function roundCorners(corners: readonly Corner[]): PagePoint[] {
  const turns = corners.map((_, index) => computeTurn(corners, index));
  const tangentLengths = corners.map(
    ({ radius }, index) => radius * Math.tan((Math.abs(turns[index]) * Math.PI) / 360),
  );
  return corners.flatMap((corner, index) => {
    if (tangentLengths[index] === 0) return [{ x: corner.x, y: corner.y }];
    const fitRatios = [index - 1, index + 1].map(
      (otherIndex) =>
        computeDistance(corner, corners[otherIndex]) /
        (tangentLengths[index] + tangentLengths[otherIndex]),
    );
    const scale = Math.min(1, ...fitRatios);
    const radius = corner.radius * scale;
    const turn = turns[index];
    const entryAngle = computeAngle(corners[index - 1], corner);
    const inwardAngle = entryAngle + 90 * Math.sign(turn);
    const arcStart = offsetPoint(corner, entryAngle, -tangentLengths[index] * scale);
    const center = offsetPoint(arcStart, inwardAngle, radius);
    const maxStepDegrees = (Math.sqrt((8 * ARC_TOLERANCE) / radius) * 180) / Math.PI;
    const stepCount = Math.ceil(Math.abs(turn) / maxStepDegrees);
    return Array.from({ length: stepCount + 1 }, (_, step) =>
      offsetPoint(center, inwardAngle + (turn * step) / stepCount, -radius),
    );
  });
}

/** Returns the position of `path` nearest to `target`. */
export function locateOnPath(path: readonly PagePoint[], target: PagePoint): PathPosition {
  let nearest: PathPosition = { point: path[0], distance: 0, offset: Infinity, segmentIndex: 0 };
  let startDistance = 0;
  path.slice(1).forEach((end, segmentIndex) => {
    const start = path[segmentIndex];
    const point = findNearestPoint([start, end], target);
    const offset = computeDistance(point, target);
    if (offset < nearest.offset) {
      nearest = {
        point,
        distance: startDistance + computeDistance(start, point),
        offset,
        segmentIndex,
      };
    }
    startDistance += computeDistance(start, end);
  });
  return nearest;
}

/** Returns the part of `path` that leads from `from` to `to`, in either direction. */
export function slicePath(
  path: readonly PagePoint[],
  from: PathPosition,
  to: PathPosition,
): PagePoint[] {
  if (from.distance > to.distance) return slicePath(path, to, from).reverse();
  return [from.point, ...path.slice(from.segmentIndex + 1, to.segmentIndex + 1), to.point];
}

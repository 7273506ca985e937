/** Planar geometry. Works in any unit: WorldPoint units, or screen points at one zoom. */
import type { WorldBounds as Box, WorldPoint as Point } from '@/services/geo/mercator';
import { findFirstIndex } from '@/utils/findFirstIndex';

export type { Box, Point };

export function computeDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

/** Extrapolates when `fraction` is outside 0-1. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function computeBox(points: readonly Point[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function createCenteredBox({ x, y }: Point, width: number, height = width): Box {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function padBox({ minX, minY, maxX, maxY }: Box, padding: number): Box {
  return { minX: minX - padding, minY: minY - padding, maxX: maxX + padding, maxY: maxY + padding };
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.minY >= outer.minY &&
    inner.maxX <= outer.maxX &&
    inner.maxY <= outer.maxY
  );
}

/** Holes wind against the outer ring, as in a vector tile, so their area is subtracted. */
export function computeArea(rings: readonly Point[][]): number {
  const origin = rings[0][0];
  let doubledArea = 0;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [from, to] = [ring[index - 1], ring[index]];
      doubledArea += (to.x - from.x) * (to.y + from.y - 2 * origin.y);
    }
  }
  return Math.abs(doubledArea) / 2;
}

/** Applies the even-odd rule to closed rings. */
export function containsPoint(rings: readonly Point[][], { x, y }: Point): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [from, to] = [ring[index - 1], ring[index]];
      const spansY = from.y > y !== to.y > y;
      if (spansY && x < interpolatePoint(from, to, (y - from.y) / (to.y - from.y)).x) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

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

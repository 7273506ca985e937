import { interpolatePoint, type Point } from '@/services/geo/points';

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
export function isInsidePolygon(rings: readonly Point[][], { x, y }: Point): boolean {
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

import type { PagePoint, RoundedShape } from '@/models/diagram';
import { computeBounds } from '@/services/geo/bounds';

import { offsetPoint } from '../geometry/shapes';

const ORIGIN = { x: 0, y: 0 };
/** The directions that lines take, the common ones first. */
const AXIS_ANGLES = [0, 90, 45, 135, 22.5, 67.5, 112.5, 157.5];
/** A platform this close to the axis is covered without a larger radius. */
const AXIS_TOLERANCE = 0.3;
/** Another axis replaces an earlier one only if it makes the symbol this much narrower. */
const MIN_RADIUS_GAIN = 0.05;

function rotatePoint({ x, y }: PagePoint, angle: number): PagePoint {
  return offsetPoint(offsetPoint(ORIGIN, angle, x), angle + 90, y);
}

function fitCapsule(
  platforms: readonly PagePoint[],
  minRadius: number,
  angle: number,
): RoundedShape {
  const { minX, minY, maxX, maxY } = computeBounds(
    platforms.map((point) => rotatePoint(point, -angle)),
  );
  const endXs = maxX - minX < 2 * AXIS_TOLERANCE ? [(minX + maxX) / 2] : [minX, maxX];
  return {
    points: endXs.map((x) => rotatePoint({ x, y: (minY + maxY) / 2 }, angle)),
    radius: minRadius + Math.max(0, (maxY - minY) / 2 - AXIS_TOLERANCE),
  };
}

/** Returns the narrowest disc or capsule that covers a station's `platforms`. */
export function fitSymbol(platforms: readonly PagePoint[], minRadius: number): RoundedShape {
  return AXIS_ANGLES.map((angle) => fitCapsule(platforms, minRadius, angle)).reduce(
    (best, other) => (other.radius < best.radius - MIN_RADIUS_GAIN ? other : best),
  );
}

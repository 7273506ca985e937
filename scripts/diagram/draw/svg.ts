import type { PagePoint, RoundedShape } from '@/models/diagram';
import { computeBounds, padBounds, type Bounds } from '@/services/geo/bounds';

/** SVG markup in page units. `box` lets a tile skip what lies outside it. */
export interface Graphic {
  markup: string;
  box: Bounds;
}

function formatPoints(points: readonly PagePoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`).join(' ');
}

/** Caps and joins are round. `dashes` is an SVG dash array. */
export function drawStroke(
  points: readonly PagePoint[],
  color: string,
  width: number,
  dashes = 'none',
): Graphic {
  return {
    markup:
      `<polyline points="${formatPoints(points)}" fill="none" stroke="${color}" stroke-width="${width}" ` +
      `stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`,
    box: padBounds(computeBounds(points), width),
  };
}

export function drawPolygon(points: readonly PagePoint[], color: string): Graphic {
  return {
    markup: `<polygon points="${formatPoints(points)}" fill="${color}"/>`,
    box: computeBounds(points),
  };
}

/** Fills `shape`, shrunk by `inset`. */
export function drawShape({ points, radius }: RoundedShape, color: string, inset = 0): Graphic {
  const [{ x, y }] = points;
  const markup =
    points.length === 1
      ? `<circle cx="${x}" cy="${y}" r="${radius - inset}" fill="${color}"/>`
      : `<polygon points="${formatPoints(points)}" fill="${color}" stroke="${color}" ` +
        `stroke-width="${2 * (radius - inset)}" stroke-linejoin="round"/>`;
  return { markup, box: padBounds(computeBounds(points), radius - inset) };
}

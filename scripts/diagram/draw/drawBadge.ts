/** Line badges in the shapes of the app's `LineBadge`, and the airport symbol. */
import type { DiagramColors } from '@/constants/diagramStyle';
import type { PagePoint } from '@/models/diagram';
import type { Line } from '@/models/transit';

import { createRectangle, offsetPoint } from '../geometry/shapes';
import { drawText, measureText } from './drawText';
import { drawPolygon, drawShape, drawStroke, type Graphic } from './svg';

export type Badge = { type: 'line'; line: Line } | { type: 'airport' };

/** The right half of an airplane that points up, in a badge of height 1. */
const AIRPLANE_HALF_OUTLINE = [
  [0.02, -0.39],
  [0.055, -0.32],
  [0.055, -0.12],
  [0.37, 0.07],
  [0.37, 0.15],
  [0.055, 0.06],
  [0.045, 0.24],
  [0.14, 0.31],
  [0.14, 0.37],
  [0, 0.34],
];

function getFontSize({ mode, shortName }: Line, badgeHeight: number): number {
  return badgeHeight * (mode === 'tram' || shortName.length > 2 ? 0.56 : 0.66);
}

export function measureBadge(badge: Badge, height: number): number {
  if (badge.type === 'airport' || badge.line.shortName.length <= 2) return height;
  return measureText(badge.line.shortName, 'bold', getFontSize(badge.line, height)) + 0.35 * height;
}

function drawAirplane(center: PagePoint, height: number, color: string): Graphic {
  const leftHalf = AIRPLANE_HALF_OUTLINE.map(([x, y]) => [-x, y]).reverse();
  const outline = [...AIRPLANE_HALF_OUTLINE, ...leftHalf];
  return drawPolygon(
    outline.map(([x, y]) => ({ x: center.x + x * height, y: center.y + y * height })),
    color,
  );
}

export function drawBadge(
  badge: Badge,
  center: PagePoint,
  height: number,
  colors: DiagramColors,
): Graphic[] {
  const width = measureBadge(badge, height);
  const listEnds = (length: number, offsetY = 0): PagePoint[] =>
    [180, 0].map((angle) => offsetPoint({ x: center.x, y: center.y + offsetY }, angle, length / 2));
  const [start, end] = listEnds(width);
  const square = createRectangle(start, end, height);
  if (badge.type === 'airport') {
    return [drawShape(square, colors.label), drawAirplane(center, height, colors.paper)];
  }

  const { line } = badge;
  const name = drawText(line.shortName, offsetPoint(center, 90, 0.02 * height), {
    fontName: 'bold',
    fontSize: getFontSize(line, height),
    color: line.mode === 'tram' ? colors.label : line.textColorHex,
  });
  const disc = {
    points: width === height ? [center] : listEnds(width - height),
    radius: height / 2,
  };
  const shape = line.mode === 'metro' ? disc : square;
  const casing = drawShape(shape, colors.city, -0.07 * height);
  if (line.mode !== 'tram') return [casing, drawShape(shape, line.colorHex), name];

  const barWidth = height / 8;
  const bars = [-1, 1].map((side) =>
    drawStroke(
      listEnds(width - barWidth, (side * (height - barWidth)) / 2),
      line.colorHex,
      barWidth,
    ),
  );
  return [casing, ...bars, name];
}

/** The graphic vocabulary of the diagram, shared by the map and its legend. */
import { diagramColors } from '@/constants/diagramStyle';
import type { PagePoint, RoundedShape } from '@/models/diagram';
import type { ColorScheme } from '@/models/settings';
import type { Line } from '@/models/transit';
import { getLineColor } from '@/services/map/lineColors';

import { offsetPoint } from '../geometry/shapes';
import { ARROW_RADIUS, CONNECTOR_WIDTH, LINE_WIDTHS, SYMBOL_OUTLINE_WIDTH } from '../style';
import { drawPolygon, drawShape, drawStroke, type Graphic } from './svg';

/** The gap that a line leaves on each side, in the lines that it crosses over. */
const CASING_WIDTH = 0.16;
const TRAIN_CORE_RATIO = 0.36;

/** Trains are hollow and shuttles dashed, so that metro and RER lines lead. */
export function drawLine(
  line: Line,
  paths: readonly PagePoint[][],
  scheme: ColorScheme,
  scale: number,
): Graphic[] {
  const { city } = diagramColors[scheme];
  const width = LINE_WIDTHS[line.mode] * scale;
  const dashes = line.mode === 'shuttle' ? `${1.5 * width} ${2 * width}` : undefined;
  const hollowPaths = line.mode === 'train' ? paths : [];
  return [
    ...paths.map((path) => drawStroke(path, city, width + 2 * CASING_WIDTH)),
    ...paths.map((path) => drawStroke(path, getLineColor(line, scheme), width, dashes)),
    ...hollowPaths.map((path) => drawStroke(path, city, width * TRAIN_CORE_RATIO)),
  ];
}

export function drawStop(symbol: RoundedShape, line: Line, scheme: ColorScheme): Graphic[] {
  const dot = drawShape(symbol, getLineColor(line, scheme));
  if (line.mode !== 'rer' && line.mode !== 'train') return [dot];
  return [dot, drawShape(symbol, diagramColors[scheme].symbolFill, symbol.radius / 2)];
}

export function drawInterchange(
  symbol: RoundedShape,
  scheme: ColorScheme,
  scale: number,
): Graphic[] {
  const { symbolOutline, symbolFill } = diagramColors[scheme];
  return [
    drawShape(symbol, symbolOutline),
    drawShape(symbol, symbolFill, SYMBOL_OUTLINE_WIDTH * scale),
  ];
}

export function drawConnector(
  points: readonly PagePoint[],
  scheme: ColorScheme,
  scale: number,
): Graphic {
  const width = CONNECTOR_WIDTH * scale;
  return drawStroke(points, diagramColors[scheme].label, width, `0.001 ${1.6 * width}`);
}

export function drawArrow(
  line: Line,
  center: PagePoint,
  angle: number,
  scheme: ColorScheme,
  scale: number,
): Graphic {
  const corners = [0, 125, 235].map((offset) =>
    offsetPoint(center, angle + offset, ARROW_RADIUS * scale),
  );
  return drawPolygon(corners, getLineColor(line, scheme));
}

/** The lines and station symbols that the app draws over the tiles. Lengths are in points. */
import { diagramColors } from '@/constants/diagramStyle';
import { themes } from '@/constants/theme';
import type { ColorScheme } from '@/models/settings';
import { getLineColor } from '@/services/map/lineColors';
import type { ViewportPolyline } from '@/services/tiles/polylineCells';

import { getDiagramStation } from './diagramData';
import {
  toKeyStop,
  type DiagramHighlight,
  type DiagramPath,
  type DiagramStop,
} from './diagramHighlight';
import { getPageScale, projectPagePoint } from './pageGeometry';

/** In page units. */
const PATH_WIDTH = 1.3;
const MIN_PATH_WIDTH = 4.5;
const WALK_WIDTH = 3;
const OUTLINE_WIDTH = 2.2;
const MIN_STOP_RADII = { intermediate: MIN_PATH_WIDTH / 2, key: 6.4, destination: 12 };
const SELECTION_HALO_WIDTH = 11;
const SELECTION_HALO_ALPHA = '45';
/** Native renderers differ on whether a stroke of zero length has caps. */
const MIN_STROKE_LENGTH = 0.2;

/** The printed radius, enlarged at low zooms. */
export function getStopRadius({ stationId, role }: DiagramStop, zoom: number): number {
  const printedRadius = getDiagramStation(stationId).symbol.radius * getPageScale(zoom);
  return Math.max(printedRadius, MIN_STOP_RADII[role]);
}

/** Draws a station's disc or capsule as concentric strokes with round caps, outermost first. */
function drawSymbol(
  stationId: string,
  zoom: number,
  layers: [color: string, radius: number][],
): ViewportPolyline[] {
  const [start, end = { x: start.x + MIN_STROKE_LENGTH / getPageScale(zoom), y: start.y }] =
    getDiagramStation(stationId).symbol.points;
  const points = [start, end].map(projectPagePoint);
  return layers.map(([color, radius]) => ({ points, color, width: 2 * radius, isDotted: false }));
}

function drawPath(
  { line, points }: DiagramPath,
  zoom: number,
  scheme: ColorScheme,
): ViewportPolyline {
  return {
    points: points.map(projectPagePoint),
    color: line ? getLineColor(line, scheme) : diagramColors[scheme].label,
    width: line ? Math.max(MIN_PATH_WIDTH, PATH_WIDTH * getPageScale(zoom)) : WALK_WIDTH,
    isDotted: line === null,
  };
}

function drawStop(stop: DiagramStop, zoom: number, scheme: ColorScheme): ViewportPolyline[] {
  const { symbolOutline, symbolFill } = diagramColors[scheme];
  const radius = getStopRadius(stop, zoom);
  const drawRing = (outlineColor: string, fillColor: string): ViewportPolyline[] =>
    drawSymbol(stop.stationId, zoom, [
      [outlineColor, radius],
      [fillColor, Math.max(radius / 2, radius - OUTLINE_WIDTH)],
    ]);

  switch (stop.role) {
    case 'intermediate':
      return drawRing(getLineColor(stop.line, scheme), symbolFill);
    case 'key':
      return drawRing(symbolOutline, symbolFill);
    case 'destination':
      return drawRing(symbolFill, themes[scheme].colors.dangerFill);
  }
}

export function drawHighlight(
  { paths, stops }: DiagramHighlight,
  zoom: number,
  scheme: ColorScheme,
): ViewportPolyline[] {
  return [
    ...paths.map((path) => drawPath(path, zoom, scheme)),
    ...[...stops].reverse().flatMap((stop) => drawStop(stop, zoom, scheme)),
  ];
}

export function drawSelection(
  stationId: string,
  zoom: number,
  scheme: ColorScheme,
): ViewportPolyline[] {
  const { accent, accentFill, onSolid } = themes[scheme].colors;
  const radius = getStopRadius(toKeyStop(stationId), zoom);
  return drawSymbol(stationId, zoom, [
    [accent + SELECTION_HALO_ALPHA, radius + SELECTION_HALO_WIDTH],
    [onSolid, radius + OUTLINE_WIDTH],
    [accentFill, radius],
  ]);
}

/** The lines and station symbols that the app draws over the tiles. Lengths are in points. */
import { diagramColors } from '@/constants/diagramStyle';
import { themes } from '@/constants/theme';
import type { ColorScheme } from '@/models/settings';
import type { ViewportPolyline } from '@/services/tiles/polylineCells';

import { getDiagramStation } from './diagramData';
import type { DiagramHighlight, DiagramPath, DiagramStop } from './diagramHighlight';
import { getStrokeColor } from './getStrokeColor';
import { getPageScale, projectPagePoint } from './pageGeometry';

/** In page units. */
const PATH_WIDTH = 1.3;
const MIN_PATH_WIDTH = 4.5;
const WALK_WIDTH = 3;
const MIN_KEY_STOP_RADIUS = 6.5;
const KEY_STOP_OUTLINE_WIDTH = 2.2;
const MIN_PASSING_STOP_RADIUS = MIN_PATH_WIDTH / 2;
const SELECTION_HALO_WIDTH = 11;
const SELECTION_HALO_ALPHA = '45';
/** Native renderers differ on whether a stroke of zero length has caps. */
const MIN_STROKE_LENGTH = 0.2;

/** The printed radius, enlarged at low zooms. */
export function getStopRadius({ stationId, passingLine }: DiagramStop, zoom: number): number {
  const printedRadius = getDiagramStation(stationId).symbol.radius * getPageScale(zoom);
  return Math.max(printedRadius, passingLine ? MIN_PASSING_STOP_RADIUS : MIN_KEY_STOP_RADIUS);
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
    color: line ? getStrokeColor(line, scheme) : diagramColors[scheme].label,
    width: line ? Math.max(MIN_PATH_WIDTH, PATH_WIDTH * getPageScale(zoom)) : WALK_WIDTH,
    isDotted: line === null,
  };
}

function drawStop(stop: DiagramStop, zoom: number, scheme: ColorScheme): ViewportPolyline[] {
  const { symbolOutline, symbolFill } = diagramColors[scheme];
  const { stationId, passingLine } = stop;
  const radius = getStopRadius(stop, zoom);
  return drawSymbol(stationId, zoom, [
    [passingLine ? getStrokeColor(passingLine, scheme) : symbolOutline, radius],
    [symbolFill, Math.max(radius / 2, radius - KEY_STOP_OUTLINE_WIDTH)],
  ]);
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
  const radius = getStopRadius({ stationId, passingLine: null }, zoom);
  return drawSymbol(stationId, zoom, [
    [accent + SELECTION_HALO_ALPHA, radius + SELECTION_HALO_WIDTH],
    [onSolid, radius + KEY_STOP_OUTLINE_WIDTH],
    [accentFill, radius],
  ]);
}

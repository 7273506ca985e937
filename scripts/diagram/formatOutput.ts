/** Serializes what the app needs of the drawing: hotspots, paths and station positions. */
import type { DiagramLabel, DiagramTrack, PagePoint } from '@/models/diagram';

import { roundToDecimals } from '../common/numbers';
import { formatJsonRows } from '../common/writeOutputFiles';
import type { Sheet } from './buildSheets';
import { getShapeCenter } from './geometry/shapes';
import type { PositionedLabel } from './labels/labelCandidates';
import type { StationNode } from './layout/layOutNetwork';

const DECIMAL_COUNT = 2;

function roundPoint({ x, y }: PagePoint): PagePoint {
  return { x: roundToDecimals(x, DECIMAL_COUNT), y: roundToDecimals(y, DECIMAL_COUNT) };
}

function toDiagramLabel({ content: { fontSize, isBold }, items }: PositionedLabel): DiagramLabel {
  const rows = items.flatMap(({ content, start, end }) =>
    typeof content === 'string'
      ? { text: content, start: roundPoint(start), end: roundPoint(end) }
      : [],
  );
  return { fontSize, isBold, rows };
}

/** Returns `DiagramStation` rows. */
export function formatStations(nodes: readonly StationNode[], sheets: readonly Sheet[]): string {
  return formatJsonRows(
    nodes.map(({ station, symbol }) => ({
      id: station.id,
      symbol: {
        points: symbol.points.map(roundPoint),
        radius: roundToDecimals(symbol.radius, DECIMAL_COUNT),
      },
      labelsByLevel: Object.fromEntries(
        sheets.flatMap(({ level, labels }) =>
          labels
            .filter(({ node }) => node.station === station)
            .map((label) => [level, toDiagramLabel(label)]),
        ),
      ),
    })),
  );
}

export function formatTracks(tracks: readonly DiagramTrack[]): string {
  return formatJsonRows(
    tracks.map((track) => ({ ...track, points: track.points.map(roundPoint) })),
  );
}

/** Returns `{ [stationId]: [diagramX, diagramY] }`, which the network build merges into the stations. */
export function formatPositions(nodes: readonly StationNode[]): string {
  const rows = nodes.map(({ station, symbol }) => {
    const { x, y } = roundPoint(getShapeCenter(symbol));
    return `  ${JSON.stringify(station.id)}: [${x}, ${y}]`;
  });
  return `{\n${rows.join(',\n')}\n}\n`;
}

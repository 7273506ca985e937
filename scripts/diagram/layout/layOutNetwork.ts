/** The geometry of the bundled network on the page, without its labels. */
import type { DiagramTrack, PagePoint, RoundedShape } from '@/models/diagram';
import type { Line, Station } from '@/models/transit';
import { findNearestPoint } from '@/services/geo/points';
import { getLine, listLines } from '@/services/transit/lines';
import { listLinkedStations } from '@/services/transit/links';
import { listStations } from '@/services/transit/stations';

import { getShapeCenter } from '../geometry/shapes';
import type { Background, DiagramContent, StationOverride } from '../readContent';
import type { DiagramSource } from '../readSource';
import { INTERCHANGE_RADIUS, STOP_RADII } from '../style';
import { fitSymbol } from './fitSymbol';
import { layOutArrows, type Arrow } from './layOutArrows';
import { traceTracks } from './traceTracks';

export interface StationNode {
  station: Station;
  symbol: RoundedShape;
  /** Served by several lines, or joined to another station by a connector. */
  isInterchange: boolean;
  terminatingLines: Line[];
  override: StationOverride | undefined;
}

export interface NetworkLayout {
  background: Background;
  tracks: DiagramTrack[];
  nodes: StationNode[];
  connectors: PagePoint[][];
  arrows: Arrow[];
}

/** A few trains run past the signed terminus, to the end of the rails. Both get a badge. */
function isTerminus(line: Line, { id, name }: Station, tracks: readonly DiagramTrack[]): boolean {
  const adjacentTracks = tracks.filter(
    (track) => track.lineId === line.id && (track.fromStationId === id || track.toStationId === id),
  );
  return adjacentTracks.length === 1 || line.terminusNames.includes(name);
}

function buildNode(
  station: Station,
  tracks: readonly DiagramTrack[],
  content: DiagramContent,
): StationNode {
  const platforms = tracks.flatMap(({ fromStationId, toStationId, points }) => {
    if (fromStationId === station.id) return points.slice(0, 1);
    return toStationId === station.id ? points.slice(-1) : [];
  });
  const override = content.overridesById.get(station.id);
  const isInterchange =
    station.lineIds.length > 1 || content.connectedIdPairs.flat().includes(station.id);
  const radius = isInterchange ? INTERCHANGE_RADIUS : STOP_RADII[station.modes[0]];
  return {
    station,
    symbol: override?.symbol ?? fitSymbol(platforms, radius),
    isInterchange,
    terminatingLines: station.lineIds
      .map(getLine)
      .filter((line) => isTerminus(line, station, tracks)),
    override,
  };
}

function buildConnector(first: StationNode, second: StationNode): PagePoint[] {
  if (!listLinkedStations(first.station.id).includes(second.station)) {
    throw new Error(
      `connectors.json: no transfer links ${first.station.name} to ${second.station.name}`,
    );
  }
  const start = findAxisPoint(first.symbol, getShapeCenter(second.symbol));
  return [start, findAxisPoint(second.symbol, start)];
}

function findAxisPoint({ points }: RoundedShape, target: PagePoint): PagePoint {
  return findNearestPoint([points[0], points[points.length - 1]], target);
}

export function layOutNetwork(source: DiagramSource, content: DiagramContent): NetworkLayout {
  const tracks = listLines().flatMap((line) =>
    traceTracks(line, source, content.linesById.get(line.id)),
  );
  const nodesById = new Map(
    listStations().map((station) => [station.id, buildNode(station, tracks, content)]),
  );
  return {
    background: content.background,
    tracks,
    nodes: [...nodesById.values()],
    connectors: content.connectedIdPairs.map(([firstId, secondId]) =>
      buildConnector(nodesById.get(firstId)!, nodesById.get(secondId)!),
    ),
    arrows: layOutArrows(tracks),
  };
}

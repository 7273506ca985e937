import type { Line, ServicePattern, Station, Transfer } from '@/models/transit';
import type { SlicedTask } from '@/utils/runInSlices';

import { addArc, addVertexPair, type RoutingGraph, type VertexPair } from './graph';
import { visitPatternRides } from './visitPatternRides';

type GraphStation = Pick<Station, 'id' | 'lineIds'>;

export interface TransitNetwork {
  stations: readonly GraphStation[];
  lines: readonly Pick<Line, 'id' | 'patterns'>[];
  transfers: readonly Transfer[];
}

const SECONDS_PER_HOUR = 3600;

function getPlatform(graph: RoutingGraph, stationId: string, lineId: string): VertexPair {
  return graph.verticesByStationId.get(stationId)!.platformsByLineId.get(lineId)!;
}

function addStation(graph: RoutingGraph, { id, lineIds }: GraphStation): void {
  const { startIndex, endIndex } = addVertexPair(graph, id, null);
  const platformsByLineId = new Map<string, VertexPair>();
  for (const lineId of lineIds) {
    const platform = addVertexPair(graph, id, lineId);
    platformsByLineId.set(lineId, platform);
    addArc(graph, 'access', startIndex, platform.startIndex);
    addArc(graph, 'access', platform.endIndex, endIndex);
  }
  graph.verticesByStationId.set(id, { startIndex, endIndex, platformsByLineId });
}

function addTransfer(graph: RoutingGraph, transfer: Transfer): void {
  const arrivalIndex = getPlatform(graph, transfer.stationId, transfer.fromLineId).endIndex;
  const departureIndex = getPlatform(graph, transfer.toStationId, transfer.toLineId).startIndex;
  const seconds = transfer.minutes * 60;
  addArc(graph, 'transfer', arrivalIndex, departureIndex, seconds);
  if (transfer.stationId === transfer.toStationId) return;

  const entryIndex = graph.verticesByStationId.get(transfer.stationId)!.startIndex;
  const exitIndex = graph.verticesByStationId.get(transfer.toStationId)!.endIndex;
  addArc(graph, 'transfer', entryIndex, departureIndex, seconds);
  addArc(graph, 'transfer', arrivalIndex, exitIndex, seconds);
  addArc(graph, 'walk', entryIndex, exitIndex, seconds);
}

/** Adds one ride per station reached from `stationId`, averaged over the trains that make it. */
function addRides(
  graph: RoutingGraph,
  stationId: string,
  lineId: string,
  patterns: ServicePattern[],
): void {
  const totalsByExitId = new Map<string, { trainsPerHour: number; weightedSeconds: number }>();
  for (const { stationIds, trainsPerHour, arrivalSeconds, departureSeconds } of patterns) {
    visitPatternRides(stationIds, stationId, (boardingIndex, exitIndex) => {
      const seconds = arrivalSeconds[exitIndex] - departureSeconds[boardingIndex];
      const weightedSeconds = trainsPerHour * seconds;
      const totals = totalsByExitId.get(stationIds[exitIndex]);
      if (totals === undefined) {
        totalsByExitId.set(stationIds[exitIndex], { trainsPerHour, weightedSeconds });
      } else {
        totals.trainsPerHour += trainsPerHour;
        totals.weightedSeconds += weightedSeconds;
      }
    });
  }

  const departureIndex = getPlatform(graph, stationId, lineId).startIndex;
  totalsByExitId.forEach(({ trainsPerHour, weightedSeconds }, exitId) => {
    const arrivalIndex = getPlatform(graph, exitId, lineId).endIndex;
    const waitSeconds = SECONDS_PER_HOUR / trainsPerHour / 2;
    addArc(
      graph,
      'ride',
      departureIndex,
      arrivalIndex,
      weightedSeconds / trainsPerHour,
      waitSeconds,
    );
  });
}

export function* buildGraph({
  stations,
  lines,
  transfers,
}: TransitNetwork): SlicedTask<RoutingGraph> {
  const graph: RoutingGraph = { vertices: [], verticesByStationId: new Map() };
  for (const station of stations) {
    addStation(graph, station);
    yield;
  }
  for (const transfer of transfers) {
    addTransfer(graph, transfer);
    yield;
  }
  const patternsByLineId = new Map(lines.map((line) => [line.id, line.patterns]));
  for (const { id, lineIds } of stations) {
    for (const lineId of lineIds) addRides(graph, id, lineId, patternsByLineId.get(lineId)!);
    yield;
  }
  return graph;
}

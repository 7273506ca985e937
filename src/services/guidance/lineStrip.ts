/** Lays a line out as one row per station, with its branches in parallel lanes. */
import type { Line } from '@/models/transit';

import { buildLineGraph, listPredecessors, sortStations, type LineGraph } from './lineGraph';

export interface OneWayService {
  direction: 'up' | 'down';
  terminusId: string;
}

/** Lanes are numbered from the left, starting at 0. */
export interface StripRow {
  stationId: string;
  lane: number;
  /** The lanes of the tracks that reach the station from above, and that leave it downward. */
  incomingLanes: number[];
  outgoingLanes: number[];
  /** The lanes of other branches that run past the row. */
  passingLanes: number[];
  isTerminus: boolean;
  /** Set for a station on one side of a one-way loop. */
  oneWay: OneWayService | null;
}

type StripLine = Pick<Line, 'stationSequence' | 'patterns'>;

function findEndStation(stationId: string, listNeighbors: (id: string) => string[]): string {
  const [neighborId] = listNeighbors(stationId);
  return neighborId === undefined ? stationId : findEndStation(neighborId, listNeighbors);
}

/** Returns the stations that trains leaving `stationId` call at next. */
function listNextCalls({ patterns }: StripLine, stationId: string): string[] {
  const nextIds = patterns.flatMap(({ stationIds }) =>
    stationIds.filter((_, index) => stationIds[index - 1] === stationId),
  );
  return [...new Set(nextIds)];
}

function findOneWayService(
  line: StripLine,
  graph: LineGraph,
  stationId: string,
): OneWayService | null {
  const nextIds = listNextCalls(line, stationId);
  if (nextIds.length !== 1) return null;
  return graph.get(stationId)!.includes(nextIds[0])
    ? { direction: 'down', terminusId: findEndStation(stationId, (id) => graph.get(id)!) }
    : {
        direction: 'up',
        terminusId: findEndStation(stationId, (id) => listPredecessors(graph, id)),
      };
}

export function buildLineStrip(line: StripLine): StripRow[] {
  const graph = buildLineGraph(line.stationSequence);
  /** The station that each lane's track leads to; null for a free lane. */
  const laneTargets: (string | null)[] = [];

  function listLanes(isMatch: (targetId: string | null) => boolean): number[] {
    return laneTargets.flatMap((targetId, lane) => (isMatch(targetId) ? lane : []));
  }

  function findFreeLane(minLane: number): number {
    const lane = laneTargets.indexOf(null, minLane);
    return lane < 0 ? laneTargets.length : lane;
  }

  return sortStations(graph).map((stationId) => {
    const incomingLanes = listLanes((targetId) => targetId === stationId);
    const passingLanes = listLanes((targetId) => targetId !== null && targetId !== stationId);
    const lane = incomingLanes[0] ?? findFreeLane(0);
    for (const incomingLane of incomingLanes) laneTargets[incomingLane] = null;
    const outgoingLanes = graph.get(stationId)!.map((successorId) => {
      const outgoingLane = findFreeLane(lane);
      laneTargets[outgoingLane] = successorId;
      return outgoingLane;
    });
    const isTerminus = incomingLanes.length === 0 || outgoingLanes.length === 0;
    const isBesideAnotherTrack = !isTerminus && passingLanes.length > 0;
    const oneWay = isBesideAnotherTrack ? findOneWayService(line, graph, stationId) : null;
    return { stationId, lane, incomingLanes, outgoingLanes, passingLanes, isTerminus, oneWay };
  });
}

/** Lays a line out as one row per station, with its branches in parallel lanes. */
import type { Line } from '@/models/transit';
import { computeDistanceMeters, PARIS_CENTER } from '@/services/geo/distance';
import { projectCoordinate } from '@/services/geo/mercator';
import { getStation } from '@/services/transit/stations';

import { buildLineGraph, listPredecessors, sortStations, type LineGraph } from './lineGraph';

interface OneWayService {
  direction: 'up' | 'down';
  terminusId: string;
}

/** A track between two consecutive rows. Lanes are numbered from the left, starting at 0. */
export interface StripTrack {
  topLane: number;
  bottomLane: number;
}

export interface StripRow {
  stationId: string;
  lane: number;
  /** The station's lane and those of the branches that run past it. */
  laneCount: number;
  /** All the tracks between the previous row and this one. */
  tracksAbove: StripTrack[];
  /** The number of tracks that reach the station from above, and that leave it downward. */
  incomingCount: number;
  outgoingCount: number;
  isTerminus: boolean;
  /** Set for a station on one side of a one-way loop. */
  oneWay: OneWayService | null;
}

/** A track that has left its upper station and has not yet reached `targetId`. */
interface OpenTrack {
  targetId: string;
  lane: number;
}

function findEndStation(stationId: string, listNeighbors: (id: string) => string[]): string {
  const [neighborId] = listNeighbors(stationId);
  return neighborId === undefined ? stationId : findEndStation(neighborId, listNeighbors);
}

/** Returns the calls just before (`offset` -1) or after (1) a station, the busiest first. */
function listAdjacentCalls({ patterns }: Line, stationId: string, offset: -1 | 1): string[] {
  const adjacentIds = patterns
    .filter(({ stationIds }) => stationIds.includes(stationId))
    .sort((left, right) => right.trainsPerHour - left.trainsPerHour)
    // A pattern round a loop calls at a station twice.
    .flatMap(({ stationIds }) => [
      stationIds[stationIds.indexOf(stationId) + offset],
      stationIds[stationIds.lastIndexOf(stationId) + offset],
    ])
    .filter((adjacentId) => adjacentId !== undefined);
  return [...new Set(adjacentIds)];
}

function classifyStation(
  line: Line,
  graph: LineGraph,
  stationId: string,
  incomingCount: number,
): Pick<StripRow, 'isTerminus' | 'oneWay'> {
  const listAbove = (id: string): string[] => listPredecessors(graph, id);
  const listBelow = (id: string): string[] => graph.get(id)!;
  const previousIds = listAdjacentCalls(line, stationId, -1);
  const nextIds = listAdjacentCalls(line, stationId, 1);
  // Regular trains can all turn back short of the end of the track.
  const isTerminus =
    listBelow(stationId).length === 0 ||
    incomingCount === 0 ||
    new Set([...previousIds, ...nextIds]).size === 1;
  if (isTerminus || nextIds.length === 0 || nextIds.some((id) => previousIds.includes(id))) {
    return { isTerminus, oneWay: null };
  }
  const direction = listBelow(stationId).includes(nextIds[0]) ? 'down' : 'up';
  const terminusId = findEndStation(stationId, direction === 'down' ? listBelow : listAbove);
  return { isTerminus, oneWay: { direction, terminusId } };
}

/** The top of the strip is the Paris end of a train line, and the north or west end of others. */
function orientTrunk({ mode }: Line, stationIds: string[]): string[] {
  const [start, end] = [stationIds[0], stationIds[stationIds.length - 1]].map((stationId) => {
    const station = getStation(stationId);
    const { x, y } = projectCoordinate(station);
    return mode === 'train' ? computeDistanceMeters(station, PARIS_CENTER) : x + y;
  });
  return start <= end ? stationIds : [...stationIds].reverse();
}

/** A branch that starts at this station takes the lane to the right of the track that it joins. */
function findLane(graph: LineGraph, openTracks: OpenTrack[], stationId: string): number {
  for (let id: string | undefined = stationId; id !== undefined; id = graph.get(id)![0]) {
    const trackIndex = openTracks.findIndex((track) => track.targetId === id);
    if (trackIndex >= 0) return id === stationId ? trackIndex : trackIndex + 1;
  }
  return openTracks.length;
}

export function countLineStations(line: Line): number {
  return new Set(line.stationSequence.flat()).size;
}

export function buildLineStrip(line: Line): StripRow[] {
  const [trunk, ...branches] = [...line.stationSequence].sort(
    (left, right) => right.length - left.length,
  );
  const graph = buildLineGraph([orientTrunk(line, trunk), ...branches]);
  let openTracks: OpenTrack[] = [];

  return sortStations(graph).map((stationId) => {
    const lane = findLane(graph, openTracks, stationId);
    const passingTracks = openTracks.filter((track) => track.targetId !== stationId);
    const incomingCount = openTracks.length - passingTracks.length;
    const outgoingTracks = graph.get(stationId)!.map((targetId) => ({ targetId, lane }));

    function getRowLane(track: OpenTrack): number {
      const passingIndex = passingTracks.indexOf(track);
      if (passingIndex < 0) return lane;
      return passingIndex < lane ? passingIndex : passingIndex + 1;
    }

    const row = {
      stationId,
      lane,
      laneCount: passingTracks.length + 1,
      tracksAbove: openTracks.map((track) => ({
        topLane: track.lane,
        bottomLane: getRowLane(track),
      })),
      incomingCount,
      outgoingCount: outgoingTracks.length,
      ...classifyStation(line, graph, stationId, incomingCount),
    };
    openTracks = passingTracks.map((track) => ({ ...track, lane: getRowLane(track) }));
    openTracks.splice(lane, 0, ...outgoingTracks);
    return row;
  });
}

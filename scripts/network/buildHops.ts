/** Derives a line's hops from its trips: their times, their geometry and the stations passed. */
import type { Coordinate } from '@/models/geo';
import type { Edge } from '@/models/transit';
import { groupItems } from '@/utils/groupItems';

import { computeMean, roundToDecimals } from '../common/numbers';
import type { FeedCall, FeedTrip } from '../gtfs/readTrips';
import { isDaytimeTrip } from './buildPatterns';
import { locateOnPolyline, slicePolyline } from './polyline';
import type { FeedLine, NetworkFeed } from './readNetworkFeed';

export interface Hop {
  edge: Edge;
  /** The unsimplified rails. A straight segment when no shape covers the hop. */
  polyline: Coordinate[];
}

interface HopRun {
  trip: FeedTrip;
  from: FeedCall;
  to: FeedCall;
}

/** The feed centers a station on its bus stops too, up to 330 m from the rails. */
const MAX_STATION_OFFSET_METERS = 400;

function listRuns(trip: FeedTrip): HopRun[] {
  return trip.calls.slice(1).map((to, index) => ({ trip, from: trip.calls[index], to }));
}

/** Uses the daytime runs, or every run of a hop that has none. */
function computeHopMinutes(runs: HopRun[]): number {
  const daytimeRuns = runs.filter((run) => isDaytimeTrip(run.trip));
  const seconds = (daytimeRuns.length > 0 ? daytimeRuns : runs).map(
    ({ from, to }) => to.arrivalSeconds - from.departureSeconds,
  );
  return roundToDecimals(computeMean(seconds) / 60, 2);
}

/** Cuts the hop out of the most used shape that passes both of its stations in order. */
function findHopPolyline(runs: HopRun[], { stopsById, shapesById }: NetworkFeed): Coordinate[] {
  const stations = [runs[0].from, runs[0].to].map((call) => stopsById.get(call.stationId)!);
  const shapeIds = runs.flatMap((run) => run.trip.shapeIds);
  const shapeUses = [...groupItems(shapeIds, (shapeId) => shapeId).values()];
  for (const [shapeId] of shapeUses.sort((left, right) => right.length - left.length)) {
    const shape = shapesById.get(shapeId) ?? [];
    if (shape.length < 2) continue;
    const [start, end] = stations.map((station) => locateOnPolyline(shape, station));
    const offsetMeters = Math.max(start.offsetMeters, end.offsetMeters);
    if (start.pointIndex < end.pointIndex && offsetMeters <= MAX_STATION_OFFSET_METERS) {
      return slicePolyline(shape, start, end);
    }
  }
  return stations.map(({ lat, lon }) => ({ lat, lon }));
}

/**
 * Returns the longest chain of the line's other hops that runs along `hop`, without its two ends.
 * Geometry alone would pick up stations of a parallel branch, and topology alone a different route
 * between the same two stations.
 */
function findPassedStationIds(hop: Hop, edges: Edge[], { stopsById }: NetworkFeed): string[] {
  const { fromStationId, toStationId } = hop.edge;
  const candidateIds = [...new Set(edges.map((edge) => edge.fromStationId))]
    .filter((stationId) => stationId !== fromStationId && stationId !== toStationId)
    .map((id) => ({ id, ...locateOnPolyline(hop.polyline, stopsById.get(id)!) }))
    .filter(({ pointIndex }) => pointIndex > 0 && pointIndex < hop.polyline.length - 1)
    .filter(({ offsetMeters }) => offsetMeters <= MAX_STATION_OFFSET_METERS)
    .sort((left, right) => left.pointIndex - right.pointIndex)
    .map(({ id }) => id);

  const chains = [[fromStationId]];
  for (const stationId of [...candidateIds, toStationId]) {
    const [longestChain] = chains
      .filter((chain) => edges.some((edge) => isEdgeBetween(edge, chain.at(-1)!, stationId)))
      .sort((left, right) => right.length - left.length);
    if (longestChain !== undefined) chains.push([...longestChain, stationId]);
  }
  return chains.at(-1)!.slice(1, -1);
}

function isEdgeBetween(edge: Edge, ...stationIds: [string, string]): boolean {
  return stationIds.includes(edge.fromStationId) && stationIds.includes(edge.toStationId);
}

/** Returns every hop that a train of the line makes during the day, the busiest first. */
export function buildHops(line: FeedLine, feed: NetworkFeed): Hop[] {
  const runGroups = groupItems(
    line.trips.flatMap(listRuns),
    ({ from, to }) => `${from.stationId} ${to.stationId}`,
  );
  const hops: Hop[] = [...runGroups.values()]
    .sort((left, right) => right.length - left.length)
    .map((runs) => ({
      edge: {
        fromStationId: runs[0].from.stationId,
        toStationId: runs[0].to.stationId,
        lineId: line.id,
        minutes: computeHopMinutes(runs),
        passedStationIds: [],
      },
      polyline: findHopPolyline(runs, feed),
    }));
  const edges = hops.map((hop) => hop.edge);
  for (const hop of hops) hop.edge.passedStationIds = findPassedStationIds(hop, edges, feed);
  return hops;
}

import type { Leg } from '@/models/route';
import type { NearbyStation } from '@/services/transit/stationIndex';
import { computeSum } from '@/utils/computeSum';

import { buildPathLegs, buildWalkLegs } from './buildLegs';
import { convertSecondsToCost, type VertexPair } from './graph';
import { findShortestPath, type PathEnd } from './findShortestPath';
import { getRoutingGraph } from './routingGraph';

export interface Itinerary {
  legs: Leg[];
  /** The legs' minutes plus the mean wait for the first train. Compares two itineraries. */
  expectedMinutes: number;
}

export interface ItineraryQuery {
  /** Both lists start with the nearest station. */
  originStations: NearbyStation[];
  destinationStations: NearbyStation[];
  blockedVertices: Uint8Array;
  transferSurchargeMinutes?: number;
  /** Multiplies the cost of the walks at both ends. */
  walkCostFactor?: number;
}

export function sumLegMinutes(legs: Leg[]): number {
  return computeSum(legs.map((leg) => leg.minutes));
}

export function countTransfers(legs: Leg[]): number {
  return legs.filter((leg) => leg.type === 'transfer').length;
}

/** Returns the itinerary of lowest cost between any two of the stations, walks included. */
export function findItinerary({
  originStations,
  destinationStations,
  blockedVertices,
  transferSurchargeMinutes = 0,
  walkCostFactor = 1,
}: ItineraryQuery): Itinerary | null {
  const graph = getRoutingGraph();

  function listPathEnds(
    stations: NearbyStation[],
    side: keyof VertexPair,
  ): (PathEnd & NearbyStation)[] {
    // Costs are 32-bit, so they count from the nearest station: a walk from Sydney overflows.
    const nearestMinutes = stations[0].walkMinutes;
    return stations.map((nearby) => ({
      ...nearby,
      vertexIndex: graph.verticesByStationId.get(nearby.station.id)![side],
      cost: convertSecondsToCost((nearby.walkMinutes - nearestMinutes) * 60 * walkCostFactor),
    }));
  }

  const sources = listPathEnds(originStations, 'startIndex');
  const targets = listPathEnds(destinationStations, 'endIndex');
  const transferSurcharge = convertSecondsToCost(transferSurchargeMinutes * 60);
  const path = findShortestPath(graph, { sources, targets, blockedVertices, transferSurcharge });
  if (path === null) return null;

  const { arcs } = path;
  const source = sources.find((end) => end.vertexIndex === arcs[0].fromIndex)!;
  const target = targets.find((end) => end.vertexIndex === arcs[arcs.length - 1].toIndex)!;
  const legs = [
    ...buildWalkLegs(null, source.station.id, source.distanceMeters),
    ...buildPathLegs(graph, arcs),
    ...buildWalkLegs(target.station.id, null, target.distanceMeters),
  ];
  const firstWaitSeconds = arcs.find((arc) => arc.kind === 'ride')?.waitSeconds ?? 0;
  return { legs, expectedMinutes: sumLegMinutes(legs) + firstWaitSeconds / 60 };
}

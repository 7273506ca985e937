import type { RouteOption, RoutePlan, RouteRequest } from '@/models/route';
import { computeDistanceMeters } from '@/services/geo/distance';

import { buildWalkLegs } from './buildLegs';
import { findAlternatives, type Candidate } from './findAlternatives';
import {
  countTransfers,
  findItinerary,
  sumLegMinutes,
  type Itinerary,
  type ItineraryQuery,
} from './findItinerary';
import { findBlockingRestrictions, markBlockedVertices } from './restrictions';
import { EXTENDED_RADIUS_METERS, listAccessStations, USUAL_RADIUS_METERS } from './stationAccess';

function buildDirectWalk({ origin, destination }: RouteRequest): Itinerary {
  const legs = buildWalkLegs(null, null, computeDistanceMeters(origin, destination));
  return { legs, expectedMinutes: sumLegMinutes(legs) };
}

function buildOptions(
  { origin, destination }: RouteRequest,
  candidates: Candidate[],
): RouteOption[] {
  return candidates.map(({ legs, expectedMinutes, reason }) => ({
    originPlace: origin,
    destPlace: destination,
    legs,
    totalMinutes: sumLegMinutes(legs),
    transfers: countTransfers(legs),
    reason,
    savedMinutes: Math.max(0, Math.floor(candidates[0].expectedMinutes - expectedMinutes)),
  }));
}

function buildQuery(request: RouteRequest, radiusMeters: number): ItineraryQuery {
  const { origin, destination, isAccessibleOnly } = request;
  return {
    originStations: listAccessStations(origin, radiusMeters, isAccessibleOnly),
    destinationStations: listAccessStations(destination, radiusMeters, isAccessibleOnly),
    blockedVertices: markBlockedVertices(request),
  };
}

/** For a request whose restrictions block every station within the usual radius. */
function planFromFartherStations(request: RouteRequest): RoutePlan {
  const query = buildQuery(request, EXTENDED_RADIUS_METERS);
  const candidates = findAlternatives(query, null, buildDirectWalk(request));
  if (candidates.length > 0) return { status: 'found', routes: buildOptions(request, candidates) };

  const blockingRestrictions = findBlockingRestrictions(
    request,
    (restrictions) =>
      findItinerary({ ...query, blockedVertices: markBlockedVertices(restrictions) }) !== null,
  );
  return { status: 'blocked', blockingRestrictions };
}

/**
 * Plans the best route, between the stations nearest to the two places, and up to three others.
 * When a restriction blocks the best route, the fastest of the others takes its position.
 */
export function planRoutes(request: RouteRequest): RoutePlan {
  const query = buildQuery(request, USUAL_RADIUS_METERS);
  const originStations = query.originStations.slice(0, 1);
  const destinationStations = query.destinationStations.slice(0, 1);
  const directWalk = buildDirectWalk(request);
  if (originStations[0].station === destinationStations[0].station) {
    const routes = buildOptions(request, [{ ...directWalk, reason: 'best' }]);
    return { status: 'already_there', routes };
  }

  const best = findItinerary({ ...query, originStations, destinationStations });
  const candidates = findAlternatives(query, best, directWalk);
  if (best !== null) candidates.unshift({ ...best, reason: 'best' });
  if (candidates.length === 0) return planFromFartherStations(request);
  return { status: 'found', routes: buildOptions(request, candidates) };
}

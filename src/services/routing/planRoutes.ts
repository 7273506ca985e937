import type { RouteOption, RoutePlan, RouteRequest } from '@/models/route';
import { computeDistanceMeters } from '@/services/geo/distance';

import { buildWalkLegs } from './buildLegs';
import { findAlternatives, type Candidate } from './findAlternatives';
import { countTransfers, findItinerary, sumLegMinutes, type Itinerary } from './findItinerary';
import { findBlockingRestrictions, markBlockedVertices } from './restrictions';
import { listAccessStations } from './stationAccess';

export { prepareRouting } from './prepareRouting';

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

/**
 * Plans the best route, between the stations nearest to the two places, and up to three others.
 * When a restriction blocks the best route, the fastest of the others takes its position.
 */
export function planRoutes(request: RouteRequest): RoutePlan {
  const originStations = listAccessStations(request.origin, request.isAccessibleOnly);
  const destinationStations = listAccessStations(request.destination, request.isAccessibleOnly);
  const directWalk = buildDirectWalk(request);
  if (originStations[0].station === destinationStations[0].station) {
    const routes = buildOptions(request, [{ ...directWalk, reason: 'best' }]);
    return { status: 'already_there', routes };
  }

  const query = {
    originStations,
    destinationStations,
    blockedVertices: markBlockedVertices(request),
  };
  const best = findItinerary({
    ...query,
    originStations: originStations.slice(0, 1),
    destinationStations: destinationStations.slice(0, 1),
  });
  const candidates = findAlternatives(query, best, directWalk);
  if (best !== null) candidates.unshift({ ...best, reason: 'best' });
  if (candidates.length > 0) return { status: 'found', routes: buildOptions(request, candidates) };

  const blockingRestrictions = findBlockingRestrictions(
    request,
    (restrictions) =>
      findItinerary({ ...query, blockedVertices: markBlockedVertices(restrictions) }) !== null,
  );
  return { status: 'blocked', blockingRestrictions };
}

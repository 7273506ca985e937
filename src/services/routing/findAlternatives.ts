/** The routes offered beside the best one. */
import type { RouteReason } from '@/models/route';

import {
  countTransfers,
  findItinerary,
  type Itinerary,
  type ItineraryQuery,
} from './findItinerary';

export interface Candidate extends Itinerary {
  reason: RouteReason;
}

const MAX_DIRECT_WALK_MINUTES = 20;
/** A route on the same lines as another is worth listing only if it saves this much. */
const MIN_SAME_LINES_SAVED_MINUTES = 3;
/** The most time that a rider is assumed to trade for one transfer less, penalty aside. */
const FEWER_TRANSFERS_SURCHARGE_MINUTES = 10;
/** A rider who avoids transfers does not want them replaced by long walks. */
const FEWER_TRANSFERS_WALK_COST_FACTOR = 1.5;

function listLineIds({ legs }: Itinerary): string[] {
  return legs.flatMap((leg) => leg.lineId ?? []);
}

function isVariantOf(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    listLineIds(itinerary).join() === listLineIds(other).join() &&
    other.expectedMinutes - itinerary.expectedMinutes < MIN_SAME_LINES_SAVED_MINUTES
  );
}

/** A saving of less than a minute counts only together with fewer transfers. */
function isImprovementOn(itinerary: Itinerary, best: Itinerary): boolean {
  const savedMinutes = best.expectedMinutes - itinerary.expectedMinutes;
  const hasFewerTransfers = countTransfers(itinerary.legs) < countTransfers(best.legs);
  return savedMinutes >= (hasFewerTransfers ? 0 : 1);
}

/**
 * Returns at most one alternative per reason, fastest first. `query` holds every station within
 * walking distance of each end. `best` is null when a restriction blocks the nearest stations.
 */
export function findAlternatives(
  query: ItineraryQuery,
  best: Itinerary | null,
  directWalk: Itinerary,
): Candidate[] {
  const alternatives: Candidate[] = [];

  function addIfDifferent(reason: RouteReason, itinerary: Itinerary): void {
    const hasRide = listLineIds(itinerary).length > 0;
    // A rider who cannot make a long walk still needs a route when the best one is blocked.
    const isOnlyRide =
      best === null &&
      alternatives.length === 0 &&
      directWalk.expectedMinutes > MAX_DIRECT_WALK_MINUTES;
    const isUseful = isOnlyRide || itinerary.expectedMinutes < directWalk.expectedMinutes;
    const isListed = [best, ...alternatives].some(
      (other) => other && isVariantOf(itinerary, other),
    );
    if (hasRide && isUseful && !isListed) alternatives.push({ ...itinerary, reason });
  }

  const fastest = findItinerary(query);
  if (fastest !== null && (best === null || isImprovementOn(fastest, best))) {
    addIfDifferent('other_station', fastest);
  }

  const reference = best ?? fastest;
  if (reference !== null && countTransfers(reference.legs) > 0) {
    const simplest = findItinerary({
      ...query,
      transferSurchargeMinutes: FEWER_TRANSFERS_SURCHARGE_MINUTES,
      walkCostFactor: FEWER_TRANSFERS_WALK_COST_FACTOR,
    })!;
    if (countTransfers(simplest.legs) < countTransfers(reference.legs)) {
      addIfDifferent('fewer_transfers', simplest);
    }
  }

  const isBestAWalk = best?.legs.length === 1 && best.legs[0].type === 'walk';
  const maxWalkMinutes = Math.max(MAX_DIRECT_WALK_MINUTES, reference?.expectedMinutes ?? 0);
  if (!isBestAWalk && directWalk.expectedMinutes <= maxWalkMinutes) {
    alternatives.push({ ...directWalk, reason: 'walk' });
  }
  return alternatives.sort((left, right) => left.expectedMinutes - right.expectedMinutes);
}

import type { BoundaryTrip, LineService } from '@/services/guidance/guidanceData';
import { buildLineStrip } from '@/services/guidance/lineStrip';
import { getLine } from '@/services/transit/lines';

import type { FeedTrip } from '../gtfs/readTrips';
import type { LineDefinition } from '../network/readCorrections';
import type { LineDay } from './readLineDays';

/** Times are rounded down, so that a rider on the platform at the time shown gets the train. */
const ROUNDING_MINUTES = 5;

function toBoundaryTrip(trip: FeedTrip, stationIds: string[]): BoundaryTrip {
  const calls = trip.calls.filter((call) => stationIds.includes(call.stationId));
  return {
    stationIndexes: calls.map((call) => stationIds.indexOf(call.stationId)),
    minutes: calls.map(
      (call) => Math.floor(call.departureSeconds / 60 / ROUNDING_MINUTES) * ROUNDING_MINUTES,
    ),
  };
}

/** Keeps the trips that leave first or last for some pair of boarding and alighting stations. */
function selectBoundaryTrips(trips: BoundaryTrip[]): BoundaryTrip[] {
  type Candidate = { trip: BoundaryTrip; minute: number };
  const boundsByPair: Record<string, { first: Candidate; last: Candidate }> = {};
  for (const trip of trips) {
    trip.stationIndexes.forEach((fromIndex, callIndex) => {
      const candidate = { trip, minute: trip.minutes[callIndex] };
      for (const toIndex of trip.stationIndexes.slice(callIndex + 1)) {
        const pair = `${fromIndex} ${toIndex}`;
        const bounds = (boundsByPair[pair] ??= { first: candidate, last: candidate });
        if (candidate.minute < bounds.first.minute) bounds.first = candidate;
        if (candidate.minute >= bounds.last.minute) bounds.last = candidate;
      }
    });
  }
  const selectedTrips = new Set(
    Object.values(boundsByPair).flatMap(({ first, last }) => [first.trip, last.trip]),
  );
  return trips.filter((trip) => selectedTrips.has(trip));
}

export function buildLineService(
  { id, loopTerminusId }: LineDefinition,
  lineDays: LineDay[],
): LineService {
  const stationIds = buildLineStrip(getLine(id)).map((row) => row.stationId);
  const entries = lineDays
    .filter((lineDay) => lineDay.lineId === id)
    .map(({ dayType, trips }) => [
      dayType,
      selectBoundaryTrips(trips.map((trip) => toBoundaryTrip(trip, stationIds))),
    ]);
  return { stationIds, loopTerminusId, trips: Object.fromEntries(entries) };
}

import type { FeedTrip } from '../gtfs/readTrips';

const MAX_LAYOVER_SECONDS = 15 * 60;

/**
 * Joins each trip that ends at `loopTerminusId` with the next one that starts there.
 * `trips` is sorted by departure time, and so is the result.
 */
export function joinLoopTrips(trips: FeedTrip[], loopTerminusId: string): FeedTrip[] {
  const continuations = new Set<FeedTrip>();
  const joinedTrips = trips.map((trip) => {
    const lastCall = trip.calls.at(-1)!;
    if (lastCall.stationId !== loopTerminusId) return trip;
    const continuation = trips.find((candidate) => {
      const [{ stationId, departureSeconds }] = candidate.calls;
      const layoverSeconds = departureSeconds - lastCall.arrivalSeconds;
      return (
        stationId === loopTerminusId &&
        layoverSeconds >= 0 &&
        layoverSeconds <= MAX_LAYOVER_SECONDS &&
        !continuations.has(candidate)
      );
    });
    if (continuation === undefined) return trip;
    continuations.add(continuation);
    const [{ departureSeconds }, ...laterCalls] = continuation.calls;
    const calls = [...trip.calls.slice(0, -1), { ...lastCall, departureSeconds }, ...laterCalls];
    return { ...trip, calls, shapeIds: [...trip.shapeIds, ...continuation.shapeIds] };
  });
  return joinedTrips.filter((trip) => !continuations.has(trip));
}

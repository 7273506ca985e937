import type { ServicePattern } from '@/models/transit';
import { groupItems } from '@/utils/groupItems';

import { computeMean, roundToDecimals } from '../common/numbers';
import type { FeedCall, FeedTrip } from '../gtfs/readTrips';
import type { FeedLine } from './readNetworkFeed';

const DAYTIME_START_HOUR = 10;
const DAYTIME_END_HOUR = 16;

/** True when the middle of the trip is within the hours that patterns and times describe. */
export function isDaytimeTrip({ calls }: FeedTrip): boolean {
  const middleHour = computeMean([calls[0].departureSeconds, calls.at(-1)!.arrivalSeconds]) / 3600;
  return middleHour >= DAYTIME_START_HOUR && middleHour < DAYTIME_END_HOUR;
}

export function listCalledStationIds(trip: FeedTrip): string[] {
  return trip.calls.map((call) => call.stationId);
}

/** Groups the trips that call at the same stations. The largest group comes first. */
export function groupTripsByCalls(trips: FeedTrip[]): FeedTrip[][] {
  const groups = groupItems(trips, (trip) => listCalledStationIds(trip).join());
  return [...groups.values()].sort((left, right) => right.length - left.length);
}

function computeMeanOffsets(trips: FeedTrip[], getSeconds: (call: FeedCall) => number): number[] {
  return trips[0].calls.map((_, callIndex) =>
    Math.round(
      computeMean(trips.map(({ calls }) => getSeconds(calls[callIndex]) - calls[0].arrivalSeconds)),
    ),
  );
}

/** Returns the line's daytime patterns, most frequent first. */
export function buildPatterns(line: FeedLine): ServicePattern[] {
  return groupTripsByCalls(line.trips.filter(isDaytimeTrip)).map((trips) => {
    const stationIds = listCalledStationIds(trips[0]);
    const terminusIndex = stationIds.findIndex((stationId) => stationId === line.loopTerminusId);
    return {
      stationIds,
      trainsPerHour: roundToDecimals(trips.length / (DAYTIME_END_HOUR - DAYTIME_START_HOUR), 3),
      arrivalSeconds: computeMeanOffsets(trips, (call) => call.arrivalSeconds),
      departureSeconds: computeMeanOffsets(trips, (call) => call.departureSeconds),
      loopTerminusIndex:
        terminusIndex > 0 && terminusIndex < stationIds.length - 1 ? terminusIndex : null,
    };
  });
}

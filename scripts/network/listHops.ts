import { groupItems } from '@/utils/groupItems';

import type { FeedCall, FeedTrip } from '../gtfs/readTrips';

interface HopRun {
  trip: FeedTrip;
  from: FeedCall;
  to: FeedCall;
}

/** Two stations that trains call at consecutively, in this order. */
export interface Hop {
  fromStationId: string;
  toStationId: string;
  runs: HopRun[];
}

/** Returns every hop of `trips`, sorted by station ids. */
export function listHops(trips: FeedTrip[]): Hop[] {
  const runs = trips.flatMap((trip) =>
    trip.calls.slice(1).map((to, index) => ({ trip, from: trip.calls[index], to })),
  );
  const runsByKey = groupItems(runs, ({ from, to }) => `${from.stationId} ${to.stationId}`);
  return [...runsByKey.keys()].sort().map((key) => {
    const hopRuns = runsByKey.get(key)!;
    const [{ from, to }] = hopRuns;
    return { fromStationId: from.stationId, toStationId: to.stationId, runs: hopRuns };
  });
}

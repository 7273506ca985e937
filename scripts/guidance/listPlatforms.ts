import type { FeedStop } from '../gtfs/readStops';
import type { FeedTrip } from '../gtfs/readTrips';

/** One line at one stop. A metro stop serves one direction; an RER or train stop serves both. */
export interface Platform {
  lineId: string;
  stop: FeedStop;
  previousStationIds: Set<string>;
  nextStationIds: Set<string>;
}

/** Returns the platforms that `trips` call at, ordered by line id and stop id. */
export function listPlatforms(trips: FeedTrip[], stopsById: Map<string, FeedStop>): Platform[] {
  const platformsByKey: Record<string, Platform> = {};
  for (const { lineId, calls } of trips) {
    calls.forEach(({ stopId }, callIndex) => {
      const platform = (platformsByKey[`${lineId} ${stopId}`] ??= {
        lineId,
        stop: stopsById.get(stopId)!,
        previousStationIds: new Set(),
        nextStationIds: new Set(),
      });
      if (callIndex > 0) platform.previousStationIds.add(calls[callIndex - 1].stationId);
      if (callIndex < calls.length - 1) platform.nextStationIds.add(calls[callIndex + 1].stationId);
    });
  }
  return Object.keys(platformsByKey)
    .sort()
    .map((key) => platformsByKey[key]);
}

import type { FeedTrip } from '../../scripts/gtfs/readTrips';

/** Creates a trip of line "L" from the minute of its call at each station. */
export function createFeedTrip(minutesByStationId: Record<string, number>): FeedTrip {
  const calls = Object.entries(minutesByStationId).map(([stationId, minutes]) => ({
    stopId: stationId,
    stationId,
    arrivalSeconds: minutes * 60,
    departureSeconds: minutes * 60,
  }));
  return { id: JSON.stringify(minutesByStationId), lineId: 'L', shapeIds: [], calls };
}

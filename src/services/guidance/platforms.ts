/** Finds the platforms of a ride. The adjacent call gives the direction of travel. */
import type { RideLeg } from '@/models/route';

import { getStationLayout, type ArrivalPlatform, type DeparturePlatform } from './guidanceData';

export function findDeparturePlatform(ride: RideLeg): DeparturePlatform | undefined {
  return getStationLayout(ride.fromStationId).departures.find(
    ({ lineId, nextStationIds }) =>
      lineId === ride.lineId && nextStationIds.includes(ride.stationIds[1]),
  );
}

export function findArrivalPlatform(ride: RideLeg): ArrivalPlatform | undefined {
  const previousStationId = ride.stationIds[ride.stationIds.length - 2];
  return getStationLayout(ride.toStationId).arrivals.find(
    ({ lineId, previousStationIds }) =>
      lineId === ride.lineId && previousStationIds.includes(previousStationId),
  );
}

import type { BoardingPosition, Entrance } from '@/models/guidance';
import type { RideLeg } from '@/models/route';

import { getStationLayouts } from './guidanceData';
import { findArrivalPlatform, findDeparturePlatform } from './platforms';

export function findTransferPosition(ride: RideLeg, nextRide: RideLeg): BoardingPosition | null {
  const departure = findDeparturePlatform(nextRide);
  if (departure === undefined) return null;
  return findArrivalPlatform(ride)?.positions[departure.stopId] ?? null;
}

/** With a null `exit`, returns a position only when every exit of the platform shares it. */
export function findExitPosition(ride: RideLeg, exit: Entrance | null): BoardingPosition | null {
  const arrival = findArrivalPlatform(ride);
  if (arrival === undefined) return null;
  const { entrances } = getStationLayouts()[ride.toStationId]!;
  const exitIndexes = exit === null ? arrival.exitIndexes : [entrances.indexOf(exit)];
  const [position = null, ...otherPositions] = exitIndexes.map((index) => arrival.positions[index]);
  return otherPositions.every((other) => other === position) ? position : null;
}

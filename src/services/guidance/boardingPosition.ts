import type { BoardingPosition, Entrance } from '@/models/guidance';
import type { RideLeg } from '@/models/route';

import { getSignKey } from './entrances';
import { getStationLayout } from './guidanceData';
import { findArrivalPlatform, findDeparturePlatform } from './platforms';

/** Returns a position only when all `targetKeys` of `ArrivalPlatform.positions` share it. */
function findSharedPosition(
  ride: RideLeg,
  targetKeys: (number | string)[],
): BoardingPosition | null {
  const positions = findArrivalPlatform(ride)?.positions ?? {};
  const [position = null, ...otherPositions] = targetKeys.map((key) => positions[key]);
  return otherPositions.every((other) => other === position) ? position : null;
}

export function findTransferPosition(ride: RideLeg, nextRide: RideLeg): BoardingPosition | null {
  const departure = findDeparturePlatform(nextRide);
  return departure ? findSharedPosition(ride, [departure.stopId]) : null;
}

export function findLinkPosition(ride: RideLeg, linkedStationId: string): BoardingPosition | null {
  const stopIds = getStationLayout(linkedStationId).departures.map(({ stopId }) => stopId);
  return findSharedPosition(ride, stopIds);
}

/** A null `exit` stands for any exit of the platform. */
export function findExitPosition(ride: RideLeg, exit: Entrance | null): BoardingPosition | null {
  const arrival = findArrivalPlatform(ride);
  if (arrival === undefined) return null;
  if (exit === null) return findSharedPosition(ride, arrival.exitIndexes);
  const { entrances } = getStationLayout(ride.toStationId);
  // An exit can end in several stairways, and the source often has a position for only one.
  const stairwayIndexes = arrival.exitIndexes.filter(
    (index) => index in arrival.positions && getSignKey(entrances[index]) === getSignKey(exit),
  );
  return arrival.positions[entrances.indexOf(exit)] ?? findSharedPosition(ride, stairwayIndexes);
}

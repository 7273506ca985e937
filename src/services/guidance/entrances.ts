import type { Coordinate } from '@/models/geo';
import type { Entrance } from '@/models/guidance';
import type { RideLeg } from '@/models/route';
import { computeDistanceMeters } from '@/services/geo/distance';
import { findMinimum } from '@/utils/findMinimum';

import { getStationLayout } from './guidanceData';
import { findArrivalPlatform, findDeparturePlatform } from './platforms';

/** The entrances of a station that share a number and a name. */
export interface StationExit extends Pick<Entrance, 'number' | 'name'> {
  passage: 'two_way' | 'exit_only' | 'entrance_only';
}

/** Equal for the entrances of a station that have the same sign. */
export function getSignKey({ number, name }: Pick<Entrance, 'number' | 'name'>): string {
  return `${number} ${name}`;
}

function isSigned({ number, name }: Entrance): boolean {
  return number !== null || name !== '';
}

/** Returns null when the nearest entrance has neither a number nor a name to tell the rider. */
function selectNearestEntrance(
  stationId: string,
  entranceIndexes: number[],
  target: Coordinate,
): Entrance | null {
  if (entranceIndexes.length === 0) return null;
  const entrances = entranceIndexes.map((index) => getStationLayout(stationId).entrances[index]);
  const nearest = findMinimum(entrances, (entrance) => computeDistanceMeters(entrance, target));
  return isSigned(nearest) ? nearest : null;
}

/** Considers the ways in to the platform of `ride`, or to any platform of a linked station. */
export function findNearestEntrance(
  ride: RideLeg,
  stationId: string,
  origin: Coordinate,
): Entrance | null {
  const platforms =
    stationId === ride.fromStationId
      ? [findDeparturePlatform(ride)]
      : getStationLayout(stationId).departures;
  const entranceIndexes = platforms.flatMap((platform) => platform?.entranceIndexes ?? []);
  return selectNearestEntrance(stationId, entranceIndexes, origin);
}

/** Considers the ways out from the platform of `ride`, or from any platform of a linked station. */
export function findNearestExit(
  ride: RideLeg,
  stationId: string,
  destination: Coordinate,
): Entrance | null {
  const platforms =
    stationId === ride.toStationId
      ? [findArrivalPlatform(ride)]
      : getStationLayout(stationId).arrivals;
  const exitIndexes = platforms.flatMap((platform) => platform?.exitIndexes ?? []);
  return selectNearestEntrance(stationId, exitIndexes, destination);
}

/** Returns the signed exits of a station by number, the unnumbered ones last. */
export function listStationExits(stationId: string): StationExit[] {
  const { entrances, departures, arrivals } = getStationLayout(stationId);
  const signs = entrances.map(getSignKey);
  const inwardSigns = departures.flatMap((platform) =>
    platform.entranceIndexes.map((index) => signs[index]),
  );
  const outwardSigns = arrivals.flatMap((platform) =>
    platform.exitIndexes.map((index) => signs[index]),
  );

  function getPassage(sign: string): StationExit['passage'] {
    if (!inwardSigns.includes(sign)) return 'exit_only';
    return outwardSigns.includes(sign) ? 'two_way' : 'entrance_only';
  }

  return entrances.flatMap((entrance, index) =>
    isSigned(entrance) && signs.indexOf(signs[index]) === index
      ? [{ number: entrance.number, name: entrance.name, passage: getPassage(signs[index]) }]
      : [],
  );
}

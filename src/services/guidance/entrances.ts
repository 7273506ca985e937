import type { Coordinate } from '@/models/geo';
import type { Entrance } from '@/models/guidance';
import type { RideLeg } from '@/models/route';
import { computeDistanceMeters } from '@/services/geo/distance';

import { getStationLayouts } from './guidanceData';
import { findArrivalPlatform, findDeparturePlatform } from './platforms';

/** The entrances of a station that share a number and a name. */
export interface StationExit extends Pick<Entrance, 'number' | 'name'> {
  passage: 'two_way' | 'exit_only' | 'entrance_only';
}

function isSigned({ number, name }: Entrance): boolean {
  return number !== null || name !== '';
}

/** Returns null when the nearest entrance has neither a number nor a name to tell the rider. */
function findNearestOf(
  stationId: string,
  entranceIndexes: number[],
  target: Coordinate,
): Entrance | null {
  const [nearest] = entranceIndexes
    .map((index) => getStationLayouts()[stationId]!.entrances[index])
    .sort(
      (left, right) => computeDistanceMeters(left, target) - computeDistanceMeters(right, target),
    );
  return nearest && isSigned(nearest) ? nearest : null;
}

/** Considers only the entrances that lead in to the platform of `ride`. */
export function findNearestEntrance(ride: RideLeg, origin: Coordinate): Entrance | null {
  const entranceIndexes = findDeparturePlatform(ride)?.entranceIndexes ?? [];
  return findNearestOf(ride.fromStationId, entranceIndexes, origin);
}

/** Considers only the exits that lead out from the platform of `ride`. */
export function findNearestExit(ride: RideLeg, destination: Coordinate): Entrance | null {
  const exitIndexes = findArrivalPlatform(ride)?.exitIndexes ?? [];
  return findNearestOf(ride.toStationId, exitIndexes, destination);
}

/** Returns the signed exits of a station by number, the unnumbered ones last. */
export function listStationExits(stationId: string): StationExit[] {
  const layout = getStationLayouts()[stationId];
  if (layout === undefined) return [];
  const { entrances, departures, arrivals } = layout;
  const signs = entrances.map(({ number, name }) => `${number} ${name}`);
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

import type { PointOfInterest } from '@/models/poi';
import type { Line, Station } from '@/models/transit';
import { listIndoorLinkedStationIds } from '@/services/fares/tariff';
import { computeDistanceMeters, computeWalkMinutes } from '@/services/geo/distance';
import { listSights } from '@/services/pois/pois';
import { listLines } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

export interface NearbySight {
  poi: PointOfInterest;
  walkMinutes: number;
}

const MAX_SIGHT_WALK_MINUTES = 10;
const MAX_SIGHT_COUNT = 5;

/** Returns the best-known sights within a short walk, nearest first. */
export function listNearbySights(station: Station): NearbySight[] {
  return listSights()
    .map((poi) => ({ poi, walkMinutes: computeWalkMinutes(computeDistanceMeters(station, poi)) }))
    .filter((sight) => sight.walkMinutes <= MAX_SIGHT_WALK_MINUTES)
    .slice(0, MAX_SIGHT_COUNT)
    .sort((left, right) => left.walkMinutes - right.walkMinutes);
}

/** Returns the lines that a rider of `lineId` can change to, through a corridor too. */
export function listConnectingLines(stationId: string, lineId: string): Line[] {
  const lineIds = [stationId, ...listIndoorLinkedStationIds(stationId)].flatMap(
    (id) => getStation(id).lineIds,
  );
  return listLines().filter(({ id }) => id !== lineId && lineIds.includes(id));
}

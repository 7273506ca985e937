import type { Place } from '@/models/place';
import { findPlacePoi, findPlaceStation } from '@/services/places/placeReference';
import { listLinkedStations } from '@/services/transit/links';
import { findNearestStation, listStationsWithin } from '@/services/transit/nearestStation';
import type { NearbyStation } from '@/services/transit/stationIndex';

export const USUAL_RADIUS_METERS = 800;
/** Reaches every station of a town, such as the three of Versailles. */
export const EXTENDED_RADIUS_METERS = 2500;

/**
 * Returns the stations where a route from or to `place` can start or end. The first is the place
 * itself when it is a station, or else the nearest one. The others are within `radiusMeters`,
 * except that a station always has the usual radius and a day trip the extended one.
 */
export function listAccessStations(
  place: Place,
  radiusMeters: number,
  isAccessibleOnly: boolean,
): NearbyStation[] {
  const station = findPlaceStation(place);
  if (station === undefined) {
    const isDayTrip = findPlacePoi(place)?.category === 'day_trip';
    const stations = listStationsWithin(place, isDayTrip ? EXTENDED_RADIUS_METERS : radiusMeters);
    return stations.length > 0 ? stations : [findNearestStation(place)];
  }

  // A straight line to a linked station only understates the link's published time, unless the
  // rider needs the street because the link may have stairs.
  const excludedStations = [station, ...(isAccessibleOnly ? [] : listLinkedStations(station.id))];
  const otherStations = listStationsWithin(place, USUAL_RADIUS_METERS).filter(
    (nearby) => !excludedStations.includes(nearby.station),
  );
  return [{ station, distanceMeters: 0, walkMinutes: 0 }, ...otherStations];
}

import type { Place } from '@/models/place';
import { findPoi } from '@/services/pois/pois';
import { listLinkedStations } from '@/services/transit/links';
import { findNearestStation, listStationsWithin } from '@/services/transit/nearestStation';
import type { NearbyStation } from '@/services/transit/stationIndex';
import { findStation } from '@/services/transit/stations';

const MAX_OTHER_STATION_METERS = 800;
/** A day trip starts from any station of its town, such as the three of Versailles. */
const MAX_DAY_TRIP_STATION_METERS = 2500;

function getAccessRadiusMeters({ kind, refId }: Place): number {
  const poi = kind === 'poi' && refId ? findPoi(refId) : undefined;
  return poi?.category === 'day_trip' ? MAX_DAY_TRIP_STATION_METERS : MAX_OTHER_STATION_METERS;
}

/**
 * Returns the stations where a route from or to `place` can start or end. The first is the place
 * itself when it is a station, or else the nearest one. The others are within walking distance.
 */
export function listAccessStations(place: Place, isAccessibleOnly: boolean): NearbyStation[] {
  const nearbyStations = listStationsWithin(place, getAccessRadiusMeters(place));
  const station = place.kind === 'station' && place.refId ? findStation(place.refId) : undefined;
  if (station === undefined) {
    return nearbyStations.length > 0 ? nearbyStations : [findNearestStation(place)];
  }

  // A straight line to a linked station only understates the link's published time, unless the
  // rider needs the street because the link may have stairs.
  const excludedStations = [station, ...(isAccessibleOnly ? [] : listLinkedStations(station.id))];
  return [
    { station, distanceMeters: 0, walkMinutes: 0 },
    ...nearbyStations.filter((nearby) => !excludedStations.includes(nearby.station)),
  ];
}

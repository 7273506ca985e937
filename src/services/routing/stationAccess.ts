import type { Place } from '@/models/place';
import { listLinkedStations } from '@/services/transit/links';
import { findNearestStation, listStationsWithin } from '@/services/transit/nearestStation';
import type { NearbyStation } from '@/services/transit/stationIndex';
import { findStation } from '@/services/transit/stations';

const MAX_OTHER_STATION_METERS = 800;

/**
 * Returns the stations where a route from or to `place` can start or end. The first is the place
 * itself when it is a station, or else the nearest one. The others are within walking distance.
 */
export function listAccessStations(place: Place, isAccessibleOnly: boolean): NearbyStation[] {
  const nearbyStations = listStationsWithin(place, MAX_OTHER_STATION_METERS);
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

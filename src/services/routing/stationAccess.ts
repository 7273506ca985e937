/** The stations at which a route from or to a place can start or end. */
import type { Place } from '@/models/place';
import { findNearestStation, listStationsWithin } from '@/services/transit/nearestStation';
import type { NearbyStation } from '@/services/transit/stationIndex';
import { findStation } from '@/services/transit/stations';

const MAX_OTHER_STATION_METERS = 800;

/** Returns the place itself when it is a station of the bundled data, or else the nearest one. */
function findAccessStation(place: Place): NearbyStation {
  const station = place.kind === 'station' && place.refId ? findStation(place.refId) : undefined;
  return station ? { station, distanceMeters: 0, walkMinutes: 0 } : findNearestStation(place);
}

/** Returns the access station first, then the others within walking distance. */
export function listAccessStations(place: Place): NearbyStation[] {
  const access = findAccessStation(place);
  const others = listStationsWithin(place, MAX_OTHER_STATION_METERS).filter(
    ({ station }) => station !== access.station,
  );
  return [access, ...others];
}

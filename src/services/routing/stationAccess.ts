import type { Place } from '@/models/place';
import { listLinks } from '@/services/transit/links';
import { findNearestStation, listStationsWithin } from '@/services/transit/nearestStation';
import type { NearbyStation } from '@/services/transit/stationIndex';
import { findStation } from '@/services/transit/stations';

const MAX_OTHER_STATION_METERS = 800;

/** Prefers a link's published time, which a straight line between the stations understates. */
function applyLinkMinutes(stationId: string, nearby: NearbyStation): NearbyStation {
  const linkMinutes = listLinks(stationId)
    .filter((link) => link.toStationId === nearby.station.id)
    .map((link) => link.minutes);
  if (linkMinutes.length === 0) return nearby;
  return { ...nearby, walkMinutes: Math.round(Math.min(...linkMinutes)) };
}

/**
 * Returns the stations where a route from or to `place` can start or end. The first is the place
 * itself when it is a station, or else the nearest one. The others are within walking distance.
 */
export function listAccessStations(place: Place): NearbyStation[] {
  const nearbyStations = listStationsWithin(place, MAX_OTHER_STATION_METERS);
  const station = place.kind === 'station' && place.refId ? findStation(place.refId) : undefined;
  if (station === undefined) {
    return nearbyStations.length > 0 ? nearbyStations : [findNearestStation(place)];
  }
  const otherStations = nearbyStations
    .filter((nearby) => nearby.station !== station)
    .map((nearby) => applyLinkMinutes(station.id, nearby));
  return [{ station, distanceMeters: 0, walkMinutes: 0 }, ...otherStations];
}

/** A spatial index of stations. A k-d tree selects candidates; haversine distance ranks them. */
import KDBush from 'kdbush';

import type { Coordinate } from '@/models/geo';
import type { Station } from '@/models/transit';
import { computeDistanceMeters, computeWalkMinutes } from '@/services/geo/distance';
import { findMinimum } from '@/utils/findMinimum';

export interface StationIndex {
  stations: readonly Station[];
  tree: KDBush;
}

export interface NearbyStation {
  station: Station;
  distanceMeters: number;
  walkMinutes: number;
}

/** Lower bounds, so that a box contains its circle. That of longitude holds up to latitude 54. */
const MIN_METERS_PER_LATITUDE_DEGREE = 111_000;
const MIN_METERS_PER_LONGITUDE_DEGREE = 65_000;
/** The search for the nearest station widens through these radii. */
const SEARCH_RADII_METERS = [500, 1_000, 2_000, 4_000, 8_000, 16_000, 32_000, 64_000, Infinity];

export function buildStationIndex(stations: readonly Station[]): StationIndex {
  const tree = new KDBush(stations.length);
  stations.forEach(({ lat, lon }) => tree.add(lon, lat));
  tree.finish();
  return { stations, tree };
}

function listStationsInCircle(
  { stations, tree }: StationIndex,
  center: Coordinate,
  radiusMeters: number,
): NearbyStation[] {
  const { lat, lon } = center;
  const latDelta = radiusMeters / MIN_METERS_PER_LATITUDE_DEGREE;
  const lonDelta = radiusMeters / MIN_METERS_PER_LONGITUDE_DEGREE;
  return tree
    .range(lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta)
    .map((stationIndex) => {
      const station = stations[stationIndex];
      const distanceMeters = computeDistanceMeters(center, station);
      return { station, distanceMeters, walkMinutes: computeWalkMinutes(distanceMeters) };
    })
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
}

/** Returns the stations within `radiusMeters` of `center`, nearest first. */
export function queryRadius(
  index: StationIndex,
  center: Coordinate,
  radiusMeters: number,
): NearbyStation[] {
  return listStationsInCircle(index, center, radiusMeters).sort(
    (left, right) => left.distanceMeters - right.distanceMeters,
  );
}

export function queryNearest(index: StationIndex, center: Coordinate): NearbyStation {
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const candidates = listStationsInCircle(index, center, radiusMeters);
    if (candidates.length > 0) return findMinimum(candidates, (nearby) => nearby.distanceMeters);
  }
  throw new Error(`coordinate must be finite, received ${center.lat}, ${center.lon}`);
}

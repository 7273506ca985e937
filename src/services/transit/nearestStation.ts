/** Stations near a place, by straight-line distance. The funicular's stops are never returned. */
import type { Coordinate } from '@/models/geo';
import { createLazyGetter } from '@/utils/createLazyGetter';

import { buildStationIndex, queryNearest, queryRadius, type NearbyStation } from './stationIndex';
import { listStations } from './stations';

const getAccessStationIndex = createLazyGetter(() =>
  buildStationIndex(listStations().filter((station) => station.isAccessStation)),
);

export function findNearestStation(coordinate: Coordinate): NearbyStation {
  return queryNearest(getAccessStationIndex(), coordinate);
}

/** Returns the nearest station first. */
export function listStationsWithin(coordinate: Coordinate, radiusMeters: number): NearbyStation[] {
  return queryRadius(getAccessStationIndex(), coordinate, radiusMeters);
}

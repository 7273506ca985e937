import fc from 'fast-check';

import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { findNearestStation, listStationsWithin } from '@/services/transit/nearestStation';
import { listStations } from '@/services/transit/stations';

import { getStationByName } from '../../support/network';

function generateCoordinates(minLat: number, maxLat: number, minLon: number, maxLon: number) {
  const anyDegrees = (min: number, max: number) =>
    fc.noBias(fc.nat(1e6)).map((step) => min + ((max - min) * step) / 1e6);
  return fc.record({ lat: anyDegrees(minLat, maxLat), lon: anyDegrees(minLon, maxLon) });
}

function listSortedDistances(coordinate: Coordinate): number[] {
  return listStations()
    .filter((station) => station.isAccessStation)
    .map((station) => computeDistanceMeters(coordinate, station))
    .sort((left, right) => left - right);
}

const anyParisCoordinate = generateCoordinates(48.81, 48.91, 2.25, 2.42);

test.each([
  ['Paris', anyParisCoordinate],
  ['the region', generateCoordinates(47.5, 50, 1, 4)],
  ['the world', generateCoordinates(-90, 90, -180, 180)],
])('the nearest station equals that of a full scan, anywhere in %s', (_, anyCoordinate) => {
  fc.assert(
    fc.property(anyCoordinate, (coordinate) => {
      expect(findNearestStation(coordinate).distanceMeters).toBe(
        listSortedDistances(coordinate)[0],
      );
    }),
    { seed: 2026 },
  );
});

test('the stations within a radius equal those of a full scan, nearest first', () => {
  fc.assert(
    fc.property(anyParisCoordinate, (coordinate) => {
      const distances = listStationsWithin(coordinate, 800).map((nearby) => nearby.distanceMeters);
      expect(distances).toEqual(listSortedDistances(coordinate).filter((meters) => meters <= 800));
    }),
    { seed: 2026 },
  );
});

test("every station is the nearest to its own position, except the funicular's two stops", () => {
  const stations = listStations().filter(
    (station) => findNearestStation(station).station !== station,
  );
  expect(stations.map((station) => station.name).sort()).toEqual([
    'Funiculaire de Montmartre - Gare basse',
    'Funiculaire de Montmartre - Gare haute',
  ]);
});

test('the nearest station to the foot of the funicular is Anvers', () => {
  const stop = getStationByName('Funiculaire de Montmartre - Gare basse');
  expect(findNearestStation(stop).station.name).toBe('Anvers');
});

test('a coordinate that is not a number is rejected', () => {
  expect(() => findNearestStation({ lat: NaN, lon: 2.35 })).toThrow('received NaN, 2.35');
});

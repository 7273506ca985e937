import { DIAGRAM_DETAIL_LEVEL } from '@/models/diagram';
import {
  findPrintedLabel,
  getDiagramStation,
  listDiagramStations,
} from '@/services/diagram/diagramData';
import { findTappedStation } from '@/services/diagram/findTappedStation';
import { getPagePoint, getPageScale } from '@/services/diagram/pageGeometry';
import { interpolatePoint } from '@/services/geo/points';
import { listStations } from '@/services/transit/stations';

import { getStationByName } from '../../support/network';

test.each([3.5, 5])('at zoom %d, the hotspot of every station resolves to that station', (zoom) => {
  const resolvedIds = listStations().map(
    (station) => findTappedStation(getPagePoint(station), zoom)?.id,
  );

  expect(resolvedIds).toEqual(listStations().map(({ id }) => id));
});

test.each([1, 2, 3, DIAGRAM_DETAIL_LEVEL])(
  'at zoom %d, every printed name resolves to its station',
  (zoom) => {
    const taps = listDiagramStations().flatMap((station) =>
      (findPrintedLabel(station, zoom)?.rows ?? []).flatMap(({ start, end }) =>
        [0.1, 0.9].map((fraction) => ({
          id: station.id,
          point: interpolatePoint(start, end, fraction),
        })),
      ),
    );

    expect(taps.length).toBeGreaterThan(0);
    expect(taps.map(({ point }) => findTappedStation(point, zoom)?.id)).toEqual(
      taps.map(({ id }) => id),
    );
  },
);

test('both ends of a long interchange symbol resolve to its station', () => {
  const station = getStationByName('Gare du Nord');

  const { points } = getDiagramStation(station.id).symbol;

  expect(points.map((point) => findTappedStation(point, 5))).toEqual([station, station]);
});

test.each([
  [21, 'Louvres'],
  [23, undefined],
])('a tap %d pt from a symbol resolves to %s', (distancePoints, expectedName) => {
  const { points, radius } = getDiagramStation(getStationByName('Louvres').id).symbol;
  const point = { x: points[0].x - radius - distancePoints / getPageScale(4), y: points[0].y };

  expect(findTappedStation(point, 4)?.name).toBe(expectedName);
});

test('a station that a low zoom does not draw has no hotspot', () => {
  expect(findTappedStation(getPagePoint(getStationByName('Nangis')), 2)).toBeNull();
});

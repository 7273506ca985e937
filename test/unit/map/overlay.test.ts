import { decode } from '@googlemaps/polyline-codec';

import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { getWorldSize, projectCoordinate, unprojectPoint } from '@/services/geo/mercator';
import { getDetailLevel } from '@/services/map/detailLevels';
import { bundledMapData, OVERLAY_PRECISION } from '@/services/map/mapData';
import { listStations } from '@/services/transit/stations';

import { buildOverlay } from '../../../scripts/overlay/buildOverlay';
import { getLineByName, getStationByName } from '../../support/network';

describe('buildOverlay', () => {
  const lines = ['1', '2', '3'].map(getLineByName);
  const stations = [
    { ...getStationByName('Bastille'), lat: 48.85, lon: 2.35 },
    { ...getStationByName('Nation'), lat: 48.85, lon: 2.36 },
  ];
  const tracks = lines.map((line) => ({
    lineId: line.id,
    fromStationId: stations[0].id,
    toStationId: stations[1].id,
    coordinates: stations,
  }));

  test('lays three lines on one track side by side', () => {
    const { paths } = buildOverlay({ stations, lines, tracks }).levels[14];
    const [top, middle, bottom] = paths
      .map(({ points }) => decode(points, OVERLAY_PRECISION)[0][1])
      .sort();
    const { metroWidth } = getDetailLevel(14);

    expect((middle - top) / metroWidth).toBeCloseTo(1.25, 1);
    expect((bottom - middle) / metroWidth).toBeCloseTo(1.25, 1);
  });

  test('names a station that is on no track', () => {
    const source = { stations: [...stations, getStationByName('Odéon')], lines, tracks };

    expect(() => buildOverlay(source)).toThrow('(Odéon) is on no track');
  });
});

describe('the bundled overlay', () => {
  /** Returns where a line crosses the meridian (`x`) or the parallel (`y`) of `position`, in points. */
  function findCrossing(lineName: string, zoom: number, position: Coordinate, axis: 'x' | 'y') {
    const otherAxis = axis === 'x' ? 'y' : 'x';
    const target = projectCoordinate(position)[axis];
    const [crossing] = bundledMapData
      .getLevelFeatures(zoom)
      .paths.filter(({ line }) => line.shortName === lineName)
      .map((path) => path.getCoordinates().map(projectCoordinate))
      .flatMap((points) =>
        points.slice(1).flatMap((to, index) => {
          const from = points[index];
          const ratio = (target - from[axis]) / (to[axis] - from[axis]);
          return ratio >= 0 && ratio <= 1
            ? from[otherAxis] + (to[otherAxis] - from[otherAxis]) * ratio
            : [];
        }),
      );
    return crossing * getWorldSize(zoom);
  }

  test.each([12, 13, 14, 15, 16])(
    'at zoom %i, 8 and 9 and RER B and D are both visible in their shared tunnels',
    (zoom) => {
      const { metroWidth, railWidth } = getDetailLevel(zoom);
      const boulevard = { lat: 48.871, lon: 2.3455 };
      const tunnel = { lat: 48.873, lon: 2.353 };

      expect(
        Math.abs(findCrossing('8', zoom, boulevard, 'x') - findCrossing('9', zoom, boulevard, 'x')),
      ).toBeGreaterThan(metroWidth);
      expect(
        Math.abs(findCrossing('B', zoom, tunnel, 'y') - findCrossing('D', zoom, tunnel, 'y')),
      ).toBeGreaterThan(railWidth);
    },
  );

  test('matches the bundled network (otherwise run `npm run data:overlay`)', () => {
    const { stations } = bundledMapData.getLevelFeatures(16);
    const misplacedFeatures = stations.filter(
      (feature) =>
        computeDistanceMeters(unprojectPoint(feature), feature.station) >
        (feature.station.lineIds.length > 1 ? 300 : 30),
    );

    expect(stations).toHaveLength(listStations().length);
    expect(misplacedFeatures.map(({ station }) => station.name)).toEqual([]);
  });
});

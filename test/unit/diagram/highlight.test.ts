import fc from 'fast-check';

import type { Place } from '@/models/place';
import { frameHighlight } from '@/services/diagram/diagramCamera';
import { getDiagramStation } from '@/services/diagram/diagramData';
import {
  buildLineHighlight,
  buildRouteHighlight,
  type DiagramHighlight,
} from '@/services/diagram/diagramHighlight';
import { layOutDiagramMarkers } from '@/services/diagram/layOutDiagramMarkers';
import { getPagePoint, getPageScale, unprojectToPage } from '@/services/diagram/pageGeometry';
import { findTappedStation, listOverlayHotspots } from '@/services/diagram/findTappedStation';
import { measureShapeDistance } from '@/services/diagram/shapeGeometry';
import { listLines } from '@/services/transit/lines';
import { getStation, listStations, toStationPlace } from '@/services/transit/stations';

import { getLineByName, getStationByName } from '../../support/network';
import { getPoiPlace, getStationPlace } from '../../support/places';
import { findBestRoute } from '../../support/routes';

const PHONE_AREA = { size: { width: 390, height: 760 }, insets: { top: 110, bottom: 90 } };
const stationPlaceArbitrary = fc.constantFrom(...listStations()).map(toStationPlace);

const highlightRoute = (origin: Place, destination: Place) =>
  buildRouteHighlight(findBestRoute(origin, destination));

function layOutMarkers(highlight: DiagramHighlight, zoom: number) {
  return layOutDiagramMarkers(highlight, null, {
    zoom,
    fontScale: 1,
    viewWidth: PHONE_AREA.size.width,
  });
}

function listKeyNames({ stops }: DiagramHighlight) {
  return stops
    .filter((stop) => stop.role !== 'intermediate')
    .map((stop) => getStation(stop.stationId).name);
}

describe('a route', () => {
  test('draws each ride from its boarding symbol to its exit symbol', () => {
    const property = fc.property(
      stationPlaceArbitrary,
      stationPlaceArbitrary,
      (origin, destination) => {
        const route = findBestRoute(origin, destination);
        const rides = route.legs.filter((leg) => leg.type === 'ride');

        const paths = buildRouteHighlight(route).paths.filter(({ line }) => line !== null);

        expect(paths.map(({ line }) => line.id)).toEqual(rides.map(({ lineId }) => lineId));
        rides.forEach(({ fromStationId, toStationId }, index) => {
          const { points } = paths[index];
          expect(
            measureShapeDistance(getDiagramStation(fromStationId).symbol, points[0]),
          ).toBeLessThan(0);
          expect(
            measureShapeDistance(getDiagramStation(toStationId).symbol, points.at(-1)),
          ).toBeLessThan(0);
        });
      },
    );

    fc.assert(property, { seed: 6, numRuns: 100 });
  });

  test('marks its ends and its transfer', () => {
    const highlight = highlightRoute(getStationPlace('Tuileries'), getStationPlace('Rue du Bac'));

    expect(listKeyNames(highlight)).toEqual(['Tuileries', 'Concorde', 'Rue du Bac']);
  });

  test('shows a link between two stations as a walk', () => {
    const { paths } = highlightRoute(getStationPlace('Magenta'), getStationPlace('Gare du Nord'));

    const points = ['Magenta', 'Gare du Nord'].map((name) => getPagePoint(getStationByName(name)));
    expect(paths).toEqual([{ line: null, points }]);
  });

  test('to a point of interest ends at the station where the walk starts', () => {
    const { stops } = highlightRoute(getStationPlace('Invalides'), getPoiPlace('eiffel-tower'));

    const destination = stops.find(({ role }) => role === 'destination');
    expect(getStation(destination.stationId).name).toBe('Champ de Mars - Tour Eiffel');
  });

  test('with no leg is framed on its one station', () => {
    const highlight = highlightRoute(getStationPlace('Cadet'), getStationPlace('Cadet'));

    expect(listKeyNames(highlight)).toEqual(['Cadet']);
    expect(frameHighlight(highlight, PHONE_AREA).zoom).toBe(4);
  });

  test('that fills the width of the view keeps its names inside it, left of the buttons', () => {
    const highlight = highlightRoute(
      getStationPlace('CDG Terminal 2'),
      getStationPlace('Versailles Château Rive Gauche'),
    );
    const camera = frameHighlight(highlight, PHONE_AREA);

    const edgeOffsets = layOutMarkers(highlight, camera.zoom).names.flatMap(({ point, frame }) => {
      const left = (point.x - unprojectToPage(camera).x) * getPageScale(camera.zoom) + frame.left;
      return [left, left + frame.width];
    });

    expect(Math.min(...edgeOffsets)).toBeGreaterThanOrEqual(-PHONE_AREA.size.width / 2);
    expect(Math.max(...edgeOffsets)).toBeLessThanOrEqual(PHONE_AREA.size.width / 2 - 56);
  });

  test('can be tapped on a stop and a name that the tiles of its zoom do not show', () => {
    const station = getStationByName('Cadet');
    const highlight = highlightRoute(toStationPlace(station), getStationPlace('Juvisy'));
    const { names } = layOutMarkers(highlight, 1);
    const { point, frame } = names.find(({ stationId }) => stationId === station.id);
    const namePoint = {
      x: point.x + (frame.left + frame.width / 2) / getPageScale(1),
      y: point.y + (frame.top + frame.height / 2) / getPageScale(1),
    };

    const hotspots = listOverlayHotspots(highlight.stops, names, 1);

    expect([point, namePoint].map((tap) => findTappedStation(tap, 1, hotspots))).toEqual([
      station,
      station,
    ]);
  });

  test('names both of its ends when it is framed on a phone', () => {
    const property = fc.property(
      stationPlaceArbitrary,
      stationPlaceArbitrary,
      (origin, destination) => {
        const highlight = highlightRoute(origin, destination);

        const { names } = layOutMarkers(highlight, frameHighlight(highlight, PHONE_AREA).zoom);

        expect(names.map(({ stationId }) => stationId)).toEqual(
          expect.arrayContaining([origin.refId, destination.refId]),
        );
      },
    );

    fc.assert(property, { seed: 6, numRuns: 200 });
  });
});

describe('a line', () => {
  test.each(listLines())('$shortName has a stop at each of its stations', ({ id }) => {
    const expectedIds = listStations()
      .filter(({ lineIds }) => lineIds.includes(id))
      .map((station) => station.id);

    expect(
      buildLineHighlight(id)
        .stops.map(({ stationId }) => stationId)
        .sort(),
    ).toEqual(expectedIds.sort());
  });

  test('marks the termini of all its branches', () => {
    expect(listKeyNames(buildLineHighlight(getLineByName('13').id)).sort()).toEqual([
      'Châtillon - Montrouge',
      'Les Courtilles',
      'Saint-Denis - Université',
    ]);
  });

  test('redraws each name over the printed one at the reading zoom', () => {
    const { names } = layOutMarkers(buildLineHighlight(getLineByName('1').id), 4);

    expect(names).toHaveLength(25);
    for (const { stationId, point, rows } of names) {
      const { start } = getDiagramStation(stationId).labelsByLevel[4].rows[0];
      expect(point.x + rows[0].x / getPageScale(4)).toBeCloseTo(start.x);
      expect(point.y + rows[0].y / getPageScale(4)).toBeCloseTo(start.y);
    }
  });
});

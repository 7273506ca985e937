import fc from 'fast-check';

import type { Frame, MapMarker } from '@/models/map';
import { computeDistanceMeters } from '@/services/geo/distance';
import { buildMapScene } from '@/services/map/buildMapScene';
import { createSceneBuilder } from '@/services/map/createSceneBuilder';
import { bundledMapData } from '@/services/map/mapData';
import type { SceneRequest } from '@/services/map/SceneRequest';
import { findPoi, listPois } from '@/services/pois/pois';
import { listLines } from '@/services/transit/lines';
import { listStations } from '@/services/transit/stations';

import { createSceneRequest, DENSEST_CENTER, toViewPoint } from '../../support/mapScene';
import { getLineByName } from '../../support/network';
import { getPoiPlace, getStationPlace, HOTEL } from '../../support/places';

function buildScene(center = DENSEST_CENTER, zoom = 14, overrides: Partial<SceneRequest> = {}) {
  return buildMapScene(
    bundledMapData,
    createSceneRequest({ camera: { center, zoom }, ...overrides }),
  );
}

function findMarker({ markers }: { markers: MapMarker[] }, label: string) {
  return markers.find(({ place }) => place?.label === label);
}

describe('any view', () => {
  const requestArbitrary = fc
    .record({
      camera: fc.record({
        center: fc.constantFrom(...listStations()),
        zoom: fc.integer({ min: 80, max: 180 }).map((tenths) => tenths / 10),
      }),
      mode: fc.constantFrom('street', 'street_metro'),
      language: fc.constantFrom('en', 'fr'),
      fontScale: fc.constantFrom(1, 1.4),
      size: fc.constantFrom({ width: 320, height: 510 }, { width: 1024, height: 1300 }),
      selectedPlace: fc.constantFrom(null, HOTEL, getStationPlace('Châtelet')),
      overlay: fc.constantFrom(
        null,
        null,
        { type: 'category', category: 'museum' },
        { type: 'line', lineId: getLineByName('C').id },
      ),
      userPosition: fc.constantFrom(null, DENSEST_CENTER),
    })
    .map(createSceneRequest);

  function assertForAnyView(assertMarkers: (markers: MapMarker[], request: SceneRequest) => void) {
    const property = fc.property(requestArbitrary, (request) =>
      assertMarkers(buildMapScene(bundledMapData, request).markers, request),
    );
    fc.assert(property, { seed: 1, numRuns: 150 });
  }

  function toBox(request: SceneRequest, marker: MapMarker, frame: Frame) {
    const { x, y } = toViewPoint(request, marker.coordinate);
    const [left, top] = [x + frame.left, y + frame.top];
    return { key: marker.key, left, top, right: left + frame.width, bottom: top + frame.height };
  }

  /** Lists the labels that reach more than `tolerance` points into another marker's frame. */
  function listOverlaps(
    request: SceneRequest,
    markers: MapMarker[],
    getFrame: (marker: MapMarker) => Frame | undefined,
    tolerance: number,
  ) {
    const labelBoxes = markers.flatMap((marker) =>
      marker.label ? toBox(request, marker, marker.label.frame) : [],
    );
    const otherBoxes = markers
      .filter(getFrame)
      .map((marker) => toBox(request, marker, getFrame(marker)));
    return labelBoxes.flatMap((label) =>
      otherBoxes
        .filter(
          (other) =>
            other.key !== label.key &&
            Math.min(label.right, other.right) - Math.max(label.left, other.left) > tolerance &&
            Math.min(label.bottom, other.bottom) - Math.max(label.top, other.top) > tolerance,
        )
        .map((other) => [label.key, other.key]),
    );
  }

  test('has at most 150 markers', () => {
    assertForAnyView((markers) => expect(markers.length).toBeLessThanOrEqual(150));
  });

  test('has unique marker keys', () => {
    assertForAnyView((markers) =>
      expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length),
    );
  });

  test('has no label over another label', () => {
    assertForAnyView((markers, request) =>
      expect(listOverlaps(request, markers, ({ label }) => label?.frame, 0.01)).toEqual([]),
    );
  });

  test('has no label over a symbol, its 2 pt halo and the location dot aside', () => {
    const getSymbolFrame = ({ place, symbol, symbolFrame }: MapMarker) =>
      place || symbol.type === 'line' ? symbolFrame : undefined;
    assertForAnyView((markers, request) =>
      expect(listOverlaps(request, markers, getSymbolFrame, 2.01)).toEqual([]),
    );
  });
});

describe('stations and lines', () => {
  test('Street shows named mode symbols and no line', () => {
    const scene = buildScene(getStationPlace('Bastille'), 14, { mode: 'street' });

    expect(scene.polylines).toEqual([]);
    expect(findMarker(scene, 'Bastille')).toMatchObject({
      symbol: { type: 'mode', mode: 'metro' },
      label: { rows: ['Bastille'] },
    });
  });

  test('Street+Metro draws every line in its color', () => {
    const colors = buildScene(DENSEST_CENTER, 9).polylines.map(({ color }) => color);

    expect(new Set(colors)).toEqual(new Set(listLines().map(({ colorHex }) => colorHex)));
  });

  test('an interchange has its own dot', () => {
    const scene = buildScene(getStationPlace('Bastille'));
    expect(findMarker(scene, 'Bastille').symbol).toEqual({ type: 'interchange' });
  });

  test('a plain stop takes the color of its line', () => {
    const scene = buildScene(getStationPlace('Bastille'));
    expect(findMarker(scene, 'Chemin Vert').symbol).toEqual({
      type: 'stop',
      color: getLineByName('8').colorHex,
    });
  });

  test.each(['street', 'street_metro'] as const)('%s shows every station at zoom 14', (mode) => {
    const size = { width: 120, height: 120 };
    const hiddenStations = listStations().filter((station) => {
      const { markers } = buildScene(station, 14, { mode, size, insets: { top: 0, bottom: 0 } });
      return !markers.some(({ place }) => place?.refId === station.id);
    });

    expect(hiddenStations.map(({ name }) => name)).toEqual([]);
  });

  test('an interchange with distant platforms has several dots and one name', () => {
    const station = getStationPlace('Montparnasse - Bienvenüe');
    const dots = buildScene(station).markers.filter(({ place }) => place?.refId === station.refId);

    expect(dots.length).toBeGreaterThan(1);
    expect(dots.filter(({ label }) => label)).toHaveLength(1);
  });

  test('a plain metro stop appears only from zoom 13', () => {
    const station = getStationPlace('Alésia');

    expect(findMarker(buildScene(station, 12), 'Alésia')).toBeUndefined();
    expect(findMarker(buildScene(station, 13), 'Alésia')).toBeDefined();
  });

  test('a line in view carries its badge', () => {
    const symbols = buildScene(getStationPlace('Alésia')).markers.map(({ symbol }) => symbol);

    expect(symbols).toContainEqual({ type: 'line', lineId: getLineByName('4').id });
  });
});

describe('places', () => {
  const getHighestRank = (zoom: number) =>
    Math.max(
      ...buildScene(DENSEST_CENTER, zoom).markers.map(
        ({ place }) => findPoi(place?.refId)?.rank ?? 0,
      ),
    );

  test('less popular points of interest appear as the zoom grows', () => {
    expect(getHighestRank(12)).toBeGreaterThan(0);
    expect(getHighestRank(14)).toBeGreaterThan(getHighestRank(12));
  });

  test('each of the ten top sights has its icon and name at zoom 14, also on top of a station', () => {
    const unnamedPois = listPois()
      .slice(0, 10)
      .filter((poi) => !findMarker(buildScene(poi), poi.name)?.label);

    expect(unnamedPois.map(({ id }) => id)).toEqual([]);
  });

  test.each(['versailles', 'disneyland', 'cdg-airport'])(
    '%s shows beside its station at zoom 12',
    (poiId) => {
      const poi = findPoi(poiId);
      const refIds = buildScene(poi, 12).markers.map(({ place }) => place?.refId);

      expect(refIds).toEqual(expect.arrayContaining([poi.id, poi.nearestStationId]));
    },
  );

  test('points of interest are named in the language of the request', () => {
    const scene = buildScene(getPoiPlace('eiffel-tower'), 14, { language: 'fr' });

    expect(findMarker(scene, 'Tour Eiffel').label.rows).toEqual(['Tour Eiffel']);
  });

  test('a category hides the points of interest of the other categories', () => {
    const { markers } = buildScene(DENSEST_CENTER, 14, {
      overlay: { type: 'category', category: 'museum' },
    });
    const categories = markers.flatMap(({ symbol }) =>
      symbol.type === 'poi' ? symbol.category : [],
    );

    expect(new Set(categories)).toEqual(new Set(['museum']));
  });

  test('the pin of a selected station replaces its dot', () => {
    const selectedPlace = getStationPlace('Bastille');
    const { markers } = buildScene(selectedPlace, 14, { selectedPlace });

    expect(markers.filter(({ place }) => place?.refId === selectedPlace.refId)).toMatchObject([
      { symbol: { type: 'pin', category: 'station' } },
    ]);
  });

  test('a selected address has a dotted walk to its nearest station', () => {
    const { polylines } = buildScene(HOTEL, 14, { mode: 'street', selectedPlace: HOTEL });

    expect(polylines).toMatchObject([{ isDotted: true }]);
    expect(
      computeDistanceMeters(polylines[0].coordinates[1], getStationPlace('Saint-Paul')),
    ).toBeLessThan(30);
  });

  test('the nearest station stays marked right beside a pin', () => {
    const { lat, lon } = getStationPlace('Saint-Paul');
    const selectedPlace = { ...HOTEL, lat: lat - 0.0004, lon: lon + 0.001 };

    expect(
      findMarker(buildScene(selectedPlace, 14, { selectedPlace }), 'Saint-Paul'),
    ).toBeDefined();
  });

  test('1,000 saved addresses leave room for the stations', () => {
    const favorites = Array.from({ length: 1000 }, (_, index) => ({
      ...HOTEL,
      lat: HOTEL.lat + ((index % 40) - 20) * 0.001,
      lon: HOTEL.lon + (Math.floor(index / 40) - 12) * 0.001,
    }));
    const kinds = buildScene(HOTEL, 14, { favorites }).markers.map(({ place }) => place?.kind);

    expect(kinds).toContain('address');
    expect(kinds.filter((kind) => kind === 'station').length).toBeGreaterThan(40);
  });
});

describe('createSceneBuilder', () => {
  test('a step of the location dot changes no other object of the scene', () => {
    const buildSharedScene = createSceneBuilder(bundledMapData);
    const first = buildSharedScene(createSceneRequest({ userPosition: DENSEST_CENTER }));
    const second = buildSharedScene(
      createSceneRequest({ userPosition: { ...DENSEST_CENTER, lat: DENSEST_CENTER.lat + 1e-5 } }),
    );

    expect(second.polylines).toBe(first.polylines);
    expect(second.markers.filter((marker) => !first.markers.includes(marker))).toMatchObject([
      { symbol: { type: 'location' } },
    ]);
  });
});

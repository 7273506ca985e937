import { INITIAL_CAMERA } from '@/constants/mapStyle';
import type { MapOverlay, MapScene } from '@/models/map';
import { buildMapScene } from '@/services/map/buildMapScene';
import { bundledMapData } from '@/services/map/mapData';
import { fitOverlay } from '@/services/map/overlayCamera';
import { listLines } from '@/services/transit/lines';

import { createRouteOverlay, createSceneRequest, toViewPoint } from '../../support/mapScene';
import { getLineByName } from '../../support/network';
import { getPoiPlace, getStationPlace, HOTEL } from '../../support/places';

function createFittedRequest(overlay: MapOverlay) {
  const camera = fitOverlay(overlay, INITIAL_CAMERA, createSceneRequest());
  return createSceneRequest({ overlay, camera });
}

function buildFittedScene(overlay: MapOverlay) {
  return buildMapScene(bundledMapData, createFittedRequest(overlay));
}

function buildRouteScene(originName: string, destinationName: string) {
  return buildFittedScene(
    createRouteOverlay(getStationPlace(originName), getStationPlace(destinationName)),
  );
}

/** A dimmed line has an alpha suffix, so it matches no line color. */
function listUndimmedLineColors({ polylines }: MapScene) {
  const lineColors = listLines().map(({ colorHex }) => colorHex);
  return polylines.map(({ color }) => color).filter((color) => lineColors.includes(color));
}

function listPlaceLabels({ markers }: MapScene, symbolType: string) {
  return markers.filter(({ symbol }) => symbol.type === symbolType).map(({ place }) => place.label);
}

describe('a route', () => {
  test('draws its rides in their colors and dims every other line', () => {
    const expectedColors = ['12', '1'].map((name) => getLineByName(name).colorHex);

    expect(listUndimmedLineColors(buildRouteScene('Abbesses', 'Bastille'))).toEqual(expectedColors);
  });

  test.each([
    ['transfer', 'Concorde'],
    ['pin', 'Bastille'],
  ])('has its %s symbol at %s', (symbolType, expectedLabel) => {
    const scene = buildRouteScene('Abbesses', 'Bastille');
    expect(listPlaceLabels(scene, symbolType)).toEqual([expectedLabel]);
  });

  test('has a dotted walk at each end that is not a station', () => {
    const destination = getPoiPlace('eiffel-tower');
    const walks = buildFittedScene(createRouteOverlay(HOTEL, destination)).polylines.filter(
      ({ isDotted }) => isDotted,
    );

    expect(walks[0].coordinates[0]).toEqual(HOTEL);
    expect(walks.at(-1).coordinates[1]).toEqual(destination);
  });

  test('through a link is one dotted walk', () => {
    const scene = buildRouteScene('Magenta', 'Gare du Nord');

    expect(scene.polylines.filter(({ isDotted }) => isDotted)).toHaveLength(1);
    expect(listUndimmedLineColors(scene)).toEqual([]);
  });

  test('between a station and itself is framed at zoom 14', () => {
    const place = getStationPlace('Bastille');

    expect(createFittedRequest(createRouteOverlay(place, place)).camera.zoom).toBe(14);
  });

  test('is fitted inside the area that no control covers', () => {
    const request = createFittedRequest(
      createRouteOverlay(getPoiPlace('cdg-airport'), getPoiPlace('versailles')),
    );
    const { size, insets } = request;
    const hiddenPoints = buildMapScene(bundledMapData, { ...request, mode: 'street' })
      .polylines.flatMap(({ coordinates }) => coordinates)
      .map((coordinate) => toViewPoint(request, coordinate))
      .filter(
        ({ x, y }) => x < 0 || x > size.width || y < insets.top || y > size.height - insets.bottom,
      );

    expect(hiddenPoints).toEqual([]);
    expect(request.camera.zoom).toBeGreaterThan(9.5);
  });
});

describe('a line', () => {
  test('is the only one left undimmed', () => {
    for (const line of listLines()) {
      const colors = listUndimmedLineColors(buildFittedScene({ type: 'line', lineId: line.id }));

      expect(new Set(colors)).toEqual(new Set([line.colorHex]));
    }
  });

  test('has the terminus of each branch marked', () => {
    const scene = buildFittedScene({ type: 'line', lineId: getLineByName('7').id });

    expect(listPlaceLabels(scene, 'interchange').sort()).toEqual([
      'La Courneuve - 8 Mai 1945',
      "Mairie d'Ivry",
      'Villejuif - Louis Aragon',
    ]);
  });
});

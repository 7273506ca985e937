/** These fail when the network has been rebuilt and the diagram has not. */
import sharp from 'sharp';

import { diagramColors } from '@/constants/diagramStyle';
import { DIAGRAM_DETAIL_LEVEL, type PagePoint } from '@/models/diagram';
import type { ColorScheme } from '@/models/settings';
import { getDiagramStation, listDiagramTracks } from '@/services/diagram/diagramData';
import { measureShapeDistance } from '@/services/diagram/shapeGeometry';
import { getLineColor } from '@/services/map/lineColors';
import { getPagePoint, projectPagePoint } from '@/services/diagram/pageGeometry';
import { formatTileKey } from '@/services/tiles/tileArchive';
import { listStations } from '@/services/transit/stations';
import { listTracks } from '@/services/transit/tracks';

import { getLineByName, getStationByName } from '../../support/network';
import { readTileArchive } from '../../support/readTileArchive';

/** Returns the color of the deepest level at `point`. */
async function readPixelColor(scheme: ColorScheme, point: PagePoint) {
  const {
    manifest: { maxZoom },
    imagesByKey,
  } = readTileArchive(`diagram-${scheme}`);
  const [column, row] = Object.values(projectPagePoint(point)).map((value) => value * 2 ** maxZoom);
  const address = { z: maxZoom, x: Math.floor(column), y: Math.floor(row) };
  const image = sharp(imagesByKey.get(formatTileKey(address)));
  const { width } = await image.metadata();
  const [left, top] = [column, row].map((value) => Math.floor((value % 1) * width));
  const pixel = await image
    .extract({ left, top, width: 1, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

test('every pair of adjacent stations has exactly one path', () => {
  const toKey = ({ lineId, fromStationId, toStationId }) =>
    [lineId, fromStationId, toStationId].sort().join();

  expect(listDiagramTracks().map(toKey).sort()).toEqual(listTracks().map(toKey).sort());
});

test('every path starts and ends under the symbols of its stations', () => {
  const isCovered = (stationId: string, point: PagePoint) =>
    measureShapeDistance(getDiagramStation(stationId).symbol, point) < 0;

  const detachedTracks = listDiagramTracks().filter(
    ({ fromStationId, toStationId, points }) =>
      !isCovered(fromStationId, points[0]) || !isCovered(toStationId, points.at(-1)),
  );

  expect(detachedTracks).toEqual([]);
});

test('every station but the funicular stops is printed with its whole current name', () => {
  const removeSeparators = (text: string) => text.replace(/[ -]/g, '');
  const stations = listStations().filter((station) => station.isAccessStation);

  const printedNames = stations.map(({ id }) =>
    getDiagramStation(id)
      .labelsByLevel[DIAGRAM_DETAIL_LEVEL].rows.map((row) => row.text)
      .join(''),
  );

  expect(printedNames.map(removeSeparators)).toEqual(
    stations.map(({ name }) => removeSeparators(name)),
  );
});

test.each([
  ['Opéra', true],
  ['Gallieni', true],
  ['Pré-Saint-Gervais', true],
  ['Chelles - Gournay', true],
  ['Cadet', false],
])('the name of %s has isBold = %s', (name, expected) => {
  const { labelsByLevel } = getDiagramStation(getStationByName(name).id);

  expect(labelsByLevel[DIAGRAM_DETAIL_LEVEL].isBold).toBe(expected);
});

describe.each(['light', 'dark'] as const)('the %s tiles', (scheme) => {
  test.each(['Châtelet', 'La Défense', "Aéroport d'Orly", 'Rosny - Bois-Perrier'])(
    'have an interchange symbol under the hotspot of %s',
    async (name) => {
      expect(await readPixelColor(scheme, getPagePoint(getStationByName(name)))).toBe(
        diagramColors[scheme].symbolFill,
      );
    },
  );

  test('draw a stop in the color that a route on its line takes', async () => {
    const color = await readPixelColor(scheme, getPagePoint(getStationByName('Olympiades')));

    expect(color).toBe(getLineColor(getLineByName('14'), scheme).toUpperCase());
  });
});

test('both archives together take at most 15 MB', () => {
  expect(
    readTileArchive('diagram-light').byteCount + readTileArchive('diagram-dark').byteCount,
  ).toBeLessThanOrEqual(15e6);
});

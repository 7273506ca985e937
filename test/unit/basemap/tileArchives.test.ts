import sharp from 'sharp';

import { MAX_OFFLINE_ZOOM, MIN_ZOOM } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import { computeBounds, containsBounds } from '@/services/geo/bounds';
import { projectCoordinate } from '@/services/geo/mercator';
import { listPois } from '@/services/pois/pois';
import { formatTileKey, getIndexByteCount } from '@/services/tiles/tileArchive';
import { listStations } from '@/services/transit/stations';

import { writeTileArchive, type RenderedTile } from '../../../scripts/common/writeTileArchive';
import { readTileArchive } from '../../support/readTileArchive';
import { setUpTemporaryDirectory } from '../../support/temporaryDirectory';

describe('writeTileArchive', () => {
  const resolveTemporaryPath = setUpTemporaryDirectory();

  const createTile = (z: number, x: number, text: string) => ({
    z,
    x,
    y: 0,
    image: Buffer.from(text),
  });

  function writeAndReadArchive(...tiles: RenderedTile[]) {
    const directory = resolveTemporaryPath();
    writeTileArchive(directory, 'test', { tiles, bounds: { minX: 0, minY: 0, maxX: 1, maxY: 1 } });
    return readTileArchive('test', directory);
  }

  test('indexes low zooms first, and keeps the given order within a zoom', () => {
    const { imagesByKey } = writeAndReadArchive(
      createTile(1, 1, 'east'),
      createTile(1, 0, 'west'),
      createTile(0, 0, 'world'),
    );
    expect([...imagesByKey].map(([key, image]) => `${key} ${image}`)).toEqual([
      '0/0/0 world',
      '1/1/0 east',
      '1/0/0 west',
    ]);
  });

  test('stores identical images once', () => {
    const { byteCount } = writeAndReadArchive(createTile(1, 0, 'land'), createTile(1, 1, 'land'));
    expect(byteCount).toBe(getIndexByteCount(2) + 'land'.length);
  });

  test('changes the content hash when an image changes', () => {
    const getHash = (text: string) =>
      writeAndReadArchive(createTile(0, 0, text)).manifest.contentHash;
    expect(getHash('old')).toBe(getHash('old'));
    expect(getHash('old')).not.toBe(getHash('new'));
  });

  test('rejects a repeated address', () => {
    expect(() => writeAndReadArchive(createTile(0, 0, 'a'), createTile(0, 0, 'b'))).toThrow(
      'tile "0/0/0" is duplicated',
    );
  });
});

describe('the bundled street map', () => {
  const light = readTileArchive('street-light');
  const dark = readTileArchive('street-dark');

  function listUncoveredNames(places: readonly (Coordinate & { name: string })[], z: number) {
    const isCovered = (place: Coordinate): boolean => {
      const { x, y } = projectCoordinate(place);
      return light.imagesByKey.has(
        formatTileKey({ z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) }),
      );
    };
    return places.filter((place) => !isCovered(place)).map((place) => place.name);
  }

  test('is at most 80 MB, with no file over 50 MB', () => {
    expect(light.byteCount + dark.byteCount).toBeLessThan(80e6);
    expect(Math.max(light.byteCount, dark.byteCount)).toBeLessThan(50e6);
  });

  test('has the same tiles in both themes', () => {
    expect([...dark.imagesByKey.keys()]).toEqual([...light.imagesByKey.keys()]);
  });

  test('spans the zooms of the offline camera', () => {
    expect(light.manifest).toMatchObject({ minZoom: MIN_ZOOM, maxZoom: MAX_OFFLINE_ZOOM });
  });

  test('lets the camera reach every station', () => {
    const networkBox = computeBounds(listStations().map(projectCoordinate));
    expect(containsBounds(light.manifest.bounds, networkBox)).toBe(true);
  });

  test.each([
    [12, []],
    [13, ['Dreux']],
    [14, ['Dreux']],
  ])('at zoom %d, covers every station except %j', (zoom, expectedNames) => {
    expect(listUncoveredNames(listStations(), zoom)).toEqual(expectedNames);
  });

  test('at zoom 14, covers every point of interest', () => {
    expect(listUncoveredNames(listPois(), 14)).toEqual([]);
  });

  test('holds 512 px PNG images', async () => {
    const metadata = await sharp(dark.imagesByKey.get('14/8298/5636')).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 512, height: 512 });
  });
});

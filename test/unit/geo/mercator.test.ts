import { assert, double, property } from 'fast-check';

import { PARIS_CENTER } from '@/services/geo/distance';
import {
  getWorldSize,
  projectCoordinate,
  TILE_SIZE_POINTS,
  unprojectPoint,
} from '@/services/geo/mercator';

test('Notre-Dame is in tile 14/8298/5636', () => {
  const { x, y } = projectCoordinate(PARIS_CENTER);
  const tileCount = getWorldSize(14) / TILE_SIZE_POINTS;
  expect([Math.floor(x * tileCount), Math.floor(y * tileCount)]).toEqual([8298, 5636]);
});

test('unprojectPoint inverts projectCoordinate', () => {
  const createAngle = (max: number) => double({ min: -max, max, noNaN: true });
  assert(
    property(createAngle(85), createAngle(180), (lat, lon) => {
      expect(unprojectPoint(projectCoordinate({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 9),
        lon: expect.closeTo(lon, 9),
      });
    }),
    { seed: 1 },
  );
});

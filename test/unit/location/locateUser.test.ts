import type { Coordinate } from '@/models/geo';
import { PARIS_CENTER } from '@/services/geo/distance';
import { locateUser, toOriginPlace } from '@/services/location/locateUser';
import { findNearestStation } from '@/services/transit/nearestStation';
import { getStation } from '@/services/transit/stations';

import { FakeLocationSource } from '../../fakes/fakeLocationSource';
import { getLineByName, getStationByName } from '../../support/network';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

function createSourceAt(position: Coordinate | null) {
  const source = new FakeLocationSource();
  source.setPosition(position);
  return source;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('locateUser', () => {
  test('prompts on the first request only', async () => {
    const source = createSourceAt(PARIS_CENTER);

    await locateUser(source);
    await locateUser(source);

    expect(source.permissionRequestCount).toBe(1);
  });

  test('reports services off rather than the denial that iOS derives from them', async () => {
    const source = createSourceAt(PARIS_CENTER);
    source.areServicesEnabled = false;
    source.permission = 'denied';

    expect(await locateUser(source)).toEqual({ status: 'services_off' });
  });

  test('times out after exactly 15 s without a fix', async () => {
    const onResult = jest.fn();
    void locateUser(createSourceAt(null)).then(onResult);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
  });

  test('leaves no timer after a fix', async () => {
    await locateUser(createSourceAt(PARIS_CENTER));

    expect(jest.getTimerCount()).toBe(0);
  });

  test.each(['hasServicesEnabled', 'requestPermission', 'getPosition'] as const)(
    'reports a failure of %s as unavailable',
    async (methodName) => {
      const source = createSourceAt(PARIS_CENTER);
      jest.spyOn(source, methodName).mockRejectedValue(new Error('native failure'));

      expect(await locateUser(source)).toEqual({ status: 'unavailable' });
    },
  );

  test.each([
    [29_900, 'located'],
    [30_100, 'outside_paris'],
  ])('%i m from the center is %s, with a nearest station', async (distanceMeters, status) => {
    const position = {
      ...PARIS_CENTER,
      lat: PARIS_CENTER.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE,
    };

    expect(await locateUser(createSourceAt(position))).toEqual({
      status,
      fix: { position, nearest: findNearestStation(position) },
    });
  });

  test('offers a metro station at either stop of the funicular', async () => {
    for (const stationId of getLineByName('FUN').stationSequence[0]) {
      const result = await locateUser(createSourceAt(getStation(stationId)));

      expect(result).toMatchObject({ fix: { nearest: { station: { modes: ['metro'] } } } });
    }
  });
});

describe('toOriginPlace', () => {
  test.each([
    ['at a station', getStationByName('Bastille'), 'station'],
    ['a walk away from a station', { lat: 48.859, lon: 2.3588 }, 'position'],
    ['in Lyon', { lat: 45.764, lon: 4.8357 }, 'station'],
  ])('a fix %s', (_, position, expectedKind) => {
    const fix = { position, nearest: findNearestStation(position) };

    expect(toOriginPlace(fix, 'Near a station').kind).toBe(expectedKind);
  });
});

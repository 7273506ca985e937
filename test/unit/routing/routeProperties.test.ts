import fc from 'fast-check';

import type { RideLeg, RouteOption } from '@/models/route';
import { getPlatformAccess } from '@/services/guidance/accessibility';
import { getLine, listLines } from '@/services/transit/lines';
import { getStation, listStations, toStationPlace } from '@/services/transit/stations';
import { computeSum } from '@/utils/computeSum';

import { createPositionPlace, listRides, listTripRoutes } from '../../support/routes';

const RUN_OPTIONS = { seed: 2026, numRuns: 300 };

const anyPlace = fc.noBias(
  fc.oneof(
    fc.constantFrom(...listStations().map(toStationPlace)),
    fc
      .tuple(fc.integer({ min: 48_810, max: 48_910 }), fc.integer({ min: 2_250, max: 2_420 }))
      .map(([lat, lon]) => createPositionPlace({ lat: lat / 1000, lon: lon / 1000 })),
  ),
);

function assertPlans(assertRoutes: (routes: RouteOption[]) => void): void {
  fc.assert(
    fc.property(anyPlace, anyPlace, (from, to) => {
      const routes = listTripRoutes(from, to);
      expect(routes.length).toBeGreaterThan(0);
      assertRoutes(routes);
    }),
    RUN_OPTIONS,
  );
}

function assertEachRoute(assertRoute: (route: RouteOption) => void): void {
  assertPlans((routes) => routes.forEach(assertRoute));
}

/** Returns the calls of each pattern that makes `ride`, from its exit station on. */
function listOnwardCalls({ lineId, fromStationId, toStationId }: RideLeg): string[] {
  return getLine(lineId).patterns.flatMap(({ stationIds }) => {
    const boardingIndex = stationIds.indexOf(fromStationId);
    const exitIndex = stationIds.indexOf(toStationId, boardingIndex);
    return boardingIndex >= 0 && exitIndex >= 0 ? stationIds.slice(exitIndex) : [];
  });
}

describe('any route', () => {
  it('has legs that join up', () => {
    assertEachRoute(({ legs }) => {
      const startIds = legs.slice(1).map((leg) => leg.fromStationId);
      expect(startIds).toEqual(legs.slice(0, -1).map((leg) => leg.toStationId));
    });
  });

  it('has whole minutes that sum to the total', () => {
    assertEachRoute(({ legs, totalMinutes }) => {
      const minutes = legs.map((leg) => leg.minutes);
      expect(minutes.filter((value) => !Number.isInteger(value) || value < 1)).toEqual([]);
      expect(computeSum(minutes)).toBe(totalMinutes);
    });
  });

  it('has exactly one transfer between two rides', () => {
    assertEachRoute(({ legs }) => {
      expect(legs.map((leg) => leg.type).join()).not.toMatch(/ride,(walk,)?ride|transfer,transfer/);
    });
  });

  it('lists for each ride the consecutive calls of one train', () => {
    assertEachRoute((route) => {
      for (const { lineId, stationIds } of listRides(route)) {
        const patterns = getLine(lineId).patterns.map((pattern) => pattern.stationIds.join());
        expect(patterns).toContainEqual(expect.stringContaining(stationIds.join()));
      }
    });
  });

  it('names only termini at or beyond the exit station', () => {
    assertEachRoute((route) => {
      for (const ride of listRides(route)) {
        const onwardNames = listOnwardCalls(ride).map((stationId) => getStation(stationId).name);
        expect(ride.terminusNames.length).toBeGreaterThan(0);
        expect(onwardNames).toEqual(expect.arrayContaining(ride.terminusNames));
      }
    });
  });
});

describe('any plan', () => {
  it('has the best route first, then at most one option per reason', () => {
    assertPlans((routes) => {
      expect(routes[0].reason).toBe('best');
      expect(new Set(routes.map((route) => route.reason)).size).toBe(routes.length);
    });
  });

  it('labels an option "fewer transfers" only when it has fewer', () => {
    assertPlans(([best, ...options]) => {
      const option = options.find(({ reason }) => reason === 'fewer_transfers');
      expect(option?.transfers ?? -1).toBeLessThan(best.transfers);
    });
  });

  it('walks at most 800 m to a station that the best route does not use', () => {
    assertPlans(([best, ...options]) => {
      const longWalks = options
        .filter(({ reason }) => reason !== 'walk')
        .flatMap(({ legs }) => legs)
        .filter((leg) => leg.type === 'walk' && leg.distanceMeters > 800);
      expect(best.legs).toEqual(expect.arrayContaining(longWalks));
    });
  });

  it('never rides an avoided line', () => {
    const anyLineNames = fc.subarray(
      listLines().map((line) => line.shortName),
      { maxLength: 12 },
    );
    fc.assert(
      fc.property(anyPlace, anyPlace, anyLineNames, (from, to, avoidedLineNames) => {
        const rides = listTripRoutes(from, to, { avoidedLineNames }).flatMap(listRides);
        const lineNames = rides.map((ride) => getLine(ride.lineId).shortName);
        expect(lineNames.filter((name) => avoidedLineNames.includes(name))).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  it('boards and alights only at accessible platforms when asked to', () => {
    fc.assert(
      fc.property(anyPlace, anyPlace, (from, to) => {
        const rides = listTripRoutes(from, to, { isAccessibleOnly: true }).flatMap(listRides);
        const accessLevels = rides.flatMap(({ fromStationId, toStationId, lineId }) =>
          [fromStationId, toStationId].map((stationId) => getPlatformAccess(stationId, lineId)),
        );
        expect(accessLevels).not.toContain('not_accessible');
      }),
      RUN_OPTIONS,
    );
  });
});

import fc from 'fast-check';
import path from 'node:path';

import type { BoardingPosition } from '@/models/guidance';

import { CONTENT_DIRECTORY } from '../../../scripts/common/paths';
import type { FeedStop } from '../../../scripts/gtfs/readStops';
import type { FeedTrip } from '../../../scripts/gtfs/readTrips';
import { buildLineService } from '../../../scripts/guidance/buildLineService';
import { buildStationLayouts } from '../../../scripts/guidance/buildStationLayouts';
import { readGuidanceContent } from '../../../scripts/guidance/readContent';
import { selectPositions } from '../../../scripts/guidance/selectPositions';
import { toEntrance } from '../../../scripts/guidance/toEntrance';
import { getLineByName } from '../../support/network';

const { entranceNames } = readGuidanceContent(path.join(CONTENT_DIRECTORY, 'guidance'));

function createStop(id: string, overrides: Partial<FeedStop> = {}): FeedStop {
  const details = { name: id, code: '', zoneId: '', isWheelchairAccessible: null };
  return {
    id,
    kind: 'entrance',
    stationId: 'station',
    lat: 48.85,
    lon: 2.35,
    ...details,
    ...overrides,
  };
}

const NORTH_EXIT = createStop('north', { lat: 48.851 });
const SOUTH_EXIT = createStop('south', { lat: 48.849 });
const SOUTH_STATION = createStop('previous', { kind: 'station', lat: 48.84 });

describe('boarding positions for a northbound train', () => {
  function selectFrom(...rows: [string, FeedStop, BoardingPosition, boolean?][]) {
    const records = rows.map(([trackId, target, position, isByElevator = false]) => ({
      lineId: 'line',
      stopId: 'platform',
      trackId,
      target,
      targetTrackId: target.id,
      position,
      isByElevator,
    }));
    return Object.fromEntries(selectPositions(records, SOUTH_STATION));
  }

  test('come from the track whose front faces north', () => {
    const positions = selectFrom(
      ['1', NORTH_EXIT, 'rear'],
      ['1', SOUTH_EXIT, 'front'],
      ['2', NORTH_EXIT, 'front'],
      ['2', SOUTH_EXIT, 'rear'],
    );
    expect(positions).toEqual({ north: 'front', south: 'rear' });
  });

  test('keep only the middle when no track can be oriented', () => {
    const positions = selectFrom(
      ['1', NORTH_EXIT, 'front'],
      ['2', NORTH_EXIT, 'front'],
      ['1', SOUTH_EXIT, 'middle'],
      ['2', SOUTH_EXIT, 'middle'],
    );
    expect(positions).toEqual({ south: 'middle' });
  });

  test('prefer stairs to an elevator', () => {
    expect(selectFrom(['1', NORTH_EXIT, 'middle', true], ['1', NORTH_EXIT, 'front'])).toEqual({
      north: 'front',
    });
  });
});

test('a one-way pathway makes an entrance or an exit, not both', () => {
  const stop = createStop('platform', { kind: 'platform' });
  const neighborIds = new Set([SOUTH_STATION.id]);
  const { station } = buildStationLayouts(
    [{ lineId: 'line', stop, previousStationIds: neighborIds, nextStationIds: neighborIds }],
    {
      stopsById: new Map([[SOUTH_STATION.id, SOUTH_STATION]]),
      pathways: [
        { from: NORTH_EXIT, to: stop },
        { from: stop, to: SOUTH_EXIT },
      ],
      positionRecords: [],
      entranceNames,
    },
  );
  expect(station).toMatchObject({
    entrances: [{ name: 'North' }, { name: 'South' }],
    departures: [{ entranceIndexes: [0] }],
    arrivals: [{ exitIndexes: [1] }],
  });
});

test.each([
  ['r. du Fbg Saint-Denis', '1', 'Rue du Faubourg Saint-Denis', 1],
  ['pl.des Fêtes', '', 'Place des Fêtes', null],
  ['bd Grenelle / av. R. Schuman', '0', 'Boulevard Grenelle / avenue R. Schuman', null],
  ['Entrée / Sortie', '3', '', 3],
])('the entrance "%s" with code "%s" is "%s"', (feedName, code, name, number) => {
  const stop = createStop('entrance', { name: feedName, code });
  expect(toEntrance(stop, 'station', entranceNames)).toMatchObject({ name, number });
});

test('the kept trips give the same first and last departures as the whole timetable', () => {
  const line = { ...getLineByName('3bis'), hasAccessStations: true };
  const [stationIds] = line.stationSequence;
  const runs = fc.array(
    fc.record({
      calledIds: fc.subarray(stationIds, { minLength: 2 }),
      minute: fc.integer({ min: 300, max: 1500 }),
    }),
    { maxLength: 40, size: 'max' },
  );
  const pairs = fc.subarray(stationIds, { minLength: 2, maxLength: 2 });

  function computeBounds(trips: { calledIds: string[]; minute: number }[], pair: string[]) {
    const minutes = trips
      .filter(({ calledIds }) => pair.every((id) => calledIds.includes(id)))
      .map(({ minute }) => minute);
    return [Math.min(...minutes), Math.max(...minutes)];
  }

  fc.assert(
    fc.property(runs, pairs, (timetable, pair) => {
      const trips = timetable.map(({ calledIds, minute }) => ({
        calls: calledIds.map((stationId) => ({ stationId, departureSeconds: minute * 60 })),
      })) as FeedTrip[];
      const service = buildLineService(line, [{ lineId: line.id, dayType: 'weekday', trips }]);
      const keptTrips = service.trips.weekday.map(({ stationIndexes, minutes }) => ({
        calledIds: stationIndexes.map((index) => service.stationIds[index]),
        minute: minutes[0],
      }));
      const expectedBounds = computeBounds(timetable, pair).map(
        (minute) => Math.floor(minute / 5) * 5,
      );
      expect(computeBounds(keptTrips, pair)).toEqual(expectedBounds);
    }),
    { seed: 1 },
  );
});

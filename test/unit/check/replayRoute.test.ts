import type { Leg } from '@/models/route';

import { replayRoute } from '../../../scripts/check/replayRoute';
import { createFeedTrip } from '../../support/feedTrips';

const TRIPS = [
  { A: 5, B: 15 },
  { B: 16, C: 20 },
  { B: 22, C: 40 },
  { B: 25, C: 30 },
].map(createFeedTrip);

function createRide(fromStationId: string, toStationId: string) {
  return { type: 'ride', lineId: 'L', fromStationId, toStationId };
}

function replayFromMidnight(legs: object[]) {
  return replayRoute(legs as Leg[], new Map([['L', TRIPS]]), [0])[0];
}

test('the wait for the first train is excluded', () => {
  expect(replayFromMidnight([createRide('A', 'B')])?.minutes).toBe(10);
});

test('after the walk of a transfer, the rider boards the train that arrives first', () => {
  const legs = [createRide('A', 'B'), { type: 'transfer', walkMinutes: 4 }, createRide('B', 'C')];
  expect(replayFromMidnight(legs)).toEqual({ minutes: 25, longestTransferWaitMinutes: 6 });
});

test.each([
  ['needs two trains', 'A', 'C'],
  ['runs against the train', 'B', 'A'],
])('a ride that %s has no replay', (_, fromStationId, toStationId) => {
  expect(replayFromMidnight([createRide(fromStationId, toStationId)])).toBeNull();
});

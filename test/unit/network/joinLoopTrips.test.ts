import { joinLoopTrips } from '../../../scripts/network/joinLoopTrips';
import { createFeedTrip } from '../../support/feedTrips';

const outwardTrip = createFeedTrip({ A: 0, loop: 5 });

test('a trip continues as the next one from the loop terminus, with the layover as its dwell', () => {
  expect(joinLoopTrips([outwardTrip, createFeedTrip({ loop: 8, B: 10 })], 'loop')).toMatchObject([
    {
      calls: [
        { stationId: 'A' },
        { arrivalSeconds: 300, departureSeconds: 480 },
        { stationId: 'B' },
      ],
    },
  ]);
});

test.each([
  ['left before it arrived', 4],
  ['leaves an hour later', 65],
])('a trip is not joined to one that %s', (_, departureMinutes) => {
  const trips = [outwardTrip, createFeedTrip({ loop: departureMinutes, B: 70 })];
  expect(joinLoopTrips(trips, 'loop')).toEqual(trips);
});

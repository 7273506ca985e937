import fc from 'fast-check';

import { formatServiceTime } from '@/services/guidance/formatServiceTime';
import { getServiceTime } from '@/services/guidance/serviceDay';

test.each([
  ['Thursday noon', '2026-12-10T12:00+01:00', 'weekday', 720],
  ['Thursday night, past midnight', '2026-12-11T00:45+01:00', 'weekday', 1485],
  ['the last minute of a service day', '2026-12-11T02:59+01:00', 'weekday', 1619],
  ['the first minute of a service day', '2026-12-11T03:00+01:00', 'friday', 180],
  ['Friday evening in Los Angeles', '2026-12-11T21:00-08:00', 'saturday', 360],
  ['Monday morning in Tokyo', '2026-12-14T08:00+09:00', 'sunday', 1440],
  ['the night of a Friday holiday', '2026-12-26T01:15+01:00', 'saturday', 1515],
  ['the night of a Wednesday holiday', '2027-07-15T01:15+02:00', 'sunday', 1515],
  ['summer time', '2027-07-01T22:30Z', 'weekday', 1470],
  ['the start of summer time', '2027-03-28T03:00+02:00', 'sunday', 180],
  ['the repeated hour of October', '2027-10-31T02:10+01:00', 'saturday', 1630],
])('%s', (_, instant, dayType, minute) => {
  expect(getServiceTime(new Date(instant))).toEqual({ dayType, minute });
});

test.each([
  '2026-12-25',
  '2027-07-14',
  '2026-04-06',
  '2027-03-29',
  '2027-05-06',
  '2027-05-17',
  '2030-04-22',
  '2038-04-26',
])('the public holiday %s runs like a Sunday', (date) => {
  expect(getServiceTime(new Date(`${date}T12:00Z`)).dayType).toBe('sunday');
});

test('agrees with the time zone database', () => {
  const parisClock = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });
  const instants = fc
    .integer({ min: 0, max: 20 * 365 * 1440 })
    .map((minutes) => new Date(Date.UTC(2026, 0, 1, 0, minutes)));
  fc.assert(
    fc.property(instants, (instant) => {
      const expectedTime = parisClock.format(instant);
      fc.pre(!expectedTime.startsWith('02'));
      expect(formatServiceTime(getServiceTime(instant).minute)).toBe(expectedTime);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

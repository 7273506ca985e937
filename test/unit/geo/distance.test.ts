import { computeDistanceMeters, computeWalkMinutes } from '@/services/geo/distance';

test('one degree of latitude is 111.195 km', () => {
  expect(computeDistanceMeters({ lat: 48, lon: 2 }, { lat: 49, lon: 2 })).toBeCloseTo(111_195, 0);
});

test('one degree of longitude at latitude 60 is half as long', () => {
  expect(computeDistanceMeters({ lat: 60, lon: 2 }, { lat: 60, lon: 3 })).toBeCloseTo(55_597, 0);
});

test.each([
  [0, 0],
  [1, 1],
  [80, 1],
  [81, 2],
])('a walk of %i m takes %i min', (distanceMeters, expectedMinutes) => {
  expect(computeWalkMinutes(distanceMeters)).toBe(expectedMinutes);
});

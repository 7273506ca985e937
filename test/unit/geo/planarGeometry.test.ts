import { computeBounds, containsBounds, intersectsBounds } from '@/services/geo/bounds';
import { findNearestPoint } from '@/services/geo/points';

const SQUARE = { minX: 0, minY: 0, maxX: 10, maxY: 10 };

test('the bounds of points take each edge from the outermost one', () => {
  const points = [
    { x: 10, y: 4 },
    { x: 0, y: 10 },
    { x: 3, y: 0 },
  ];
  expect(computeBounds(points)).toEqual(SQUARE);
});

test.each([
  [10, true],
  [10.1, false],
])('bounds that start at x = %d intersect the square: %s', (minX, expected) => {
  expect(intersectsBounds(SQUARE, { ...SQUARE, minX, maxX: 20 })).toBe(expected);
});

test.each([
  [10, true],
  [10.1, false],
])('bounds that end at y = %d are inside the square: %s', (maxY, expected) => {
  expect(containsBounds(SQUARE, { ...SQUARE, maxY })).toBe(expected);
});

test.each([
  { endX: 10, targetX: 4, expectedX: 4 },
  { endX: 10, targetX: -3, expectedX: 0 },
  { endX: 10, targetX: 15, expectedX: 10 },
  { endX: 0, targetX: 4, expectedX: 0 },
])(
  'a segment from 0 to $endX is nearest to $targetX at $expectedX',
  ({ endX, targetX, expectedX }) => {
    const start = { x: 0, y: 0 };
    const end = { x: endX, y: 0 };
    expect(findNearestPoint([start, end], { x: targetX, y: 5 })).toEqual({ x: expectedX, y: 0 });
  },
);

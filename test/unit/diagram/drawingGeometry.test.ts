import { computeDistance } from '@/services/geo/points';
import { getStation } from '@/services/transit/stations';

import { roundCorners } from '../../../scripts/diagram/geometry/paths';
import { createRectangle, measureGap } from '../../../scripts/diagram/geometry/shapes';
import { wrapName } from '../../../scripts/diagram/labels/wrapName';
import { fitSymbol } from '../../../scripts/diagram/layout/fitSymbol';
import { traceTracks } from '../../../scripts/diagram/layout/traceTracks';
import type { DiagramSource } from '../../../scripts/diagram/readSource';
import { getLineByName, getStationByName } from '../../support/network';

const toPoints = (...pairs: number[][]) => pairs.map(([x, y]) => ({ x, y }));

describe('measureGap', () => {
  const rectangle = createRectangle({ x: 0, y: 0 }, { x: 10, y: 0 }, 4);

  test('measures between outlines', () => {
    expect(measureGap(rectangle, { points: toPoints([5, 5]), radius: 1 })).toBeCloseTo(2);
  });

  test.each([
    ['a line that runs through', toPoints([5, -20], [5, 20])],
    ['a dot that lies inside', toPoints([5, 0])],
  ])('is negative for %s', (_, points) => {
    expect(measureGap(rectangle, { points, radius: 0.01 })).toBeLessThan(0);
  });
});

describe('roundCorners', () => {
  const roundRightAngle = (radius: number) =>
    roundCorners(toPoints([0, 0], [10, 0], [10, 10]).map((point) => ({ ...point, radius }))).slice(
      1,
      -1,
    );

  test.each([
    ['has the requested radius', 3, 3],
    ['shrinks to fit its segments', 50, 10],
  ])('an arc %s', (_, radius, expectedRadius) => {
    const center = { x: 10 - expectedRadius, y: expectedRadius };

    const distances = roundRightAngle(radius).map((point) =>
      computeDistance(point, center).toFixed(6),
    );

    expect([...new Set(distances)]).toEqual([expectedRadius.toFixed(6)]);
  });
});

describe('fitSymbol', () => {
  test('gives a disc to platforms that nearly coincide', () => {
    expect(fitSymbol(toPoints([5, 5], [5.2, 5]), 1).points).toHaveLength(1);
  });

  test('gives a narrow capsule to platforms on a diagonal', () => {
    const { points, radius } = fitSymbol(toPoints([0, 0], [2, 2], [4, 4]), 1);

    expect(radius).toBe(1);
    expect(points[1]).toEqual({ x: expect.closeTo(4), y: expect.closeTo(4) });
  });
});

describe('wrapName', () => {
  const listTwoRowWrappings = (name: string) =>
    wrapName(name)
      .filter(({ rows }) => rows.length === 2)
      .sort((first, second) => first.cost - second.cost)
      .map(({ rows }) => rows.join('|'));

  test('prefers to break between the halves of a double name', () => {
    expect(listTwoRowWrappings('Strasbourg - Saint-Denis')).toEqual([
      'Strasbourg|Saint-Denis',
      'Strasbourg - Saint-|Denis',
    ]);
  });

  test('keeps a final number with its word', () => {
    expect(listTwoRowWrappings('Vélizy 2')).toEqual([]);
  });
});

describe('traceTracks', () => {
  const line = getLineByName('3bis');
  const platforms = ['Gambetta', 'Pelleport', 'Saint-Fargeau', 'Porte des Lilas'].map(
    (name, index) => ({
      lineId: line.id,
      stationId: line.stationSequence[0].find((id) => getStation(id).name === name),
      point: { x: 10 * index, y: 0 },
    }),
  );
  const createSource = (...fragments: number[][][]): DiagramSource => ({
    platforms,
    fragments: fragments.map((pairs) => ({ line: '3BIS', points: toPoints(...pairs) })),
  });

  test('joins fragments across small gaps, and drops what lies beyond the termini', () => {
    const tracks = traceTracks(
      line,
      createSource(
        [
          [-20, 0],
          [15, 0],
        ],
        [
          [60, 0],
          [15.3, 0],
        ],
      ),
    );

    const xs = tracks.flatMap(({ points }) => points.map(({ x }) => Math.round(x)));
    expect(xs.sort((first, second) => first - second)).toEqual([0, 10, 10, 20, 20, 30]);
  });

  test('prefers an authored path to a shorter one in the source', () => {
    const authoredLine = {
      id: line.id,
      name: '3bis',
      stations: [],
      paths: [toPoints([0, 0], [5, 5], [10, 0])],
    };

    const tracks = traceTracks(
      line,
      createSource([
        [0, 0],
        [30, 0],
      ]),
      authoredLine,
    );

    expect(tracks.flatMap(({ points }) => points)).toContainEqual({ x: 5, y: 5 });
  });

  test('fails when two adjacent stations have no path between them', () => {
    const source = createSource(
      [
        [0, 0],
        [14, 0],
      ],
      [
        [16, 0],
        [30, 0],
      ],
    );

    expect(() => traceTracks(line, source)).toThrow(
      /^line 3bis has no path between (?=.*Pelleport)(?=.*Saint-Fargeau)/,
    );
  });

  test('fails when a station has no point', () => {
    const source = {
      ...createSource([
        [0, 0],
        [30, 0],
      ]),
      platforms: platforms.slice(1),
    };

    expect(() => traceTracks(line, source)).toThrow(
      `line 3bis has no point for Gambetta (${getStationByName('Gambetta').id})`,
    );
  });
});

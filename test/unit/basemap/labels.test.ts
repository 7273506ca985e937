import { createCenteredBounds } from '@/services/geo/bounds';
import { unprojectPoint } from '@/services/geo/mercator';
import { computeDistance } from '@/services/geo/points';

import { getParentTile } from '../../../scripts/tiles/coverage';
import { createEdgeTest } from '../../../scripts/tiles/labels/createEdgeTest';
import { layOutLabels } from '../../../scripts/tiles/labels/layOutLabels';
import type { NamedLine } from '../../../scripts/tiles/labels/namedLines';
import { listNameVariants } from '../../../scripts/tiles/labels/nameVariants';
import { wrapName } from '../../../scripts/tiles/labels/pointCandidates';
import { ORIGIN, toWorldPoint, WEST_TILE, ZOOM, type Position } from './fixtures';

const NAME = 'Rue de la Paix';

function createStreet(...positions: Position[]): NamedLine {
  return { kind: 'minor', name: NAME, points: positions.map(toWorldPoint) };
}

/** Lays out WEST_TILE alone, with a metro line under each of `trackLines`. */
function listGlyphs(lines: NamedLine[], trackLines: NamedLine[] = []) {
  const tracks = trackLines.map((line) => line.points.map(unprojectPoint));
  const inputs = { lines, points: [], overlay: { markers: [], tracks } };
  return layOutLabels(inputs, ZOOM, [WEST_TILE])
    .layout.listTileGlyphs(WEST_TILE)
    .map((glyph) => ({ ...glyph, x: glyph.x - ORIGIN.x, y: glyph.y - ORIGIN.y }));
}

test.each([
  [NAME, [NAME, 'R. de la Paix', 'Paix']],
  ['Boulevard Saint-Germain', ['Boulevard Saint-Germain', 'Bd St-Germain']],
  ["Rue d'Ulm", ['Rue d’Ulm', 'R. d’Ulm', 'Ulm']],
  ['Rue de Saintonge', ['Rue de Saintonge', 'R. de Saintonge', 'Saintonge']],
  ['Quai Voltaire', ['Quai Voltaire']],
])('%s is abbreviated step by step', (name, expectedVariants) => {
  expect(listNameVariants(name, true)).toEqual(expectedVariants);
});

test('a long town name wraps at the hyphen nearest its middle', () => {
  expect(wrapName('Saint-Germain-en-Laye')).toEqual(['Saint-Germain-', 'en-Laye']);
});

test.each([
  [150, NAME],
  [20, 'Paix'],
  [5, ''],
])('a street of %d points is labeled %j', (length, expectedText) => {
  expect(listGlyphs([createStreet([50, 100], [50 + length, 100])])).toHaveLength(
    expectedText.length,
  );
});

test('a street drawn from east to west is labeled upright', () => {
  const [glyph] = listGlyphs([createStreet([200, 100], [50, 100])]);
  expect(glyph.angle).toBeCloseTo(0);
});

test('the names of crossing streets do not touch', () => {
  const avenue: NamedLine = {
    ...createStreet([128, 10], [128, 246]),
    kind: 'primary',
    name: 'Avenue Foch',
  };
  const glyphs = listGlyphs([createStreet([10, 128], [246, 128]), avenue]);
  const horizontalGlyphs = glyphs.filter((glyph) => Math.abs(glyph.angle) < 1);
  const distances = glyphs
    .filter((glyph) => !horizontalGlyphs.includes(glyph))
    .flatMap((glyph) => horizontalGlyphs.map((other) => computeDistance(glyph, other)));

  expect(glyphs).toHaveLength(NAME.length + avenue.name.length);
  expect(Math.min(...distances)).toBeGreaterThan(8);
});

test('a name moves beside a street that a metro line covers', () => {
  const street = createStreet([20, 100], [230, 100]);
  const offsets = listGlyphs([street], [street]).map((glyph) => Math.round(glyph.y - 100));
  expect(offsets).toEqual(Array(NAME.length).fill(-8));
});

test('a name stays whole inside the coverage when its street leaves it', () => {
  const glyphs = listGlyphs([createStreet([130, 100], [380, 100])]);
  expect(glyphs.filter((glyph) => glyph.x < 250)).toHaveLength(NAME.length);
});

test('the two carriageways of a street share one label', () => {
  const carriageways = [100, 115].map((y) => createStreet([20, y], [230, y]));
  expect(listGlyphs(carriageways)).toHaveLength(NAME.length);
});

test.each([
  ['under the only child', 64, false],
  ['beside the only child', 192, false],
  ['half under the only child', 128, true],
])('a label of a parent tile that lies %s (x = %d) crosses an edge: %p', (_, x, expectedResult) => {
  const parent = getParentTile(WEST_TILE);
  const box = createCenteredBounds({ x: ORIGIN.x / 2 + x, y: ORIGIN.y / 2 + 64 }, 40, 10);
  expect(createEdgeTest([parent, WEST_TILE], parent.z)(box)).toBe(expectedResult);
});

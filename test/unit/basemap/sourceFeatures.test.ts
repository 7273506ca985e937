import { unprojectPoint } from '@/services/geo/mercator';

import corrections from '../../../content/tiles/corrections.json';
import { applyCorrections, correctionsSchema } from '../../../scripts/tiles/corrections';
import { indexFootprints } from '../../../scripts/tiles/footprints';
import { collectNamedLines } from '../../../scripts/tiles/labels/namedLines';
import { classifyPlace } from '../../../scripts/tiles/labels/namedPoints';
import type { Feature } from '../../../scripts/tiles/VectorSource';
import { createSource, createSquare, createWay, toWorldPoint, WEST_TILE } from './fixtures';

function createSegment(name: string, fromX: number, toX: number, overrides?: Partial<Feature>) {
  return createWay(
    name,
    [fromX, toX].map((x) => [x, 50]),
    overrides,
  );
}

describe('collectNamedLines', () => {
  const collectLines = (names: Feature[], roads: Feature[] = []) =>
    collectNamedLines(createSource({ transportation_name: names, transportation: roads }));

  test('joins the pieces of a street across a tile edge, whatever their direction', () => {
    const lines = collectLines([
      createSegment('Rue A', 100, 250),
      createSegment('Rue A', 400, 250),
    ]);
    expect(lines.map((line) => line.points)).toEqual([
      [100, 250, 400].map((x) => toWorldPoint([x, 50])),
    ]);
  });

  test('continues a street across a square', () => {
    expect(
      collectLines([createSegment('Rue A', 0, 100), createSegment('Rue A', 120, 200)]),
    ).toHaveLength(1);
  });

  test('keeps distant streets of one name apart', () => {
    expect(
      collectLines([createSegment('Rue A', 0, 100), createSegment('Rue A', 300, 400)]),
    ).toHaveLength(2);
  });

  test('drops the name of a tunnel', () => {
    const tunnel = createSegment('', 0, 100, { isTunnel: true });
    expect(collectLines([createSegment('Voie Express', 0, 100)], [tunnel])).toEqual([]);
  });

  test.each([
    ['Métro 4', 'rail'],
    ['Voie AD/15', 'minor'],
  ])('drops %s', (name, className) => {
    expect(collectLines([createSegment(name, 0, 100, { className })])).toEqual([]);
  });
});

describe('classifyPlace', () => {
  const populations = new Map(Object.entries({ paris: 2_100_000, 'saint denis': 110_000 }));

  test.each([
    ['Paris', 'city', { kind: 'capital' }],
    ['Saint-Denis', 'town', { kind: 'city', importance: 110_000 }],
    ['Saint-Denis', 'village', { kind: 'town', importance: 10_000 }],
    ['1er Arrondissement', 'suburb', { kind: 'arrondissement', name: '1ᵉʳ' }],
    ['Le Marais', 'suburb', { kind: 'district', name: 'LE MARAIS' }],
  ])('ranks %s (%s)', (name, className, expectedPlace) => {
    expect(classifyPlace({ name, className }, populations, ['Le Marais'])).toMatchObject(
      expectedPlace,
    );
  });
});

describe('applyCorrections', () => {
  const area = {
    name: 'Rue A',
    northWest: unprojectPoint(toWorldPoint([0, 0])),
    southEast: unprojectPoint(toWorldPoint([100, 100])),
  };
  const testCorrections = correctionsSchema.parse({
    ...corrections,
    coveredWaters: [area],
    mainStreets: [area],
  });
  const correctLayer = (layerName: string, features: Feature[]) =>
    applyCorrections(createSource({ [layerName]: features }), testCorrections).readFeatures(
      WEST_TILE,
      layerName,
    );

  test('removes covered water and keeps the basin that it opens into', () => {
    const basin = createSquare('lake', [90, 90], 50);
    expect(correctLayer('water', [createSquare('lake', [10, 10], 50), basin])).toEqual([basin]);
  });

  test('promotes a main street that is classed as a service road', () => {
    const [way] = correctLayer('transportation_name', [
      createSegment('Rue A', 10, 90, { className: 'service' }),
    ]);
    expect(way.className).toBe('primary');
  });
});

test('of two small buildings, only the one around a landmark has a footprint', () => {
  const museum = createSquare('', [10, 10], 8);
  const source = createSource({
    building: [museum, createSquare('', [50, 50], 8)],
    poi: [createWay('Musée', [[14, 14]], { subclassName: 'museum' })],
  });
  const footprints = indexFootprints(source).all();
  expect(new Set(footprints.map(({ parts }) => parts))).toEqual(new Set([museum.parts]));
});

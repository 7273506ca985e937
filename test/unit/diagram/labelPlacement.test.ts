import { buildDetailSheet, buildOverviewSheet } from '../../../scripts/diagram/buildSheets';
import type { NetworkLayout, StationNode } from '../../../scripts/diagram/layout/layOutNetwork';
import { listOverlaps } from '../../../scripts/diagram/listOverlaps';
import type { StationOverride } from '../../../scripts/diagram/readContent';
import { OVERVIEW_STYLES } from '../../../scripts/diagram/style';
import { getLineByName, getStationByName } from '../../support/network';

const LINE_Y = 300;

/** A stop of line 1, which runs horizontally. */
function createNode(
  name: string,
  x: number,
  labelSide?: StationOverride['labelSide'],
): StationNode {
  const station = getStationByName(name);
  return {
    station,
    symbol: { points: [{ x, y: LINE_Y }], radius: 0.9 },
    isInterchange: false,
    terminatingLines: [],
    override: { id: station.id, name, labelSide },
  };
}

function createLayout(...nodes: StationNode[]): NetworkLayout {
  const points = [200, 400].map((x) => ({ x, y: LINE_Y }));
  return {
    background: { city: [], rivers: [], riverLabels: [], legendPoint: { x: 20, y: 600 } },
    tracks: [{ lineId: getLineByName('1').id, fromStationId: '', toStationId: '', points }],
    nodes,
    connectors: [],
    arrows: [],
  };
}

test('the names of close stations alternate across their line', () => {
  const layout = createLayout(
    createNode('Argentine', 300),
    createNode('Tuileries', 306),
    createNode('Bérault', 312),
  );

  const sheet = buildDetailSheet(layout);

  const [first, second, third] = sheet.labels.map(({ items }) =>
    Math.sign(items[0].start.y - LINE_Y),
  );
  expect([first, third]).toEqual([-second, -second]);
  expect(listOverlaps(layout, sheet)).toEqual([]);
});

test.each([
  ['the label of Tuileries overlaps line 1', [createNode('Tuileries', 300, 'E')]],
  [
    'the label of Tuileries overlaps the symbol of Bérault',
    [createNode('Tuileries', 300, 'E'), createNode('Bérault', 305)],
  ],
  [
    'the symbol of Bérault overlaps the symbol of Tuileries',
    [createNode('Tuileries', 300), createNode('Bérault', 301)],
  ],
  ['the symbol of Cadet overlaps line 1', [createNode('Cadet', 300)]],
])('the check reports that %s', (expectedMessage, nodes) => {
  const layout = createLayout(...nodes);

  expect(listOverlaps(layout, buildDetailSheet(layout))).toContain(`level 4: ${expectedMessage}`);
});

test('the check reports labels that overlap each other', () => {
  const layout = createLayout(
    ...['Argentine', 'Tuileries', 'Bérault'].map((name, index) =>
      createNode(name, 300 + 2 * index, 'N'),
    ),
  );

  expect(listOverlaps(layout, buildDetailSheet(layout))).toContainEqual(
    expect.stringMatching(/label of .+ overlaps the label of/),
  );
});

test('an overview fails when a major station has no room', () => {
  const nodes = [createNode('Argentine', 300), createNode('Tuileries', 303)];
  const majorStations = nodes.map(({ station: { id, name } }) => ({ id, name, minLevel: 1 }));

  expect(() =>
    buildOverviewSheet(createLayout(...nodes), majorStations, OVERVIEW_STYLES[0]),
  ).toThrow('Argentine has no room on level 1');
});

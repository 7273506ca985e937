import { buildLineStrip, type StripRow } from '@/services/guidance/lineStrip';
import { listLines } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

import { getLineByName } from '../../support/network';

function listStationNames(shortName: string, isMatch: (row: StripRow) => boolean) {
  return buildLineStrip(getLineByName(shortName))
    .filter(isMatch)
    .map((row) => getStation(row.stationId).name);
}

/** Follows the drawn tracks down from a lane of a row to the next stations. */
function followTracks(rows: StripRow[], rowIndex: number, lane: number): string[] {
  const nextRow = rows[rowIndex + 1];
  return (nextRow?.tracksAbove ?? [])
    .filter((track) => track.topLane === lane)
    .flatMap(({ bottomLane }) =>
      bottomLane === nextRow.lane
        ? nextRow.stationId
        : followTracks(rows, rowIndex + 1, bottomLane),
    );
}

function formatPair(...stationIds: string[]) {
  return stationIds.sort().join();
}

describe.each(listLines())('line $shortName', (line) => {
  const rows = buildLineStrip(line);

  test('has one row per station', () => {
    const expectedIds = [...new Set(line.stationSequence.flat())];
    expect(rows.map((row) => row.stationId).sort()).toEqual(expectedIds.sort());
  });

  test('joins exactly the adjacent stations', () => {
    const drawnPairs = rows.flatMap((row, rowIndex) =>
      followTracks(rows, rowIndex, row.lane).map((id) => formatPair(row.stationId, id)),
    );
    const expectedPairs = line.stationSequence.flatMap((ids) =>
      ids.slice(1).map((id, index) => formatPair(ids[index], id)),
    );
    expect(new Set(drawnPairs)).toEqual(new Set(expectedPairs));
  });

  test('has no tracks that cross', () => {
    const crossedRows = rows.filter(({ tracksAbove }) =>
      tracksAbove.some((track, index) => track.bottomLane > tracksAbove[index + 1]?.bottomLane),
    );
    expect(crossedRows).toEqual([]);
  });

  test('ends only where a branch ends', () => {
    const branchEndIds = line.stationSequence.flatMap((ids) => [ids[0], ids.at(-1)]);
    const endIds = rows
      .filter((row) => row.incomingCount === 0 || row.outgoingCount === 0)
      .map((row) => row.stationId);
    expect(branchEndIds).toEqual(expect.arrayContaining(endIds));
  });
});

test.each([
  ['1', []],
  ['7', ['Maison Blanche']],
  ['7bis', ['Botzaris']],
  ['10', ['Boulogne - Jean Jaurès', 'Javel - André Citroën']],
  ['13', ['La Fourche']],
  ['A', ['Maisons-Laffitte', 'Nanterre - Préfecture', 'Vincennes']],
  ['B', ['Aulnay-sous-Bois', 'Bourg-la-Reine']],
  ['C', ['Brétigny', 'Champ de Mars - Tour Eiffel', 'Choisy-le-Roi', 'Viroflay Rive Gauche']],
  ['D', ['Corbeil-Essonnes', 'Villeneuve-Saint-Georges', 'Viry-Châtillon']],
  ['E', ['Noisy-le-Sec']],
  ['L', ['Bécon-les-Bruyères', 'Saint-Cloud']],
  ['N', ['Plaisir - Grignon', 'Saint-Cyr']],
  ['R', ['Melun', 'Moret - Veneux-les-Sablons']],
  ['T4', ['Gargan']],
  ['T8', ['Delaunay - Belleville']],
])('line %s branches at %j', (shortName, expectedNames) => {
  const names = listStationNames(shortName, (row) => row.incomingCount + row.outgoingCount > 2);
  expect(names.sort()).toEqual(expectedNames);
});

test.each([
  ['7bis', 'Louis Blanc', ['Danube']],
  ['7bis', 'Pré-Saint-Gervais', ['Place des Fêtes']],
  ['10', "Gare d'Austerlitz", ['Michel-Ange - Molitor', 'Chardon Lagache', 'Mirabeau']],
  [
    '10',
    'Boulogne - Pont de Saint-Cloud',
    ["Porte d'Auteuil", 'Michel-Ange - Auteuil', "Église d'Auteuil"],
  ],
])('line %s runs only towards %s at %j', (shortName, terminusName, expectedNames) => {
  const isMatch = ({ oneWay }: StripRow) =>
    oneWay !== null && getStation(oneWay.terminusId).name === terminusName;
  expect(listStationNames(shortName, isMatch)).toEqual(expectedNames);
});

test('no other line has a one-way station', () => {
  const lines = listLines().filter((line) => buildLineStrip(line).some((row) => row.oneWay));
  expect(lines.map((line) => line.shortName)).toEqual(['7bis', '10']);
});

test.each([
  ['1', 'La Défense'],
  ['4', 'Porte de Clignancourt'],
  ['H', 'Gare du Nord'],
])('line %s starts at %s', (shortName, expectedName) => {
  expect(listStationNames(shortName, (row) => row.isTerminus)[0]).toBe(expectedName);
});

import { statSync } from 'node:fs';
import path from 'node:path';

import { computeDistanceMeters } from '@/services/geo/distance';
import { listEdges } from '@/services/transit/edges';
import { listLines } from '@/services/transit/lines';
import { listTransfers } from '@/services/transit/links';
import { getStation, listStations } from '@/services/transit/stations';
import { computeSum } from '@/utils/computeSum';

import { CONTENT_DIRECTORY, DATA_DIRECTORY } from '../../../scripts/common/paths';
import { readCorrections } from '../../../scripts/network/readCorrections';
import { getLineByName, getStationByName } from '../../support/network';

const STATION_COUNTS =
  '1:25 2:25 3:25 3bis:4 4:29 5:22 6:28 7:38 7bis:8 8:38 9:37 10:23 11:19 12:31 13:32 14:21 ' +
  'A:46 B:47 C:75 D:59 E:26';

test('the network has 49 lines and 969 stations', () => {
  expect([listLines().length, listStations().length]).toEqual([49, 969]);
});

test('the network files take at most 3 MB', () => {
  const byteCounts = ['stations', 'lines', 'edges', 'transfers', 'tracks'].map(
    (name) => statSync(path.join(DATA_DIRECTORY, `${name}.json`)).size,
  );
  expect(computeSum(byteCounts)).toBeLessThanOrEqual(3_000_000);
});

describe('stations', () => {
  it.each([
    ['metro', 321],
    ['rer', 242],
    ['tram', 275],
  ] as const)('of the %s number %i', (mode, expectedCount) => {
    expect(listStations().filter(({ modes }) => modes.includes(mode))).toHaveLength(expectedCount);
  });

  it('have the names of the current corrections', () => {
    const { stationNames } = readCorrections(path.join(CONTENT_DIRECTORY, 'network'));
    expect(stationNames.filter(({ id, name }) => getStation(id).name !== name)).toEqual([]);
  });

  it.each([
    ['a curly apostrophe or a dash', /[’–—]/],
    ['a space on one side of a hyphen', /\S- | -\S/],
    ['a capitalized particle', /[ -](De|Du|Des|Sur|Sous)[ -]/],
    ['a missing accent', /\bE(cole|glise|pin|tang|toile|mil|tienne|lys)|oeur|Bienvenue/],
  ])('have no name with %s', (_, pattern) => {
    expect(
      listStations()
        .map(({ name }) => name)
        .filter((name) => pattern.test(name)),
    ).toEqual([]);
  });

  it.each([
    ['Gare Montparnasse', 'Montparnasse - Bienvenüe'],
    ['Gare Saint-Lazare', 'Saint-Lazare'],
    ['Neuilly - Porte Maillot', 'Porte Maillot'],
    ['Saint-Michel', 'Saint-Michel - Notre-Dame'],
  ])('keep %s as an alias of %s', (alias, expectedName) => {
    expect(getStationByName(alias).name).toBe(expectedName);
  });

  it.each([
    ['Tuileries', 'Paris 1er', true],
    ['Porte de Clignancourt', 'Paris 18e', true],
    ['La Défense', 'Puteaux', false],
    ['Mairie des Lilas', 'Les Lilas', false],
    ['Vernon - Giverny', 'Vernon', false],
  ])('locate %s in %s', (name, locality, isCityCenter) => {
    expect(getStationByName(name)).toMatchObject({ locality, isCityCenter });
  });

  it.each([
    ['Malesherbes', 66],
    ['Saint-Fargeau', 36],
  ])('named %s are two, %i km apart', (name, expectedKilometers) => {
    const [first, second] = listStations().filter((station) => station.name === name);
    expect(Math.round(computeDistanceMeters(first, second) / 1000)).toBe(expectedKilometers);
  });
});

describe('lines', () => {
  it.each(STATION_COUNTS.split(' ').map((entry) => entry.split(':')))(
    'give line %s its %s stations',
    (shortName, expectedCount) => {
      const stationIds = new Set(getLineByName(shortName).stationSequence.flat());
      expect(stationIds.size).toBe(Number(expectedCount));
    },
  );

  it('have in their branches exactly the stations that list them', () => {
    for (const { id, stationSequence } of listLines()) {
      const stations = listStations().filter(({ lineIds }) => lineIds.includes(id));
      expect(new Set(stationSequence.flat())).toEqual(
        new Set(stations.map((station) => station.id)),
      );
    }
  });

  it.each([
    ['13', ['Châtillon - Montrouge', 'Les Courtilles', 'Saint-Denis - Université']],
    ['7bis', ['Louis Blanc', 'Pré-Saint-Gervais']],
    [
      'A',
      [
        'Boissy-Saint-Léger',
        'Cergy le Haut',
        'Marne-la-Vallée - Chessy',
        'Poissy',
        'Saint-Germain-en-Laye',
      ],
    ],
    ['E', ['Chelles - Gournay', 'Nanterre - La Folie', 'Tournan']],
  ])('give line %s its signed termini', (shortName, expectedNames) => {
    expect(getLineByName(shortName).terminusNames.toSorted()).toEqual(expectedNames);
  });

  it('have an edge for every hop of their patterns', () => {
    const edgeKeys = new Set(
      listEdges().map((edge) => edge.lineId + edge.fromStationId + edge.toStationId),
    );
    const hopKeys = listLines().flatMap(({ id, patterns }) =>
      patterns.flatMap(({ stationIds }) =>
        stationIds.slice(1).map((toId, index) => id + stationIds[index] + toId),
      ),
    );
    expect(hopKeys.filter((key) => !edgeKeys.has(key))).toEqual([]);
  });
});

test('every edge and transfer takes a positive time, under an hour', () => {
  const rows = [...listEdges(), ...listTransfers()];
  expect(rows.filter(({ minutes }) => !(minutes > 0 && minutes < 60))).toEqual([]);
});

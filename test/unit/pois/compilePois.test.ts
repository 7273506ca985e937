import { compilePois } from '../../../scripts/pois/compilePois';
import type { PoiEntry } from '../../../scripts/pois/readPoiEntries';
import type { SourceRecord } from '../../../scripts/pois/readSourceRecords';
import { getStationByName } from '../../support/network';

const POSITION = { lat: 48.861, lon: 2.394 };

const ENTRY: PoiEntry = {
  id: 'pere-lachaise',
  category: 'park',
  filePath: 'park.json',
  position: POSITION,
  locality: 'Paris 20e',
  aliases: [],
  sourceNames: [],
  en: { name: 'Père Lachaise Cemetery', description: 'A cemetery.' },
  fr: { name: 'Cimetière du Père-Lachaise', description: 'Un cimetière.' },
};

const FIRST_RECORD = { source: 'first.csv', name: 'CIMETIERE PERE LACHAISE', ...POSITION };
const SECOND_RECORD = { ...FIRST_RECORD, source: 'second.csv', lat: 48.8623 };

function compileEntry(
  changes: Partial<PoiEntry>,
  records: SourceRecord[] = [FIRST_RECORD, SECOND_RECORD],
) {
  return compilePois([{ ...ENTRY, ...changes }], records, [])[0];
}

test('two sources within 150 m confirm a position', () => {
  expect(compileEntry({})).toMatchObject({ id: 'pere-lachaise', rank: 1, ...POSITION });
});

test.each([
  ['is 156 m away', { lat: 48.8624 }],
  ['has another name', { name: 'Cimetière de Charonne' }],
  ['comes from the same source', { source: 'first.csv' }],
])('a second record that %s does not confirm a position', (_description, changes) => {
  expect(() => compileEntry({}, [FIRST_RECORD, { ...SECOND_RECORD, ...changes }])).toThrow(
    'park.json: "pere-lachaise": position needs 2 sources within 150 m, found [first.csv]',
  );
});

test('unconfirmedReason exempts a position from confirmation', () => {
  expect(compileEntry({ unconfirmedReason: 'Not listed.' }, [])).toMatchObject(POSITION);
});

test('the entrance sets the coordinate and the nearest station', () => {
  const coordinate = { lat: 48.8636, lon: 2.3968 };

  expect(compileEntry({ entrance: { name: 'Rue des Rondeaux', ...coordinate } })).toMatchObject({
    ...coordinate,
    nearestStationId: getStationByName('Gambetta', 'Paris 20e').id,
  });
});

test.each([
  ['an obsolete exemption', { unconfirmedReason: 'Not listed.' }, 'unconfirmedReason is obsolete'],
  ['a distant entrance', { entrance: { name: 'Gate', lat: 48.9, lon: 2.394 } }, 'within 2000 m'],
  ['no locality', { locality: undefined }, 'no boundary contains 48.861, 2.394'],
])('an entry with %s is rejected', (_description, changes, expectedMessage) => {
  expect(() => compileEntry(changes)).toThrow(expectedMessage);
});

import { statSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { computeDistanceMeters } from '@/services/geo/distance';
import { searchStreetIndex } from '@/services/streets/searchStreets';
import { loadStreetIndex } from '@/services/streets/streetIndex';

import { DATA_DIRECTORY } from '../../../scripts/common/paths';
import { buildStreetIndex, buildTerms } from '../../../scripts/streets/buildStreetIndex';
import { readAddresses } from '../../../scripts/streets/readAddresses';
import { setUpTemporaryDirectory } from '../../support/temporaryDirectory';

const HEADER = 'numero;rep;nom_voie;code_postal;lon;lat';
const ROWS = [
  '2;;Rue des Essais;75011;2.370004;48.860004',
  '2;bis;Rue des Essais;75011;2.371116;48.861116',
  '10;;Rue des Essais;75020;2.38;48.87',
  '1;;Villa Témoin;75020;2.39;48.87',
];

const resolveTemporaryPath = setUpTemporaryDirectory();
const getFilePath = () => resolveTemporaryPath('addresses.csv.gz');

function readRows(rows: string[]) {
  writeFileSync(getFilePath(), gzipSync([HEADER, ...rows].join('\n')));
  return readAddresses(getFilePath());
}

describe('readAddresses', () => {
  test('drops administrative codes', async () => {
    const codeRows = ['1;;6P5 Rue des Essais;75011;2.37;48.86', '1;;Voie Cq/15;75015;2.3;48.84'];
    expect(await readRows([...ROWS, ...codeRows])).toHaveLength(ROWS.length);
  });

  test.each([
    ['3;;Rue des Essais;75011;2.37;', 'lat'],
    ['3;;Rue des Essais;93100;2.37;48.86', 'code_postal'],
    ['3;b 2;Rue des Essais;75011;2.37;48.86', 'rep'],
  ])('names the file, row and column of %j', async (row, columnName) => {
    await expect(readRows([ROWS[0], row])).rejects.toThrow(
      `${getFilePath()}: row 3: ${columnName}`,
    );
  });

  test('rejects a file without rows', async () => {
    await expect(readRows([])).rejects.toThrow('no address rows');
  });

  test('rejects a truncated download', async () => {
    writeFileSync(getFilePath(), gzipSync([HEADER, ...ROWS].join('\n')).subarray(0, -12));
    await expect(readAddresses(getFilePath())).rejects.toThrow(
      `${getFilePath()}: unexpected end of file`,
    );
  });

  test('rejects a missing file', async () => {
    await expect(readAddresses(resolveTemporaryPath('missing.gz'))).rejects.toThrow('ENOENT');
  });
});

describe('buildStreetIndex', () => {
  test('keeps a position to within a meter', async () => {
    const [result] = searchStreetIndex(buildStreetIndex(await readRows(ROWS)), '2 bis essais');
    expect(computeDistanceMeters(result, { lat: 48.861116, lon: 2.371116 })).toBeLessThan(1);
  });

  test('does not depend on the order of the rows', async () => {
    const addresses = await readRows(ROWS);
    expect(buildStreetIndex([...addresses].reverse())).toEqual(buildStreetIndex(addresses));
  });
});

describe('the bundled index', () => {
  test('is at most 2 MB', () => {
    const getSize = (fileName: string) => statSync(`${DATA_DIRECTORY}/${fileName}`).size;
    expect(getSize('streets.json') + getSize('streetTerms.json')).toBeLessThan(2_000_000);
  });

  test('has the terms that the current tokenizer produces', async () => {
    const { streets, terms } = await loadStreetIndex();
    expect(terms.map(String)).toEqual(buildTerms(streets).map(String));
  });
});

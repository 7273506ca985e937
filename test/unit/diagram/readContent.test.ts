import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY } from '../../../scripts/common/paths';
import { readContent } from '../../../scripts/diagram/readContent';
import { getLineByName, getStationByName } from '../../support/network';
import { setUpTemporaryDirectory } from '../../support/temporaryDirectory';

const BUNDLED_DIRECTORY = path.join(CONTENT_DIRECTORY, 'diagram');
const CADET = { id: getStationByName('Cadet').id, name: 'Cadet' };
const LINE_1 = { id: getLineByName('1').id, name: '1', paths: [], stations: [] };
const CLOSED_PATH = {
  cornerRadius: 1,
  points: [
    [0, 0],
    [9, 0],
    [9, 9],
    [0, 0],
  ],
};

const resolveTemporaryPath = setUpTemporaryDirectory();

test('the authored content matches the bundled network', () => {
  expect(readContent(BUNDLED_DIRECTORY).linesById.has(getLineByName('14').id)).toBe(true);
});

test.each([
  ['stations.json', 'id "IDFM:0" (Arsenal) is unknown', [{ id: 'IDFM:0', name: 'Arsenal' }]],
  ['stations.json', '(Cadet) is duplicated', [CADET, CADET]],
  ['stations.json', 'Unrecognized key: "side"', [{ ...CADET, side: 'N' }]],
  ['stations.json', 'must hold only Latin letters', [{ ...CADET, labelText: 'Ca\ndet' }]],
  ['lines.json', '(Cadet) is unknown', [{ ...LINE_1, stations: [{ ...CADET, point: [1, 1] }] }]],
  ['lines.json', 'a closed path is ambiguous', [{ ...LINE_1, paths: [CLOSED_PATH] }]],
])('%s is rejected with: %s', (fileName, expectedMessage, entries) => {
  const directory = resolveTemporaryPath();
  cpSync(BUNDLED_DIRECTORY, directory, { recursive: true });
  writeFileSync(path.join(directory, fileName), JSON.stringify(entries));

  expect(() => readContent(directory)).toThrow(fileName);
  expect(() => readContent(directory)).toThrow(expectedMessage);
});

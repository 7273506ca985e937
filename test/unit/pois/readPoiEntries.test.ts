import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import rankedIds from '../../../content/pois/ranking.json';
import stadiums from '../../../content/pois/stadium.json';
import { CONTENT_DIRECTORY } from '../../../scripts/common/paths';
import { readPoiEntries } from '../../../scripts/pois/readPoiEntries';
import { setUpTemporaryDirectory } from '../../support/temporaryDirectory';

const resolveTemporaryPath = setUpTemporaryDirectory();

beforeEach(() =>
  cpSync(path.join(CONTENT_DIRECTORY, 'pois'), resolveTemporaryPath(), { recursive: true }),
);

test.each([
  ['an unranked id', 'ranking.json', rankedIds.slice(1), 'id "eiffel-tower" is missing'],
  ['an unknown id', 'ranking.json', [...rankedIds, 'big-ben'], '"big-ben" is in no category file'],
  ['a repeated id', 'stadium.json', [...stadiums, stadiums[0]], '"stade-de-france" is duplicated'],
  ['a misspelled key', 'stadium.json', [{ ...stadiums[0], entrace: {} }], 'entrace'],
  [
    'swapped coordinates',
    'stadium.json',
    [{ ...stadiums[0], position: { lat: 2.36, lon: 48.92 } }],
    /stadium\.json.*\[0\]\.position\.lat/s,
  ],
])('rejects %s in %s', (_description, fileName, contents, expectedMessage) => {
  writeFileSync(resolveTemporaryPath(fileName), JSON.stringify(contents));

  expect(() => readPoiEntries(resolveTemporaryPath())).toThrow(expectedMessage);
});

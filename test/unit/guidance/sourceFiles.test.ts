import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY } from '../../../scripts/common/paths';
import { readGuidanceContent } from '../../../scripts/guidance/readContent';
import { readStationAccess } from '../../../scripts/guidance/readStationAccess';
import { setUpTemporaryDirectory } from '../../support/temporaryDirectory';

const resolveTemporaryPath = setUpTemporaryDirectory();

test.each([
  ['fares.json', '"T3a"', '"T33"', /fares\.json.*unknown line "T33"/s],
  ['fares.json', 'IDFM:73596', 'IDFM:0', /unknown station id "IDFM:0".*airports\[0\]/s],
  ['fares.json', '255', '2.55', /priceCents/],
  ['serviceDays.json', '2026-12-10', '2026-12-11', /must fall on its day type/],
  ['serviceDays.json', '2026-12-10', '10/12/2026', /Invalid ISO date.*dates\.weekday/s],
])('%s with %s changed to %s is rejected', (fileName, validText, invalidText, expectedError) => {
  cpSync(path.join(CONTENT_DIRECTORY, 'guidance'), resolveTemporaryPath(), { recursive: true });
  const filePath = resolveTemporaryPath(fileName);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(validText, invalidText));
  expect(() => readGuidanceContent(resolveTemporaryPath())).toThrow(expectedError);
});

describe('an accessibility comment', () => {
  async function readComment(comment: string) {
    const filePath = resolveTemporaryPath('access.csv');
    writeFileSync(
      filePath,
      `stop_point_id;accessibility_level_id;commentaire\nstop_point:S;3;${comment}`,
    );
    return (await readStationAccess(filePath)).get('S').accessByLineName;
  }

  test('gives a level to each line that it names', async () => {
    const comment = 'Lignes A et B accessibles sur demande. Ligne D non accessible.';
    expect(await readComment(comment)).toEqual({
      A: 'staff_help',
      B: 'staff_help',
      D: 'not_accessible',
    });
  });

  test('with two levels for a line gives the more restrictive', async () => {
    expect(await readComment('Ligne C sur demande et sur réservation.')).toEqual({ C: 'booking' });
  });

  test('in unknown wording is rejected with its row', async () => {
    await expect(readComment('Ascenseur en panne')).rejects.toThrow(/access\.csv: row 2/);
  });
});

import { listExportViolations } from '../../../scripts/release/checkExport';

const VALID_EXPORT = {
  sourcePaths: ['/src/App.tsx', '/node_modules/library/dev/index.js'],
  fontNames: ['Inter_400Regular', 'Ionicons'],
  byteCount: 110_000_000,
};

test('an export of production sources has no violation', () => {
  expect(listExportViolations(VALID_EXPORT)).toEqual([]);
});

test.each([
  [{ sourcePaths: ['/src/App.tsx', '/dev/DevMenu.tsx'] }, '/dev/DevMenu.tsx'],
  [{ sourcePaths: ['/src/App.tsx', '/test/fakes/testDatabase.ts'] }, '/test/fakes'],
  [{ sourcePaths: [] }, 'does not list /src/App.tsx'],
  [{ fontNames: ['Inter_900Black'] }, 'unused font Inter_900Black'],
  [{ byteCount: 110_000_001 }, 'received 110000001'],
])('an export with %j is rejected', (changes, expectedText) => {
  expect(listExportViolations({ ...VALID_EXPORT, ...changes })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

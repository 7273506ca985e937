import { createI18n, resolveLanguage } from '@/i18n/createI18n';
import { en } from '@/i18n/en';
import { formatDistance, formatDuration } from '@/i18n/format';
import { fr } from '@/i18n/fr';

/** Replaces each text of `resources` with its sorted interpolation variables. */
function extractVariables(resources) {
  if (typeof resources === 'string') return (resources.match(/{{\w+/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(resources).map(([key, value]) => [key, extractVariables(value)]),
  );
}

test('French has the keys and the variables of English', () => {
  expect(extractVariables(fr)).toEqual(extractVariables(en));
});

test.each([
  ['system', ['de', 'fr', 'en'], 'fr'],
  ['system', ['ja', null], 'en'],
  ['en', ['fr'], 'en'],
])('the setting %s on a device in %j resolves to %s', (setting, deviceCodes, expectedLanguage) => {
  expect(resolveLanguage(setting, deviceCodes)).toBe(expectedLanguage);
});

test.each([
  [59, '59 min'],
  [65, '1 h 05'],
])('%i minutes are formatted as %s', (minutes, expectedText) => {
  expect(formatDuration(createI18n('en'), minutes)).toBe(expectedText);
});

test.each([
  [327, 'en', '330 m'],
  [996, 'en', '1 km'],
  [1240, 'fr', '1,2\u00A0km'],
])('%i meters are formatted in %s as %s', (distanceMeters, language, expectedText) => {
  expect(formatDistance(createI18n(language), distanceMeters)).toBe(expectedText);
});

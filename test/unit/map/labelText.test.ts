import { measureLabel } from '@/services/map/labelText';

test.each([
  ['Gare du Nord', ['Gare du Nord']],
  ['Barbès - Rochechouart', ['Barbès', 'Rochechouart']],
  ['Porte de Saint-Cloud', ['Porte de', 'Saint-Cloud']],
  ['Saint-Germain-des-Prés', ['Saint-Germain-', 'des-Prés']],
  [
    'Pont du Garigliano - Hôpital Européen G. Pompidou',
    ['Pont du Garigliano', 'Hôpital Européen G. Pompidou'],
  ],
])('%s is set as %j', (text, expectedRows) => {
  expect(measureLabel(text, 11).rows).toEqual(expectedRows);
});

test('a 60-character label is cut between code points', () => {
  expect(measureLabel('𝒜'.repeat(60), 11).rows).toEqual([`${'𝒜'.repeat(52)}…`]);
});

import fc from 'fast-check';

import { tokenizeQuery } from '@/services/search/parseQuery';
import { splitByMatch } from '@/services/search/splitByMatch';

it.each([
  ['louv', 'Palais Royal - Musée du [Louvre]'],
  ['st lazare', 'Haussmann - [Saint-Lazare]'],
  ['sacre coeur', '[Sacré-Cœur] Basilica'],
  ['monparnasse', '[Montparnasse] - Bienvenüe'],
  ['perelachaise', '[Père Lachaise] Cemetery'],
  ['huit mai', 'La Courneuve - [8 Mai] 1945'],
  ['east station', "[Gare] de l'[Est]"],
  ['cdg', '[Charles de Gaulle] Airport'],
  ['obligado', 'Argentine'],
])('marks %j as %j', (query, expectedText) => {
  const segments = splitByMatch(expectedText.replace(/[[\]]/g, ''), tokenizeQuery(query));
  const markedText = segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
  expect(markedText).toBe(expectedText);
});

it('never alters the label', () => {
  const text = fc.oneof(
    fc.string({ maxLength: 200, size: 'max' }),
    fc.string({ unit: 'grapheme' }),
  );
  const property = fc.property(text, text, (label, query) => {
    const segments = splitByMatch(label, tokenizeQuery(query));
    expect(segments.map((segment) => segment.text).join('')).toBe(label);
  });
  fc.assert(property, { seed: 1 });
});

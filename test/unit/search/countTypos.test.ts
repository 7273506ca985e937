import fc from 'fast-check';

import { countTypos } from '@/services/search/countTypos';
import { TermDictionary } from '@/services/search/TermDictionary';

/** The recursive definition of the optimal string alignment distance. */
function computeDistance(a: string, b: string): number {
  if (a === '' || b === '') return a.length + b.length;
  if (a[0] === b[0]) return computeDistance(a.slice(1), b.slice(1));
  const remainders = [
    [a.slice(1), b],
    [a, b.slice(1)],
    [a.slice(1), b.slice(1)],
  ];
  if (a[0] === b[1] && a[1] === b[0]) remainders.push([a.slice(2), b.slice(2)]);
  return 1 + Math.min(...remainders.map(([restA, restB]) => computeDistance(restA, restB)));
}

const buildWordArbitrary = (minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength, maxLength });

it('agrees with the definition of the distance, for the word and for its closest prefix', () => {
  const word = buildWordArbitrary(1, 7);
  const property = fc.property(word, word, fc.nat(2), (typed, target, maxCount) => {
    const prefixDistances = Array.from(target, (_, index) =>
      computeDistance(typed, target.slice(0, index + 1)),
    ).map((distance) => (distance > maxCount ? Infinity : distance));
    expect(countTypos(typed, target, maxCount)).toEqual({
      wholeWord: prefixDistances.at(-1),
      prefix: Math.min(...prefixDistances),
    });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('finds in the dictionary every term that is one edit away, and no other', () => {
  const property = fc.property(
    buildWordArbitrary(3, 6),
    buildWordArbitrary(2, 6),
    (typed, term) => {
      const dictionary = new TermDictionary<string>();
      dictionary.addPosting(term, 1, term);
      const isFound = dictionary.findMisspelledTerms(typed).some((match) => match.isWholeWord);
      expect(isFound).toBe(computeDistance(typed, term) === 1 && !term.startsWith(typed));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

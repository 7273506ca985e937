import fc from 'fast-check';

import { countTypos } from '@/services/search/countTypos';
import { TermDictionary } from '@/services/search/TermDictionary';

/** The recursive definition of the optimal string alignment distance. */
function computeEditDistance(a: string, b: string): number {
  if (a === '' || b === '') return a.length + b.length;
  if (a[0] === b[0]) return computeEditDistance(a.slice(1), b.slice(1));
  const remainders = [
    [a.slice(1), b],
    [a, b.slice(1)],
    [a.slice(1), b.slice(1)],
  ];
  if (a[0] === b[1] && a[1] === b[0]) remainders.push([a.slice(2), b.slice(2)]);
  return 1 + Math.min(...remainders.map(([restA, restB]) => computeEditDistance(restA, restB)));
}

const buildWordArbitrary = (minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength, maxLength });

it('agrees with the definition of the distance, for the word and for its closest prefix', () => {
  const word = buildWordArbitrary(1, 7);
  const property = fc.property(word, word, fc.nat(2), (typed, target, maxCount) => {
    const prefixDistances = Array.from(target, (_, index) =>
      computeEditDistance(typed, target.slice(0, index + 1)),
    ).map((distance) => (distance > maxCount ? Infinity : distance));
    expect(countTypos(typed, target, maxCount)).toEqual({
      wholeWord: prefixDistances.at(-1),
      prefix: Math.min(...prefixDistances),
    });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

describe('the dictionary', () => {
  function isFoundAsMisspelled(typed: string, term: string) {
    const dictionary = new TermDictionary<string>();
    dictionary.addPosting(term, 1, term);
    return dictionary.findMisspelledTerms(typed).some((match) => match.isWholeWord);
  }

  function assertForShortWords(assertPair: (typed: string, term: string) => void) {
    const property = fc.property(buildWordArbitrary(3, 6), buildWordArbitrary(2, 6), assertPair);
    fc.assert(property, { seed: 1, numRuns: 500 });
  }

  it('finds every term that is one edit away and is not a completion', () => {
    assertForShortWords((typed, term) => {
      fc.pre(computeEditDistance(typed, term) === 1);
      expect(isFoundAsMisspelled(typed, term)).toBe(!term.startsWith(typed));
    });
  });

  it('allows a second edit only from 5 letters, between words with the same letters', () => {
    const listLetters = (word: string) => [...new Set(word)].sort().join('');
    assertForShortWords((typed, term) => {
      fc.pre(isFoundAsMisspelled(typed, term));
      const maxEditCount = typed.length >= 5 && listLetters(typed) === listLetters(term) ? 2 : 1;
      expect(computeEditDistance(typed, term)).toBeLessThanOrEqual(maxEditCount);
    });
  });
});

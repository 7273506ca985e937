import type { IndexedName, SearchIndex } from './searchIndex';
import type { Token } from './tokenizeText';

/** One way in which a query word matches some words of a name. */
export interface TokenMatch {
  wordMask: number;
  /** The cost of the matched term. */
  cost: number;
  isWholeWord: boolean;
  typoCount: number;
}

export type MatchesByName<Value> = Map<IndexedName<Value>, TokenMatch[]>;

/** Finds the names that have `token` as a term, as the start of one, or misspelled. */
export function matchToken<Value>(
  { dictionary }: SearchIndex<Value>,
  { text, canonical }: Token,
  { allowsPrefix, allowsTypos }: { allowsPrefix: boolean; allowsTypos: boolean },
): MatchesByName<Value> {
  const termMatches = dictionary
    .findExactTerms(text)
    .concat(
      canonical === text ? [] : dictionary.findExactTerms(canonical),
      allowsPrefix ? dictionary.findCompletions(text) : [],
      allowsTypos ? dictionary.findMisspelledTerms(text) : [],
    );

  const matchesByName: MatchesByName<Value> = new Map();
  for (const { postings, isWholeWord, typoCount } of termMatches) {
    const isExact = isWholeWord && typoCount === 0;
    for (const { name, term } of postings) {
      if (!isExact && term.minPrefixLength > text.length) continue;
      const match = { wordMask: term.wordMask, cost: term.cost, isWholeWord, typoCount };
      const matches = matchesByName.get(name);
      if (matches) matches.push(match);
      else matchesByName.set(name, [match]);
    }
  }
  return matchesByName;
}

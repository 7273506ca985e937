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
export function matchTokenInIndexes<Value>(
  indexes: SearchIndex<Value>[],
  { text, canonical }: Token,
  allowsTypos: boolean,
): MatchesByName<Value> {
  const termMatches = indexes.flatMap(({ dictionary }) =>
    dictionary
      .findExactTerms(text)
      .concat(
        canonical === text ? [] : dictionary.findExactTerms(canonical),
        dictionary.findCompletions(text),
        allowsTypos ? dictionary.findMisspelledTerms(text) : [],
      ),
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

/** Matches `token` against one name, without typos. */
export function matchTokenInName(
  name: IndexedName<unknown>,
  { text, canonical }: Token,
  allowsPrefix: boolean,
): TokenMatch[] {
  const matches: TokenMatch[] = [];
  for (const term of name.terms) {
    const isWholeWord = term.text === text || term.text === canonical;
    if (
      isWholeWord ||
      (allowsPrefix && term.minPrefixLength <= text.length && term.text.startsWith(text))
    ) {
      matches.push({ wordMask: term.wordMask, cost: term.cost, isWholeWord, typoCount: 0 });
    }
  }
  return matches;
}

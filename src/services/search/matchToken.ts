import { countTypos, getMaxTypoCount } from './countTypos';
import {
  buildLetterMask,
  type IndexedName,
  type PostingList,
  type SearchIndex,
} from './searchIndex';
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

interface TermMatch<Value> {
  list: PostingList<Value>;
  isWholeWord: boolean;
  typoCount: number;
}

/** A shorter prefix is within one edit of too many words. */
const MIN_MISSPELLED_PREFIX_LENGTH = 5;

function findMisspelledTerms<Value>(index: SearchIndex<Value>, typed: string): TermMatch<Value>[] {
  const maxTypoCount = getMaxTypoCount(typed);
  if (maxTypoCount === 0) return [];

  const typedLetterMask = buildLetterMask(typed);
  const termMatches: TermMatch<Value>[] = [];
  for (const list of index.postingLists) {
    // Each typed letter that the term lacks takes an edit. `x & (x - 1)` clears one bit.
    let missingLetters = typedLetterMask & ~list.letterMask;
    missingLetters &= missingLetters - 1;
    if (maxTypoCount > 1) missingLetters &= missingLetters - 1;
    if (missingLetters !== 0 || list.minPrefixLength > typed.length) continue;

    const { wholeWord, prefix } = countTypos(typed, list.text, maxTypoCount);
    if (prefix === 0 || prefix === Infinity) continue;
    if (wholeWord < Infinity) termMatches.push({ list, isWholeWord: true, typoCount: wholeWord });
    if (prefix < wholeWord && typed.length >= MIN_MISSPELLED_PREFIX_LENGTH) {
      termMatches.push({ list, isWholeWord: false, typoCount: prefix });
    }
  }
  return termMatches;
}

/** Finds the names that have `token` as a term, as the start of one, or misspelled. */
export function matchToken<Value>(
  index: SearchIndex<Value>,
  { text, canonical }: Token,
  { allowsPrefix, allowsTypos }: { allowsPrefix: boolean; allowsTypos: boolean },
): MatchesByName<Value> {
  const termMatches = allowsTypos ? findMisspelledTerms(index, text) : [];
  for (const spelling of new Set([text, canonical])) {
    const list = index.postingListByText.get(spelling);
    if (list) termMatches.push({ list, isWholeWord: true, typoCount: 0 });
  }
  if (allowsPrefix) {
    for (const list of index.postingListByText.atPrefix(text).values()) {
      if (list.text === text || list.minPrefixLength > text.length) continue;
      termMatches.push({ list, isWholeWord: false, typoCount: 0 });
    }
  }

  const matchesByName: MatchesByName<Value> = new Map();
  for (const { list, isWholeWord, typoCount } of termMatches) {
    const isExact = isWholeWord && typoCount === 0;
    for (const { name, term } of list.postings) {
      if (!isExact && term.minPrefixLength > text.length) continue;
      const match = { wordMask: term.wordMask, cost: term.cost, isWholeWord, typoCount };
      const matches = matchesByName.get(name);
      if (matches) matches.push(match);
      else matchesByName.set(name, [match]);
    }
  }
  return matchesByName;
}

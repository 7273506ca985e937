import type { SlicedTask } from '@/utils/runInSlices';

import { listNameTerms, type NameTerm } from './listNameTerms';
import { TermDictionary } from './TermDictionary';
import { isStopWord, type Token, tokenizeText } from './tokenizeText';

export interface SearchEntry<Value> {
  value: Value;
  /** When a query spells out names of several entries, the highest `priority` (0-3) wins. */
  names: { text: string; priority: number }[];
  /** Words that narrow a match without making one: the town, the lines, the kind of place. */
  context: string;
  /** 0-1. Orders matches of equal quality. */
  popularity: number;
}

export interface IndexedName<Value> {
  entry: SearchEntry<Value>;
  priority: number;
  /** See `joinTokens`. */
  joinedText: string;
  /** Bit i is set when word i is not a stop word. */
  keywordMask: number;
  contextTokens: Token[];
}

interface Posting<Value> {
  name: IndexedName<Value>;
  term: NameTerm;
}

/** An inverted index from terms to the names that have them. */
export interface SearchIndex<Value> {
  dictionary: TermDictionary<Posting<Value>>;
  /** Fills the index. It can run in slices, to completion, or partly in each way. */
  buildTask: SlicedTask<void>;
}

export const MAX_NAME_WORD_COUNT = 20;

/** The key on which a query and a name are identical: their canonical words, in order. */
export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.canonical).join('');
}

function addEntry<Value>(
  dictionary: TermDictionary<Posting<Value>>,
  entry: SearchEntry<Value>,
): void {
  const contextTokens = tokenizeText(entry.context).filter(
    (token) => token.text.length === 1 || !isStopWord(token.text),
  );
  for (const { text, priority } of entry.names) {
    const tokens = tokenizeText(text).slice(0, MAX_NAME_WORD_COUNT);
    const keywordMask = tokens.reduce(
      (mask, token, wordIndex) => (isStopWord(token.text) ? mask : mask | (1 << wordIndex)),
      0,
    );
    const name = { entry, priority, joinedText: joinTokens(tokens), keywordMask, contextTokens };
    for (const term of listNameTerms(tokens)) {
      dictionary.addPosting(term.text, term.minPrefixLength, { name, term });
    }
  }
}

/** Returns at once. `entries` is consumed as the index's `buildTask` runs. */
export function createSearchIndex<Value>(
  entries: Iterable<SearchEntry<Value>>,
): SearchIndex<Value> {
  const dictionary = new TermDictionary<Posting<Value>>();
  function* addEntries(): SlicedTask<void> {
    for (const entry of entries) {
      addEntry(dictionary, entry);
      yield;
    }
  }
  return { dictionary, buildTask: addEntries() };
}

import type { SlicedTask } from '@/utils/runInSlices';

import { listNameTerms, type NameTerm } from './listNameTerms';
import { TermDictionary } from './TermDictionary';
import { isStopWord, type Token, tokenizeText } from './tokenizeText';

export interface EntryName {
  text: string;
  /** 0-3. When a query spells out names of several entries, the highest wins. */
  priority: number;
  /** The name matches only a query that spells it out. */
  requiresEveryWord?: boolean;
}

export interface SearchEntry<Value> {
  value: Value;
  names: EntryName[];
  /** Words that narrow a match without making one: the town, the lines, the kind of place. */
  context: string;
  /** 0-1. Orders matches of equal quality. */
  popularity: number;
}

export interface IndexedName<Value> extends EntryName {
  entry: SearchEntry<Value>;
  /** See `joinTokens`. */
  joinedText: string;
  /** Bit i is set when word i is not a stop word. */
  keywordMask: number;
  terms: NameTerm[];
  /** The canonical words of the entry's context, each between two spaces. */
  contextText: string;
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

/** A single letter is a line here: neither the article "l" nor the abbreviation of "rue". */
function toContextText(context: string): string {
  const words = tokenizeText(context).flatMap(({ text, canonical }) => {
    if (text.length === 1) return text;
    return isStopWord(text) ? [] : canonical;
  });
  return ` ${words.join(' ')} `;
}

function addEntry<Value>(
  dictionary: TermDictionary<Posting<Value>>,
  entry: SearchEntry<Value>,
): void {
  const contextText = toContextText(entry.context);
  for (const entryName of entry.names) {
    const tokens = tokenizeText(entryName.text).slice(0, MAX_NAME_WORD_COUNT);
    const keywordMask = tokens.reduce(
      (mask, token, wordIndex) => (isStopWord(token.text) ? mask : mask | (1 << wordIndex)),
      0,
    );
    const terms = listNameTerms(tokens);
    const name = {
      ...entryName,
      entry,
      joinedText: joinTokens(tokens),
      keywordMask,
      terms,
      contextText,
    };
    for (const term of terms) {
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

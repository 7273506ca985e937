import translations from '../../../content/search/translations.json';

import { isStopWord, type Token } from './tokenizeText';

/** One spelling by which a query word can match some words of a name. */
export interface NameTerm {
  text: string;
  /** Bit i is set when the term stands for word i of the name. */
  wordMask: number;
  /** Subtracted from the score of a match. */
  cost: number;
  /** The shortest inexact text that can match. Infinity allows neither prefixes nor typos. */
  minPrefixLength: number;
}

const ENGLISH_WORDS_BY_FRENCH_WORD = new Map(Object.entries(translations));

const VARIANT_COST = 0.1;
const TRANSLATION_COST = 0.2;
const INITIALS_COST = 0.5;
/** Keeps "sta" from matching "Gare" through "station", or "Saint-Ambroise" through "stambroise". */
export const MIN_DERIVED_PREFIX_LENGTH = 4;
const MIN_INITIALS_LENGTH = 3;
/** Applies inside a name. From its first word, any number of words can be joined. */
const MAX_JOINED_WORD_COUNT = 3;

/** The mask of the words in [startIndex, endIndex). */
function buildWordMask(startIndex: number, endIndex: number): number {
  return (1 << endIndex) - (1 << startIndex);
}

function listWordTerms({ text, canonical }: Token, index: number): NameTerm[] {
  const wordMask = 1 << index;
  const terms = [{ text, wordMask, cost: 0, minPrefixLength: 1 }];
  if (canonical !== text) {
    terms.push({ text: canonical, wordMask, cost: VARIANT_COST, minPrefixLength: 1 });
  }
  for (const englishWord of ENGLISH_WORDS_BY_FRENCH_WORD.get(canonical) ?? []) {
    terms.push({
      text: englishWord,
      wordMask,
      cost: TRANSLATION_COST,
      minPrefixLength: MIN_DERIVED_PREFIX_LENGTH,
    });
  }
  return terms;
}

/** "perelachaise", "dorleans", "stlazare". A prefix counts once it reaches the last word. */
function listJoinedTerms(first: Token, startIndex: number, tokens: Token[]): NameTerm[] {
  const maxWordCount = startIndex === 0 ? tokens.length : MAX_JOINED_WORD_COUNT;
  const terms: NameTerm[] = [];
  for (let text of first.text === 'saint' ? ['saint', 'st'] : [first.text]) {
    tokens.slice(startIndex + 1, startIndex + maxWordCount).forEach((token, offset) => {
      const minPrefixLength = Math.max(text.length + 1, MIN_DERIVED_PREFIX_LENGTH);
      const wordMask = buildWordMask(startIndex, startIndex + offset + 2);
      text += token.text;
      terms.push({ text, wordMask, cost: VARIANT_COST, minPrefixLength });
    });
  }
  return terms;
}

/** The initials of each leading run of words, with stop words ("cdg") and without ("bnf"). */
function listInitialsTerms(tokens: Token[]): NameTerm[] {
  const terms: NameTerm[] = [];
  let allInitials = '';
  let keywordInitials = '';
  tokens.forEach((token, index) => {
    allInitials += token.text.charAt(0);
    if (isStopWord(token.text)) return;
    keywordInitials += token.text.charAt(0);
    const wordMask = buildWordMask(0, index + 1);
    for (const text of new Set([allInitials, keywordInitials])) {
      if (text.length < MIN_INITIALS_LENGTH) continue;
      terms.push({ text, wordMask, cost: INITIALS_COST, minPrefixLength: Infinity });
    }
  });
  return terms;
}

/** Every term of a name. `tokens` has at most 30 items, the capacity of a word mask. */
export function listNameTerms(tokens: Token[]): NameTerm[] {
  return [
    ...tokens.flatMap(listWordTerms),
    ...tokens.flatMap(listJoinedTerms),
    ...listInitialsTerms(tokens),
  ];
}

import type { TransitMode } from '@/models/transit';

import { joinTokens } from './searchIndex';
import { isStopWord, type Token, tokenizeText } from './tokenizeText';

/**
 * - `keyword`: the name or its context must have it.
 * - `filler`: an article, a preposition or the city. A name may lack it.
 * - `qualifier`: asks for a station, as in "metro bastille". Other places rank last.
 */
export type WordRole = 'keyword' | 'filler' | 'qualifier';

export interface QueryWord extends Token {
  role: WordRole;
  /** A selective word finds candidates in the index. Other words are only compared with those. */
  isSelective: boolean;
  allowsPrefix: boolean;
  /** Whether the word can be the town, a line or the kind of a place. */
  allowsContext: boolean;
}

export interface Query {
  words: QueryWord[];
  joinedText: string;
}

/** Qualify every station. */
export const STATION_QUALIFIERS = ['station', 'gare', 'train', 'stop', 'arret', 'line', 'ligne'];

export const QUALIFIERS_BY_MODE: Record<TransitMode, string[]> = {
  metro: ['metro', 'subway'],
  rer: ['rer'],
  train: ['transilien'],
  tram: ['tram', 'tramway'],
  shuttle: ['shuttle', 'navette'],
};

const QUALIFIERS = new Set([...STATION_QUALIFIERS, ...Object.values(QUALIFIERS_BY_MODE).flat()]);

/** Bound the work on pasted text. No name comes near either limit. */
const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORD_COUNT = 12;

/** A shorter word starts too many terms. It is selective only in a query with no longer one. */
const MIN_SELECTIVE_WORD_LENGTH = 3;

/** "C.D.G." */
const DOTTED_INITIALS = /\b[a-z](?:\.[a-z]){2,}\b/gi;
/** "M° Bastille" */
const METRO_SYMBOL = /\bm[°º]|Ⓜ/gi;

export function tokenizeQuery(text: string): Token[] {
  const cleanText = text
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(METRO_SYMBOL, 'metro ')
    .replace(DOTTED_INITIALS, (initials) => initials.replace(/\./g, ''));
  return tokenizeText(cleanText).slice(0, MAX_QUERY_WORD_COUNT);
}

/** In "rue de Paris" the town is part of the name, where in "Bastille Paris" it is a location. */
function isComplement(tokens: Token[], index: number): boolean {
  return tokens[index - 1]?.text === 'de';
}

function getWordRole({ text }: Token, index: number, tokens: Token[]): WordRole {
  if (QUALIFIERS.has(text)) return 'qualifier';
  const isLocation = (text === 'paris' || text === 'france') && !isComplement(tokens, index);
  return isStopWord(text) || isLocation ? 'filler' : 'keyword';
}

/** In a query without a keyword, such as "gare de", every word is one. */
export function parseQuery(tokens: Token[]): Query {
  const roles = tokens.map(getWordRole);
  if (!roles.includes('keyword')) roles.fill('keyword');
  const keywordLengths = tokens.map(({ text }, index) =>
    roles[index] === 'keyword' ? text.length : 0,
  );
  const minSelectiveLength = Math.min(MIN_SELECTIVE_WORD_LENGTH, Math.max(...keywordLengths));
  return {
    words: tokens.map((token, index) => ({
      ...token,
      role: roles[index],
      isSelective: keywordLengths[index] >= minSelectiveLength,
      allowsPrefix: roles[index] === 'keyword' || index === tokens.length - 1,
      // A leading number is a house number, not a line or an arrondissement.
      allowsContext: index === 0 ? !/^\d/.test(token.text) : !isComplement(tokens, index),
    })),
    joinedText: joinTokens(tokens),
  };
}

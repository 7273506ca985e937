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
}

export interface Query {
  words: QueryWord[];
  joinedText: string;
}

/** Qualify every station. "metro", "rer" and "tram" qualify the stations of that mode. */
export const STATION_QUALIFIERS = 'station gare train stop arret line ligne';

const QUALIFIERS = new Set(
  `${STATION_QUALIFIERS} metro subway rer tram tramway transilien`.split(' '),
);

/** Bound the work on pasted text. No name comes near either limit. */
const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORD_COUNT = 12;

/** "C.D.G." */
const DOTTED_INITIALS = /\b[a-z](?:\.[a-z]){2,}\b/gi;

export function tokenizeQuery(text: string): Token[] {
  const cleanText = text
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(DOTTED_INITIALS, (initials) => initials.replace(/\./g, ''));
  return tokenizeText(cleanText).slice(0, MAX_QUERY_WORD_COUNT);
}

function getWordRole({ text }: Token): WordRole {
  if (QUALIFIERS.has(text)) return 'qualifier';
  return isStopWord(text) || text === 'paris' || text === 'france' ? 'filler' : 'keyword';
}

/** In a query without a keyword, such as "gare de", every word is one. */
export function parseQuery(tokens: Token[]): Query {
  const hasKeyword = tokens.some((token) => getWordRole(token) === 'keyword');
  return {
    words: tokens.map((token) => ({ ...token, role: hasKeyword ? getWordRole(token) : 'keyword' })),
    joinedText: joinTokens(tokens),
  };
}

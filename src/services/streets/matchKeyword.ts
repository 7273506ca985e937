import { countTypos, getMaxTypoCount } from '@/services/search/countTypos';
import type { Token } from '@/services/search/tokenizeText';
import { findFirstIndex } from '@/utils/findFirstIndex';

import { MAX_KEYWORD_COUNT, type StreetIndex, type TermRow } from './streetIndex';

/** In a mask, indexed by street, bit i is set when the query word matches the name's keyword i. */
export interface KeywordMatches {
  streetIndexes: number[];
  masks: Uint16Array;
  exactMasks: Uint16Array;
}

function listTermsWithPrefix(terms: readonly TermRow[], prefix: string): TermRow[] {
  const findLowerBound = (text: string): number =>
    findFirstIndex(0, terms.length, (index) => terms[index][0] >= text);
  return terms.slice(findLowerBound(prefix), findLowerBound(`${prefix}\uffff`));
}

/** Assumes a correct first letter, which leaves a tenth of the terms at most to compare. */
function listMisspelledTerms(terms: readonly TermRow[], text: string): TermRow[] {
  const maxTypoCount = getMaxTypoCount(text);
  if (maxTypoCount === 0) return [];
  let bestTypoCount = maxTypoCount;
  let bestRows: TermRow[] = [];
  for (const row of listTermsWithPrefix(terms, text[0])) {
    if (row[0].length < text.length - bestTypoCount) continue;
    const typoCount = countTypos(text, row[0], bestTypoCount).prefix;
    if (typoCount < bestTypoCount) [bestTypoCount, bestRows] = [typoCount, []];
    if (typoCount === bestTypoCount) bestRows.push(row);
  }
  return bestRows;
}

/** Matches `token` as a keyword or the start of one; as a misspelling only when neither exists. */
export function matchKeyword({ streets, terms }: StreetIndex, token: Token): KeywordMatches {
  const { text, canonical } = token;
  const rows = listTermsWithPrefix(terms, text);
  if (!canonical.startsWith(text)) rows.push(...listTermsWithPrefix(terms, canonical));

  const streetIndexes: number[] = [];
  const masks = new Uint16Array(streets.length);
  const exactMasks = new Uint16Array(streets.length);
  for (const row of rows.length > 0 ? rows : listMisspelledTerms(terms, text)) {
    const isExact = row[0] === text || row[0] === canonical;
    for (let column = 1; column < row.length; column += 1) {
      const posting = row[column] as number;
      const streetIndex = Math.floor(posting / MAX_KEYWORD_COUNT);
      const keywordBit = 1 << (posting % MAX_KEYWORD_COUNT);
      if (masks[streetIndex] === 0) streetIndexes.push(streetIndex);
      masks[streetIndex] |= keywordBit;
      if (isExact) exactMasks[streetIndex] |= keywordBit;
    }
  }
  return { streetIndexes, masks, exactMasks };
}

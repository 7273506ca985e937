/** Ranks the streets whose name has every keyword of a query, in any order. */
import FlatQueue from 'flatqueue';

import { isStopWord, tokenizeText } from '@/services/search/tokenizeText';
import { findMinimum } from '@/utils/findMinimum';

import { matchKeyword, type KeywordMatches } from './matchKeyword';
import type { StreetQuery } from './parseStreetQuery';
import type { StreetIndex, StreetRow } from './streetIndex';

const MAX_RESULT_COUNT = 5;

const UNTYPED_KEYWORD_COST = 1;
const INEXACT_KEYWORD_COST = 2;
const OTHER_POSTCODE_COST = 2;

/** Assigns each query word to a different keyword of the name. Infinity when that fails. */
function computeNameCost(
  streetIndex: number,
  keywordCount: number,
  matchesByWord: readonly KeywordMatches[],
): number {
  let cost = 0;
  let usedMask = 0;
  for (let wordIndex = 0; wordIndex < matchesByWord.length; wordIndex += 1) {
    const exactMask = matchesByWord[wordIndex].exactMasks[streetIndex] & ~usedMask;
    const mask = exactMask || matchesByWord[wordIndex].masks[streetIndex] & ~usedMask;
    if (mask === 0) return Infinity;
    if (exactMask === 0) cost += INEXACT_KEYWORD_COST;
    // `mask & -mask` is the lowest set bit.
    usedMask |= mask & -mask;
  }
  // Keyword 0 is the street's type, which is free to omit.
  const untypedCount = keywordCount - matchesByWord.length - (usedMask & 1 ? 0 : 1);
  return cost + untypedCount * UNTYPED_KEYWORD_COST;
}

function selectBestStreets(
  streets: readonly StreetRow[],
  matchesByWord: readonly KeywordMatches[],
  postcode: string | null,
): StreetRow[] {
  const candidates = findMinimum(matchesByWord, (matches) => matches.streetIndexes.length);
  const queue = new FlatQueue<StreetRow>();
  for (const streetIndex of candidates.streetIndexes) {
    const street = streets[streetIndex];
    let cost = computeNameCost(streetIndex, street[1], matchesByWord);
    if (cost === Infinity) continue;
    if (postcode && street[2].every((section) => section[0] !== postcode))
      cost += OTHER_POSTCODE_COST;
    queue.push(street, cost + streetIndex / streets.length);
  }
  return Array.from({ length: Math.min(queue.length, MAX_RESULT_COUNT) }, () => queue.pop()!);
}

function toCanonicalName(name: string): string {
  return tokenizeText(name)
    .map((token) => token.canonical)
    .join(' ');
}

/** `matchesByText` caches the lookups that the interpretations of one query share. */
export function findStreets(
  index: StreetIndex,
  { name, postcode }: StreetQuery,
  matchesByText: Map<string, KeywordMatches>,
): StreetRow[] {
  const matchesByWord: KeywordMatches[] = [];
  for (const token of tokenizeText(name).filter(({ text }) => !isStopWord(text))) {
    const matches = matchesByText.get(token.text) ?? matchKeyword(index, token);
    matchesByText.set(token.text, matches);
    if (matches.streetIndexes.length === 0) return [];
    matchesByWord.push(matches);
  }
  if (matchesByWord.length === 0) return [];

  // Stop words and word order count only here, between names that have the same keywords.
  const streets = selectBestStreets(index.streets, matchesByWord, postcode);
  const canonicalName = toCanonicalName(name);
  const identicalStreet = streets.find((street) => toCanonicalName(street[0]) === canonicalName);
  return identicalStreet ? [...new Set([identicalStreet, ...streets])] : streets;
}

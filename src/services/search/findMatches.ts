import { runToCompletion } from '@/utils/runInSlices';

import { type MatchesByName, matchTokenInIndexes } from './matchToken';
import { parseQuery, tokenizeQuery } from './parseQuery';
import { scoreName, type SearchMatch } from './scoreName';
import type { IndexedName, SearchIndex } from './searchIndex';
import { isStopWord, type Token } from './tokenizeText';

type TokenLookup<Value> = (token: Token) => MatchesByName<Value>;

/** Memoized, since the repairs of a query share most of their words. */
function createTokenLookup<Value>(
  indexes: SearchIndex<Value>[],
  allowsTypos: boolean,
): TokenLookup<Value> {
  const matchesByText = new Map<string, MatchesByName<Value>>();
  return (token) => {
    const matches =
      matchesByText.get(token.text) ?? matchTokenInIndexes(indexes, token, allowsTypos);
    matchesByText.set(token.text, matches);
    return matches;
  };
}

function matchTokens<Value>(
  tokens: Token[],
  lookUpToken: TokenLookup<Value>,
): SearchMatch<Value>[] {
  const query = parseQuery(tokens);
  const matchesByWord = query.words.map((word) => (word.isSelective ? lookUpToken(word) : null));
  const candidates = new Set<IndexedName<Value>>();
  for (const matchesByName of matchesByWord) {
    matchesByName?.forEach((_, name) => candidates.add(name));
  }

  const matches: SearchMatch<Value>[] = [];
  candidates.forEach((name) => {
    const match = scoreName(name, query, matchesByWord);
    if (match) matches.push(match);
  });
  return matches;
}

/**
 * Each repair that joins a word typed in two parts ("mont parnasse"), or drops a word that is too
 * short for typo matching ("gare di nord").
 */
function listRepairs(tokens: Token[]): Token[][] {
  return tokens.slice(0, -1).flatMap((token, index) => {
    const before = tokens.slice(0, index);
    const [next, ...after] = tokens.slice(index + 1);
    const text = token.text + next.text;
    const repairs: Token[][] = [];
    if (!isStopWord(next.text)) repairs.push([...before, { text, canonical: text }, ...after]);
    if (!isStopWord(token.text) && /^[a-z]{1,2}$/.test(token.canonical)) {
      repairs.push([...before, next, ...after]);
    }
    return repairs;
  });
}

function findBestMatch<Value>(matches: SearchMatch<Value>[]): SearchMatch<Value> | undefined {
  return matches.reduce((best, match) => (match.score > best.score ? match : best), matches[0]);
}

/** Beside "Gare de l'Est", "Mont d'Est" is noise, although it has the query's only keyword. */
function isRelevant(match: SearchMatch<unknown>, bestMatch: SearchMatch<unknown>): boolean {
  if (match.errorCount > bestMatch.errorCount) return false;
  return match.isComplete || match.missingWordCount <= bestMatch.missingWordCount + 1;
}

/**
 * Returns the best match of each matching entry, unsorted. Typos and split words are tried only
 * when the text as typed leaves a word unmatched. Completes any index that is still being built.
 */
export function findMatches<Value>(
  indexes: SearchIndex<Value>[],
  text: string,
): SearchMatch<Value>[] {
  for (const index of indexes) runToCompletion(index.buildTask);
  const tokens = tokenizeQuery(text);

  const lookUpAsTyped = createTokenLookup(indexes, false);
  let matches = matchTokens(tokens, lookUpAsTyped);
  if (findBestMatch(matches)?.missingWordCount !== 0) {
    matches = matchTokens(tokens, createTokenLookup(indexes, true)).concat(
      ...listRepairs(tokens).map((repair) => matchTokens(repair, lookUpAsTyped)),
    );
  }

  const bestMatch = findBestMatch(matches);
  if (!bestMatch) return [];
  const matchByValue = new Map<Value, SearchMatch<Value>>();
  for (const match of matches) {
    const previousScore = matchByValue.get(match.value)?.score ?? -Infinity;
    if (isRelevant(match, bestMatch) && match.score > previousScore) {
      matchByValue.set(match.value, match);
    }
  }
  return [...matchByValue.values()];
}

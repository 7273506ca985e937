/** The ranking rules. The unit of score is the range of `popularity`, 0-1. */
import { type MatchesByName, matchTokenInName, type TokenMatch } from './matchToken';
import type { Query, QueryWord, WordRole } from './parseQuery';
import type { IndexedName } from './searchIndex';

export interface ScoredValue<Value> {
  value: Value;
  score: number;
}

export interface SearchMatch<Value> extends ScoredValue<Value> {
  /** Typos, or the equivalent of an ignored keyword. */
  errorCount: number;
  /** The words of the query that the name itself lacks. */
  missingWordCount: number;
  /** True when the query spells out every keyword of the name. */
  isComplete: boolean;
}

/** The query spells out every keyword of the name. The name's priority is added too. */
const COMPLETE_NAME_BONUS = 2;
/** The query also has the same stop words and word order. */
const IDENTICAL_NAME_BONUS = 1.5;
const FIRST_WORD_BONUS = 0.2;

const PREFIX_COST = 0.3;
const TYPO_COST = 3;
const WORD_ORDER_COST = 0.5;
const CONTEXT_WORD_COST = 1;
/** Outweighs a complete name: "opera g" is the start of Opéra Garnier, not of "opera gare". */
const CONTEXT_PREFIX_COST = 5.5;
const IGNORED_WORD_COSTS: Record<WordRole, number> = { filler: 1.2, qualifier: 6, keyword: 8 };
const IGNORED_KEYWORD_ERROR_COUNT = 2;

/** A house number, or a postcode outside Paris. */
const ADDRESS_NUMBER = /^(?!75\d{3})\d/;

function getMatchCost({ cost, isWholeWord, typoCount }: TokenMatch): number {
  return cost + (isWholeWord ? 0 : PREFIX_COST) + typoCount * TYPO_COST;
}

/** The cheapest of `matches` on words outside `usedMask`; the earliest word on a tie. */
function selectMatch(matches: TokenMatch[], usedMask: number): TokenMatch | undefined {
  let best: TokenMatch | undefined;
  for (const match of matches) {
    if (match.wordMask & usedMask) continue;
    if (!best || (getMatchCost(match) - getMatchCost(best) || match.wordMask - best.wordMask) < 0) {
      best = match;
    }
  }
  return best;
}

/** Undefined when the context lacks `word`. */
function getContextCost(
  { text, canonical, allowsContext }: QueryWord,
  contextText: string,
): number | undefined {
  if (!allowsContext) return undefined;
  if (contextText.includes(` ${text.length === 1 ? text : canonical} `)) return CONTEXT_WORD_COST;
  return contextText.includes(` ${text}`) ? CONTEXT_PREFIX_COST : undefined;
}

/**
 * Assigns each query word to different words of `name`. `matchesByWord[i]` holds the matches of
 * `query.words[i]` if it is selective. Returns null when a keyword has no match, unless the name is
 * complete and the query is not an address. One extra keyword is allowed ("hotel bastille"), or
 * several when the query starts with the name, as a sign with a subtitle does.
 */
export function scoreName<Value>(
  name: IndexedName<Value>,
  query: Query,
  matchesByWord: (MatchesByName<Value> | null)[],
): SearchMatch<Value> | null {
  let score = name.entry.popularity;
  let usedMask = 0;
  let wholeWordMask = 0;
  let typoCount = 0;
  let missingWordCount = 0;
  let hasIgnoredKeyword = false;
  let startsWithName = false;

  for (let index = 0; index < query.words.length; index++) {
    const word = query.words[index];
    const matchesByName = matchesByWord[index];
    const matches = matchesByName
      ? matchesByName.get(name)
      : matchTokenInName(name, word, word.allowsPrefix);
    const match = matches && selectMatch(matches, usedMask);
    if (match) {
      score -= getMatchCost(match) + (match.wordMask < usedMask ? WORD_ORDER_COST : 0);
      usedMask |= match.wordMask;
      if (match.isWholeWord) wholeWordMask |= match.wordMask;
      typoCount += match.typoCount;
      continue;
    }
    missingWordCount++;
    const contextCost = getContextCost(word, name.contextText);
    if (contextCost !== undefined) {
      score -= contextCost;
      continue;
    }
    if (word.role === 'keyword' && !startsWithName) {
      if (hasIgnoredKeyword || ADDRESS_NUMBER.test(word.text)) return null;
      hasIgnoredKeyword = true;
      startsWithName = (name.keywordMask & ~wholeWordMask) === 0;
    }
    score -= IGNORED_WORD_COSTS[word.role];
  }

  const isComplete = (name.keywordMask & ~wholeWordMask) === 0;
  if (name.requiresEveryWord && !isComplete) return null;
  if (hasIgnoredKeyword && (!isComplete || typoCount > 0)) return null;

  if (isComplete) score += COMPLETE_NAME_BONUS + name.priority;
  if (query.joinedText === name.joinedText) score += IDENTICAL_NAME_BONUS;
  // `x & -x` is the lowest set bit.
  if (usedMask & name.keywordMask & -name.keywordMask) score += FIRST_WORD_BONUS;
  const errorCount = hasIgnoredKeyword ? IGNORED_KEYWORD_ERROR_COUNT : typoCount;
  return { value: name.entry.value, score, errorCount, missingWordCount, isComplete };
}

import SearchableMap from 'minisearch/SearchableMap';

import { countTypos, getMaxTypoCount } from './countTypos';
import { MIN_DERIVED_PREFIX_LENGTH } from './listNameTerms';

export interface TermMatch<Posting> {
  postings: Posting[];
  isWholeWord: boolean;
  typoCount: number;
}

interface DictionaryTerm<Posting> {
  text: string;
  letterMask: number;
  /** The lowest that any of `postings` was added with. */
  minPrefixLength: number;
  postings: Posting[];
}

/** A shorter prefix is within one edit of too many words. */
const MIN_MISSPELLED_PREFIX_LENGTH = 5;
const MIN_REORDERED_LENGTH = 5;

/** The set of characters in `text`, hashed into 32 bits. */
function buildLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

/** Two texts share one of these keys when their starts differ by at most one edit. */
function listTypoKeys(text: string): Set<string> {
  return new Set([text.slice(0, 2), text.slice(1, 3), text.charAt(0) + text.charAt(2)]);
}

/** Maps terms to their postings, and looks them up exactly, by prefix or with typos. */
export class TermDictionary<Posting> {
  private readonly termByText = new SearchableMap<DictionaryTerm<Posting>>();
  /** The terms that match from their first letter: all that a short prefix has to visit. */
  private readonly wordByText = new SearchableMap<DictionaryTerm<Posting>>();
  /** SearchableMap's own fuzzy lookup has neither transpositions nor misspelled prefixes. */
  private readonly termsByTypoKey = new Map<string, DictionaryTerm<Posting>[]>();

  addPosting(text: string, minPrefixLength: number, posting: Posting): void {
    const term = this.termByText.fetch(text, () => this.createTerm(text));
    if (minPrefixLength === 1 && term.minPrefixLength > 1) this.wordByText.set(text, term);
    term.minPrefixLength = Math.min(term.minPrefixLength, minPrefixLength);
    term.postings.push(posting);
  }

  findExactTerms(text: string): TermMatch<Posting>[] {
    const term = this.termByText.get(text);
    return term ? [{ postings: term.postings, isWholeWord: true, typoCount: 0 }] : [];
  }

  /** The terms that are longer than `prefix` and start with it. */
  findCompletions(prefix: string): TermMatch<Posting>[] {
    const matches: TermMatch<Posting>[] = [];
    const tree = prefix.length < MIN_DERIVED_PREFIX_LENGTH ? this.wordByText : this.termByText;
    for (const { text, minPrefixLength, postings } of tree.atPrefix(prefix).values()) {
      if (text === prefix || minPrefixLength > prefix.length) continue;
      matches.push({ postings, isWholeWord: false, typoCount: 0 });
    }
    return matches;
  }

  /** Finds a term with two typos only if at most one is in its first three letters. */
  findMisspelledTerms(typed: string): TermMatch<Posting>[] {
    const maxTypoCount = getMaxTypoCount(typed);
    if (maxTypoCount === 0) return [];

    const typedLetterMask = buildLetterMask(typed);
    const matches: TermMatch<Posting>[] = [];
    for (const { text, letterMask, postings } of this.listTypoCandidates(typed, maxTypoCount)) {
      // The right letters in the wrong order, as in "effiel", get two typos in a short word too.
      const hasSameLetters = letterMask === typedLetterMask && typed.length >= MIN_REORDERED_LENGTH;
      const { wholeWord, prefix } = countTypos(typed, text, hasSameLetters ? 2 : maxTypoCount);
      if (prefix === 0) continue;
      if (wholeWord < Infinity) matches.push({ postings, isWholeWord: true, typoCount: wholeWord });
      if (prefix < wholeWord && typed.length >= MIN_MISSPELLED_PREFIX_LENGTH) {
        matches.push({ postings, isWholeWord: false, typoCount: prefix });
      }
    }
    return matches;
  }

  private listTypoCandidates(typed: string, maxTypoCount: number): Set<DictionaryTerm<Posting>> {
    const typedLetterMask = buildLetterMask(typed);
    const candidates = new Set<DictionaryTerm<Posting>>();
    for (const key of listTypoKeys(typed)) {
      for (const term of this.termsByTypoKey.get(key) ?? []) {
        // Each typed letter that the term lacks takes an edit. `x & (x - 1)` clears one bit.
        let missingLetters = typedLetterMask & ~term.letterMask;
        missingLetters &= missingLetters - 1;
        if (maxTypoCount > 1) missingLetters &= missingLetters - 1;
        if (missingLetters === 0 && term.minPrefixLength <= typed.length) candidates.add(term);
      }
    }
    return candidates;
  }

  private createTerm(text: string): DictionaryTerm<Posting> {
    const term = {
      text,
      letterMask: buildLetterMask(text),
      minPrefixLength: Infinity,
      postings: [],
    };
    for (const key of listTypoKeys(text)) {
      const terms = this.termsByTypoKey.get(key);
      if (terms) terms.push(term);
      else this.termsByTypoKey.set(key, [term]);
    }
    return term;
  }
}

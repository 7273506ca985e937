import { countTypos, getMaxTypoCount } from './countTypos';
import { listNameTerms, type NameTerm } from './listNameTerms';
import { MAX_NAME_WORD_COUNT } from './searchIndex';
import { type Token, tokenizeText } from './tokenizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The group makes `split` return words at even indexes and separators at odd ones. */
const SEPARATOR_PATTERN = /([\s\-–—'’.,()/]+)/;

function findMatchingTerm(terms: NameTerm[], { text, canonical }: Token): NameTerm | undefined {
  const inexactTerms = terms.filter((term) => term.minPrefixLength <= text.length);
  return (
    terms.find((term) => term.text === text || term.text === canonical) ??
    inexactTerms.find((term) => term.text.startsWith(text)) ??
    inexactTerms.find(
      (term) => countTypos(text, term.text, getMaxTypoCount(text)).prefix < Infinity,
    )
  );
}

/** Splits `label` into runs of whole words that `queryTokens` match, and the text between them. */
export function splitByMatch(label: string, queryTokens: Token[]): TextSegment[] {
  const parts = label.split(SEPARATOR_PATTERN);
  const words = parts.filter((_, index) => index % 2 === 0).slice(0, MAX_NAME_WORD_COUNT);
  const terms = listNameTerms(
    words.map((word) => tokenizeText(word)[0] ?? { text: word, canonical: word }),
  );

  let matchedMask = 0;
  for (const token of queryTokens) {
    const unusedTerms = terms.filter((term) => (term.wordMask & matchedMask) === 0);
    matchedMask |= findMatchingTerm(unusedTerms, token)?.wordMask ?? 0;
  }
  const isWordMatch = (index: number): boolean =>
    index < words.length && (matchedMask & (1 << index)) !== 0;

  const segments: TextSegment[] = [];
  parts.forEach((text, index) => {
    // A separator is part of a match when the words on both sides are.
    const isMatch = isWordMatch(Math.floor(index / 2)) && isWordMatch(Math.ceil(index / 2));
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else if (text !== '') segments.push({ text, isMatch });
  });
  return segments;
}

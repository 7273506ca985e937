/** Combining accents, and the invisible characters that pasted text carries inside words. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** Whitespace, punctuation, symbols and emoji. Letters of other scripts are kept. */
const SEPARATORS = /[^0-9a-z\u00df-\u00f6\u00f8-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

/** Latin letters that have no Unicode decomposition. */
const TRANSLITERATIONS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
};

/**
 * Lowercase words without accents or punctuation, separated by single spaces:
 * " Sacré-Cœur " gives "sacre coeur".
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[œæßøłı]/g, (letter) => TRANSLITERATIONS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

import { normalizeText } from './normalizeText';
import { parseNumber } from './parseNumber';

export interface Token {
  /** The normalized word as written. The words of a compound number are joined. */
  text: string;
  /** The form that equivalent spellings share: "saint" for "st", "8" for "huit" and "viii". */
  canonical: string;
}

const ABBREVIATIONS_BY_WORD = {
  avenue: ['av', 'ave'],
  boulevard: ['bd', 'bld', 'blvd', 'boul', 'bvd'],
  boulevards: ['bds', 'blvds'],
  centre: ['ctre'],
  chemin: ['chem'],
  commandant: ['cdt'],
  cour: ['cr'],
  cours: ['crs'],
  docteur: ['dr'],
  faubourg: ['fg', 'fbg', 'faub'],
  general: ['gal', 'gen'],
  grand: ['gd'],
  grande: ['gde'],
  grands: ['gds'],
  hopital: ['hop'],
  impasse: ['imp'],
  marechal: ['mal'],
  mont: ['mt'],
  passage: ['pass'],
  place: ['pl'],
  pont: ['pt'],
  porte: ['pte', 'prte'],
  president: ['pdt'],
  quai: ['qu'],
  route: ['rte'],
  rue: ['r'],
  ruelle: ['rle'],
  saint: ['st'],
  sainte: ['ste'],
  saints: ['sts'],
  sous: ['ss'],
  square: ['sq'],
  villa: ['vla'],
};

const WORD_BY_ABBREVIATION = new Map(
  Object.entries(ABBREVIATIONS_BY_WORD).flatMap(([word, abbreviations]) =>
    abbreviations.map((abbreviation) => [abbreviation, word] as const),
  ),
);

const STOP_WORDS = new Set(
  'a au aux d de des du en et l la le les s sous sur and at in of on the to'.split(' '),
);

/** True for the articles and prepositions that people omit or get wrong. `word` is normalized. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Splits `text` into normalized words, stop words included. */
export function tokenizeText(text: string): Token[] {
  const normalizedText = normalizeText(text);
  const words = normalizedText === '' ? [] : normalizedText.split(' ');
  const tokens: Token[] = [];
  let index = 0;
  while (index < words.length) {
    const word = words[index];
    const number = parseNumber(words, index);
    if (number) {
      const numberText = words.slice(index, index + number.wordCount).join('');
      tokens.push({ text: numberText, canonical: String(number.value) });
    } else {
      tokens.push({ text: word, canonical: WORD_BY_ABBREVIATION.get(word) ?? word });
    }
    index += number?.wordCount ?? 1;
  }
  return tokens;
}

/**
 * Splits a typed or pasted address into house number, street name and postcode.
 *
 * Street names contain numbers and locality words ("Rue du 8 Mai 1945", "Avenue de France"), so a
 * query has several interpretations, and the search keeps the first one that matches a street.
 */
import { normalizeText } from '@/services/search/normalizeText';
import { isStopWord } from '@/services/search/tokenizeText';

import { parseHouseNumber } from './houseNumber';

export interface StreetQuery {
  /** Normalized. */
  name: string;
  houseNumber: string | null;
  postcode: string | null;
}

/** Longer text is not an address, and is rejected before any work. */
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 24;

const POSTCODE = /^\d{5}$/;
export const PARIS_POSTCODE = /^75(0[01]\d|020|116)$/;
/** An arrondissement, or a postcode still being typed. No house number in Paris reaches 750. */
const DISTRICT_NUMBER = /^(\d{1,2}(e|er|eme|st|nd|rd|th)|75[01]\d?)$/;
const LOCALITY_WORDS = ['paris', 'france', 'ile', 'de', 'arrondissement', 'cedex'];

function splitWords(text: string): string[] {
  const firstOfRange = text.replace(/\b(\d{1,3})[-–/]\d{1,3}\b/, '$1');
  return normalizeText(firstOfRange)
    .replace(/\b(n|no|numero) ?(?=\d)/, '')
    .replace(/(\d)(?=rue|av|bd|boul|pl|quai|paris)/g, '$1 ')
    .replace(/\b(\d{1,4}) (?=(bis|ter|quater|[abct])\b)/, '$1')
    .split(' ');
}

function isLocalityWord(word: string): boolean {
  return (
    /^\d{1,2}$/.test(word) ||
    DISTRICT_NUMBER.test(word) ||
    LOCALITY_WORDS.some((localityWord) => localityWord.startsWith(word))
  );
}

/** Lists `words`, then `words` without one more trailing locality word each time. */
function listLocalityCuts(words: string[]): string[][] {
  const cuts = [words];
  for (let end = words.length - 1; end > 0 && isLocalityWord(words[end]); end -= 1) {
    // In "rue de Paris", the city is the street's name.
    if (!isStopWord(words[end - 1])) cuts.push(words.slice(0, end));
  }
  return cuts;
}

/** The house number is first, absent, last, or after a hotel's name, in order of preference. */
function listInterpretations(words: string[], postcode: string | null): StreetQuery[] {
  const queries: StreetQuery[] = [];
  const addQuery = (nameWords: string[], houseNumber: string | null): void => {
    queries.push({ name: nameWords.join(' '), houseNumber, postcode });
  };
  const houseNumbers = words.map((word, index) =>
    index > 0 && DISTRICT_NUMBER.test(word) ? null : parseHouseNumber(word),
  );
  const firstIndex = houseNumbers.findIndex((houseNumber) => houseNumber !== null);
  const trailingNumber = houseNumbers[words.length - 1];

  if (firstIndex === 0) addQuery(words.slice(1), houseNumbers[0]);
  addQuery(words, null);
  if (trailingNumber) addQuery(words.slice(0, -1), trailingNumber);
  if (firstIndex > 0 && !words.slice(firstIndex + 1).every(isLocalityWord)) {
    addQuery(words.slice(firstIndex + 1), houseNumbers[firstIndex]);
  }
  return queries;
}

/** Lists the interpretations of `text`, best first; none if its postcode is outside Paris. */
export function parseStreetQuery(text: string): StreetQuery[] {
  if (text.trim().length > MAX_QUERY_LENGTH) return [];
  const words = splitWords(text.trim());
  const postcode = words.find((word) => POSTCODE.test(word)) ?? null;
  if (postcode !== null && !PARIS_POSTCODE.test(postcode)) return [];

  const startIndex = words.findIndex((word) => word !== postcode && word !== 'paris');
  if (startIndex < 0) return [];
  const postcodeIndex = words.findIndex((word, index) => index > startIndex && word === postcode);
  const addressWords = words.slice(startIndex, postcodeIndex < 0 ? undefined : postcodeIndex);
  if (addressWords.length > MAX_WORD_COUNT || addressWords.every(parseHouseNumber)) return [];
  return listLocalityCuts(addressWords).flatMap((cut) => listInterpretations(cut, postcode));
}

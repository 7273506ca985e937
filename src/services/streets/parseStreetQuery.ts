/**
 * Splits a typed or pasted address into house number, street name and postcode.
 *
 * Street names contain numbers and locality words ("Rue du 8 Mai 1945", "Avenue de France"), so a
 * query has several interpretations, and the search keeps the first one that matches a street.
 */
import { normalizeText } from '@/services/search/normalizeText';
import { parseNumber } from '@/services/search/parseNumber';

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
const ARRONDISSEMENT_COUNT = 20;

const POSTCODE = /^\d{5}$/;
export const PARIS_POSTCODE = /^75\d{3}$/;
/** An ordinal, or a postcode still being typed. No house number in Paris reaches 750. */
const DISTRICT_NUMBER = /^(\d{1,2}(e|er|em|eme|st|nd|rd|th)|75[01]\d?)$/;
/** What follows a street's name, whole or still being typed. */
const TRAILING_WORDS = ['75', 'paris', 'france', 'ile', 'de', 'arrondissement', 'cedex', 'street'];
/** Text up to a street's type, unless it holds a house number. */
const STREET_TYPE_PREFIX = /^\D*?\b(rue|av|ave|avenue|bd|blvd|boulevard|place|quai) /;
/** A line or a comma-separated part that starts with a house number: "16, rue Cujas". */
const NUMBERED_PART = /(?:^|[,\n])\s*(\d{1,4}(?: ?(?:bis|ter|[a-z]))?\b,?[^,\n]+)/gi;
const PARIS_MENTION = /\b(paris|75\d{3})\b/;

/** Applied in order to the normalized text. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/ (apt|appt|appartement|apartment|bat|batiment|escalier) (\d{1,3}|[a-z])\b/g, ''], // "bât. B"
  [/ (digi)?code \w*\d\w*/, ''], // "code 12A34"
  [/ \d+[a-z]* (etage|floor)\b/, ''], // "3e étage"
  [/\b(n|no|numero) ?(?=\d)/, ''], // "n°10"
  [/(\d)(?=rue|av|bd|boul|pl|quai|paris)/g, '$1 '], // "10rue"
  [/\b(\d{1,4}) (?=(bis|ter|quater|[abct])\b)/, '$1'], // "12 bis"
  [/\b(\d{1,4}) (?![dlr])(?=[a-z] [a-z])/, '$1'], // "3 V rue Cler", but not "3 r. Cler"
  [/\bnd\b/, 'notre dame'], // "rue ND des Champs"
  [/\bj([bjp])\b/, 'j $1'], // "rue JP Timbaud"
  [/\b(\d\d) (\d{3})\b/, '$1$2'], // "75 004"
];

function splitWords(text: string): string[] {
  const firstOfRange = text.replace(/\b(\d{1,3})[-–/]\d{1,3}\b/, '$1');
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(firstOfRange),
  ).split(' ');
}

/** Returns the postcode of the arrondissement written as "4", "4e" or "iv". */
function parseArrondissement(word: string): string | null {
  const value = parseNumber([word], 0)?.value;
  return value && value <= ARRONDISSEMENT_COUNT ? String(75_000 + value) : null;
}

function isTrailingWord(word: string): boolean {
  return (
    DISTRICT_NUMBER.test(word) ||
    parseArrondissement(word) !== null ||
    TRAILING_WORDS.some((trailingWord) => trailingWord.startsWith(word))
  );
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
  if (firstIndex > 0 && !words.slice(firstIndex + 1).every(isTrailingWord)) {
    addQuery(words.slice(firstIndex + 1), houseNumbers[firstIndex]);
  }
  return queries;
}

/** Keeps what follows the street's type, for a wrong type or a hotel's name before it. */
function dropStreetType(query: StreetQuery): StreetQuery[] {
  const name = query.name.replace(STREET_TYPE_PREFIX, '');
  return name === query.name || name.split(' ').every(isTrailingWord) ? [] : [{ ...query, name }];
}

/** Drops a leading city or postcode, and everything from a later postcode on. */
function selectAddressWords(words: string[], postcode: string | null): string[] {
  const startIndex = words.findIndex((word) => word !== postcode && word !== 'paris');
  if (startIndex < 0) return [];
  const postcodeIndex = words.findIndex((word, index) => index > startIndex && word === postcode);
  return words.slice(startIndex, postcodeIndex < 0 ? undefined : postcodeIndex);
}

/**
 * Returns the parts of a pasted address that can be its street line, whatever surrounds them. Any
 * text after such a part must mention Paris, since it could otherwise be another town.
 */
function listStreetLines(text: string): string[] {
  return Array.from(text.matchAll(NUMBERED_PART)).flatMap((match) => {
    const laterText = normalizeText(text.slice(match.index + match[0].length));
    return laterText === '' || PARIS_MENTION.test(laterText) ? match[1] : [];
  });
}

function parseAddress(text: string, postcode: string | null): StreetQuery[] {
  const words = selectAddressWords(splitWords(text), postcode);
  if (words.length > MAX_WORD_COUNT || words.every(parseHouseNumber)) return [];

  const queries = listInterpretations(words, postcode);
  let impliedPostcode = postcode;
  for (let end = words.length - 1; end > 0 && isTrailingWord(words[end]); end -= 1) {
    impliedPostcode ??= parseArrondissement(words[end]);
    // In "rue de Paris", the city is the street's name.
    if (words[end - 1] === 'de' && words[end - 2] !== 'ile') break;
    queries.push(...listInterpretations(words.slice(0, end), impliedPostcode));
  }
  return [...queries, ...queries.flatMap(dropStreetType)];
}

/** Lists the interpretations of `text`, best first; none if its postcode is outside Paris. */
export function parseStreetQuery(text: string): StreetQuery[] {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_QUERY_LENGTH) return [];
  const postcode = splitWords(trimmedText).find((word) => POSTCODE.test(word)) ?? null;
  if (postcode !== null && !PARIS_POSTCODE.test(postcode)) return [];
  const addresses = new Set([trimmedText, ...listStreetLines(trimmedText)]);
  return [...addresses].flatMap((address) => parseAddress(address, postcode));
}

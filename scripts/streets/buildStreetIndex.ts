import { encode } from '@googlemaps/polyline-codec';

import { isStopWord, tokenizeText } from '@/services/search/tokenizeText';
import {
  MAX_KEYWORD_COUNT,
  type StreetIndex,
  type StreetRow,
  type StreetSection,
  type TermRow,
} from '@/services/streets/streetIndex';
import { groupItems } from '@/utils/groupItems';

import type { SourceAddress } from './readAddresses';

/** Often typed as part of the next word: "lafayette", "dorleans", "saintdenis". */
const ATTACHED_WORDS = ['d', 'l', 'la', 'le', 'saint'];

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Returns the spellings of each keyword of `name`. */
function listKeywordTerms(name: string): Set<string>[] {
  const tokens = tokenizeText(name);
  const keywordTerms = tokens.flatMap(({ text, canonical }, index) => {
    if (isStopWord(text)) return [];
    const terms = new Set([text, canonical]);
    const previousText = tokens[index - 1]?.text;
    if (ATTACHED_WORDS.includes(previousText)) terms.add(previousText + text);
    if (previousText === 'saint') terms.add(`st${text}`);
    return [terms];
  });
  if (keywordTerms.length > MAX_KEYWORD_COUNT) {
    throw new Error(
      `street "${name}": keyword count must be at most ${MAX_KEYWORD_COUNT}, received ${keywordTerms.length}`,
    );
  }
  return keywordTerms;
}

function buildSections(addresses: readonly SourceAddress[]): StreetSection[] {
  const sortedAddresses = [...addresses].sort(
    ({ houseNumber: first }, { houseNumber: second }) =>
      parseInt(first, 10) - parseInt(second, 10) || compareText(first, second),
  );
  return [...groupItems(sortedAddresses, ({ postcode }) => postcode)].map(([postcode, group]) => [
    postcode,
    group.map(({ houseNumber }) => houseNumber).join(' '),
    encode(group.map(({ lat, lon }) => [lat, lon])),
  ]);
}

export function buildTerms(streets: readonly StreetRow[]): TermRow[] {
  const entries = streets.flatMap(([name], streetIndex) =>
    listKeywordTerms(name).flatMap((terms, keywordIndex) =>
      [...terms].map((term) => ({ term, posting: streetIndex * MAX_KEYWORD_COUNT + keywordIndex })),
    ),
  );
  return [...groupItems(entries, ({ term }) => term)]
    .map(([term, group]): TermRow => [term, ...group.map(({ posting }) => posting)])
    .sort(([first], [second]) => compareText(first, second));
}

/** The result does not depend on the order of `addresses`. */
export function buildStreetIndex(addresses: readonly SourceAddress[]): StreetIndex {
  const streets = [...groupItems(addresses, ({ streetName }) => streetName)]
    .sort(
      ([firstName, first], [secondName, second]) =>
        second.length - first.length || compareText(firstName, secondName),
    )
    .map(([name, group]): StreetRow => [name, listKeywordTerms(name).length, buildSections(group)]);
  return { streets, terms: buildTerms(streets) };
}

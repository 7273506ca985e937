/** Offline search of the streets and house numbers of Paris. Other towns are not covered. */
import type { AddressResult } from '@/services/geocoding/AddressSearch';

import { findStreets } from './findStreets';
import { formatHouseNumber } from './houseNumber';
import { findMiddleAddress, findNearestNumber } from './locateAddress';
import type { KeywordMatches } from './matchKeyword';
import { parseStreetQuery, type StreetQuery } from './parseStreetQuery';
import { loadStreetIndex, type StreetIndex, type StreetRow } from './streetIndex';

export interface StreetResult extends AddressResult {
  /** The typed house number ("12 bis") when the street lacks it and `label` has the nearest one. */
  unknownHouseNumber: string | null;
}

function toStreetResult([name, , sections]: StreetRow, query: StreetQuery): StreetResult {
  if (query.houseNumber === null) {
    const { lat, lon, postcode } = findMiddleAddress(sections, query.postcode);
    return { label: `${name} ${postcode} Paris`, lat, lon, unknownHouseNumber: null };
  }
  const { lat, lon, postcode, houseNumber } = findNearestNumber(sections, query.houseNumber);
  return {
    label: `${formatHouseNumber(houseNumber)} ${name} ${postcode} Paris`,
    lat,
    lon,
    unknownHouseNumber:
      houseNumber === query.houseNumber ? null : formatHouseNumber(query.houseNumber),
  };
}

/** Returns the addresses that `text` can mean, best first. */
export function searchStreetIndex(index: StreetIndex, text: string): StreetResult[] {
  const matchesByText = new Map<string, KeywordMatches>();
  for (const query of parseStreetQuery(text)) {
    const streets = findStreets(index, query, matchesByText);
    if (streets.length > 0) return streets.map((street) => toStreetResult(street, query));
  }
  return [];
}

/** Searches the bundled index, which the first call loads. */
export async function searchStreets(text: string): Promise<StreetResult[]> {
  return searchStreetIndex(await loadStreetIndex(), text);
}

/** Queries that name a line or a mode rather than a place: "rer b", "ligne 14", "t3a", "tram". */
import { TRANSIT_MODES, type Line, type Station } from '@/models/transit';
import { buildLineStrip } from '@/services/guidance/lineStrip';
import { listLines } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { createLazyGetter } from '@/utils/createLazyGetter';

import { listStationsByTraffic } from './listSuggestions';
import { QUALIFIERS_BY_MODE, tokenizeQuery } from './parseQuery';
import { type SearchablePlace, toSearchableStation } from './placeEntries';
import type { ScoredValue } from './scoreName';

/** The ways to write `line`, in lowercase and without spaces. */
function listSpellings({ shortName, mode }: Line): string[] {
  const name = shortName.toLowerCase();
  // "M4" and "T3a" hold the mode's initial, which "metro 4" and "tram 3a" omit.
  const code = mode === 'metro' ? `m${name}` : name;
  const names = [name, code, name.replace(/^t(?=\d)/, '')];
  const lineNames = ['line', 'ligne', 'train'].map((word) => word + name);
  const qualifiedNames = QUALIFIERS_BY_MODE[mode].flatMap((qualifier) =>
    [...names, ...lineNames].map((text) => qualifier + text),
  );
  // Alone, a letter or a number is the start of a name or of an address.
  const bareNames = [name, code].filter((text) => !/^(.|\d+)$/.test(text));
  return [...qualifiedNames, ...lineNames, ...bareNames];
}

const getLinesBySpelling = createLazyGetter(
  () => new Map(listLines().flatMap((line) => listSpellings(line).map((text) => [text, line]))),
);

function listNamedStations(spelling: string): Station[] {
  const line = getLinesBySpelling().get(spelling);
  if (line) return buildLineStrip(line).map(({ stationId }) => getStation(stationId));
  const mode = TRANSIT_MODES.find((candidate) => QUALIFIERS_BY_MODE[candidate].includes(spelling));
  return mode ? listStationsByTraffic().filter((station) => station.modes.includes(mode)) : [];
}

/** Returns a line's stations in order, a mode's by traffic, and nothing for any other query. */
export function matchLine(query: string): ScoredValue<SearchablePlace>[] {
  const spelling = tokenizeQuery(query)
    .map((token) => token.text)
    .join('');
  return listNamedStations(spelling).map((station, index) => ({
    value: toSearchableStation(station),
    score: 1 / (index + 1),
  }));
}

import type { Language } from '@/models/language';
import type { PlaceKind, RecentSearch, SavedPlace } from '@/models/place';
import { listPois } from '@/services/pois/pois';
import { listStations } from '@/services/transit/stations';
import { runInSlices, yieldToEventLoop } from '@/utils/runInSlices';

import { findMatches } from './findMatches';
import { groupMatches, type ResultGroup } from './groupMatches';
import { matchLine } from './matchLine';
import {
  generateFavoriteEntries,
  generatePoiEntries,
  generateRecentEntries,
  generateStationEntries,
  type PlaceEntries,
  type SearchablePlace,
} from './placeEntries';
import type { ScoredValue } from './scoreName';
import { createSearchIndex, type SearchIndex } from './searchIndex';

export const SEARCH_FILTERS = ['all', 'station', 'poi', 'address'] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export function matchesFilter(kind: PlaceKind, filter: SearchFilter): boolean {
  return filter === 'all' || filter === kind;
}

/** Each array is indexed once: pass the same one until its content changes. */
export interface UserPlaces {
  favorites?: readonly SavedPlace[];
  recentSearches?: readonly RecentSearch[];
}

export interface PlaceSearchOptions extends UserPlaces {
  /** The language of the returned labels. Names in every language are searched. */
  language: Language;
  filter?: SearchFilter;
  isCityCenterOnly?: boolean;
}

export interface PlaceSearchResults {
  groups: ResultGroup[];
  /** The matching stations that `isCityCenterOnly` removed. */
  hiddenStationCount: number;
}

type PlaceIndex = SearchIndex<SearchablePlace>;

const indexByItems = new WeakMap<object, PlaceIndex>();

function getIndex<Item>(
  items: readonly Item[],
  generateEntries: (items: readonly Item[]) => PlaceEntries,
): PlaceIndex {
  const index = indexByItems.get(items) ?? createSearchIndex(generateEntries(items));
  indexByItems.set(items, index);
  return index;
}

function* generateUserIndexes({ favorites, recentSearches }: UserPlaces): Generator<PlaceIndex> {
  if (favorites) yield getIndex(favorites, generateFavoriteEntries);
  if (recentSearches) yield getIndex(recentSearches, generateRecentEntries);
}

/** Lazy, so that each data file loads in its own slice. */
function* generateIndexes(userPlaces: UserPlaces): Generator<PlaceIndex> {
  yield getIndex(listStations(), generateStationEntries);
  yield getIndex(listPois(), generatePoiEntries);
  yield* generateUserIndexes(userPlaces);
}

function listMatches(query: string, userPlaces: UserPlaces): ScoredValue<SearchablePlace>[] {
  const lineMatches = matchLine(query);
  if (lineMatches.length === 0) return findMatches([...generateIndexes(userPlaces)], query);
  return [...lineMatches, ...findMatches([...generateUserIndexes(userPlaces)], query)];
}

/** Builds the indexes in slices under a frame each. Otherwise the first search builds them. */
export async function prepareSearch(userPlaces: UserPlaces = {}): Promise<void> {
  for (const index of generateIndexes(userPlaces)) {
    await yieldToEventLoop();
    await runInSlices(index.buildTask);
  }
}

/** Searches the stations, the points of interest and the user's places, all on the device. */
export function searchPlaces(query: string, options: PlaceSearchOptions): PlaceSearchResults {
  const { language, filter = 'all', isCityCenterOnly } = options;
  // Filters apply after matching, so that a hidden exact match is not replaced by misspellings.
  const visibleMatches = [];
  let hiddenStationCount = 0;
  for (const match of listMatches(query, options)) {
    const { placeKind, groupKind, isOuterStation } = match.value;
    if (!matchesFilter(placeKind, filter)) continue;
    if (!isCityCenterOnly || !isOuterStation) visibleMatches.push(match);
    else if (groupKind === 'station') hiddenStationCount++;
  }
  return { groups: groupMatches(visibleMatches, language), hiddenStationCount };
}

/** What is searchable about each kind of place. Generators, so that indexing reads them lazily. */
import type { Language } from '@/models/language';
import type { Place, RecentSearch, SavedPlace } from '@/models/place';
import type { PointOfInterest } from '@/models/poi';
import type { Station } from '@/models/transit';
import { toAddressPlace } from '@/services/places/addressPlace';
import { findPlaceStation } from '@/services/places/placeReference';
import { toPoiPlace } from '@/services/pois/pois';
import { getLine } from '@/services/transit/lines';
import { toStationPlace } from '@/services/transit/stations';

import stationAliases from '../../../content/search/stationAliases.json';

import { QUALIFIERS_BY_MODE, STATION_QUALIFIERS } from './parseQuery';
import type { EntryName, SearchEntry } from './searchIndex';

export type ResultGroupKind = 'favorite' | 'recent' | 'station' | 'poi';

export interface SearchablePlace {
  groupKind: ResultGroupKind;
  placeKind: SavedPlace['kind'];
  /** True for a station that "City Center only" hides. */
  isOuterStation: boolean;
  getPlace(language: Language): Place;
}

export type PlaceEntries = Generator<SearchEntry<SearchablePlace>>;

const NAME_PRIORITIES = { favorite: 3, station: 2, poi: 1, alias: 0.5 };

/** A station with this many departures a day, or a sight of this rank, has popularity 0.5. */
const MEDIUM_DEPARTURE_COUNT = 700;
const MEDIUM_POI_RANK = 100;

export function isOuterStation(place: Place): boolean {
  return findPlaceStation(place)?.isCityCenter === false;
}

function toNames(texts: string[], priority: number): EntryName[] {
  return [...new Set(texts)].map((text) => ({ text, priority }));
}

export function toSearchableStation(station: Station): SearchablePlace {
  return {
    groupKind: 'station',
    placeKind: 'station',
    isOuterStation: !station.isCityCenter,
    getPlace: () => toStationPlace(station),
  };
}

export function* generateStationEntries(stations: readonly Station[]): PlaceEntries {
  const aliasesById = new Map(stationAliases.map((row) => [row.id, row]));
  for (const station of stations) {
    const { aliases = [], formerNames = [] } = aliasesById.get(station.id) ?? {};
    const departureCount = station.dailyDepartureCount;
    yield {
      value: toSearchableStation(station),
      names: [
        ...toNames([station.name], NAME_PRIORITIES.station),
        ...toNames([...station.aliases, ...aliases], NAME_PRIORITIES.alias),
        // "montmartre" must not lead to the former Rue Montmartre, which is far from the hill.
        ...formerNames.map((text) => ({
          text,
          priority: NAME_PRIORITIES.alias,
          requiresEveryWord: true,
        })),
      ],
      context: [
        station.locality,
        ...STATION_QUALIFIERS,
        ...station.modes.flatMap((mode) => QUALIFIERS_BY_MODE[mode]),
        ...station.lineIds.map((lineId) => getLine(lineId).shortName),
      ].join(' '),
      popularity: departureCount / (departureCount + MEDIUM_DEPARTURE_COUNT),
    };
  }
}

export function* generatePoiEntries(pois: readonly PointOfInterest[]): PlaceEntries {
  for (const poi of pois) {
    yield {
      value: {
        groupKind: 'poi',
        placeKind: 'poi',
        isOuterStation: false,
        getPlace: (language) => toPoiPlace(poi, language),
      },
      names: [
        ...toNames([poi.name, poi.fr.name], NAME_PRIORITIES.poi),
        ...toNames(poi.aliases, NAME_PRIORITIES.alias),
      ],
      context: `${poi.locality} ${poi.category}`,
      popularity: MEDIUM_POI_RANK / (MEDIUM_POI_RANK + poi.rank),
    };
  }
}

export function* generateFavoriteEntries(favorites: readonly SavedPlace[]): PlaceEntries {
  for (const favorite of favorites) {
    yield {
      value: {
        groupKind: 'favorite',
        placeKind: favorite.kind,
        isOuterStation: isOuterStation(favorite),
        getPlace: () => favorite,
      },
      names: [
        ...toNames([favorite.label], NAME_PRIORITIES.favorite),
        ...toNames(favorite.addressText ? [favorite.addressText] : [], NAME_PRIORITIES.alias),
      ],
      context: '',
      popularity: 1,
    };
  }
}

export function* generateRecentEntries(recentSearches: readonly RecentSearch[]): PlaceEntries {
  for (const [index, recentSearch] of recentSearches.entries()) {
    yield {
      value: {
        groupKind: 'recent',
        placeKind: 'address',
        isOuterStation: false,
        getPlace: () => toAddressPlace(recentSearch.addressText, recentSearch),
      },
      names: toNames([recentSearch.addressText], NAME_PRIORITIES.alias),
      context: '',
      popularity: 1 - index / recentSearches.length,
    };
  }
}

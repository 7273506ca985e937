import type { Place, RecentSearch, SavedPlace } from '@/models/place';
import { toAddressPlace } from '@/services/places/addressPlace';
import {
  type PlaceSearchOptions,
  prepareSearch,
  searchPlaces,
} from '@/services/search/searchPlaces';
import { toStationPlace } from '@/services/transit/stations';
import { yieldToEventLoop } from '@/utils/runInSlices';

import { getStationByName } from '../../support/network';

const ADDRESS_TEXT = '29 Rue Cler 75007 Paris';
const ADDRESS = toAddressPlace(ADDRESS_TEXT, { lat: 48.8574, lon: 2.3062 });

function buildFavorite(label: string, place: Place = ADDRESS) {
  return { ...place, id: label, label, nearestStationId: '', createdAt: '' } as SavedPlace;
}

function listGroups(query: string, options: Partial<PlaceSearchOptions>) {
  return searchPlaces(query, { language: 'en', ...options }).groups;
}

it('completes an index whose build is in progress', async () => {
  const favorites = Array.from({ length: 1000 }, (_, index) => buildFavorite(`Client ${index}`));
  const preparation = prepareSearch({ favorites });
  await yieldToEventLoop();

  expect(listGroups('client 999', { favorites })[0].places).toEqual([favorites[999]]);
  await preparation;
});

it.each([
  ['Hôtel', 'hotel'],
  ['Chez Zoë', 'zoe'],
  ['Grandma’s flat', 'granma'],
  ['Bastille', 'bastille'],
  ['Гостиница', 'гост'],
  ['ホテル', 'ホテル'],
  ['Hôtel', '29 rue cler'],
])('puts the favorite %j first for %j', (label, query) => {
  const favorites = [buildFavorite(label)];
  expect(listGroups(query, { favorites })[0]).toEqual({ kind: 'favorite', places: favorites });
});

it('applies the filter to favorites', () => {
  const favorites = [buildFavorite('Workplace')];
  expect(listGroups('workplace', { favorites, filter: 'address' })).toHaveLength(1);
  expect(listGroups('workplace', { favorites, filter: 'station' })).toEqual([]);
});

it('applies City Center only to favorite stations', () => {
  const favorites = [buildFavorite('Workplace', toStationPlace(getStationByName('La Défense')))];
  expect(listGroups('workplace', { favorites, isCityCenterOnly: true })).toEqual([]);
});

it('finds a recent address', () => {
  const recentSearch: RecentSearch = {
    ...ADDRESS,
    addressText: ADDRESS_TEXT,
    id: '1',
    query: 'cler',
    searchedAt: '',
  };
  const groups = listGroups('cler', { recentSearches: [recentSearch], filter: 'address' });
  expect(groups).toEqual([{ kind: 'recent', places: [ADDRESS] }]);
});

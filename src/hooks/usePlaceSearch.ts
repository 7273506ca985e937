import { useEffect, useMemo, useState } from 'react';
import {
  type PlaceSearchResults,
  prepareSearch,
  type SearchFilter,
  searchPlaces,
  type UserPlaces,
} from '@/services/search/searchPlaces';
import { useLanguage } from './useLanguage';
import { useFavoritesStore, useRecentSearchesStore, useSearchStore } from './useStores';

/** The offline results for `query`, or null until the indexes are built. */
export function usePlaceSearch(query: string, filter: SearchFilter): PlaceSearchResults | null {
  const language = useLanguage();
  const isCityCenterOnly = useSearchStore((state) => state.isCityCenterOnly);
  const favorites = useFavoritesStore((state) => state.favorites);
  const recentSearches = useRecentSearchesStore((state) => state.recentSearches);
  const [indexedPlaces, setIndexedPlaces] = useState<UserPlaces | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const userPlaces = { favorites, recentSearches };
    void prepareSearch(userPlaces).then(() => isCurrent && setIndexedPlaces(userPlaces));
    return () => {
      isCurrent = false;
    };
  }, [favorites, recentSearches]);

  return useMemo(
    () =>
      indexedPlaces &&
      searchPlaces(query, { ...indexedPlaces, language, filter, isCityCenterOnly }),
    [indexedPlaces, query, language, filter, isCityCenterOnly],
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { useFavoritesStore, useRecentSearchesStore, useSearchStore } from '@/hooks/useStores';
import { toAddressPlace } from '@/services/places/addressPlace';
import { listBusiestStations, listTopSights } from '@/services/search/listSuggestions';
import { isOuterStation } from '@/services/search/placeEntries';
import { matchesFilter, type SearchFilter } from '@/services/search/searchPlaces';
import { toSearchRows, type SearchSection } from './searchSections';

/** What an empty query shows: the user's own places, then the most requested ones. */
export function useSuggestionSections(filter: SearchFilter): SearchSection[] {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const isCityCenterOnly = useSearchStore((state) => state.isCityCenterOnly);
  const recentSearches = useRecentSearchesStore((state) => state.recentSearches);
  const favorites = useFavoritesStore((state) => state.favorites);

  return useMemo(() => {
    const recentPlaces = matchesFilter('address', filter)
      ? recentSearches.map((search) => toAddressPlace(search.addressText, search))
      : [];
    const visibleFavorites = favorites
      .filter((favorite) => matchesFilter(favorite.kind, filter))
      .filter((favorite) => !isCityCenterOnly || !isOuterStation(favorite));
    const sights = matchesFilter('poi', filter) ? listTopSights(language) : [];
    const stations = matchesFilter('station', filter) ? listBusiestStations(isCityCenterOnly) : [];
    return [
      { title: t('sections.recent'), rows: toSearchRows(recentPlaces) },
      { title: t('sections.favorite'), rows: toSearchRows(visibleFavorites) },
      { title: t('sections.topSights'), rows: toSearchRows(sights) },
      { title: t('sections.mainStations'), rows: toSearchRows(stations) },
    ];
  }, [t, language, filter, isCityCenterOnly, recentSearches, favorites]);
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { StateMessage } from '@/components/common/StateMessage';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useSearchStore } from '@/hooks/useStores';
import type { Place } from '@/models/place';
import { MIN_ADDRESS_QUERY_LENGTH, toAddressQuery } from '@/services/geocoding/toAddressQuery';
import type { SearchFilter } from '@/services/search/searchPlaces';
import { SearchList } from './SearchList';
import { toSearchRows, type SearchSection } from './searchSections';
import { useAddressSections } from './useAddressSections';
import { useSuggestionSections } from './useSuggestionSections';

const GROUP_TITLE_KEYS = {
  favorite: 'sections.favorite',
  recent: 'sections.recent',
  station: 'common:placeGroups.station',
  poi: 'common:placeGroups.poi',
} as const;

interface SearchResultsProps {
  query: string;
  filter: SearchFilter;
  /** Scrolls with the results. */
  header: ReactElement;
  onSelect: (place: Place) => void;
  onClearFilter: () => void;
}

/** The offline results, then the addresses; suggestions for an empty query. */
export function SearchResults({
  query,
  filter,
  header,
  onSelect,
  onClearFilter,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useTheme();
  const setCityCenterOnly = useSearchStore((state) => state.setCityCenterOnly);
  const results = usePlaceSearch(query, filter);
  const { groups = [], hiddenStationCount = 0 } = results ?? {};
  const areAllStationsHidden =
    hiddenStationCount > 0 && !groups.some((group) => group.kind === 'station');
  const recentPlaces = groups.find((group) => group.kind === 'recent')?.places ?? [];
  const addressSections = useAddressSections(query, filter, recentPlaces);
  const suggestionSections = useSuggestionSections(filter);

  function listSections(): SearchSection[] {
    if (query === '') return [...addressSections, ...suggestionSections];
    if (results === null) return [];
    const placeSections = groups.map(({ kind, places }) => ({
      title: t(GROUP_TITLE_KEYS[kind]),
      rows: toSearchRows(places),
    }));
    return [...placeSections, ...addressSections];
  }

  function renderEmptyState(): ReactElement | undefined {
    if (filter === 'address' && toAddressQuery(query) === null) {
      const message = t('addresses.prompt', { count: MIN_ADDRESS_QUERY_LENGTH });
      return <StateMessage icon="location" title={t('addresses.promptTitle')} message={message} />;
    }
    if (results === null) {
      return (
        <ActivityIndicator
          aria-label={t('searching')}
          color={colors.textSecondary}
          style={styles.spinner}
        />
      );
    }
    if (areAllStationsHidden) return undefined;
    const action =
      filter === 'all' ? undefined : { label: t('noResults.searchAll'), onPress: onClearFilter };
    return (
      <StateMessage
        icon="search"
        title={t('noResults.title')}
        message={t(`noResults.${filter}`)}
        action={action}
      />
    );
  }

  return (
    <SearchList
      key={filter}
      query={query}
      sections={listSections()}
      isCollapsible={filter === 'all'}
      emptyState={renderEmptyState()}
      onSelect={onSelect}
      header={
        <>
          {header}
          {areAllStationsHidden && (
            <Notice
              icon="funnel"
              message={t('hiddenStations.message', { count: hiddenStationCount })}
              action={{
                label: t('hiddenStations.action'),
                onPress: () => setCityCenterOnly(false),
              }}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});

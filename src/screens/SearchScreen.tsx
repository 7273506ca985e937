import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TextButton } from '@/components/common/TextButton';
import { ToggleRow } from '@/components/common/ToggleRow';
import { LocationProblemDialog } from '@/components/location/LocationProblemDialog';
import { FilterChips } from '@/components/search/FilterChips';
import { NearestStationRow } from '@/components/search/NearestStationRow';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { spacing } from '@/constants/theme';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import {
  useMapStore,
  useRecentSearchesStore,
  useRouteStore,
  useSearchStore,
} from '@/hooks/useStores';
import type { Place } from '@/models/place';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { matchesFilter, type SearchFilter } from '@/services/search/searchPlaces';

/** Shows the selected place on the map or, as a picker, sets one endpoint of Route Planner. */
export function SearchScreen({ route, navigation }: RootScreenProps<'Search'>): ReactElement {
  const endpoint = route.params?.endpoint;
  const { t } = useTranslation(['search', 'common']);
  const { goBack, openMap } = useAppNavigation();
  const { isCityCenterOnly, setCityCenterOnly } = useSearchStore((state) => state);
  const addRecentSearch = useRecentSearchesStore((state) => state.addRecentSearch);
  const setEndpoint = useRouteStore((state) => state.setEndpoint);
  const selectPlace = useMapStore((state) => state.selectPlace);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const locationRequest = useLocationRequest(selectResult);
  const query = text.trim();

  function selectResult(place: Place): void {
    // A second tap can land while the screen is closing.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    const { label, addressText, lat, lon } = place;
    if (addressText !== null) void addRecentSearch({ query, label, addressText, lat, lon });
    if (endpoint) {
      setEndpoint(endpoint, place);
      goBack();
    } else {
      selectPlace(place);
      openMap();
    }
  }

  return (
    <Screen>
      <View style={styles.bar}>
        <SearchField label={t(`field.${endpoint ?? 'search'}`)} value={text} onChange={setText} />
        <TextButton label={t('common:actions.cancel')} onPress={goBack} />
      </View>
      <FilterChips value={filter} onChange={setFilter} />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <SearchResults
          query={query}
          filter={filter}
          onSelect={selectResult}
          onClearFilter={() => setFilter('all')}
          header={
            <>
              {matchesFilter('station', filter) && (
                <View style={styles.toggle}>
                  <ToggleRow
                    title={t('common:cityCenterOnly')}
                    value={isCityCenterOnly}
                    onChange={setCityCenterOnly}
                  />
                </View>
              )}
              {endpoint === 'origin' && query === '' && (
                <NearestStationRow request={locationRequest} />
              )}
            </>
          }
        />
      </KeyboardAvoidingView>
      <LocationProblemDialog request={locationRequest} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  results: { flex: 1 },
  // Aligns the row's text with the section titles.
  toggle: { marginHorizontal: -10 },
});

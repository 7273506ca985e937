import { useFocusEffect } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/common/Button';
import { LargeTitle } from '@/components/common/LargeTitle';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { TextButton } from '@/components/common/TextButton';
import { ToggleRow } from '@/components/common/ToggleRow';
import { LocationProblemDialog } from '@/components/location/LocationProblemDialog';
import { EndpointsCard } from '@/components/route/EndpointsCard';
import { LastTripGroup } from '@/components/route/LastTripGroup';
import { QuickDestinations } from '@/components/route/QuickDestinations';
import { RestrictionChips } from '@/components/route/RestrictionChips';
import { NearestStationRow } from '@/components/search/NearestStationRow';
import { spacing } from '@/constants/theme';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import { useRouteStore, useSearchStore } from '@/hooks/useStores';
import type { Place } from '@/models/place';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function RoutePlannerScreen(): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { openPicker, openRouteResult } = useAppNavigation();
  const { origin, destination, trip, setEndpoint, startTrip, clearTrip } = useRouteStore(
    (state) => state,
  );
  const { isCityCenterOnly, setCityCenterOnly } = useSearchStore((state) => state);
  const { restrictions, setAccessibleOnly } = useRouteRestrictions();
  const locationRequest = useLocationRequest((place) => setEndpoint('origin', place));
  const isFindPendingRef = useRef(false);

  /** Opens the picker for a missing endpoint. The search resumes when the picker closes. */
  function findRoute(to: Place | null): void {
    if (origin && to) {
      void startTrip(origin, to);
      openRouteResult();
    } else {
      isFindPendingRef.current = true;
      openPicker(origin ? 'destination' : 'origin');
    }
  }

  function findRouteTo(place: Place): void {
    setEndpoint('destination', place);
    findRoute(place);
  }

  useFocusEffect(
    useLatestCallback(() => {
      if (isFindPendingRef.current && origin && destination) findRoute(destination);
      isFindPendingRef.current = false;
      // On blur: a late fix must not replace an origin that the user has picked since.
      return locationRequest.cancelRequest;
    }),
  );

  return (
    <Screen>
      <LargeTitle
        title={t('common:tabs.route')}
        trailing={
          (origin ?? destination) && (
            <TextButton label={t('common:actions.clear')} onPress={clearTrip} />
          )
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <EndpointsCard onPick={openPicker} />
        <NearestStationRow request={locationRequest} />
        <ListGroup>
          <ToggleRow
            title={t('common:cityCenterOnly')}
            value={isCityCenterOnly}
            onChange={setCityCenterOnly}
          />
          <ToggleRow
            title={t('planner.accessibleOnly')}
            value={restrictions.isAccessibleOnly}
            onChange={setAccessibleOnly}
          />
        </ListGroup>
        <RestrictionChips avoidedLineIds={restrictions.avoidedLineIds} />
        <Button label={t('planner.find')} onPress={() => findRoute(destination)} />
        <QuickDestinations onSelect={findRouteTo} />
        {trip && <LastTripGroup trip={trip} onOpen={openRouteResult} />}
      </ScrollView>
      <LocationProblemDialog request={locationRequest} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});

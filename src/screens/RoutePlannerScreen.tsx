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
import { useAppContext } from '@/contexts/AppContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import { useRouteStore, useSearchStore } from '@/hooks/useStores';
import type { Place } from '@/models/place';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { RouteEndpoint } from '@/stores/routeStore';

export function RoutePlannerScreen(): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { openPicker, openRouteResult } = useAppNavigation();
  const { stores } = useAppContext();
  const { origin, destination, trip, setEndpoint, setOrSwapEndpoint, startTrip, clearTrip } =
    useRouteStore((state) => state);
  const { isCityCenterOnly, setCityCenterOnly } = useSearchStore((state) => state);
  const { restrictions, setAccessibleOnly } = useRouteRestrictions();
  /** What an interrupted `findRoute` waits for: an endpoint's picker, or a location fix. */
  const awaitedInputRef = useRef<RouteEndpoint | 'fix'>(null);
  const locationRequest = useLocationRequest((place) => {
    setEndpoint('origin', place);
    if (awaitedInputRef.current === 'fix') findRoute();
  });

  function findRoute(): void {
    // Read from the store, because a caller may have set an endpoint since the last render.
    const endpoints = stores.route.getState();
    if (endpoints.origin && endpoints.destination) {
      awaitedInputRef.current = null;
      void startTrip(endpoints.origin, endpoints.destination);
      openRouteResult();
    } else {
      awaitedInputRef.current = endpoints.origin ? 'destination' : 'origin';
      openPicker(awaitedInputRef.current);
    }
  }

  function requestRoute(): void {
    if (locationRequest.isLocating) awaitedInputRef.current = 'fix';
    else findRoute();
  }

  function requestRouteTo(place: Place): void {
    setOrSwapEndpoint('destination', place);
    requestRoute();
  }

  useFocusEffect(
    useLatestCallback(() => {
      const awaitedInput = awaitedInputRef.current;
      awaitedInputRef.current = null;
      // A cancelled picker leaves its endpoint empty, which ends the search.
      if (
        (awaitedInput === 'origin' && origin) ||
        (awaitedInput === 'destination' && destination)
      ) {
        findRoute();
      }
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
        <Button label={t('planner.find')} onPress={requestRoute} />
        <QuickDestinations onSelect={requestRouteTo} />
        {trip && <LastTripGroup trip={trip} onOpen={openRouteResult} />}
      </ScrollView>
      <LocationProblemDialog request={locationRequest} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});

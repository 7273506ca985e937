import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Share, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { AlreadyThereMessage } from '@/components/route/AlreadyThereMessage';
import { BlockedRouteMessage } from '@/components/route/BlockedRouteMessage';
import { RestrictionChips } from '@/components/route/RestrictionChips';
import { RouteDetails } from '@/components/route/RouteDetails';
import { spacing } from '@/constants/theme';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import { useMapStore, useRouteStore, useSettingsStore, useToastStore } from '@/hooks/useStores';
import { formatOrigin, formatPlaceName } from '@/i18n/describePlace';
import { formatRouteAsText } from '@/i18n/describeRoute';
import type { Route } from '@/models/route';
import type { Trip } from '@/models/trip';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { planRoutes } from '@/services/routing/planRoutes';

export function RouteResultScreen(): ReactElement | null {
  const trip = useRouteStore((state) => state.trip);
  return trip && <TripResult trip={trip} />;
}

function TripResult({ trip }: { trip: Trip }): ReactElement {
  const { t, i18n } = useTranslation(['route', 'common']);
  const { openMap, openRoutePlanner } = useAppNavigation();
  const selectOption = useRouteStore((state) => state.selectOption);
  const showOverlay = useMapStore((state) => state.showOverlay);
  const showToast = useToastStore((state) => state.showToast);
  const isDiagram = useSettingsStore((state) => state.displayMode === 'diagram');
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { restrictions } = useRouteRestrictions();
  const { origin, destination, optionIndex } = trip;
  const plan = useMemo(
    () => planRoutes({ origin, destination, ...restrictions }),
    [origin, destination, restrictions],
  );
  // A stored index can be out of range after a data update.
  const route = plan.status === 'blocked' ? null : (plan.routes[optionIndex] ?? plan.routes[0]);
  const hasLegs = route !== null && route.legs.length > 0;

  function shareRoute(sharedRoute: Route): void {
    Share.share({ message: formatRouteAsText(i18n, sharedRoute) }).catch(() =>
      showToast({ message: t('share.failed'), tone: 'error' }),
    );
  }

  function showOnMap(shownRoute: Route): void {
    if (isDiagram) void updateSettings({ displayMode: 'street_metro' });
    showOverlay({ type: 'route', route: shownRoute });
    openMap();
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatPlaceName(i18n, destination)}
        subtitle={formatOrigin(i18n, origin)}
        onBack={openRoutePlanner}
        trailing={
          hasLegs && (
            <IconButton
              icon="share-outline"
              label={t('header.share')}
              onPress={() => shareRoute(route)}
            />
          )
        }
      />
      {/* The key scrolls a new plan back to its top. */}
      <ScrollView key={JSON.stringify(restrictions)} contentContainerStyle={styles.content}>
        <RestrictionChips {...restrictions} />
        {plan.status === 'blocked' && <BlockedRouteMessage {...plan.blockingRestrictions} />}
        {plan.status === 'already_there' && (
          <AlreadyThereMessage route={plan.routes[0]} onEdit={openRoutePlanner} />
        )}
        {plan.status === 'found' && route && (
          <RouteDetails options={plan.routes} route={route} onSelectOption={selectOption} />
        )}
      </ScrollView>
      {hasLegs && (
        <Button
          icon="map"
          label={t('common:actions.showOnMap')}
          onPress={() => showOnMap(route)}
          style={styles.mapButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  mapButton: { marginHorizontal: spacing.md, marginTop: spacing.sm, marginBottom: spacing.ms },
});

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { i18n as I18n } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { MapSheet } from '@/components/map/MapSheet';
import { SheetHeader } from '@/components/map/SheetHeader';
import { StationDetails } from '@/components/station/StationDetails';
import { spacing } from '@/constants/theme';
import { useFavorite } from '@/hooks/useFavorite';
import { useLanguage } from '@/hooks/useLanguage';
import type { SheetLayout } from '@/hooks/useMapLayout';
import { useMapStore } from '@/hooks/useStores';
import { describePlace } from '@/i18n/describePlace';
import { joinDetails } from '@/i18n/format';
import type { Place } from '@/models/place';
import { getPlaceKey } from '@/services/places/placeKey';
import { findPlacePoi, findPlaceStation } from '@/services/places/placeReference';
import { getPoiText } from '@/services/pois/pois';
import type { RouteEndpoint } from '@/stores/routeStore';

import { FavoriteButton } from './FavoriteButton';
import { NearestStationCard } from './NearestStationCard';
import { RouteActionTiles } from './RouteActionTiles';

/** The subtitle gives the type and the locality, and the original name of a renamed favorite. */
function describeHeader(i18n: I18n, place: Place): { title: string; subtitle: string } {
  const { title, subtitle, category } = describePlace(i18n, place);
  if (findPlacePoi(place)) return { title, subtitle };
  const type = i18n.t(`categories.${category}`);
  const hasLeftData = place.refId !== null && category !== 'station';
  return {
    title,
    subtitle: hasLeftData ? i18n.t('map:place.savedPlace') : joinDetails([type, subtitle]),
  };
}

interface PlaceSheetProps {
  place: Place;
  layout: SheetLayout;
  onRoute: (endpoint: RouteEndpoint, place: Place) => void;
  onSelectLine: (lineId: string, stationId: string) => void;
}

export function PlaceSheet({
  place: selectedPlace,
  layout,
  onRoute,
  onSelectLine,
}: PlaceSheetProps): ReactElement {
  const { i18n } = useTranslation();
  const language = useLanguage();
  const selectPlace = useMapStore((state) => state.selectPlace);
  // A saved place goes by the user's own label, however it was selected.
  const place = useFavorite(selectedPlace) ?? selectedPlace;
  const placeKey = getPlaceKey(place);
  const station = findPlaceStation(place);
  const poi = findPlacePoi(place);
  const { title, subtitle } = describeHeader(i18n, place);
  const closeSheet = (): void => selectPlace(null);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <MapSheet layout={layout} contentKey={placeKey} testID="place-sheet" onClose={closeSheet}>
      <SheetHeader
        title={title}
        subtitle={subtitle}
        leading={place.kind !== 'position' && <FavoriteButton place={place} />}
        onClose={closeSheet}
      />
      <BottomSheetScrollView key={placeKey} contentContainerStyle={styles.content}>
        <RouteActionTiles onPress={(endpoint) => onRoute(endpoint, place)} />
        {station ? (
          <StationDetails
            station={station}
            onSelectLine={(lineId) => onSelectLine(lineId, station.id)}
            onSelectPlace={selectPlace}
          />
        ) : (
          <NearestStationCard place={place} onSelectPlace={selectPlace} />
        )}
        {poi && (
          <Card>
            <AppText variant="detail">{getPoiText(poi, language).description}</AppText>
          </Card>
        )}
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.ms, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});

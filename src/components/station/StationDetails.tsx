import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/common/ListGroup';
import { PlaceRow } from '@/components/place/PlaceRow';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDuration } from '@/i18n/format';
import type { Place } from '@/models/place';
import type { Station } from '@/models/transit';
import { listIndoorLinkedStationIds } from '@/services/fares/tariff';
import { listStationExits } from '@/services/guidance/entrances';
import { listNearbySights } from '@/services/guidance/stationSurroundings';
import { toPoiPlace } from '@/services/pois/pois';
import { getStation, toStationPlace } from '@/services/transit/stations';
import { AccessibilityRow } from './AccessibilityRow';
import { ExitsRow } from './ExitsRow';
import { LineButtons } from './LineButtons';
import { ServiceHoursRow } from './ServiceHoursRow';

interface StationDetailsProps {
  station: Station;
  onSelectLine: (lineId: string) => void;
  onSelectPlace: (place: Place) => void;
}

/** The cards of a station's Place Sheet. A card without data is left out. */
export function StationDetails({
  station,
  onSelectLine,
  onSelectPlace,
}: StationDetailsProps): ReactElement {
  const { t, i18n } = useTranslation('station');
  const language = useLanguage();
  const exits = listStationExits(station.id);
  const linkedPlaces = listIndoorLinkedStationIds(station.id).map((id) =>
    toStationPlace(getStation(id)),
  );
  const sights = listNearbySights(station).map(({ poi, walkMinutes }) => ({
    place: toPoiPlace(poi, language),
    subtitle: t('sights.subtitle', {
      category: i18n.t(`categories.${poi.category}`),
      duration: formatDuration(i18n, walkMinutes),
    }),
  }));
  return (
    // The key collapses the rows when another station is shown.
    <View key={station.id}>
      <View style={styles.cards}>
        <LineButtons lineIds={station.lineIds} onSelectLine={onSelectLine} />
        <ListGroup>
          <ServiceHoursRow station={station} />
          {exits.length > 0 && <ExitsRow exits={exits} />}
          <AccessibilityRow station={station} />
        </ListGroup>
      </View>
      {linkedPlaces.length > 0 && (
        <ListGroup title={t('linkedStations')}>
          {linkedPlaces.map((place) => (
            <PlaceRow key={place.refId} place={place} onPress={() => onSelectPlace(place)} />
          ))}
        </ListGroup>
      )}
      {sights.length > 0 && (
        <ListGroup title={t('sights.title')}>
          {sights.map(({ place, subtitle }) => (
            <PlaceRow
              key={place.refId}
              place={place}
              subtitle={subtitle}
              trailing={null}
              onPress={() => onSelectPlace(place)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.ms },
});

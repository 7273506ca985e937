import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { formatDistance, formatDuration, joinDetails } from '@/i18n/format';
import type { Place } from '@/models/place';
import { findNearestStation } from '@/services/transit/nearestStation';
import { toStationPlace } from '@/services/transit/stations';

import { PlaceRow } from './PlaceRow';

interface NearestStationCardProps {
  place: Place;
  onSelectPlace: (place: Place) => void;
}

export function NearestStationCard({
  place,
  onSelectPlace,
}: NearestStationCardProps): ReactElement {
  const { t, i18n } = useTranslation('map');
  const { station, distanceMeters, walkMinutes } = findNearestStation(place);
  const stationPlace = toStationPlace(station);
  const walk = t('place.walk', { duration: formatDuration(i18n, walkMinutes) });
  return (
    <ListGroup>
      <PlaceRow
        place={stationPlace}
        subtitle={joinDetails([
          t('place.nearestStation'),
          formatDistance(i18n, distanceMeters),
          walk,
        ])}
        leading={<IconTile icon="walk" />}
        onPress={() => onSelectPlace(stationPlace)}
      />
    </ListGroup>
  );
}

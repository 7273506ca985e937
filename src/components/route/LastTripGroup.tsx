import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { formatOrigin, formatPlaceName } from '@/i18n/describePlace';
import type { Trip } from '@/models/trip';

interface LastTripGroupProps {
  trip: Trip;
  onOpen: () => void;
}

export function LastTripGroup({ trip, onOpen }: LastTripGroupProps): ReactElement {
  const { t, i18n } = useTranslation('route');
  return (
    <ListGroup title={t('planner.lastRoute')}>
      <ListRow
        title={formatPlaceName(i18n, trip.destination)}
        subtitle={formatOrigin(i18n, trip.origin)}
        leading={<IconTile icon="time" />}
        accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={onOpen}
      />
    </ListGroup>
  );
}

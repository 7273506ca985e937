import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/TextButton';
import { formatServiceSpan } from '@/components/station/formatServiceSpan';
import { spacing } from '@/constants/theme';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import type { ServiceSpan } from '@/models/guidance';
import type { RideLeg } from '@/models/route';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { Hint } from './Hint';
import { RailRow } from './TimelineStep';

interface RideDetailsProps {
  ride: RideLeg;
  serviceSpan: ServiceSpan | null;
}

/** The intermediate stops, today's first and last trains, and "Avoid this line". */
export function RideDetails({ ride, serviceSpan }: RideDetailsProps): ReactElement {
  const { t } = useTranslation('route');
  const { t: translateStation } = useTranslation('station');
  const { avoidLine } = useRouteRestrictions();
  const line = getLine(ride.lineId);
  return (
    <>
      {ride.stationIds.slice(1, -1).map((stationId, stopIndex) => (
        <RailRow key={stopIndex} rail={line} node="stop">
          <AppText variant="detail" style={styles.item}>
            {getStation(stationId).name}
          </AppText>
        </RailRow>
      ))}
      <RailRow rail={line} node="none">
        <View style={styles.item}>
          {serviceSpan && (
            <Hint
              icon="time-outline"
              text={formatServiceSpan(translateStation, serviceSpan, 'today')}
            />
          )}
          <TextButton
            icon="ban"
            label={t('restrictions.avoidLine')}
            onPress={() => avoidLine(ride.lineId)}
          />
        </View>
      </RailRow>
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});

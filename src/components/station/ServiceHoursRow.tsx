import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { DAY_TYPES, type DayType } from '@/models/guidance';
import type { Station } from '@/models/transit';
import { getServiceTime } from '@/services/guidance/serviceDay';
import { findStationSpan } from '@/services/guidance/serviceSpans';
import { DisclosureRow } from './DisclosureRow';
import { formatServiceSpan } from './formatServiceSpan';
import { LineHours } from './LineHours';

export function ServiceHoursRow({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation('station');
  const { colors } = useTheme();
  const { dayType: currentDayType } = getServiceTime(useCurrentTime());
  const [selectedDayType, setSelectedDayType] = useState<DayType | null>(null);
  const dayType = selectedDayType ?? currentDayType;
  const currentSpan = findStationSpan(station, currentDayType);
  const summary = currentSpan
    ? formatServiceSpan(t, currentSpan, 'today')
    : t('hours.noServiceToday');
  return (
    <DisclosureRow icon="time" title={t('hours.title')} summary={summary}>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        <SegmentedControl
          segments={DAY_TYPES.map((value) => ({ value, label: t(`dayTypes.${value}`) }))}
          value={dayType}
          onChange={setSelectedDayType}
        />
      </View>
      <View aria-hidden style={styles.columns}>
        <AppText variant="caption" color="textSecondary">
          {t('hours.towards')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('hours.columns')}
        </AppText>
      </View>
      {station.lineIds.map((lineId) => (
        <LineHours key={lineId} stationId={station.id} lineId={lineId} dayType={dayType} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('hours.note')}
      </AppText>
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LineBadge } from '@/components/common/LineBadge';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLineName } from '@/i18n/format';
import { listDestinationSpans, type Departure } from '@/services/guidance/serviceSpans';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { formatServiceSpan } from './formatServiceSpan';

/** One line's first and last trains from a station, a row per destination. */
export function LineHours(departure: Departure): ReactElement {
  const { t, i18n } = useTranslation('station');
  const { colors } = useTheme();
  const spans = listDestinationSpans(departure);
  const line = formatLineName(i18n, getLine(departure.lineId));
  return (
    <View style={[styles.line, { borderColor: colors.separator }]}>
      <LineBadge lineId={departure.lineId} />
      <View style={styles.destinations}>
        {spans.length === 0 && (
          <AppText variant="detail" color="textSecondary">
            {t('hours.noService')}
          </AppText>
        )}
        {spans.map((span) => {
          const destination = getStation(span.destinationId).name;
          const hours = formatServiceSpan(t, span, 'spokenSpan');
          return (
            <View
              key={span.destinationId}
              accessible
              aria-label={t('hours.spanLabel', { line, destination, hours })}
              style={styles.row}
            >
              <AppText variant="detail" style={styles.destination}>
                {destination}
              </AppText>
              <AppText variant="detail" weight="medium" style={styles.hours}>
                {formatServiceSpan(t, span, 'span')}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingTop: spacing.ms,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  destinations: { flex: 1, gap: 6, paddingTop: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  destination: { flexGrow: 1, flexShrink: 1, flexBasis: '48%' },
  hours: { fontVariant: ['tabular-nums'] },
});

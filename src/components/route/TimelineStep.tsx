import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDuration } from '@/i18n/format';
import type { Line as TransitLine } from '@/models/transit';
import { getLineColor } from '@/services/map/lineColors';

const RAIL_COLUMN_WIDTH = 16;
const RAIL_WIDTH = 6;
const NODE_TOP = 3;

interface RailRowProps {
  /** The line for a ride, `dotted` for a walk. */
  rail: TransitLine | 'dotted' | 'none';
  node: 'station' | 'stop' | 'none';
  children: ReactNode;
}

/** One row of the timeline: its part of the rail, then `children`. */
export function RailRow({ rail, node, children }: RailRowProps): ReactElement {
  const { colors, scheme } = useTheme();
  const lineColor = typeof rail === 'object' ? getLineColor(rail, scheme) : undefined;
  const railFrame = [styles.rail, node === 'station' && styles.railBelowStation];
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.railColumn}>
        {lineColor !== undefined && <View style={[railFrame, { backgroundColor: lineColor }]} />}
        {rail === 'dotted' && (
          <View style={railFrame}>
            <Svg width="100%" height="100%">
              <Line
                x1="50%"
                x2="50%"
                y1={8}
                y2="100%"
                stroke={colors.outline}
                strokeWidth={4}
                strokeLinecap="round"
                strokeDasharray="0.1 8"
              />
            </Svg>
          </View>
        )}
        {node === 'station' && (
          <View
            style={[styles.station, { backgroundColor: colors.surface, borderColor: colors.text }]}
          />
        )}
        {node === 'stop' && (
          <View
            style={[styles.stop, { backgroundColor: colors.surface, borderColor: lineColor }]}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface TimelineStepProps {
  rail: RailRowProps['rail'];
  title: string;
  minutes?: number;
  children?: ReactNode;
}

/** A station or an end of the route, and the leg that starts there. */
export function TimelineStep({ rail, title, minutes, children }: TimelineStepProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <RailRow rail={rail} node="station">
      <View style={styles.titleRow}>
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        {minutes !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {formatDuration(i18n, minutes)}
          </AppText>
        )}
      </View>
      {children !== undefined && <View style={styles.details}>{children}</View>}
    </RailRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.ms },
  railColumn: { width: RAIL_COLUMN_WIDTH, alignItems: 'center' },
  // The rail runs under the next row's node.
  rail: { position: 'absolute', top: 0, bottom: -NODE_TOP - 1, width: RAIL_WIDTH },
  railBelowStation: { top: RAIL_COLUMN_WIDTH },
  station: {
    width: RAIL_COLUMN_WIDTH,
    height: RAIL_COLUMN_WIDTH,
    marginTop: NODE_TOP,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  stop: { width: 12, height: 12, marginTop: spacing.xs, borderWidth: 3, borderRadius: radii.pill },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '72%' },
  details: { gap: 6, paddingTop: 6, paddingBottom: spacing.md },
});

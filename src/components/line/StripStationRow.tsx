import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { LineBadgeRow } from '@/components/common/LineBadgeRow';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLineName } from '@/i18n/format';
import type { Line, Station } from '@/models/transit';
import type { StripRow } from '@/services/guidance/lineStrip';
import { listConnectingLines } from '@/services/guidance/stationSurroundings';
import { getStation } from '@/services/transit/stations';
import { StationDot } from './StationDot';
import { getLaneX, StationRails } from './StripRails';

interface StripStationRowProps {
  row: StripRow;
  line: Line;
  isSelected: boolean;
  onSelectStation: (station: Station) => void;
}

export function StripStationRow({
  row,
  line,
  isSelected,
  onSelectStation,
}: StripStationRowProps): ReactElement {
  const { t, i18n } = useTranslation('station');
  const { colors } = useTheme();
  const { isTerminus, oneWay, incomingCount, outgoingCount } = row;
  const station = getStation(row.stationId);
  const connections = listConnectingLines(station.id, line.id);
  const connectionNames = connections.map((other) => formatLineName(i18n, other)).join(', ');
  const oneWayNote = oneWay && t('line.oneWay', { terminus: getStation(oneWay.terminusId).name });
  const labelParts = [
    station.name,
    isTerminus && t('line.terminus'),
    incomingCount + outgoingCount > 2 && t('line.junction'),
    oneWayNote,
    connections.length > 0 && t('line.connections', { lines: connectionNames }),
  ];
  return (
    <TouchableRipple
      role="button"
      aria-label={labelParts.filter(Boolean).join('. ')}
      aria-selected={isSelected}
      accessibilityHint={t('line.stationHint')}
      onPress={() => onSelectStation(station)}
      style={isSelected && { backgroundColor: colors.accentTint }}
    >
      <View>
        <StationRails row={row} line={line} />
        <StationDot row={row} line={line} hasConnections={connections.length > 0} />
        <View style={[styles.content, { marginLeft: getLaneX(row.laneCount) }]}>
          <View style={styles.heading}>
            <View
              style={[
                styles.name,
                isTerminus && [styles.plate, { backgroundColor: colors.exitSign }],
              ]}
            >
              <AppText
                weight={isTerminus || isSelected ? 'semibold' : 'medium'}
                color={isTerminus ? 'onSolid' : 'text'}
              >
                {station.name}
              </AppText>
            </View>
            {connections.length > 0 && (
              <LineBadgeRow lineIds={connections.map((other) => other.id)} size="small" />
            )}
          </View>
          {oneWayNote && (
            <AppText variant="caption" color="textOnFill">
              {oneWayNote}
            </AppText>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.ms,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
  },
  name: { maxWidth: '100%' },
  plate: { borderRadius: 6, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});

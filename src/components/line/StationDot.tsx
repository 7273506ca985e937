import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Line } from '@/models/transit';
import type { StripRow } from '@/services/guidance/lineStrip';
import { getLineColor } from '@/services/map/lineColors';
import { getLaneX } from './StripRails';

const SMALL_DIAMETER = 14;
const LARGE_DIAMETER = 20;

interface StationDotProps {
  row: StripRow;
  line: Line;
  hasConnections: boolean;
}

/** As on the trains' own maps: a ring for an interchange, else a dot in the line's color. */
export function StationDot({ row, line, hasConnections }: StationDotProps): ReactElement {
  const { colors, scheme } = useTheme();
  const lineColor = getLineColor(line, scheme);
  const diameter = hasConnections || row.isTerminus || row.oneWay ? LARGE_DIAMETER : SMALL_DIAMETER;
  return (
    <View
      style={[
        styles.dot,
        { width: diameter, height: diameter, left: getLaneX(row.lane), margin: -diameter / 2 },
        hasConnections
          ? { backgroundColor: colors.surface, borderColor: colors.text }
          : { backgroundColor: lineColor, borderColor: lineColor },
      ]}
    >
      {row.oneWay && (
        <Icon
          name={`caret-${row.oneWay.direction}`}
          size={12}
          colorValue={hasConnections ? colors.text : line.textColorHex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: '50%',
    borderWidth: 3,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

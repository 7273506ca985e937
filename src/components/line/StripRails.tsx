/** The tracks of a line strip: straight beside a station, curved at a junction between rows. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import type { Line } from '@/models/transit';
import type { StripRow, StripTrack } from '@/services/guidance/lineStrip';
import { getLineColor } from '@/services/map/lineColors';

const FIRST_LANE_X = 28;
const LANE_WIDTH = 24;
const RAIL_WIDTH = 6;
const JUNCTION_HEIGHT = 36;

export function getLaneX(lane: number): number {
  return FIRST_LANE_X + lane * LANE_WIDTH;
}

interface RailsProps {
  row: StripRow;
  line: Line;
}

/** Fills its parent, whose height depends on the text. */
export function StationRails({ row, line }: RailsProps): ReactElement {
  const colorHex = getLineColor(line, useTheme().scheme);
  return (
    <>
      {Array.from({ length: row.laneCount }, (_, lane) => (
        <View
          key={lane}
          style={[
            styles.rail,
            { left: getLaneX(lane), backgroundColor: colorHex },
            lane === row.lane && row.incomingCount === 0 && styles.firstRail,
            lane === row.lane && row.outgoingCount === 0 && styles.lastRail,
          ]}
        />
      ))}
    </>
  );
}

function formatCurve({ topLane, bottomLane }: StripTrack): string {
  const [topX, bottomX] = [getLaneX(topLane), getLaneX(bottomLane)];
  const middleY = JUNCTION_HEIGHT / 2;
  return `M${topX} 0C${topX} ${middleY} ${bottomX} ${middleY} ${bottomX} ${JUNCTION_HEIGHT}`;
}

/** Draws the forks and merges above a row. Null when every track keeps its lane. */
export function JunctionRails({ row, line }: RailsProps): ReactElement | null {
  const colorHex = getLineColor(line, useTheme().scheme);
  if (row.tracksAbove.every((track) => track.topLane === track.bottomLane)) return null;
  const curves = row.tracksAbove.map(formatCurve);
  return (
    <Svg width="100%" height={JUNCTION_HEIGHT}>
      <Path d={curves.join('')} stroke={colorHex} strokeWidth={RAIL_WIDTH} fill="none" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: 0, bottom: 0, width: RAIL_WIDTH, marginLeft: -RAIL_WIDTH / 2 },
  firstRail: { top: '50%' },
  lastRail: { bottom: '50%' },
});

import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { Line, Station } from '@/models/transit';
import { buildLineStrip } from '@/services/guidance/lineStrip';
import { JunctionRails } from './StripRails';
import { StripStationRow } from './StripStationRow';

/** The rows left visible above the selected station. */
const LEADING_ROW_COUNT = 3;

interface LineStripProps {
  line: Line;
  selectedStationId?: string;
  onSelectStation: (station: Station) => void;
}

export function LineStrip({
  line,
  selectedStationId,
  onSelectStation,
}: LineStripProps): ReactElement {
  const rows = useMemo(() => buildLineStrip(line), [line]);
  const scrollIndex =
    rows.findIndex((row) => row.stationId === selectedStationId) - LEADING_ROW_COUNT;
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.stationId}
      initialScrollIndex={scrollIndex > 0 ? scrollIndex : undefined}
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => (
        <View>
          <JunctionRails row={row} line={line} />
          <StripStationRow
            row={row}
            line={line}
            isSelected={row.stationId === selectedStationId}
            onSelectStation={onSelectStation}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.ms },
});

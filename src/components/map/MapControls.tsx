import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TileStatusBanner } from '@/components/viewport/TileStatusBanner';
import { maxFontScales, spacing } from '@/constants/theme';

import { MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import type { TileSet } from '@/services/tiles/TileServices';
import { MapAttribution } from './MapAttribution';
import { ModeSwitcher } from './ModeSwitcher';
import { OfflineIndicator } from './OfflineIndicator';
import { StatusBarScrim } from './StatusBarScrim';

interface MapControlsProps {
  tileSet: TileSet;
  sheetLift: SharedValue<number>;
  /** Stacked at the right edge, above `children`. */
  buttons: ReactNode;
  /** The bottom panel. */
  children: ReactNode;
}

/** Arranges what floats over the map. Touches between the controls reach the map. */
export function MapControls({
  tileSet,
  sheetLift,
  buttons,
  children,
}: MapControlsProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={maxFontScales.overlay}>
      {top > 0 && <StatusBarScrim />}
      <View style={[styles.top, { top: top + spacing.sm }]}>
        <ModeSwitcher />
        <TileStatusBanner tileSet={tileSet} />
        <OfflineIndicator />
      </View>
      <View style={styles.bottom}>
        <View style={styles.buttonRow}>
          <MapAttribution tileSet={tileSet} sheetLift={sheetLift} />
          <View style={styles.buttons}>{buttons}</View>
        </View>
        {children}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    left: spacing.ms,
    right: spacing.ms,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottom: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.ms,
    pointerEvents: 'box-none',
  },
  buttonRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: spacing.ms,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Fades the map into its land color, so that labels do not compete with the status bar's text. */
export function StatusBarScrim(): ReactElement {
  const { land } = useTheme().mapColors;
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.scrim, { height: top + spacing.xl }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={land} stopOpacity={0.95} />
            <Stop offset={0.5} stopColor={land} stopOpacity={0.8} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { TileSet } from '@/services/tiles/TileServices';

/** The credit grows with the system text size only while it stays on one line. */
const WINDOW_WIDTH_PER_FONT_SCALE = 305;

interface MapAttributionProps {
  tileSet: TileSet;
  /** How far a sheet is raised above its collapsed height. The credit must never be covered. */
  sheetLift: SharedValue<number>;
}

export function MapAttribution({ tileSet, sheetLift }: MapAttributionProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const maxFontScale = Math.max(1, useWindowDimensions().width / WINDOW_WIDTH_PER_FONT_SCALE);
  const liftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -sheetLift.get() }] }));
  return (
    <Animated.View style={[styles.plate, { backgroundColor: colors.glassFill }, liftStyle]}>
      <AppText color="textOnFill" maxFontSizeMultiplier={maxFontScale} style={styles.text}>
        {t(`attribution.${tileSet}`)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    paddingHorizontal: 5,
    borderRadius: 7,
    opacity: 0.92,
    pointerEvents: 'none',
  },
  text: { fontSize: 9.5, lineHeight: 14, letterSpacing: -0.2 },
});

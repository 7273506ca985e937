import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface GlassSurfaceProps extends ViewProps {
  radius: number;
}

/** A floating panel over the map. An ancestor with opacity below 1 disables the iOS effect. */
export function GlassSurface({
  radius,
  style,
  children,
  ...viewProps
}: GlassSurfaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ borderRadius: radius, boxShadow: `0 2px 12px ${colors.shadow}` }, style]}
      {...viewProps}
    >
      <GlassBackground radius={radius} />
      {children}
    </View>
  );
}

function GlassBackground({ radius }: { radius: number }): ReactElement {
  const { colors, scheme } = useTheme();
  const shape = [styles.background, { borderRadius: radius, borderColor: colors.glassBorder }];
  if (Platform.OS !== 'ios') return <View style={[shape, { backgroundColor: colors.glassFill }]} />;
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={scheme} tintColor={colors.glassTint} style={shape} />;
  }
  return (
    <BlurView intensity={70} tint={scheme} style={[shape, { backgroundColor: colors.glassTint }]} />
  );
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { fontFamilies, maxFontScales } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLineName } from '@/i18n/format';
import type { Line } from '@/models/transit';
import { getLine } from '@/services/transit/lines';

const BADGE_HEIGHTS = { map: 16, small: 20, medium: 24, large: 32 } as const;

export type LineBadgeSize = keyof typeof BADGE_HEIGHTS;

interface LineBadgeProps {
  lineId: string;
  size?: LineBadgeSize;
}

/** A circle for metro, two bars for tram, else a rounded square. Lines of two modes share colors. */
function getShapeStyle({ mode, colorHex }: Line, height: number): ViewStyle {
  switch (mode) {
    case 'metro':
      return { backgroundColor: colorHex, borderRadius: height / 2 };
    case 'tram':
      return {
        borderColor: colorHex,
        borderTopWidth: height / 8,
        borderBottomWidth: height / 8,
        paddingHorizontal: 1,
      };
    default:
      return { backgroundColor: colorHex, borderRadius: height / 4, paddingHorizontal: height / 6 };
  }
}

export function LineBadge({ lineId, size = 'medium' }: LineBadgeProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const line = getLine(lineId);
  const height = BADGE_HEIGHTS[size] * Math.min(fontScale, maxFontScales.overlay);
  const fontSize = height * (line.mode === 'tram' || line.mode === 'shuttle' ? 0.48 : 0.57);
  const [baseName, suffix] = line.shortName.split(/(bis)$/);
  const color = line.mode === 'tram' ? colors.text : line.textColorHex;
  return (
    <View
      accessible
      role="img"
      aria-label={formatLineName(i18n, line)}
      style={[styles.badge, { height, minWidth: height }, getShapeStyle(line, height)]}
    >
      <Text allowFontScaling={false} style={[styles.name, { fontSize, color }]}>
        {baseName}
        {suffix !== undefined && <Text style={{ fontSize: fontSize * 0.55 }}>{suffix}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  name: { fontFamily: fontFamilies.bold, letterSpacing: -0.3, includeFontPadding: false },
});

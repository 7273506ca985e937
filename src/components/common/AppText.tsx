import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { fontFamilies, maxFontScales, typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Selects a font file. Never set `fontWeight`: Android would fall back to the system font. */
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.content}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

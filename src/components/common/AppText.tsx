import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { fontFamilies, maxFontScales, typography, type ColorName } from '@/constants/theme';
import { MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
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
  const maxFontScale = useContext(MaxFontScaleContext);
  const isHeading = typography[variant].fontSize > typography.body.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={
        isHeading ? Math.min(maxFontScale, maxFontScales.heading) : maxFontScale
      }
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

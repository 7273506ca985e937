import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamilies, type Theme } from '@/constants/theme';

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Sets every Material color, so that none of Paper's defaults can show. */
export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...MD3LightTheme,
    dark: scheme === 'dark',
    fonts: paperFonts,
    colors: {
      primary: colors.accentFill,
      onPrimary: colors.onSolid,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      secondary: colors.accentFill,
      onSecondary: colors.onSolid,
      secondaryContainer: colors.accentFill,
      onSecondaryContainer: colors.onSolid,
      tertiary: colors.neutralFill,
      onTertiary: colors.onSolid,
      tertiaryContainer: colors.fill,
      onTertiaryContainer: colors.text,
      error: colors.dangerText,
      onError: colors.onSolid,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.dangerText,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.fill,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onSolid,
      inversePrimary: colors.onSolid,
      outline: colors.outline,
      outlineVariant: colors.separator,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      backdrop: colors.shadow,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}

import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { themes } from '@/constants/theme';
import { useSettingsStore } from '@/hooks/useStores';
import { useServices } from './AppContext';
import { createPaperTheme } from './libraryThemes';
import { ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { applyNativeTheme } = useServices();
  const themeSetting = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themeSetting === 'system' ? systemScheme : themeSetting];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    applyNativeTheme(themeSetting);
  }, [applyNativeTheme, themeSetting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

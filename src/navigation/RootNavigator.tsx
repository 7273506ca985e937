import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { createNavigationTheme } from '@/contexts/libraryThemes';
import { useTheme } from '@/contexts/ThemeContext';
import { LineScreen } from '@/screens/LineScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: 'fade', animationDuration: 150 }}
        />
        <Stack.Screen name="Line" component={LineScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

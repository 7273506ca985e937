import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import type { RouteEndpoint } from '@/stores/routeStore';
import type { RootStackParams } from './types';

interface AppNavigation {
  goBack: () => void;
  openMap: () => void;
  openQuiz: () => void;
  openRoutePlanner: () => void;
  openRouteResult: () => void;
  openSearch: () => void;
  openPicker: (endpoint: RouteEndpoint) => void;
  openLine: (lineId: string, stationId?: string) => void;
  openSettings: () => void;
}

/** Hides the nesting of the navigators from the screens. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  return useMemo(() => {
    // Without `pop`, a call from a screen above the tabs would push a second tab navigator.
    const openTab = (params: RootStackParams['Tabs']): void =>
      navigation.navigate('Tabs', params, { pop: true });
    return {
      goBack() {
        // A second tap can land while the screen is closing.
        if (navigation.isFocused()) navigation.goBack();
      },
      openMap: () => openTab({ screen: 'Map' }),
      openQuiz: () => openTab({ screen: 'Quiz' }),
      openRoutePlanner: () =>
        openTab({ screen: 'Route', params: { screen: 'RoutePlanner', pop: true } }),
      openRouteResult: () =>
        openTab({ screen: 'Route', params: { screen: 'RouteResult', pop: true, initial: false } }),
      openSearch: () => navigation.navigate('Search'),
      openPicker: (endpoint) => navigation.navigate('Search', { endpoint }),
      openLine: (lineId, stationId) => navigation.navigate('Line', { lineId, stationId }),
      openSettings: () => navigation.navigate('Settings'),
    };
  }, [navigation]);
}

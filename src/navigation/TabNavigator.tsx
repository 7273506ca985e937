import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useIsLaunchedMidTrip } from '@/hooks/useIsLaunchedMidTrip';
import { FavoritesScreen } from '@/screens/FavoritesScreen';
import { MapScreen } from '@/screens/MapScreen';
import { QuizScreen } from '@/screens/QuizScreen';
import { RouteNavigator } from './RouteNavigator';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

/** The largest size at which four labels fit a 320 pt window. */
const MAX_LABEL_FONT_SCALE = 1.2;

function createTabOptions(
  title: string,
  icon: 'map' | 'git-compare' | 'star' | 'help-circle',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accentText' : 'textSecondary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        weight="medium"
        color={focused ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {title}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMidTrip = useIsLaunchedMidTrip();
  return (
    <Tab.Navigator
      // On Android, react-native-maps reloads when its screen is detached. On iOS, the alternative
      // is `display: none`, which deletes the native views, and the map returns without its children.
      detachInactiveScreens={Platform.OS !== 'android'}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('tabs.map'), 'map')}
      />
      <Tab.Screen
        name="Route"
        component={RouteNavigator}
        options={createTabOptions(t('tabs.route'), 'git-compare')}
        initialParams={isMidTrip ? { screen: 'RouteResult', initial: false } : undefined}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={createTabOptions(t('tabs.favorites'), 'star')}
      />
      <Tab.Screen
        name="Quiz"
        component={QuizScreen}
        options={createTabOptions(t('tabs.quiz'), 'help-circle')}
      />
    </Tab.Navigator>
  );
}

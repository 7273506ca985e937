import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteEndpoint } from '@/stores/routeStore';

export type RouteStackParams = {
  RoutePlanner: undefined;
  RouteResult: undefined;
};

export type TabParams = {
  Map: undefined;
  Route: NavigatorScreenParams<RouteStackParams> | undefined;
  Favorites: undefined;
  Quiz: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With `endpoint`, the screen is the picker for that field of Route Planner. */
  Search: { endpoint: RouteEndpoint } | undefined;
  /** `stationId` is highlighted on the strip. */
  Line: { lineId: string; stationId?: string };
  Settings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

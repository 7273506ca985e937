import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RoutePlannerScreen } from '@/screens/RoutePlannerScreen';
import { RouteResultScreen } from '@/screens/RouteResultScreen';
import type { RouteStackParams } from './types';

const Stack = createNativeStackNavigator<RouteStackParams>();

export function RouteNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
      <Stack.Screen name="RouteResult" component={RouteResultScreen} />
    </Stack.Navigator>
  );
}

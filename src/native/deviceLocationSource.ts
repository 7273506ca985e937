import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Coordinate } from '@/models/geo';
import type { LocationSource } from '@/services/location/LocationSource';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  // The watch starts without a tap, so Android must not raise its location accuracy dialog.
  mayShowUserSettingsDialog: false,
};

function toCoordinate({ coords }: Location.LocationObject): Coordinate {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocationSource: LocationSource = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  // `Balanced` relies on Wi-Fi and cell positioning, which gives no fix offline.
  getPosition: async () =>
    toCoordinate(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toCoordinate(location)),
    );
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  openServicesSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};

import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { deviceLocationSource } from '@/native/deviceLocationSource';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location');

const DEVICE_LOCATION = { coords: { latitude: 48.85, longitude: 2.35 } } as Location.LocationObject;

afterEach(() => jest.clearAllMocks());

test('reading the permission does not prompt', async () => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: false } as never);

  expect(await deviceLocationSource.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a fix is converted to a coordinate', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(DEVICE_LOCATION);

  expect(await deviceLocationSource.getPosition()).toEqual({ lat: 48.85, lon: 2.35 });
});

test('a watch forwards each position as a coordinate', async () => {
  const listener = jest.fn();
  await deviceLocationSource.watchPosition(listener);

  const [, sendLocation] = jest.mocked(Location.watchPositionAsync).mock.lastCall;
  sendLocation(DEVICE_LOCATION);

  expect(listener).toHaveBeenCalledWith({ lat: 48.85, lon: 2.35 });
});

test('stopping a watch removes its subscription', async () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(Location.watchPositionAsync).mockResolvedValue(subscription);

  const stopWatch = await deviceLocationSource.watchPosition(jest.fn());
  stopWatch();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test("the services settings are the location page on Android, and the app's page on iOS", async () => {
  await deviceLocationSource.openServicesSettings();

  const isAndroid = Platform.OS === 'android';
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import type { AppServices } from '@/contexts/AppServices';
import { createBanAddressSearch } from '@/services/geocoding/createBanAddressSearch';
import { createDeviceTileServices } from './createDeviceTileServices';
import { deviceConnectivitySource } from './deviceConnectivitySource';
import { deviceLocationSource } from './deviceLocationSource';
import { openDeviceDatabase } from './openDeviceDatabase';
import { selectStreetMap } from './streetMap/selectStreetMap';

export function createDeviceServices(): AppServices {
  const tiles = createDeviceTileServices();
  return {
    openDatabase: openDeviceDatabase,
    connectivitySource: deviceConnectivitySource,
    addressSearch: createBanAddressSearch(process.env.EXPO_PUBLIC_ADDRESS_SEARCH_URL),
    locationSource: deviceLocationSource,
    tiles,
    StreetMap: selectStreetMap(tiles.storage, deviceConnectivitySource),
    applyNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
  };
}

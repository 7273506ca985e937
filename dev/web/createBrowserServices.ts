import { randomUUID } from 'expo-crypto';
import { TiledStreetMap } from '@/components/viewport/TiledStreetMap';
import { openDeviceDatabase } from '@/native/openDeviceDatabase';
import type { AppServices } from '@/contexts/AppServices';
import { FakeConnectivitySource } from '../../test/fakes/fakeConnectivitySource';
import { FakeLocationSource } from '../../test/fakes/fakeLocationSource';
import { createFakeAddressSearch } from '../fakeAddressSearch';
import { createBrowserTileServices } from './createBrowserTileServices';

/** The preview calls no outside host and never reads the browser's location. */
export function createBrowserServices(): AppServices {
  return {
    openDatabase: openDeviceDatabase,
    connectivitySource: new FakeConnectivitySource(),
    addressSearch: createFakeAddressSearch(),
    locationSource: new FakeLocationSource(),
    tiles: createBrowserTileServices(),
    StreetMap: TiledStreetMap,
    applyNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
  };
}

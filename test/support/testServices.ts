import { randomUUID } from 'node:crypto';
import type { AppServices } from '@/contexts/AppServices';
import type { Place } from '@/models/place';
import { selectStreetMap } from '@/native/streetMap/selectStreetMap';
import { createFakeAddressSearch } from '../../dev/fakeAddressSearch';
import { createSeededRandom } from '../../scripts/common/seededRandom';
import { FakeConnectivitySource } from '../fakes/fakeConnectivitySource';
import { FakeLocationSource } from '../fakes/fakeLocationSource';
import { createFakeTileServices } from '../fakes/fakeTileServices';
import { TestDatabase } from '../fakes/testDatabase';
import { launchStores } from './launchStores';

const THURSDAY_AFTERNOON = '2026-12-10T14:00:00+01:00';

/** Stands for one fresh device. Reusing the value reuses its database. */
export function createTestServices({ isOnline = true, currentTime = THURSDAY_AFTERNOON } = {}) {
  const database = new TestDatabase();
  const tiles = createFakeTileServices();
  const connectivitySource = new FakeConnectivitySource();
  connectivitySource.setOnline(isOnline);
  const services = {
    openDatabase: database.openConnection,
    connectivitySource,
    addressSearch: createFakeAddressSearch(),
    locationSource: new FakeLocationSource(),
    tiles,
    StreetMap: selectStreetMap(tiles.storage, connectivitySource),
    applyNativeTheme: jest.fn(),
    createUuid: randomUUID,
    getCurrentTime: () => new Date(currentTime),
    getRandomNumber: createSeededRandom(1),
  } satisfies AppServices;
  return { ...services, database };
}

export async function createServicesWithFavorites(places: Place[], options = {}) {
  const services = createTestServices(options);
  const stores = await launchStores(services);
  for (const place of places) await stores.favorites.getState().addFavorite(place);
  return services;
}

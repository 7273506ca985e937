import { create } from 'zustand';
import type { AppServices } from '@/contexts/AppServices';
import type { LocationSource } from '@/services/location/LocationSource';
import { FakeConnectivitySource } from '../test/fakes/fakeConnectivitySource';
import { FakeLocationSource } from '../test/fakes/fakeLocationSource';
import { createFakeAddressSearch, FAKE_ADDRESS_SEARCH_MODES } from './fakeAddressSearch';
import {
  CrashingStreetMap,
  createFullStorage,
  createReadOnlyConnection,
  fillTileCache,
} from './simulatedStates';

const POSITIONS = {
  bastille: { lat: 48.8531, lon: 2.3691 },
  marais: { lat: 48.859, lon: 2.3588 },
  cdg: { lat: 49.0041, lon: 2.571 },
  lyon: { lat: 45.764, lon: 4.8357 },
  no_fix: null,
};

/** Thursday 14:00 and Friday 00:45, Paris time. */
const CLOCK_TIMES = { afternoon: '2026-12-10T13:00:00Z', night: '2026-12-10T23:45:00Z' };

/** `real` keeps the entry point's own service. */
export const SIMULATION_CHOICES = {
  connection: ['real', 'offline'],
  addressSearch: ['real', ...FAKE_ADDRESS_SEARCH_MODES],
  location: [
    'real',
    ...(Object.keys(POSITIONS) as (keyof typeof POSITIONS)[]),
    'denied',
    'services_off',
  ],
  clock: ['real', 'afternoon', 'night'],
  database: ['real', 'unavailable', 'write_failure'],
  tileStorage: ['real', 'disk_full', 'filled_cache'],
  streetMap: ['real', 'crash'],
} as const;

export type Simulation = {
  [Name in keyof typeof SIMULATION_CHOICES]: (typeof SIMULATION_CHOICES)[Name][number];
};

export const useSimulation = create<Simulation>(() => ({
  connection: 'real',
  addressSearch: 'real',
  location: 'real',
  clock: 'real',
  database: 'real',
  tileStorage: 'real',
  streetMap: 'real',
}));

function createLocationSource(choice: Exclude<Simulation['location'], 'real'>): LocationSource {
  const source = new FakeLocationSource();
  if (choice === 'denied') source.promptResponse = 'denied';
  else if (choice === 'services_off') source.areServicesEnabled = false;
  else source.setPosition(POSITIONS[choice]);
  return source;
}

/** Returns `realServices` with a fake in place of each service that `simulation` selects. */
export function applySimulation(realServices: AppServices, simulation: Simulation): AppServices {
  const { connection, addressSearch, location, clock, database, tileStorage, streetMap } =
    simulation;
  const services = { ...realServices };
  if (connection === 'offline') {
    const source = new FakeConnectivitySource();
    source.setOnline(false);
    services.connectivitySource = source;
  }
  if (addressSearch !== 'real') {
    const fake = createFakeAddressSearch();
    fake.setMode(addressSearch);
    services.addressSearch = fake;
  }
  if (location !== 'real') services.locationSource = createLocationSource(location);
  if (clock !== 'real') services.getCurrentTime = () => new Date(CLOCK_TIMES[clock]);
  if (database === 'unavailable') {
    services.openDatabase = () => Promise.reject(new Error('simulated database failure'));
  } else if (database === 'write_failure') {
    services.openDatabase = () => realServices.openDatabase().then(createReadOnlyConnection);
  }
  if (tileStorage === 'disk_full') {
    services.tiles = { ...services.tiles, storage: createFullStorage(services.tiles.storage) };
  } else if (tileStorage === 'filled_cache') {
    void fillTileCache(services.tiles.storage);
  }
  if (streetMap === 'crash') services.StreetMap = CrashingStreetMap;
  return services;
}

import { readUserData } from '@/services/database/readUserData';
import { launchStores } from '../support/launchStores';
import { getStationPlace, HOTEL } from '../support/places';
import { createServicesWithFavorites } from '../support/testServices';

const BASTILLE = getStationPlace('Bastille');

/** Each entry: description, store name, and the action on that store's state. */
const WRITES = [
  ['adding a favorite', 'favorites', (state) => state.addFavorite(BASTILLE)],
  [
    'renaming a favorite',
    'favorites',
    (state) => state.renameFavorite(state.favorites[0].id, 'Hotel'),
  ],
  ['removing a favorite', 'favorites', (state) => state.removeFavorite(state.favorites[0].id)],
  [
    'restoring a favorite',
    'favorites',
    (state) => state.restoreFavorite({ ...state.favorites[0], ...BASTILLE, id: 'restored' }),
  ],
  [
    'adding a recent search',
    'recentSearches',
    (state) => state.addRecentSearch({ ...HOTEL, lat: 48.9, query: 'other' }),
  ],
  ['clearing recent searches', 'recentSearches', (state) => state.clearRecentSearches()],
  ['changing a setting', 'settings', (state) => state.updateSettings({ theme: 'dark' })],
  ['clearing the trip', 'route', (state) => state.clearTrip()],
];

describe.each(WRITES)('a failed commit while %s', (_, storeName, runAction) => {
  async function runFailingWrite() {
    const services = await createServicesWithFavorites([HOTEL]);
    const stores = await launchStores(services);
    await stores.recentSearches.getState().addRecentSearch({ ...HOTEL, query: 'rivoli' });
    await stores.route.getState().startTrip(HOTEL, BASTILLE);
    const readState = async () => [
      stores[storeName].getState(),
      await readUserData(services.database),
    ];
    const stateBefore = await readState();

    services.database.failingStep = 'commit';
    await runAction(stores[storeName].getState());

    return { toast: stores.toast.getState().toast, stateBefore, stateAfter: await readState() };
  }

  test('shows an error', async () => {
    const { toast } = await runFailingWrite();

    expect(toast).toEqual({ tone: 'error', message: expect.stringMatching(/^Couldn’t save/) });
  });

  test('keeps the prior state, in memory and in the database', async () => {
    const { stateBefore, stateAfter } = await runFailingWrite();

    expect(stateAfter).toEqual(stateBefore);
  });
});

test('a trip that cannot be stored is still shown, with an error', async () => {
  const services = await createServicesWithFavorites([]);
  const stores = await launchStores(services);
  services.database.failingStep = 'write';

  await stores.route.getState().startTrip(HOTEL, BASTILLE);

  expect(stores.route.getState().trip.destination).toBe(BASTILLE);
  expect(stores.toast.getState().toast.tone).toBe('error');
});

test('a double tap on the star stores one favorite', async () => {
  const stores = await launchStores(await createServicesWithFavorites([]));
  const { addFavorite } = stores.favorites.getState();

  await Promise.all([addFavorite(HOTEL), addFavorite(HOTEL)]);

  expect(stores.favorites.getState().favorites).toHaveLength(1);
});

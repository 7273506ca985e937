import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, restartApp } from '../support/launchApp';
import { getPoiPlace, getStationPlace, HOTEL } from '../support/places';
import { createServicesWithFavorites } from '../support/testServices';

async function openThreeFavorites() {
  const places = [getStationPlace('Bastille'), getPoiPlace('eiffel-tower'), HOTEL];
  const services = await launchApp(await createServicesWithFavorites(places));
  await openTab('Favorites');
  return services;
}

test('after one of three favorites is deleted, two remain after a restart', async () => {
  const services = await openThreeFavorites();

  await pressButton('Delete Bastille');
  await restartApp(services);
  await openTab('Favorites');

  expect(screen.getByText('Eiffel Tower')).toBeOnTheScreen();
  expect(screen.getByText('10 Rue de Rivoli')).toBeOnTheScreen();
  expect(screen.queryByText('Bastille')).toBeNull();
});

test('deleting every favorite shows the empty message', async () => {
  await openThreeFavorites();

  for (const name of ['Bastille', 'Eiffel Tower', '10 Rue de Rivoli']) {
    await pressButton(`Delete ${name}`);
  }

  expect(screen.getByText('No favorites yet. Tap the star on any place.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, restartApp } from '../support/launchApp';
import { launchStores } from '../support/launchStores';
import { HOTEL } from '../support/places';
import { createTestServices } from '../support/testServices';

async function openSettings(services = createTestServices()) {
  await launchApp(services);
  await pressButton('Settings');
  return services;
}

test('the language survives a restart', async () => {
  const services = await openSettings();

  await pressButton('Français');
  await restartApp(services);
  await openTab('Favoris');

  expect(screen.getByText(/^Aucun favori/)).toBeOnTheScreen();
});

test('the dark theme overrides a light system', async () => {
  await openSettings();

  await pressButton('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F2F7' });
});

test('the default display mode is the mode of the next launch', async () => {
  const services = await openSettings();

  await pressButton('Street');
  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Street' }).props.accessibilityState.checked).toBe(
    true,
  );
});

test('recent searches are cleared after a confirmation', async () => {
  const services = createTestServices();
  const stores = await launchStores(services);
  await stores.recentSearches.getState().addRecentSearch({ ...HOTEL, query: 'rivoli' });
  await openSettings(services);

  await pressButton(/Clear recent searches/);
  await pressButton('Clear');

  expect(screen.getByText('No recent searches')).toBeOnTheScreen();
});

test('About gives the date of the timetable', async () => {
  await openSettings();

  expect(screen.getByText(/^[A-Z][a-z]{2} \d{1,2}, 20\d\d$/)).toBeOnTheScreen();
});

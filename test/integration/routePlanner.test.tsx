import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, restartApp } from '../support/launchApp';
import { getStationByName } from '../support/network';
import { HOTEL } from '../support/places';
import { findRoute, pickEndpoint } from '../support/routePlanner';
import { createServicesWithFavorites } from '../support/testServices';

test('swap exchanges From and To', async () => {
  await launchApp();
  await openTab('Route');
  await pickEndpoint('From', 'Abbesses');
  await pickEndpoint('To', 'Bastille');

  await pressButton('Swap From and To');

  expect(screen.getByLabelText('From: Bastille')).toBeOnTheScreen();
  expect(screen.getByLabelText('To: Abbesses')).toBeOnTheScreen();
});

test('Find opens the picker of the missing endpoint', async () => {
  await launchApp();
  await openTab('Route');
  await pickEndpoint('From', 'Abbesses');

  await pressButton('Find');

  expect(screen.getByRole('searchbox', { name: 'Where to?' })).toBeOnTheScreen();
});

test('the nearest station and a favorite give a route in two taps', async () => {
  const services = await launchApp(await createServicesWithFavorites([HOTEL]));
  services.locationSource.setPosition(getStationByName('Tuileries'));
  await openTab('Route');

  await pressButton('Nearest station to me');
  await pressButton('10 Rue de Rivoli');

  expect(
    screen.getByLabelText(/^At Tuileries, take Metro 1 .* get off at Saint-Paul/),
  ).toBeOnTheScreen();
});

test('a destination tapped without an origin is routed once the picker gives one', async () => {
  const services = await launchApp();
  services.locationSource.setPosition(getStationByName('Pyramides'));
  await openTab('Route');

  await pressButton('Orly Airport');
  await pressButton('Nearest station to me');

  expect(await screen.findByLabelText(/^At Pyramides, take Metro 14/)).toBeOnTheScreen();
});

test('a restart mid-trip reopens the route', async () => {
  const services = await launchApp();
  await findRoute('Abbesses', 'Bastille');

  await restartApp(services);
  await openTab('Route');

  expect(screen.getByLabelText(/^At Abbesses, take Metro 12/)).toBeOnTheScreen();
});

test('a restart the next day opens the planner, with the last route one tap away', async () => {
  const services = await launchApp();
  await findRoute('Abbesses', 'Bastille');

  await restartApp({ ...services, getCurrentTime: () => new Date('2026-12-11T13:00:00Z') });
  await openTab('Route');
  await pressButton(/from Abbesses$/);

  expect(screen.getByLabelText(/^At Abbesses, take Metro 12/)).toBeOnTheScreen();
});

test('a cleared route stays cleared after a restart', async () => {
  const services = await launchApp();
  await findRoute('Abbesses', 'Bastille');
  await pressButton('Back');

  await pressButton('Clear');
  await restartApp(services);
  await openTab('Route');

  expect(screen.getByLabelText('From: Choose a start')).toBeOnTheScreen();
});

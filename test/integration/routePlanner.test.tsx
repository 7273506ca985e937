import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  restartApp,
} from '../support/launchApp';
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

test('Find with both fields empty asks for each endpoint in turn', async () => {
  await launchApp();
  await openTab('Route');

  await pressButton('Find');
  await pressButton(/^Eiffel Tower, /);
  await pressButton(/^Louvre Museum, /);

  expect(await screen.findByText('from Eiffel Tower')).toBeOnTheScreen();
});

test('a double tap on Cancel in the picker returns to the planner', async () => {
  await launchApp();
  await openTab('Route');
  await pressButton('Find');
  const cancelButton = screen.getByRole('button', { name: 'Cancel' });

  await act(async () => {
    fireEvent.press(cancelButton);
    fireEvent.press(cancelButton);
  });

  expect(screen.getByRole('button', { name: 'From: Choose a start' })).toBeOnTheScreen();
});

test('a destination tapped while a fix is pending is routed from that fix', async () => {
  const { locationSource } = await launchApp();
  jest
    .spyOn(locationSource, 'getPosition')
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 10_000, getStationByName('Pyramides'))),
    );
  await openTab('Route');
  await pickEndpoint('From', 'Abbesses');

  await pressButton('Nearest station to me');
  await pressButton('Orly Airport');
  await advanceTime(10_000);

  expect(screen.getByLabelText(/^At Pyramides, take Metro 14/)).toBeOnTheScreen();
});

test('tapping the origin among the destinations gives the return trip', async () => {
  await launchApp(await createServicesWithFavorites([HOTEL]));
  await findRoute('10 Rue de Rivoli', 'Louvre Museum');
  await pressButton('Back');

  await pressElement(screen.getByLabelText('10 Rue de Rivoli'));

  expect(screen.getByLabelText(/^Walk from Louvre Museum/)).toBeOnTheScreen();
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

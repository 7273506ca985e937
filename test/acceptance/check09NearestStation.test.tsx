import { screen } from '@testing-library/react-native';

import type { Coordinate } from '@/models/geo';

import { launchApp, openTab, pressButton } from '../support/launchApp';
import { getStationByName } from '../support/network';
import { HOTEL } from '../support/places';

async function requestNearestStation(position: Coordinate) {
  const { locationSource } = await launchApp();
  locationSource.setPosition(position);
  await openTab('Route');
  await pressButton('Nearest station to me');
}

test("at a station's coordinates, that station becomes the origin", async () => {
  await requestNearestStation(getStationByName('Bastille'));

  expect(screen.getByRole('button', { name: /^From: Bastille/ })).toBeOnTheScreen();
});

test('in the street, the origin names the nearest station', async () => {
  await requestNearestStation(HOTEL);

  expect(screen.getByRole('button', { name: /^From: Near Saint-Paul/ })).toBeOnTheScreen();
});

test('beyond 30 km, a warning still offers the nearest station', async () => {
  await requestNearestStation({ lat: 45.764, lon: 4.8357 });
  expect(screen.getByText('You appear to be outside Paris')).toBeOnTheScreen();

  await pressButton('Use this station');

  expect(screen.getByRole('button', { name: /^From: Montargis/ })).toBeOnTheScreen();
});

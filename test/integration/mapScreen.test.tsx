import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../support/launchApp';
import {
  countMarkers,
  getPlaceSheet,
  getSettledCamera,
  getStreetMapProps,
  launchMap,
} from '../support/mapScreen';
import { getPoiPlace, getStationPlace, HOTEL } from '../support/places';
import { findRoute } from '../support/routePlanner';
import { pressMapAt, waitForCamera } from '../support/streetMap';
import { createServicesWithFavorites } from '../support/testServices';

const EIFFEL_TOWER = getPoiPlace('eiffel-tower');
const CHAMP_DE_MARS_LAWN = { lat: 48.853, lon: 2.2985 };

async function openEiffelTower() {
  const services = await launchMap();
  await pressMapAt(EIFFEL_TOWER);
  return services;
}

describe('the Place Sheet', () => {
  test('of a tapped station shows its type and its lines', async () => {
    await launchMap();

    await pressMapAt(getStationPlace('Concorde'));

    expect(getPlaceSheet().getByText('Concorde')).toBeOnTheScreen();
    expect(getPlaceSheet().getByText(/^Station · Paris/)).toBeOnTheScreen();
    expect(getPlaceSheet().getByRole('button', { name: /Metro 12/ })).toBeOnTheScreen();
  });

  test('of a point of interest shows the walk to its nearest station', async () => {
    await openEiffelTower();

    expect(getPlaceSheet().getByText('Monument · Paris 7e')).toBeOnTheScreen();
    expect(getPlaceSheet().getByText('Champ de Mars - Tour Eiffel')).toBeOnTheScreen();
    expect(getPlaceSheet().getByText(/^Nearest station · \d+ m · \d min walk$/)).toBeOnTheScreen();
  });

  test('moves the pin into the area above it', async () => {
    await openEiffelTower();

    expect(countMarkers('pin')).toBe(1);
    expect(getSettledCamera().center.lon).toBeCloseTo(EIFFEL_TOWER.lon, 4);
    expect(getSettledCamera().center.lat).toBeLessThan(EIFFEL_TOWER.lat);
  });

  test('closes on a tap where the map has no marker', async () => {
    await openEiffelTower();

    await pressMapAt(CHAMP_DE_MARS_LAWN);

    expect(screen.queryByTestId('place-sheet')).toBeNull();
  });

  test.each([
    ['Route to here', /^To: Eiffel Tower/],
    ['Route from here', /^From: Eiffel Tower/],
  ])('fills Route Planner from "%s"', async (action, expectedField) => {
    await openEiffelTower();

    await pressButton(action);

    expect(await screen.findByRole('button', { name: expectedField })).toBeOnTheScreen();
  });

  test('removes a favorite only after a confirmation', async () => {
    await openEiffelTower();
    await pressButton('Add to favorites');

    await pressButton('Remove from favorites');
    await pressButton('Cancel');
    await pressButton('Remove from favorites');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  });

  test('leaves the star empty when the write fails', async () => {
    const { database } = await openEiffelTower();
    database.failingStep = 'write';

    await pressButton('Add to favorites');

    expect(await screen.findByText(/^Couldn’t save this change/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  });
});

describe('a shortcut under the search bar', () => {
  test('opens its saved address', async () => {
    await launchMap(await createServicesWithFavorites([HOTEL]));

    await pressButton('10 Rue de Rivoli');

    expect(getPlaceSheet().getByText('Address · 75004 Paris')).toBeOnTheScreen();
  });

  test('names its pin in the current language', async () => {
    await launchMap(await createServicesWithFavorites([EIFFEL_TOWER]));
    await pressButton('Settings');
    await pressButton('Français');
    await pressButton('Fermer');

    await pressButton('Tour Eiffel');
    await waitForCamera();

    const pin = getStreetMapProps().scene.markers.find(({ symbol }) => symbol.type === 'pin');
    expect(pin.label.rows).toEqual(['Tour Eiffel']);
  });

  test('opens a station that has left the data, from its coordinates', async () => {
    const closedStation = { ...getStationPlace('Bastille'), refId: 'closed', label: 'Arsenal' };
    await launchMap(await createServicesWithFavorites([closedStation]));

    await pressButton('Arsenal');

    expect(getPlaceSheet().getByText('Saved place')).toBeOnTheScreen();
    expect(getPlaceSheet().getByText('Bastille')).toBeOnTheScreen();
  });
});

test('selecting the same favorite again centers the map on it again', async () => {
  await launchMap(await createServicesWithFavorites([HOTEL]));
  async function selectHotel() {
    await openTab('Favorites');
    await pressButton(/^10 Rue de Rivoli, /);
    await waitForCamera();
  }
  await selectHotel();
  await pressButton('Show my location');
  await waitForCamera();

  await selectHotel();

  expect(getSettledCamera().center.lon).toBeCloseTo(HOTEL.lon, 4);
});

test('a category chip lists its places, and the list returns when a place is closed', async () => {
  await launchMap();

  await pressButton('Museums');
  await pressButton(/^Louvre Museum, /);
  expect(getPlaceSheet().getByText('Louvre Museum')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByTestId('category-sheet')).toBeOnTheScreen();
});

describe('a route on the map', () => {
  async function showRoute() {
    await launchMap();
    await findRoute('Abbesses', 'Bastille');
    await pressButton('Show on map');
    await waitForCamera();
  }

  test('leads back to Route Result', async () => {
    await showRoute();

    await pressButton('Back to route');

    expect(await screen.findByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await showRoute();
    expect(countMarkers('transfer')).toBe(1);

    await pressButton('Clear route');

    expect(countMarkers('transfer')).toBe(0);
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });
});

test('two quick taps on a zoom button add up', async () => {
  await launchMap();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  await waitForCamera();

  expect(getSettledCamera().zoom).toBeCloseTo(11);
});

test('the offline indicator follows the connection', async () => {
  const { connectivitySource } = await launchMap();
  expect(screen.queryByText('Offline')).toBeNull();

  await act(async () => connectivitySource.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

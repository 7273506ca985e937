import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from '../support/launchApp';
import {
  changeAppState,
  countMarkers,
  getPlaceSheet,
  getSettledCamera,
  launchMap,
} from '../support/mapScreen';
import { HOTEL } from '../support/places';
import { waitForCamera } from '../support/streetMap';
import { createTestServices } from '../support/testServices';

async function launchAtHotel(permission: 'undetermined' | 'granted' | 'denied') {
  const services = createTestServices();
  services.locationSource.permission = permission;
  services.locationSource.setPosition(HOTEL);
  return (await launchMap(services)).locationSource;
}

test('the permission is requested at the first tap, which then shows and centers the dot', async () => {
  const locationSource = await launchAtHotel('undetermined');
  expect(locationSource).toMatchObject({ permissionRequestCount: 0, watchCount: 0 });

  await pressButton('Show my location');
  await waitForCamera();

  expect(locationSource).toMatchObject({ permissionRequestCount: 1, watchCount: 1 });
  expect(countMarkers('location')).toBe(1);
  expect(getSettledCamera().center.lon).toBeCloseTo(HOTEL.lon, 4);
});

test.each([
  ['another tab', () => openTab('Favorites'), () => openTab('Map')],
  ['the diagram', () => pressButton('Metro Diagram'), () => pressButton('Street')],
  ['the background', () => changeAppState('background'), () => changeAppState('active')],
])('the watch stops for %s and resumes after it', async (_, hideMap, showMap) => {
  const locationSource = await launchAtHotel('granted');

  await hideMap();
  expect(locationSource.watchCount).toBe(0);
  expect(countMarkers('location')).toBe(0);

  await showMap();
  expect(locationSource.watchCount).toBe(1);
});

test('a permission granted in the system settings completes the request on return', async () => {
  const locationSource = await launchAtHotel('denied');
  await pressButton('Show my location');
  await pressButton('Open Settings');

  await changeAppState('background');
  locationSource.permission = 'granted';
  await changeAppState('active');
  await waitForCamera();

  expect(screen.queryByText('Location access is off')).toBeNull();
  expect(getSettledCamera().center.lon).toBeCloseTo(HOTEL.lon, 4);
});

test('services switched off are explained, with a button to their settings', async () => {
  const locationSource = await launchAtHotel('undetermined');
  locationSource.areServicesEnabled = false;

  await pressButton('Show my location');
  await pressButton('Open Settings');

  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  expect(locationSource.openedSettings).toEqual(['services']);
});

async function requestLocationUntilTimeout() {
  const locationSource = await launchAtHotel('undetermined');
  locationSource.setPosition(null);
  await pressButton('Show my location');
  await advanceTime(15_000);
  return locationSource;
}

test('15 s without a fix shows "Location unavailable"', async () => {
  await requestLocationUntilTimeout();
  expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
});

test('a retry after a timeout can succeed', async () => {
  const locationSource = await requestLocationUntilTimeout();

  locationSource.setPosition(HOTEL);
  await pressButton('Try again');
  expect(countMarkers('location')).toBe(1);
});

test('a request left behind on the map raises no dialog on another tab', async () => {
  const locationSource = await launchAtHotel('undetermined');
  locationSource.setPosition(null);
  await pressButton('Show my location');

  await openTab('Favorites');
  await advanceTime(15_000);

  expect(screen.queryByText('Location unavailable', { includeHiddenElements: true })).toBeNull();
});

test('on the diagram, locate opens the nearest station', async () => {
  await launchAtHotel('granted');
  await pressButton('Metro Diagram');

  await pressButton('Show my location');

  expect(getPlaceSheet().getByText('Saint-Paul')).toBeOnTheScreen();
});

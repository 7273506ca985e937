import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from '../support/launchApp';
import { pickEndpoint } from '../support/routePlanner';

async function denyLocation() {
  const { locationSource } = await launchApp();
  locationSource.promptResponse = 'denied';
  await openTab('Route');
  await pressButton('Nearest station to me');
  return locationSource;
}

test('a denial shows an explanation and a button that opens the system settings', async () => {
  const locationSource = await denyLocation();
  expect(
    screen.getByText(/uses your location only to .* find the nearest station/),
  ).toBeOnTheScreen();

  await pressButton('Open Settings');

  expect(locationSource.openedSettings).toEqual(['app']);
});

test('From can still be chosen manually after a denial', async () => {
  await denyLocation();

  await pressButton('Not now');
  await pickEndpoint('From', 'Bastille');

  expect(await screen.findByRole('button', { name: /^From: Bastille/ })).toBeOnTheScreen();
});

test('a failure to open the system settings is reported', async () => {
  const locationSource = await denyLocation();
  jest.spyOn(locationSource, 'openAppSettings').mockRejectedValue(new Error('no activity found'));

  await pressButton('Open Settings');

  expect(screen.getByText(/^Couldn’t open Settings/)).toBeOnTheScreen();
});

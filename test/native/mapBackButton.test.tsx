import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pressButton } from '../support/launchApp';
import { launchMap } from '../support/mapScreen';
import { getStationPlace } from '../support/places';
import { pressMapAt } from '../support/streetMap';

/** Android's back button, or VoiceOver's escape gesture. */
async function performSystemBack() {
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else screen.getByTestId(/-sheet$/).props.onAccessibilityEscape();
  });
}

test("the system's back action closes the Place Sheet, then the category under it", async () => {
  await launchMap();
  await pressButton('Museums');
  await pressButton(/^Louvre Museum, /);

  await performSystemBack();
  expect(screen.getByTestId('category-sheet')).toBeOnTheScreen();

  await performSystemBack();
  expect(screen.queryByTestId(/-sheet$/)).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button clears a highlighted line', async () => {
    await launchMap();
    await pressMapAt(getStationPlace('Concorde'));
    await pressButton('Metro 12');
    await pressButton('Show on map');

    await performSystemBack();

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });
}

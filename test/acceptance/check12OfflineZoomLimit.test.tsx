import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../support/launchApp';
import { getSettledCamera, launchMap } from '../support/mapScreen';
import { waitForCamera, zoomMapTo } from '../support/streetMap';
import { createTestServices } from '../support/testServices';

const TOAST_MESSAGE = 'Higher detail needs a connection';

function expectCappedZoom() {
  expect(getSettledCamera().zoom).toBeCloseTo(14);
  expect(screen.getByText(TOAST_MESSAGE)).toBeOnTheScreen();
}

test('offline, a pinch past zoom 14 is capped and shows the toast', async () => {
  await launchMap(createTestServices({ isOnline: false }));

  await zoomMapTo(16);

  expectCappedZoom();
});

test('offline, the zoom button reaches 14 silently and shows the toast beyond it', async () => {
  await launchMap(createTestServices({ isOnline: false }));
  await pressButton('Zoom in');
  await waitForCamera();
  expect(screen.queryByText(TOAST_MESSAGE)).toBeNull();

  await pressButton('Zoom in');
  await waitForCamera();

  expectCappedZoom();
});

test('a connection lost at zoom 16 returns the map to 14 with the toast', async () => {
  const { connectivitySource } = await launchMap();
  await zoomMapTo(16);
  expect(getSettledCamera().zoom).toBeCloseTo(16);

  await act(async () => connectivitySource.setOnline(false));
  await waitForCamera();

  expectCappedZoom();
});

test('online, the highest zoom shows no toast', async () => {
  await launchMap();

  await zoomMapTo(19);

  expect(getSettledCamera().zoom).toBeCloseTo(18);
  expect(screen.queryByText(TOAST_MESSAGE)).toBeNull();
});

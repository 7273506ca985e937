import { test } from './screenshotTest';

test('no favorites', async ({ app, captureScreen }) => {
  await app.launchWith();
  await app.openTab('favorites');
  await captureScreen('favorites-empty');
});

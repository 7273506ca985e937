import { openPlace, waitForStillMap } from '../e2e/mapActions';
import { test } from './screenshotTest';

test('database unavailable', async ({ app, captureScreen }) => {
  await app.launchWith({ database: 'unavailable' });
  await app.pressButton('map:settings');
  await captureScreen('settings-no-database');
  await app.pressButton('actions.close');
  for (const tab of ['favorites', 'quiz'] as const) {
    await app.openTab(tab);
    await captureScreen(`${tab}-no-database`);
  }
});

test('full disk', async ({ app, page, captureScreen }) => {
  await app.launchWith({ tileStorage: 'disk_full', database: 'write_failure' });
  await page.getByRole('alert').waitFor();
  await waitForStillMap(page);
  await captureScreen('map-disk-full');
  await openPlace(app, 'Bastille');
  await app.pressButton('map:place.addFavorite');
  await captureScreen('map-write-failed');
});

test('rendering failure', async ({ app, page, captureScreen }) => {
  await app.loadPage({ streetMap: 'crash' });
  await page.getByText(app.getText('crash.title')).waitFor();
  // Expo's development overlay reports the same error on top of the app.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await captureScreen('crash');
});

import { test } from './screenshotTest';

const ARCHIVE_URL = /\.tiles\b/;

test('extraction in progress', async ({ app, page, captureScreen }) => {
  await page.route(ARCHIVE_URL, () => {});
  await app.launchWith();
  await page.getByRole('progressbar', { name: app.getText('tiles:extracting.street') }).waitFor();
  await captureScreen('map-extracting');
});

test('extraction failure', async ({ app, page, captureScreen }) => {
  await page.route(ARCHIVE_URL, (route) => route.abort());
  await app.launchWith();
  await page.getByText(app.getText('tiles:failure.failed')).waitFor();
  await captureScreen('map-extraction-failed');

  await app.pressButton('map:settings');
  await page.getByText(app.getText('tiles:settings.footer')).scrollIntoViewIfNeeded();
  await captureScreen('settings-map-incomplete');
});

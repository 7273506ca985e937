import { saveFavorite } from '../e2e/journeys';
import { test } from './screenshotTest';

test('settings', async ({ app, page, captureScreen }) => {
  await app.launchWith({ tileStorage: 'filled_cache' });
  await saveFavorite(app, '10 Rue de Rivoli');
  await app.pressButton('map:settings');
  await captureScreen('settings');
  await app.pressButton('tiles:settings.clear');
  await captureScreen('settings-clear-cache');
  await app.pressButton('actions.cancel');
  await page.getByText(app.getText('settings:recentSearches.clear')).click();
  await captureScreen('settings-clear-recent-searches');
  await app.pressButton('actions.clear');
  await page.getByText(app.getText('settings:credits.map')).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');
});

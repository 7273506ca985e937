import { saveFavorite, swipeFavorite } from '../e2e/journeys';
import { test } from './screenshotTest';

const HOTEL = '10 Rue de Rivoli';

test('no favorites', async ({ app, captureScreen }) => {
  await app.launchWith();
  await app.openTab('favorites');
  await captureScreen('favorites-empty');
});

test('database unavailable', async ({ app, captureScreen }) => {
  await app.launchWith({ database: 'unavailable' });
  await app.openTab('favorites');
  await captureScreen('favorites-unavailable');
});

test('list, swipe, rename and delete', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  for (const name of ['Bastille', 'Cité Universitaire', 'Panthéon', HOTEL]) {
    await saveFavorite(app, name);
  }
  await app.openTab('favorites');
  await swipeFavorite(app, 'Bastille');
  await captureScreen('favorites-swipe');

  await app.pressButton('favorites:edit');
  await app.pressButton('favorites:renameNamed', { name: HOTEL });
  await captureScreen('favorites-rename');
  await page.getByRole('textbox').fill('');
  await captureScreen('favorites-rename-error');
  await app.pressButton('actions.cancel');
  await app.pressButton('favorites:deleteNamed', { name: 'Bastille' });
  await captureScreen('favorites-edit-undo');
});

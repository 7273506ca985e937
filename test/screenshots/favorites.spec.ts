import { saveFavorite, swipeFavorite } from '../e2e/journeys';
import { test } from './screenshotTest';

const HOTEL = '10 Rue de Rivoli';

test('list, swipe, rename and delete', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await app.openTab('favorites');
  await captureScreen('favorites-empty');
  await app.openTab('map');
  for (const name of ['Bastille', 'Cité Universitaire', 'Panthéon', HOTEL]) {
    await saveFavorite(app, name);
  }
  await app.openTab('route');
  await captureScreen('route-planner-favorites');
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

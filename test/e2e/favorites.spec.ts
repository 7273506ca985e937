import { expect } from '@playwright/test';
import { saveFavorite, swipeFavorite } from './journeys';
import { test } from './previewApp';

test('a swipe reveals the button that deletes a favorite', async ({ app, page }) => {
  await app.launchWith();
  await saveFavorite(app, 'Bastille');
  await app.openTab('favorites');

  await swipeFavorite(app, 'Bastille');
  await app.pressButton('favorites:deleteNamed', { name: 'Bastille' });

  await expect(page.getByText('No favorites yet. Tap the star on any place.')).toBeVisible();
});

import { expect } from '@playwright/test';
import { findRoute, pickEndpoint, saveFavorite } from './journeys';
import { test } from './previewApp';

const HOTEL = '10 Rue de Rivoli';

test('a route between two stations is found offline', async ({ app, page }) => {
  await app.launchWith({ connection: 'offline' });

  await findRoute(app, 'Abbesses', 'Bastille');

  await expect(page.getByRole('radio', { checked: true })).toContainText(/2[3-7] min.*1 transfer/);
  await expect(page.getByText('towards Château de Vincennes')).toBeVisible();
});

test('a hotel saved on wi-fi is routed to the Louvre and back offline', async ({ app, page }) => {
  await app.launchWith();
  await saveFavorite(app, HOTEL);

  await app.launchWith({ connection: 'offline' });
  await findRoute(app, HOTEL, 'Louvre Museum');
  await expect(page.getByLabel(/^Walk from .* to Louvre Museum/)).toBeVisible();

  await app.pressButton('actions.back');
  await app.pressButton('route:planner.swap');
  await app.pressButton('route:planner.find');
  await expect(page.getByLabel(`Walk from Saint-Paul to ${HOTEL}`)).toBeVisible();
});

test('a saved hotel is one tap away once the airport is the origin', async ({ app, page }) => {
  await app.launchWith();
  await saveFavorite(app, HOTEL);
  await app.openTab('route');
  await pickEndpoint(app, 'origin', 'Charles de Gaulle Airport');

  await page.getByRole('button', { name: HOTEL, exact: true }).click();

  await expect(page.getByText('You need the airport ticket')).toBeVisible();
});

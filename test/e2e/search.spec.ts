import { expect } from '@playwright/test';
import { test } from './previewApp';

test('a misspelled station typed key by key opens its Place Sheet', async ({ app, page }) => {
  await app.launchWith({ addressSearch: 'normal' });
  await app.pressButton('map:search');
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('monparnasse');
  await page.getByRole('button', { name: /^Montparnasse - Bienvenüe, / }).click();

  await expect(page.getByTestId('place-sheet')).toContainText('Montparnasse - Bienvenüe');
});

test('a street is found offline when the address service fails', async ({ app, page }) => {
  await app.launchWith({ addressSearch: 'refuse' });
  await app.pressButton('map:search');
  await page.getByRole('searchbox').fill('172 bd st germain');
  await expect(page.getByText(app.getText('search:addresses.unavailable'))).toBeVisible();

  await page.getByRole('button', { name: /^172 Boulevard Saint-Germain/ }).click();

  await expect(page.getByTestId('place-sheet')).toContainText('Saint-Germain-des-Prés');
});

test('results that grow and shrink between keystrokes raise no page error', async ({
  app,
  page,
}) => {
  await app.launchWith({ connection: 'offline' });
  await app.pressButton('map:search');

  for (const keyDelayMs of [20, 50, 80, 120]) {
    await page.getByRole('searchbox').clear();
    await page.getByRole('searchbox').pressSequentially('louvre', { delay: keyDelayMs });
  }

  await expect(page.getByRole('button', { name: /^Louvre Museum/ })).toBeVisible();
});

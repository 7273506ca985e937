import { expect } from '@playwright/test';

import { openPlace, pressMapButton, waitForStillMap } from './mapActions';
import { test } from './previewApp';

test('every rendered label fits the frame that the scene reserved for it', async ({
  app,
  page,
}) => {
  await app.launchWith();
  await openPlace(app, 'Châtelet');

  const overflows = await page
    .locator('[data-testid^="marker-"] text')
    .evaluateAll((rows: SVGTextElement[]) =>
      rows.map((row) => row.getComputedTextLength() - row.ownerSVGElement.width.baseVal.value),
    );

  expect(overflows.length).toBeGreaterThan(50);
  expect(Math.max(...overflows)).toBeLessThanOrEqual(0);
});

test("a tap on a station's name opens its sheet", async ({ app, page }) => {
  await app.launchWith();
  const name = page.getByTestId('marker-interchange').getByText('Concorde').first();
  await name.waitFor();
  await waitForStillMap(page);
  const { x, y, width, height } = await name.boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByRole('heading', { name: 'Concorde' })).toBeVisible();
});

test('the attribution stays above the expanded sheet', async ({ app, page }) => {
  await app.launchWith();
  await openPlace(app, 'Bastille');
  await pressMapButton(app, 'map:sheet.expand');

  const sheet = await page.getByTestId('place-sheet').boundingBox();
  const attribution = await page.getByText('© OpenStreetMap contributors').boundingBox();

  expect(sheet.y).toBeLessThan(150);
  expect(attribution.y + attribution.height).toBeLessThan(sheet.y);
});

test('dragging the sheet down closes it and removes the pin', async ({ app, page }) => {
  await app.launchWith();
  await openPlace(app, 'Bastille');
  const sheet = await page.getByTestId('place-sheet').boundingBox();

  await page.mouse.move(100, sheet.y + 40);
  await page.mouse.down();
  await page.mouse.move(100, sheet.y + 300, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('place-sheet')).toHaveCount(0);
  await expect(page.getByTestId('marker-pin')).toHaveCount(0);
});

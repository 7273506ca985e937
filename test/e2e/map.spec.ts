import { expect, type Page } from '@playwright/test';

import { findRoute } from './journeys';
import { openPlace, pressMapButton, waitForStillMap } from './mapActions';
import { test } from './previewApp';

async function tapStationName(page: Page, stationName: string) {
  const label = page.getByTestId('marker-interchange').getByText(stationName).first();
  await label.waitFor();
  await waitForStillMap(page);
  const { x, y, width, height } = await label.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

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

  await tapStationName(page, 'Concorde');

  await expect(page.getByRole('heading', { name: 'Concorde' })).toBeVisible();
});

test('the map takes taps while a sheet is open', async ({ app, page }) => {
  await app.launchWith();
  await openPlace(app, 'Tuileries', /^Tuileries, /);

  await tapStationName(page, 'Concorde');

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

test('a route that ends in the south-east keeps its pin clear of the buttons', async ({
  app,
  page,
}) => {
  await app.launchWith();
  await findRoute(app, 'Abbesses', 'Nation');
  await pressMapButton(app, 'actions.showOnMap');

  const pin = await page.getByTestId('marker-pin').locator('svg').first().boundingBox();
  const button = await page.getByRole('button', { name: 'Zoom out' }).boundingBox();

  expect(pin.x + pin.width).toBeLessThanOrEqual(button.x);
});

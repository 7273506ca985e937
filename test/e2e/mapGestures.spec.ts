import { expect, type Page } from '@playwright/test';
import { test } from './previewApp';

const FOCUS = { x: 150, y: 300 };
const TILE_SIZE = 256;

/** Returns a function that measures the topmost tile under FOCUS, wherever it moves later. */
async function trackTileAtFocus(page: Page) {
  const tile = await page.waitForFunction(
    ({ x, y, size }) =>
      [...document.querySelectorAll('[data-testid="street-viewport"] img')].find((image) => {
        const { left, top, right, bottom, width } = image.getBoundingClientRect();
        return width === size && left <= x && x < right && top <= y && y < bottom;
      }),
    { ...FOCUS, size: TILE_SIZE },
  );
  return async function measureTile() {
    const { x, y, width } = (await tile.asElement()!.boundingBox())!;
    return {
      x,
      width,
      focusFractionX: (FOCUS.x - x) / width,
      focusFractionY: (FOCUS.y - y) / width,
    };
  };
}

async function expectZoomAboutFocus(page: Page, performZoom: () => Promise<void>) {
  const measureTile = await trackTileAtFocus(page);
  const { focusFractionX, focusFractionY } = await measureTile();
  await performZoom();
  await expect.poll(async () => (await measureTile()).width).toBeGreaterThan(1.5 * TILE_SIZE);
  expect(await measureTile()).toMatchObject({
    focusFractionX: expect.closeTo(focusFractionX, 1),
    focusFractionY: expect.closeTo(focusFractionY, 1),
  });
}

test.beforeEach(({ app }) => app.launchWith());

test('a mouse drag moves the map', async ({ page }) => {
  const measureTile = await trackTileAtFocus(page);
  const { x: initialX } = await measureTile();
  await page.mouse.move(FOCUS.x, FOCUS.y);
  await page.mouse.down();
  await page.mouse.move(FOCUS.x + 120, FOCUS.y, { steps: 24 });
  await expect.poll(async () => (await measureTile()).x - initialX).toBeGreaterThan(90);
});

test('a double click zooms in about the pointer', async ({ page }) => {
  await expectZoomAboutFocus(page, () => page.mouse.dblclick(FOCUS.x, FOCUS.y));
});

test('a pinch zooms in about the point between the fingers', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const sendTouchPair = (type: 'touchStart' | 'touchMove', radius: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-radius, radius].map((offset, id) => ({ x: FOCUS.x, y: FOCUS.y + offset, id })),
    });
  await expectZoomAboutFocus(page, async () => {
    await sendTouchPair('touchStart', 60);
    for (let radius = 64; radius <= 140; radius += 4) await sendTouchPair('touchMove', radius);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  });
});

test('the mouse wheel zooms in by one level', async ({ page }) => {
  const measureTile = await trackTileAtFocus(page);
  await page.mouse.move(FOCUS.x, FOCUS.y);
  await page.mouse.wheel(0, -120);
  await expect.poll(async () => (await measureTile()).width).toBe(2 * TILE_SIZE);
});

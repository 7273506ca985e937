import { expect, type Page } from '@playwright/test';

import type { PreviewApp } from './previewApp';

const IDLE_FRAME_COUNT = 20;

/** Resolves once the page has gone IDLE_FRAME_COUNT idle periods without a DOM change. */
export async function waitForStillMap(page: Page) {
  await page.evaluate(async (requiredCount) => {
    let idleCount = 0;
    const observer = new MutationObserver(() => (idleCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (idleCount++ < requiredCount) {
      await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Searches for `query` and opens the Place Sheet of the first result that matches `name`. */
export async function openPlace(app: PreviewApp, query: string, name: string | RegExp = query) {
  await app.pressButton('map:search');
  await app.page.getByRole('searchbox').fill(query);
  await app.page.getByRole('button', { name }).first().click();
  await expect(app.page.getByTestId('place-sheet')).toBeVisible();
  await waitForStillMap(app.page);
}

export async function pressMapButton(app: PreviewApp, key: string) {
  await app.pressButton(key);
  await waitForStillMap(app.page);
}

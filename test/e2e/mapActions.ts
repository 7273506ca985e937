import { expect, type Page } from '@playwright/test';

import type { PreviewApp } from './previewApp';

const STILL_FRAME_COUNT = 20;
/** On a busy machine Chromium may grant no idle period at all. */
const IDLE_TIMEOUT_MS = 100;
const SETTLE_TIMEOUT_MS = 60_000;

/** Resolves once the page has gone STILL_FRAME_COUNT idle frames without a DOM change. */
export async function waitForStillMap(page: Page) {
  await page.evaluate(
    async ([requiredFrameCount, idleTimeoutMs, settleTimeoutMs]) => {
      const deadline = performance.now() + settleTimeoutMs;
      let frameCount = 0;
      const observer = new MutationObserver(() => (frameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (frameCount++ < requiredFrameCount) {
        if (performance.now() > deadline) {
          throw new Error(`the DOM was still changing after ${settleTimeoutMs} ms`);
        }
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: idleTimeoutMs }));
      }
      observer.disconnect();
    },
    [STILL_FRAME_COUNT, IDLE_TIMEOUT_MS, SETTLE_TIMEOUT_MS],
  );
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

import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../scripts/common/paths';
import { test as previewTest } from '../e2e/previewApp';
import { scaleText } from './scaleText';

const ANIMATION_DURATION_MS = 800;
const fontScale = Number(process.env.FONT_SCALE ?? 1);

/** `captureScreen(name)` writes screenshots/<project>/<name>.png, with a phone's safe areas. */
export const test = previewTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  captureScreen: async ({ app, page, viewport }, provideFixture, { project }) => {
    app.fontScale = fontScale;
    const insets = viewport.height > 700 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const directoryName = fontScale === 1 ? project.name : `${project.name}-x${fontScale}`;

    await provideFixture(async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (fontScale !== 1) {
        await page.evaluate(scaleText, fontScale);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', directoryName, `${name}.png`),
      });
    });
  },
});

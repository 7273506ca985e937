import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

/** One project per size, theme and language, named as "390-dark-fr". */
export default defineConfig(baseConfig, {
  testDir: '.',
  use: { deviceScaleFactor: 2 },
  projects: VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      ['en', 'fr'].map((locale) => ({
        name: `${viewport.width}-${colorScheme}-${locale}`,
        use: { viewport, colorScheme, locale },
      })),
    ),
  ),
});

import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/common/findChromium';
import { PROJECT_DIRECTORY } from './scripts/common/paths';

const PREVIEW_URL = 'http://localhost:8082';

export default defineConfig({
  testDir: 'test/e2e',
  // The first page load waits for Metro to bundle the app.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en',
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev:web',
    cwd: PROJECT_DIRECTORY,
    env: { EXPO_OFFLINE: '1' },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
  },
});

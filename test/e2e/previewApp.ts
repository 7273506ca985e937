import { test as baseTest, expect, type Page } from '@playwright/test';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/models/language';
import type { Simulation } from '../../dev/simulation';

/** Drives the browser preview by the labels that a user reads, in the browser's language. */
export class PreviewApp {
  readonly i18n;
  /** Applies from the next page load. */
  fontScale = 1;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.i18n = createI18n(language);
  }

  /** `key` names its namespace unless it is in `common`: "favorites:empty". */
  getText(key: string, values = {}): string {
    return this.i18n.t(key as never, values);
  }

  async loadPage(simulation: Partial<Simulation>) {
    const parameters = new URLSearchParams({
      menu: 'hidden',
      clock: 'afternoon',
      fontScale: String(this.fontScale),
      ...simulation,
    });
    await this.page.goto(`/?${parameters}`);
  }

  /** A second call is a restart: the database is kept. */
  async launchWith(simulation: Partial<Simulation> = {}) {
    await this.loadPage(simulation);
    await this.page.getByRole('tablist').waitFor();
  }

  async openTab(tab: 'map' | 'route' | 'favorites' | 'quiz') {
    await this.page.getByRole('tab', { name: this.getText(`tabs.${tab}`) }).click();
  }

  async pressButton(key: string, values = {}) {
    await this.page.getByRole('button', { name: this.getText(key, values), exact: true }).click();
  }
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Without Metro's sockets, a file saved during a run does not reload the page.
    await page.routeWebSocket(/.*/, () => {});
    await provideFixture(new PreviewApp(page, locale as Language));
    expect(pageErrors).toEqual([]);
  },
});

import { saveFavorite } from '../e2e/journeys';
import { test } from './screenshotTest';

test('results', async ({ app, page, captureScreen }) => {
  await app.launchWith({ addressSearch: 'normal' });
  await app.pressButton('map:search');
  await captureScreen('search-suggestions');

  const queryByName = {
    results: 'louvre',
    'many-lines': 'saint laz',
    'long-name': 'saint ouen l aumone',
    'no-results': 'qzxwv',
  };
  for (const [name, query] of Object.entries(queryByName)) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await captureScreen(`search-${name}`);
  }

  await page.getByRole('switch', { name: app.getText('cityCenterOnly') }).click();
  await page.getByRole('searchbox').fill('la defense');
  await captureScreen('search-city-center');

  await app.pressButton('search:field.clear');
  await app.pressButton('search:filters.address');
  await captureScreen('search-address-prompt');
});

test('slow address service', async ({ app, page, captureScreen }) => {
  await app.launchWith({ addressSearch: 'slow' });
  await app.pressButton('map:search');
  await page.getByRole('searchbox').fill('999 rue de rivoli');
  await page.getByText(app.getText('search:addresses.loading')).waitFor();
  await captureScreen('search-address-loading');
  await page.getByText(app.getText('search:sections.streets')).waitFor();
  await captureScreen('search-address-unavailable');
});

test('offline picker', async ({ app, page, captureScreen }) => {
  await app.launchWith({ addressSearch: 'offline', connection: 'offline', location: 'no_fix' });
  await saveFavorite(app, '29 Rue Cler');
  await app.openTab('route');
  await page
    .getByRole('button', { name: new RegExp(`^${app.getText('route:planner.origin')}: `) })
    .click();
  await app.pressButton('nearestStationToMe');
  await captureScreen('search-picker');
  await page.getByRole('searchbox').fill('12 bd st germain');
  await page.getByText(app.getText('search:sections.streets')).waitFor();
  await captureScreen('search-offline');
});

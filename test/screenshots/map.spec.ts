import { findRoute } from '../e2e/journeys';
import { openPlace, pressMapButton, waitForStillMap } from '../e2e/mapActions';
import { test } from './screenshotTest';

const CAPTURED_ZOOMS = [14, 13, 12, 9];
const SITE_STATIONS = { center: 'Châtelet', versailles: 'Versailles Château', cdg: 'Terminal 2' };

for (const [site, stationName] of Object.entries(SITE_STATIONS)) {
  test(`both street modes at each zoom: ${site}`, async ({ app, captureScreen }) => {
    await app.launchWith();
    await openPlace(app, stationName);
    await pressMapButton(app, 'actions.close');
    for (let zoom = 14; zoom >= 9; zoom--) {
      for (const mode of CAPTURED_ZOOMS.includes(zoom) ? ['street', 'street_metro'] : []) {
        await pressMapButton(app, `settings:displayMode.${mode}`);
        await captureScreen(`map-${site}-${mode}-z${zoom}`);
      }
      await pressMapButton(app, 'tiles:zoomOut');
    }
  });
}

test('home, sheets and a favorite', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await page.getByTestId('marker-interchange').first().waitFor();
  await waitForStillMap(page);
  await captureScreen('map-home');
  await pressMapButton(app, 'map:categories.museum');
  await captureScreen('map-category');
  await pressMapButton(app, 'actions.close');
  await openPlace(app, 'eiffel tower', /^(Eiffel Tower|Tour Eiffel)/);
  await pressMapButton(app, 'map:place.addFavorite');
  await captureScreen('map-poi');
  await pressMapButton(app, 'map:place.removeFavorite');
  await captureScreen('map-remove-favorite');
  await pressMapButton(app, 'actions.cancel');
  await pressMapButton(app, 'actions.close');
  await captureScreen('map-shortcuts');
  await openPlace(app, 'Pont du Garigliano');
  await captureScreen('map-station');
  await pressMapButton(app, 'map:sheet.expand');
  await captureScreen('map-station-expanded');
});

test('the location dot and the offline zoom limit', async ({ app, captureScreen }) => {
  await app.launchWith({ connection: 'offline', location: 'marais' });
  await pressMapButton(app, 'location:locate');
  await captureScreen('map-location');
  await pressMapButton(app, 'tiles:zoomIn');
  await captureScreen('map-zoom-limit');
});

for (const location of ['denied', 'services_off', 'lyon', 'no_fix'] as const) {
  test(`location problem: ${location}`, async ({ app, page, captureScreen }) => {
    await app.launchWith({ location });
    await app.pressButton('location:locate');
    await page.getByText(app.getText('location:notNow')).waitFor({ timeout: 20_000 });
    await waitForStillMap(page);
    await captureScreen(`map-location-${location}`);
  });
}

test('a route and a line', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await findRoute(app, 'Centre Pompidou', 'Moulin Rouge');
  await pressMapButton(app, 'actions.showOnMap');
  await captureScreen('map-route');
  await app.pressButton('map:overlay.route.clear');
  await openPlace(app, 'Brochant');
  await page.getByRole('button', { name: /M[eé]tro 13/ }).click();
  await pressMapButton(app, 'actions.showOnMap');
  await captureScreen('map-line');
});

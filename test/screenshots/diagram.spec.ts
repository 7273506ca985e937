import { findRoute } from '../e2e/journeys';
import { openPlace, pressMapButton } from '../e2e/mapActions';
import { test } from './screenshotTest';

const ROUTES = {
  short: ['Tuileries', 'Rue du Bac'],
  city: ['Bastille', 'Abbesses'],
  region: ['Aéroport CDG 2', 'Versailles Château'],
};

test.beforeEach(async ({ app }) => {
  await app.launchWith({ connection: 'offline' });
  await pressMapButton(app, 'settings:displayMode.diagram');
});

test('each zoom', async ({ app, captureScreen }) => {
  await pressMapButton(app, 'tiles:zoomIn');
  for (let zoom = 5; zoom >= 1; zoom--) {
    await captureScreen(`diagram-z${zoom}`);
    await pressMapButton(app, 'tiles:zoomOut');
  }
});

test('a selected station and its line', async ({ app, page, captureScreen }) => {
  await openPlace(app, 'Pyramides');
  await captureScreen('diagram-station');
  await page.getByRole('button', { name: /M[eé]tro 7/ }).click();
  await pressMapButton(app, 'actions.showOnMap');
  await captureScreen('diagram-line');
});

for (const [routeName, [originName, destinationName]] of Object.entries(ROUTES)) {
  test(`a route: ${routeName}`, async ({ app, captureScreen }) => {
    await findRoute(app, originName, destinationName);
    await pressMapButton(app, 'actions.showOnMap');
    await pressMapButton(app, 'settings:displayMode.diagram');
    await captureScreen(`diagram-route-${routeName}`);
  });
}

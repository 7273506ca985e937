import { findRoute } from '../e2e/journeys';
import { test } from './screenshotTest';

const EIFFEL_TOWER = { en: 'Eiffel Tower', fr: 'Tour Eiffel' };

test('planner', async ({ app, captureScreen }) => {
  await app.launchWith();
  await app.openTab('route');
  await captureScreen('route-planner-empty');
  await findRoute(app, 'Bibliothèque François Mitterrand', EIFFEL_TOWER[app.language]);
  await app.pressButton('actions.back');
  await captureScreen('route-planner-filled');
});

test('result with options', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await findRoute(app, 'Rue du Bac', EIFFEL_TOWER[app.language]);
  await captureScreen('route-result-options');
  await page.getByRole('button', { expanded: false }).last().click();
  await page.getByText(app.getText('route:restrictions.avoidLine')).scrollIntoViewIfNeeded();
  await captureScreen('route-result-stops');
  await app.pressButton('route:restrictions.avoidLine');
  await captureScreen('route-result-avoided-line');
});

const RESULTS = {
  'route-result': ['Abbesses', 'Bastille'],
  'route-result-airport': ['Gare du Nord', 'Aéroport CDG 2'],
  'route-result-two-tickets': ['Montsouris', 'Vincennes'],
  'route-result-already-there': ['Bastille', 'Bastille'],
  'route-result-walk-only': ['Saint-Paul', '10 Rue de Rivoli'],
};

for (const [name, [origin, destination]] of Object.entries(RESULTS)) {
  test(name, async ({ app, captureScreen }) => {
    await app.launchWith();
    await findRoute(app, origin, destination);
    await captureScreen(name);
  });
}

test('result at 00:45', async ({ app, captureScreen }) => {
  await app.launchWith({ clock: 'night' });
  await findRoute(app, 'Abbesses', 'Bastille');
  await captureScreen('route-result-last-train');
});

test('no accessible route', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await app.openTab('route');
  await page.getByRole('switch', { name: app.getText('route:planner.accessibleOnly') }).click();
  await findRoute(app, 'Ménilmontant', 'Bastille');
  await captureScreen('route-result-blocked');
});

import { findRoute } from '../e2e/journeys';
import { test } from './screenshotTest';

const EIFFEL_TOWER = { en: 'Eiffel Tower', fr: 'Tour Eiffel' };
const ENDPOINTS_BY_SCREENSHOT = {
  'route-result': ['Abbesses', 'Bastille'],
  'route-result-airport': ['Gare du Nord', 'Aéroport CDG 2'],
  'route-result-already-there': ['Bastille', 'Bastille'],
  'route-result-walk-only': ['Saint-Paul', '10 Rue de Rivoli'],
  'route-result-long-name': ['Bibliothèque François Mitterrand', 'Pont du Garigliano'],
};

test('planner and results', async ({ app, captureScreen }) => {
  await app.launchWith();
  await app.openTab('route');
  await captureScreen('route-planner-empty');
  for (const [name, [origin, destination]] of Object.entries(ENDPOINTS_BY_SCREENSHOT)) {
    await findRoute(app, origin, destination);
    await captureScreen(name);
    await app.pressButton('actions.back');
  }
  await captureScreen('route-planner-filled');
});

test('options and an avoided line', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await findRoute(app, 'Rue du Bac', EIFFEL_TOWER[app.language]);
  await captureScreen('route-result-options');
  await page.getByRole('button', { expanded: false }).last().click();
  await page.getByText(app.getText('route:restrictions.avoidLine')).scrollIntoViewIfNeeded();
  await captureScreen('route-result-stops');
  await app.pressButton('route:restrictions.avoidLine');
  await captureScreen('route-result-avoided-line');
  await app.pressButton('actions.back');
  await captureScreen('route-planner-avoided-line');
});

test('last train and two tickets', async ({ app, page, captureScreen }) => {
  await app.launchWith({ clock: 'night' });
  await findRoute(app, 'Montsouris', 'Vincennes');
  await captureScreen('route-result-last-train');
  await page
    .getByText(app.getText('route:fare.tickets.metro_train_rer'), { exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen('route-result-two-tickets');
});

test('accessible stations only', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await app.openTab('route');
  await page.getByRole('switch', { name: app.getText('route:planner.accessibleOnly') }).click();
  await findRoute(app, 'Olympiades', 'Vincennes');
  await captureScreen('route-result-accessible');
  await app.pressButton('actions.back');
  await findRoute(app, 'Ménilmontant', 'Bastille');
  await captureScreen('route-result-blocked');
});

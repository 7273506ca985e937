import type { PreviewApp } from './previewApp';

/** Types `name` on the open Search screen and selects the first row that starts with it. */
async function selectResult({ page }: PreviewApp, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function pickEndpoint(
  app: PreviewApp,
  endpoint: 'origin' | 'destination',
  name: string,
) {
  const label = app.getText(`route:planner.${endpoint}`);
  await app.page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await selectResult(app, name);
}

export async function findRoute(app: PreviewApp, originName: string, destinationName: string) {
  await app.openTab('route');
  await pickEndpoint(app, 'origin', originName);
  await pickEndpoint(app, 'destination', destinationName);
  await app.pressButton('route:planner.find');
}

/** Starts and ends on the map, with no sheet open. */
export async function saveFavorite(app: PreviewApp, name: string) {
  await app.pressButton('search:field.search');
  await selectResult(app, name);
  await app.pressButton('map:place.addFavorite');
  await app.page.getByRole('button', { name: app.getText('map:place.removeFavorite') }).waitFor();
  await app.pressButton('actions.close');
}

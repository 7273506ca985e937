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
  await app.pressButton('map:search');
  await selectResult(app, name);
  await app.pressButton('map:place.addFavorite');
  await app.page.getByRole('button', { name: app.getText('map:place.removeFavorite') }).waitFor();
  await app.pressButton('actions.close');
}

/** Drags the favorite named `name` to the left, which reveals its actions. */
export async function swipeFavorite({ page }: PreviewApp, name: string) {
  const row = page.getByRole('button', { name: new RegExp(`^${name}, `) });
  await row.hover({ position: { x: 240, y: 20 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 10 });
  await page.mouse.up();
}

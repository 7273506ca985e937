import { formatLineName } from '@/i18n/format';

import { openPlace, pressMapButton } from '../e2e/mapActions';
import { getLineByName } from '../support/network';
import { test } from './screenshotTest';

const SECTION_TOP_Y = 250;
const SECTIONS = ['hours', 'exits', 'accessibility'];

/** A loop, a fork, many branches and a shuttle, each with a station near its junctions. */
const STATION_BY_LINE = {
  '10': "Porte d'Auteuil",
  '13': 'Brochant',
  D: 'Grigny Centre',
  CDGVAL: 'Parking PX',
};

test('the cards of a station', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  await openPlace(app, 'Châtelet - Les Halles');
  await app.pressButton('map:sheet.expand');
  await captureScreen('station-cards');
  for (const section of SECTIONS) {
    const row = page.getByRole('button', { name: app.getText(`station:${section}.title`) });
    await row.click();
    await row.hover();
    await page.mouse.wheel(0, (await row.boundingBox()).y - SECTION_TOP_Y);
    await captureScreen(`station-${section}`);
    await row.click();
  }
});

test('the strip of each shape of line', async ({ app, page, captureScreen }) => {
  await app.launchWith();
  for (const [shortName, stationName] of Object.entries(STATION_BY_LINE)) {
    await openPlace(app, stationName);
    const name = formatLineName(app.i18n, getLineByName(shortName));
    await page.getByRole('button', { name, exact: true }).click();
    await captureScreen(`line-${shortName}`);
    await pressMapButton(app, 'actions.back');
    await pressMapButton(app, 'actions.close');
  }
});

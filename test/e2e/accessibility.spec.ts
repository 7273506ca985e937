import { expect, type Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { findRoute } from './journeys';
import { openPlace, pressMapButton, waitForStillMap } from './mapActions';
import { test } from './previewApp';
import { answerQuestion } from './quizActions';

const CONTROL_ROLES = ['button', 'tab', 'switch', 'radio', 'searchbox', 'textbox'] as const;

/** Checks every control in the accessibility tree for a name and a MIN_TARGET_SIZE target. */
async function expectAccessibleControls(page: Page, screenName: string) {
  for (const role of CONTROL_ROLES) {
    const controls = page.getByRole(role);
    const namedCount = await page.getByRole(role, { name: /[\p{L}\d]/u }).count();
    expect.soft(namedCount, `${screenName}: ${role} names`).toBe(await controls.count());

    const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        ariaLabel,
        size: Math.min(offsetWidth, offsetHeight),
      })),
    );
    const smallTargets = targets.filter(({ size }) => size < MIN_TARGET_SIZE);
    expect.soft(smallTargets, `${screenName}: ${role} targets`).toEqual([]);
  }
}

test.use({ viewport: { width: 320, height: 568 } });

test('every control has a name and a 44 pt target', async ({ app, page }) => {
  await app.launchWith();
  await expectAccessibleControls(page, 'Map');
  await app.pressButton('map:settings');
  await expectAccessibleControls(page, 'Settings');
  await app.pressButton('actions.close');

  await app.pressButton('map:search');
  await pressMapButton(app, 'search:filters.station');
  await expectAccessibleControls(page, 'Search');
  await app.pressButton('actions.cancel');

  await openPlace(app, 'Bastille');
  await app.pressButton('map:place.addFavorite');
  await pressMapButton(app, 'map:sheet.expand');
  await page.getByRole('button', { name: 'First and last trains' }).click();
  await expectAccessibleControls(page, 'Place Sheet');
  await page.getByRole('button', { name: 'Metro 5', exact: true }).click();
  await waitForStillMap(page);
  await expectAccessibleControls(page, 'Line');
  await pressMapButton(app, 'actions.showOnMap');
  await expectAccessibleControls(page, 'Line on the map');

  await app.openTab('favorites');
  await pressMapButton(app, 'favorites:edit');
  await expectAccessibleControls(page, 'Favorites');

  await findRoute(app, 'Abbesses', 'Louvre Museum');
  await page.getByRole('button', { expanded: false }).first().click();
  await expectAccessibleControls(page, 'Route Result');
  await app.pressButton('actions.back');
  await expectAccessibleControls(page, 'Route Planner');

  await app.openTab('quiz');
  await app.pressButton('quiz:start.start');
  await answerQuestion(app, 0, true);
  await page.getByText('Next question').waitFor();
  await expectAccessibleControls(page, 'Quiz');
});

test("the map's markers are not read before its controls", async ({ app, page }) => {
  await app.launchWith();
  await page.getByTestId('marker-interchange').first().waitFor();

  await expect(page.getByTestId(/^marker-/).getByRole('img')).toHaveCount(0);
});

test('each leg of a route reads as one sentence', async ({ app, page }) => {
  await app.launchWith();

  await findRoute(app, 'Abbesses', 'Louvre Museum');

  const legs = page.getByLabel(/^(At|Change|Walk from) /);
  await expect(legs).toHaveCount(4);
  expect(await legs.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel))).toEqual([
    expect.stringMatching(/^At Abbesses, take Metro 12 towards .+ get off at Concorde, [^.]+$/),
    expect.stringMatching(/^Change at Concorde, \d min walk, \d min wait$/),
    expect.stringMatching(/^At Concorde, take Metro 1 towards .+ get off at Palais Royal[^.]+$/),
    expect.stringMatching(/^Walk from Palais Royal.+ to Louvre Museum, [^.]+$/),
  ]);
});

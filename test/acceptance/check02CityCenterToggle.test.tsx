import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressSwitch } from '../support/launchApp';
import { enterQuery, launchSearch } from '../support/search';

const queryStationRow = () => screen.queryByRole('button', { name: /^La Défense, .*RER A/ });

async function expectStationOnlyAfterToggle() {
  await enterQuery('La Défense');
  expect(screen.getByText('2 matching stations are outside the City Center.')).toBeOnTheScreen();
  expect(queryStationRow()).toBeNull();

  await pressSwitch('City Center only');
  expect(queryStationRow()).toBeOnTheScreen();
}

describe('check 2: City Center only hides La Défense until it is turned off', () => {
  it('on the Search screen', async () => {
    await launchSearch();
    await pressSwitch('City Center only');
    await expectStationOnlyAfterToggle();
  });

  it('in the picker of Route Planner', async () => {
    await launchApp();
    await openTab('Route');
    await pressSwitch('City Center only');
    await pressButton(/^To: /);
    await expectStationOnlyAfterToggle();
  });
});

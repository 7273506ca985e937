import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../support/launchApp';
import { enterQuery, launchSearch, RIVOLI_ROW_LABEL } from '../support/search';
import { loadStreetMap } from '../support/streetMap';

it('check 5: an address found online gets a pin, its nearest station and the walk', async () => {
  await launchSearch();
  await enterQuery('10 rue de rivoli');
  await pressButton(RIVOLI_ROW_LABEL);
  await loadStreetMap();

  expect(screen.getByTestId('marker-pin', { includeHiddenElements: true })).toBeOnTheScreen();
  const sheet = within(screen.getByTestId('place-sheet'));
  expect(sheet.getByText('10 Rue de Rivoli')).toBeOnTheScreen();
  expect(sheet.getByText('Saint-Paul')).toBeOnTheScreen();
  expect(sheet.getByText(/2\smin walk/)).toBeOnTheScreen();
});

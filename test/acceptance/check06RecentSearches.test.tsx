import { screen } from '@testing-library/react-native';
import { pressButton, restartApp } from '../support/launchApp';
import { enterQuery, launchSearch, listRowLabels, RIVOLI_ROW_LABEL } from '../support/search';

const LEPIC_ROW_LABEL = '15 Rue Lepic, 75018 Paris';
const ADDRESS_ROW_PATTERN = /, \d{5} /;

async function reopenSearch() {
  await pressButton('Close');
  await pressButton('Search');
}

async function selectAddress(query: string, rowLabel: string) {
  await enterQuery(query);
  await pressButton(rowLabel);
  await reopenSearch();
}

it('check 6: a selected address is first in Recent Searches, and only once', async () => {
  const services = await launchSearch();
  await selectAddress('15 rue lepic', LEPIC_ROW_LABEL);
  await selectAddress('10 rue de rivoli', RIVOLI_ROW_LABEL);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Recent Searches');
  expect(listRowLabels(ADDRESS_ROW_PATTERN)).toEqual([RIVOLI_ROW_LABEL, LEPIC_ROW_LABEL]);

  await pressButton(RIVOLI_ROW_LABEL);
  await reopenSearch();
  expect(listRowLabels(ADDRESS_ROW_PATTERN)).toEqual([RIVOLI_ROW_LABEL, LEPIC_ROW_LABEL]);

  await pressButton(LEPIC_ROW_LABEL);
  await restartApp(services);
  await pressButton('Search');
  expect(listRowLabels(ADDRESS_ROW_PATTERN)).toEqual([LEPIC_ROW_LABEL, RIVOLI_ROW_LABEL]);
});

it('keeps streets of one name in two towns as two recent searches', async () => {
  const rowLabels = ['Rue de Paris, 93100 Montreuil', 'Rue de Paris, 94220 Charenton-le-Pont'];
  await launchSearch();
  for (const rowLabel of rowLabels) await selectAddress('rue de paris 9', rowLabel);
  expect(listRowLabels(ADDRESS_ROW_PATTERN)).toEqual(rowLabels.reverse());
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, pressElement } from './launchApp';
import { createTestServices } from './testServices';

export const RIVOLI_ROW_LABEL = '10 Rue de Rivoli, 75004 Paris';

export async function launchSearch(services = createTestServices()) {
  await launchApp(services);
  await pressButton('Search');
  return services;
}

/** Replaces the text of the search field and waits for the offline results. */
export async function enterQuery(text: string) {
  await userEvent.paste(await screen.findByRole('searchbox'), text);
  await waitFor(() => expect(screen.queryByLabelText('Searching')).toBeNull());
  await advanceTime(0);
}

/** Types `name` on the open Search screen and selects the first row of that name. */
export async function selectSearchResult(name: string) {
  await userEvent.paste(await screen.findByRole('searchbox'), name);
  const [row] = await screen.findAllByRole('button', { name: new RegExp(`^${name}, `) });
  await pressElement(row);
}

/** The labels of the result rows that match `pattern`, from top to bottom on a fresh list. */
export function listRowLabels(pattern: RegExp) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map((row) => row.props.accessibilityLabel);
}

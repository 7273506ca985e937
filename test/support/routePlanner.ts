import { screen, userEvent } from '@testing-library/react-native';
import { openTab, pressButton, pressElement } from './launchApp';

/** Types `name` in the picker of `field` and selects the first row of that name. */
export async function pickEndpoint(field: 'From' | 'To', name: string) {
  await pressButton(new RegExp(`^${field}: `));
  await userEvent.paste(await screen.findByRole('searchbox'), name);
  const [row] = await screen.findAllByRole('button', { name: new RegExp(`^${name}, `) });
  await pressElement(row);
}

export async function findRoute(originName: string, destinationName: string) {
  await openTab('Route');
  await pickEndpoint('From', originName);
  await pickEndpoint('To', destinationName);
  await pressButton('Find');
}

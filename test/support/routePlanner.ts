import { openTab, pressButton } from './launchApp';
import { selectSearchResult } from './search';

/** Types `name` in the picker of `field` and selects the first row of that name. */
export async function pickEndpoint(field: 'From' | 'To', name: string) {
  await pressButton(new RegExp(`^${field}: `));
  await selectSearchResult(name);
}

export async function findRoute(originName: string, destinationName: string) {
  await openTab('Route');
  await pickEndpoint('From', originName);
  await pickEndpoint('To', destinationName);
  await pressButton('Find');
}

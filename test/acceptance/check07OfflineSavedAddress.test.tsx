import { screen, userEvent } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../support/launchApp';
import { pickEndpoint } from '../support/routePlanner';

test('an address saved online is routed to a sight offline, with a walk at both ends', async () => {
  const services = await launchApp();
  await pressButton('Search');
  await userEvent.paste(await screen.findByRole('searchbox'), '10 rue de rivoli');
  await pressButton(/^10 Rue de Rivoli, /);
  await pressButton('Add to favorites');

  screen.unmount();
  services.connectivitySource.setOnline(false);
  await launchApp(services);
  await openTab('Favorites');
  await pressButton(/^10 Rue de Rivoli, /);
  await pressButton('Route from here');
  await pickEndpoint('To', 'Eiffel Tower');
  await pressButton('Find');

  expect(screen.getByLabelText(/^Walk from 10 Rue de Rivoli to Saint-Paul/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Walk from Champ de Mars.* to Eiffel Tower/)).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { launchApp, openTab, pressButton } from '../support/launchApp';
import { HOTEL } from '../support/places';
import { findRoute } from '../support/routePlanner';
import { createServicesWithFavorites } from '../support/testServices';

describe('a database that cannot be opened', () => {
  async function launchWithoutDatabase() {
    const services = await createServicesWithFavorites([HOTEL]);
    services.database.failingStep = 'open';
    return launchApp(services);
  }

  test('routing works', async () => {
    await launchWithoutDatabase();

    await findRoute('Abbesses', 'Bastille');

    expect(screen.getByLabelText(/^At Abbesses, take Metro 12/)).toBeOnTheScreen();
  });

  test('the map changes its display mode', async () => {
    await launchWithoutDatabase();

    await pressButton('Street');

    expect(screen.getByRole('button', { name: 'Street' }).props.accessibilityState.checked).toBe(
      true,
    );
  });

  test('the favorites return once it opens', async () => {
    const services = await launchWithoutDatabase();
    await openTab('Favorites');
    expect(screen.getByText('Your saved data can’t be opened')).toBeOnTheScreen();

    services.database.failingStep = null;
    await pressButton('Try again');

    expect(screen.getByText('10 Rue de Rivoli')).toBeOnTheScreen();
  });
});

test('after a rendering error, Restart brings the app back with its data', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createServicesWithFavorites([HOTEL]);
  const StreetMap = jest.fn(() => {
    throw new Error('injected rendering failure');
  });
  render(<App services={{ ...services, StreetMap }} />);
  await screen.findByText('Something went wrong');

  StreetMap.mockImplementation(() => null);
  await pressButton('Restart');
  await openTab('Favorites');

  expect(screen.getByText('10 Rue de Rivoli')).toBeOnTheScreen();
});

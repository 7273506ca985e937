import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { launchApp, openTab, pressButton, pressElement, restartApp } from '../support/launchApp';
import { launchStores } from '../support/launchStores';
import { getPoiPlace, HOTEL } from '../support/places';
import { toPlace } from '../support/routes';
import { createTestServices } from '../support/testServices';

/** A string endpoint is a station name. */
async function openResult(origin, destination, { currentTime, ...settings } = {}) {
  const services = createTestServices({ currentTime });
  const stores = await launchStores(services);
  await stores.settings.getState().updateSettings(settings);
  await stores.route.getState().startTrip(toPlace(origin), toPlace(destination));
  await launchApp(services);
  await openTab('Route');
  return services;
}

describe('same station', () => {
  test('the same station twice needs no walk', async () => {
    await openResult('Bastille', 'Bastille');

    expect(screen.getByText("You're already there")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Walk from/)).toBeNull();
  });

  test('an address by the origin station needs only a walk', async () => {
    await openResult('Saint-Paul', HOTEL);

    expect(screen.getByText("You're already there")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Walk from Saint-Paul to 10 Rue de Rivoli/)).toBeOnTheScreen();
  });
});

test('a route is shown on the street map although the diagram was selected', async () => {
  const services = await openResult('Abbesses', HOTEL, { displayMode: 'diagram' });

  await pressButton('Show on map');

  expect(screen.UNSAFE_queryByType(services.StreetMap)).not.toBeNull();
});

describe('rides', () => {
  test('a ride gives its stop count and frequency', async () => {
    await openResult('Châtelet', 'Bastille');

    expect(screen.getByText(/^3 stops · about every \d min/)).toBeOnTheScreen();
  });

  test('a tap on a ride lists its stops', async () => {
    await openResult('Châtelet', 'Bastille');
    expect(screen.queryByText('Saint-Paul')).toBeNull();

    await pressButton(/^At Châtelet/);

    expect(screen.getByText('Saint-Paul')).toBeOnTheScreen();
  });

  test('a ride warns when some trains skip the exit station', async () => {
    await openResult('Gare du Nord', 'Drancy');

    expect(screen.getByText(/^Not every train stops at Drancy/)).toBeOnTheScreen();
  });

  test('a ride warns when trains are rare', async () => {
    await openResult('Gare du Nord', 'Chantilly - Gouvieux');

    expect(screen.getByText(/^Trains are rare/)).toBeOnTheScreen();
  });

  test('a route to the Louvre names a numbered exit', async () => {
    await openResult('Bastille', getPoiPlace('louvre'));

    expect(screen.getByText(/^Exit \d/)).toBeOnTheScreen();
  });

  test('a route after the last train is flagged', async () => {
    await openResult('Marne-la-Vallée - Chessy', 'Auber', {
      currentTime: '2026-12-11T00:45:00+01:00',
    });

    expect(screen.getByText('Too late for the last train')).toBeOnTheScreen();
  });
});

describe('a line with no more trains', () => {
  test('can be avoided from the notice while other lines run', async () => {
    await openResult('Saint-Michel - Notre-Dame', 'Javel - André Citroën', {
      currentTime: '2026-12-10T23:50:00+01:00',
    });
    expect(screen.getAllByText('Too late for the last train')).not.toHaveLength(0);

    await pressButton('Avoid this line');

    expect(screen.getByLabelText(/take Metro 10 towards/)).toBeOnTheScreen();
  });

  test('is not offered for avoiding when no line runs', async () => {
    await openResult('Concorde', 'Bastille', { currentTime: '2026-12-11T01:45:00+01:00' });

    expect(screen.getByText(/^Metro 1 from Concorde.* a bus or a taxi/)).toBeOnTheScreen();
    expect(screen.queryByText('Avoid this line')).toBeNull();
  });

  test('is flagged on an option, in place of its saving', async () => {
    await openResult('Montsouris', 'Vincennes', { currentTime: '2026-12-11T00:45:00+01:00' });

    expect(screen.getByRole('radio', { name: /^Different station.*Too late/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^Saves/)).toBeNull();
  });
});

describe('tickets', () => {
  test('an airport route has a notice and a price with its year', async () => {
    await openResult('Châtelet', "Aéroport d'Orly");

    expect(screen.getByText('You need the airport ticket')).toBeOnTheScreen();
    expect(screen.getByText('Airport ticket · €14.00 in 2026')).toBeOnTheScreen();
  });

  test('a tram and RER route lists both tickets', async () => {
    await openResult('Montsouris', 'Vincennes');

    expect(screen.getByText('Bus-Tram ticket')).toBeOnTheScreen();
    expect(screen.getByText('Métro-Train-RER ticket')).toBeOnTheScreen();
  });
});

describe('options', () => {
  test('the best route is first and selected although another is faster', async () => {
    await openResult("Église d'Auteuil", 'Odéon');

    expect(screen.getAllByRole('radio')[0]).toBeChecked();
    expect(screen.getAllByText(/^Saves \d+ min, waits included/)).not.toHaveLength(0);
  });

  test('the selected option survives a restart', async () => {
    const services = await openResult('Javel - André Citroën', 'Mirabeau');

    await pressElement(screen.getByRole('radio', { name: /^Walk all the way/ }));
    await restartApp(services);
    await openTab('Route');

    expect(screen.getByRole('radio', { name: /^Walk all the way/ })).toBeChecked();
  });
});

describe('restrictions', () => {
  async function avoidMetro1() {
    await openResult('Concorde', 'Bastille');
    await pressButton(/take Metro 1 towards/);
    await pressButton('Avoid this line');
  }

  test('avoiding a line replans without it', async () => {
    await avoidMetro1();

    expect(screen.getByLabelText(/take Metro 8 towards/)).toBeOnTheScreen();
  });

  test('removing the chip of an avoided line replans with it', async () => {
    await avoidMetro1();

    await pressButton('Allow Metro 1 again');

    expect(screen.getByLabelText(/take Metro 1 towards/)).toBeOnTheScreen();
  });

  test('an avoided line that has left the data is ignored', async () => {
    await openResult('Concorde', 'Bastille', { avoidedLineIds: ['IDFM:removed'] });

    expect(screen.getByLabelText(/take Metro 1 towards/)).toBeOnTheScreen();
  });

  test('an accessible route says where staff help is needed', async () => {
    await openResult('CDG Terminal 2', 'Châtelet - Les Halles', { isAccessibleOnly: true });

    expect(screen.getByText('Ask staff for the ramp at Châtelet - Les Halles')).toBeOnTheScreen();
  });

  test('the restriction that leaves no route can be removed from the message', async () => {
    await openResult('Ménilmontant', 'Anvers', { isAccessibleOnly: true });
    expect(screen.getByText('No route uses accessible stations only.')).toBeOnTheScreen();

    await pressButton('Allow all stations');

    expect(screen.getByLabelText(/take Metro 2 towards/)).toBeOnTheScreen();
  });
});

test('sharing sends the route as numbered sentences', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openResult('Châtelet', 'Bastille');

  await pressButton('Share this route');

  expect(shareSpy.mock.calls[0][0].message).toMatch(
    /^Châtelet to Bastille\n\d min · No transfers\n\n1\. At Châtelet, take Metro 1 towards Château de Vincennes and get off at Bastille, 3 stops, \d min\.$/,
  );
});

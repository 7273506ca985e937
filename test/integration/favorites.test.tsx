import { screen, userEvent } from '@testing-library/react-native';
import { toAddressPlace } from '@/services/places/addressPlace';
import { launchApp, openTab, pressButton, restartApp } from '../support/launchApp';
import { getPoiPlace, getStationPlace, HOTEL } from '../support/places';
import { pickEndpoint } from '../support/routePlanner';
import { createServicesWithFavorites } from '../support/testServices';

const WRITE_ERROR = /^Couldn’t save this change/;

async function openFavorites(places) {
  const services = await launchApp(await createServicesWithFavorites(places));
  await openTab('Favorites');
  return services;
}

async function renameHotel(text) {
  await pressButton('Rename 10 Rue de Rivoli');
  await userEvent.paste(screen.getByLabelText('Name'), text);
  await pressButton('Save');
}

test('favorites are grouped as stations, points of interest and addresses', async () => {
  await openFavorites([HOTEL, getPoiPlace('louvre'), getStationPlace('Bastille')]);

  const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(titles).toEqual(['Favorites', 'Stations', 'Points of Interest', 'Addresses']);
});

test('a new label survives a restart', async () => {
  const services = await openFavorites([HOTEL]);

  await renameHotel('  Our hotel ');
  await restartApp(services);
  await openTab('Favorites');

  expect(
    screen.getByLabelText('Our hotel, 10 Rue de Rivoli 75004 Paris, Metro 1'),
  ).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('the invalid label %p stays in the field with its cause', async (text, expectedMessage) => {
  await openFavorites([HOTEL]);

  await renameHotel(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('value', text);
});

test('a failed rename keeps the typed text', async () => {
  const services = await openFavorites([HOTEL]);
  services.database.failingStep = 'commit';

  await renameHotel('Our hotel');

  expect(screen.getAllByText(WRITE_ERROR)).not.toHaveLength(0);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Our hotel');
});

test('a failed deletion shows an error and keeps the row', async () => {
  const services = await openFavorites([HOTEL]);
  services.database.failingStep = 'commit';

  await pressButton('Delete 10 Rue de Rivoli');

  expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
  expect(screen.getByText('10 Rue de Rivoli')).toBeOnTheScreen();
});

test('Undo restores a favorite deleted in edit mode', async () => {
  await openFavorites([HOTEL]);
  await pressButton('Edit');
  await pressButton('Delete 10 Rue de Rivoli');

  await pressButton('Undo');

  expect(screen.getByText('10 Rue de Rivoli')).toBeOnTheScreen();
});

test('Undo restores every favorite deleted while its toast was visible', async () => {
  await openFavorites([HOTEL, getPoiPlace('louvre')]);
  await pressButton('Delete Louvre Museum');
  await pressButton('Delete 10 Rue de Rivoli');
  expect(screen.getByText('Deleted 2 favorites')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getAllByRole('button', { name: /^Delete / })).toHaveLength(2);
});

test('edit mode ends when the user leaves the tab', async () => {
  await openFavorites([HOTEL]);
  await pressButton('Edit');

  await openTab('Map');
  await openTab('Favorites');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('a favorite whose station has left the data opens and routes from its coordinates', async () => {
  await openFavorites([
    { ...getStationPlace('Tuileries'), refId: 'IDFM:removed', label: 'Closed' },
  ]);

  await pressButton(/^Closed, /);
  await pressButton('Route from here');
  await pickEndpoint('To', 'Bastille');
  await pressButton('Find');

  expect(screen.getByLabelText(/^At Tuileries, take Metro 1/)).toBeOnTheScreen();
});

test('only the rows near the window are mounted out of 1,000 favorites', async () => {
  await openFavorites(
    Array.from({ length: 1000 }, (_, index) =>
      toAddressPlace(`${index} Rue de Vaugirard 75015 Paris`, {
        lat: 48.84,
        lon: 2.3 + index / 1e5,
      }),
    ),
  );

  expect(screen.getAllByText(/Rue de Vaugirard$/).length).toBeLessThan(50);
});

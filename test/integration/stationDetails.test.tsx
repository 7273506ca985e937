import { screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '../support/launchApp';
import { getPlaceSheet, launchMap } from '../support/mapScreen';
import { selectSearchResult } from '../support/search';
import { createTestServices } from '../support/testServices';

async function openStation(name: string, currentTime?: string) {
  await launchMap(createTestServices({ isOnline: false, currentTime }));
  await pressButton('Search');
  await selectSearchResult(name);
}

describe('a station sheet', () => {
  test('summarizes the service day in progress after midnight', async () => {
    await openStation('Mirabeau', '2026-12-11T00:30+01:00');
    expect(screen.getByText('Today about 05:30 to 00:50')).toBeOnTheScreen();
  });

  test('shows first and last trains by direction for the selected day', async () => {
    await openStation('Mirabeau');
    await pressButton(/^First and last trains/);
    await pressElement(screen.getByLabelText('Fri'));
    expect(
      screen.getByLabelText(
        "Metro 10 towards Gare d'Austerlitz: first about 05:30, last about 01:50",
      ),
    ).toBeOnTheScreen();
  });

  test('lists each exit once, and marks the one-way ones', async () => {
    await openStation('Bir-Hakeim');
    await pressButton('Exits, 3 exits');
    expect(screen.getByText('Boulevard de Grenelle (exit only)')).toBeOnTheScreen();
  });

  test('has no exits for a tram stop', async () => {
    await openStation('Didot');
    expect(getPlaceSheet().queryByText('Exits')).toBeNull();
  });

  test('gives the access of each line', async () => {
    await openStation('Châtelet - Les Halles');
    await pressButton('Accessibility, Depends on the line');
    expect(screen.getByText('Staff help needed')).toBeOnTheScreen();
    expect(screen.getByText('Not accessible')).toBeOnTheScreen();
  });

  test('opens a nearby sight', async () => {
    await openStation('Bir-Hakeim');
    await pressButton(/^Eiffel Tower, Monument · \d+ min walk/);
    expect(getPlaceSheet().getByText('Monument · Paris 7e')).toBeOnTheScreen();
  });
});

describe('the line screen', () => {
  beforeEach(async () => {
    await openStation('Bolivar');
    await pressButton('Metro 7bis');
  });

  test('highlights the station that it was opened from', () => {
    expect(screen.getByRole('button', { name: 'Bolivar', selected: true })).toBeOnTheScreen();
  });

  test('reads out one-way service and connections', () => {
    const expectedLabel = 'Place des Fêtes. Only towards Pré-Saint-Gervais. Change for Metro 11';
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens the sheet of a station', async () => {
    await pressButton(/^Danube\./);
    expect(getPlaceSheet().getByText('Danube')).toBeOnTheScreen();
  });

  test('leaves no line on the map after going back through it', async () => {
    await pressButton('Show on map');
    await pressButton('Back to line');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  test('shows the line on the map', async () => {
    await pressButton('Show on map');
    expect(screen.queryByText('Show on map')).toBeNull();
    expect(screen.queryByTestId('place-sheet')).toBeNull();
    expect(screen.getByRole('button', { name: 'Clear line' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressSwitch } from '../support/launchApp';
import { getStationByName } from '../support/network';
import { HOTEL } from '../support/places';
import { enterQuery, launchSearch, listRowLabels } from '../support/search';
import { createServicesWithFavorites, createTestServices } from '../support/testServices';

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

async function launchPicker(field: 'From' | 'To', services = createTestServices()) {
  await launchApp(services);
  await openTab('Route');
  await pressButton(new RegExp(`^${field}: `));
  return services;
}

describe('Search', () => {
  it('suggests sights and stations once the query is cleared', async () => {
    await launchSearch();
    await enterQuery('bastille');
    await pressButton('Clear search');
    expect(screen.getByText('Eiffel Tower')).toBeOnTheScreen();
    expect(queryHeading('Main stations')).toBeOnTheScreen();
  });

  it('shows one kind of place under a filter', async () => {
    await launchSearch();
    await enterQuery('louvre');
    await pressButton('POIs');
    expect(queryHeading('Points of Interest')).toBeOnTheScreen();
    expect(queryHeading('Stations')).toBeNull();
    expect(queryHeading('Addresses')).toBeNull();
  });

  it('offers to drop a filter that leaves no result', async () => {
    await launchSearch();
    await pressButton('POIs');
    await enterQuery('botzaris');
    await pressButton('Search everything');
    expect(listRowLabels(/^Botzaris, /)).toEqual(['Botzaris, Paris 19e, Metro 7bis']);
  });

  it('tells homonyms apart by town and line', async () => {
    await launchSearch();
    await enterQuery('malesherbes');
    expect(listRowLabels(/^Malesherbes, /).sort()).toEqual([
      expect.stringMatching(/Malesherbois, RER D$/),
      'Malesherbes, Paris 17e, Metro 3',
    ]);
  });

  it('expands a long group on request', async () => {
    await launchSearch();
    await enterQuery('mairie d');
    expect(listRowLabels(/^Mairie d/)).toHaveLength(4);
    await pressButton('Show more: Stations');
    expect(listRowLabels(/^Mairie d/).length).toBeGreaterThan(10);
  });

  it('turns City Center only off from the notice about hidden stations', async () => {
    await launchPicker('To');
    await pressSwitch('City Center only');
    await enterQuery('poissy');
    await pressButton('Show all stations');
    expect(listRowLabels(/^Poissy, /)).toHaveLength(1);
  });
});

describe('the picker', () => {
  it('fills its field with a favorite', async () => {
    await launchPicker('To', await createServicesWithFavorites([{ ...HOTEL, label: 'Our flat' }]));
    await pressButton(/^Our flat, /);
    expect(await screen.findByRole('button', { name: /^To: Our flat/ })).toBeOnTheScreen();
  });

  it('fills From with the nearest station', async () => {
    const services = await launchPicker('From');
    services.locationSource.setPosition(getStationByName('Pigalle'));
    await pressButton('Nearest station to me');
    expect(await screen.findByRole('button', { name: /^From: .*Pigalle/ })).toBeOnTheScreen();
  });

  it('does not offer the nearest station for To', async () => {
    await launchPicker('To');
    await screen.findByRole('searchbox', { name: 'Where to?' });
    expect(screen.queryByRole('button', { name: 'Nearest station to me' })).toBeNull();
  });
});

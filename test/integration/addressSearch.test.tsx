import { act, screen } from '@testing-library/react-native';
import type { AddressResult } from '@/services/geocoding/AddressSearch';
import type { FakeAddressSearchMode } from '../../dev/fakeAddressSearch';
import { advanceTime, pressButton, restartApp } from '../support/launchApp';
import { enterQuery, launchSearch, RIVOLI_ROW_LABEL } from '../support/search';
import { createTestServices } from '../support/testServices';

const OFFLINE_MESSAGE = 'Connect to search new addresses; saved and recent addresses still work.';
const UNAVAILABLE_MESSAGE = 'Address search unavailable, try again.';
const STREETS_TITLE = 'Streets on the offline map';

async function launchAddressSearch({
  isOnline = true,
  mode = 'normal' as FakeAddressSearchMode,
} = {}) {
  const services = await launchSearch(createTestServices({ isOnline }));
  services.addressSearch.setMode(mode);
  await pressButton('Addresses');
  // Lets the index build, so that entering a query advances no timer.
  await advanceTime(1000);
  return { services, searchSpy: jest.spyOn(services.addressSearch, 'search') };
}

describe('online', () => {
  it('sends nothing under 3 characters', async () => {
    const { searchSpy } = await launchAddressSearch();
    await enterQuery('ri ');
    await advanceTime(1000);
    expect(searchSpy).not.toHaveBeenCalled();
    expect(screen.getByText(/^Type at least 3 characters/)).toBeOnTheScreen();
  });

  it('sends nothing under the Stations filter', async () => {
    const { searchSpy } = await launchAddressSearch();
    await pressButton('Stations');
    await enterQuery('rivoli');
    await advanceTime(1000);
    expect(searchSpy).not.toHaveBeenCalled();
  });

  it('sends only the last text, after a 400 ms pause', async () => {
    const { searchSpy } = await launchAddressSearch();
    await enterQuery('riv');
    await advanceTime(399);
    await enterQuery('rivoli');
    await advanceTime(399);
    expect(searchSpy).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(searchSpy.mock.calls.map(([query]) => query)).toEqual(['rivoli']);
  });

  it('marks the results as needing a connection, and lists no offline street', async () => {
    await launchAddressSearch();
    await enterQuery('rivoli');
    await screen.findByLabelText(RIVOLI_ROW_LABEL);
    expect(screen.getByText('needs connection')).toBeOnTheScreen();
    expect(screen.queryByText(STREETS_TITLE)).toBeNull();
  });

  it('says when no address matches', async () => {
    await launchAddressSearch();
    await enterQuery('qzxwv');
    expect(await screen.findByText(/^No such address/)).toBeOnTheScreen();
  });

  it('ignores the late response to an older query', async () => {
    const { searchSpy } = await launchAddressSearch();
    let sendLateResponse: (addresses: AddressResult[]) => void;
    searchSpy.mockReturnValueOnce(new Promise((resolve) => (sendLateResponse = resolve)));
    await enterQuery('10 rue');
    await advanceTime(400);
    await enterQuery('10 rue de rivoli');
    await advanceTime(400);

    await act(async () =>
      sendLateResponse([{ label: '10 Rue Cler 75007 Paris', lat: 48.86, lon: 2.31 }]),
    );

    expect(screen.getByLabelText(RIVOLI_ROW_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('10 Rue Cler')).toBeNull();
  });
});

describe('when the service fails', () => {
  it('times out after 8 s and ignores the response that follows', async () => {
    await launchAddressSearch({ mode: 'slow' });
    await enterQuery('rivoli');
    await advanceTime(400 + 7999);
    expect(screen.getByText('Searching addresses…')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['refuse', UNAVAILABLE_MESSAGE],
    ['offline', OFFLINE_MESSAGE],
  ] as const)('shows the message and the offline streets in %s mode', async (mode, message) => {
    await launchAddressSearch({ mode });
    await enterQuery('10 rue de rivoli');
    expect(await screen.findByText(STREETS_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('searches again on request', async () => {
    const { services } = await launchAddressSearch({ mode: 'refuse' });
    await enterQuery('rue de paris montreuil');
    await screen.findByText(UNAVAILABLE_MESSAGE);
    services.addressSearch.setMode('normal');
    await pressButton('Try again');
    expect(await screen.findByText('93100 Montreuil')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the message before any typing', async () => {
    await launchAddressSearch({ isOnline: false });
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('sends nothing', async () => {
    const { searchSpy } = await launchAddressSearch({ isOnline: false });
    await enterQuery('rivoli');
    await advanceTime(1000);
    expect(searchSpy).not.toHaveBeenCalled();
  });

  it('searches online when the connection returns', async () => {
    const { services } = await launchAddressSearch({ isOnline: false });
    await enterQuery('rue de paris montreuil');
    await act(async () => services.connectivitySource.setOnline(true));
    expect(await screen.findByText('93100 Montreuil')).toBeOnTheScreen();
  });

  it('says when a house number is replaced by the nearest one', async () => {
    await launchAddressSearch({ isOnline: false });
    await enterQuery('999 rue de rivoli');
    expect(await screen.findByText(/No\. 999 not found/)).toBeOnTheScreen();
  });

  it('opens a street in the Place Sheet and keeps it in Recent Searches', async () => {
    const { services } = await launchAddressSearch({ isOnline: false });
    await enterQuery('rue de Rivoli 10');
    await pressButton(RIVOLI_ROW_LABEL);
    expect(await screen.findByTestId('place-sheet')).toHaveTextContent(/10 Rue de Rivoli/);

    await restartApp(services);
    await pressButton('Search');
    expect(screen.getByLabelText(RIVOLI_ROW_LABEL)).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { OfflineMapGroup } from '@/components/settings/OfflineMapGroup';
import { TileStatusBanner } from '@/components/viewport/TileStatusBanner';
import { openTileCache } from '@/services/tiles/TileCache';
import { createFakeTileServices, createFirstLaunchTileServices } from '../fakes/fakeTileServices';
import { advanceTime, launchApp, openTab, pressButton } from '../support/launchApp';
import { renderWithServices } from '../support/renderWithServices';
import { createTestServices } from '../support/testServices';

let tiles: ReturnType<typeof createFirstLaunchTileServices>;

beforeEach(() => {
  tiles = createFirstLaunchTileServices();
});

describe('extraction', () => {
  async function renderBannerAfterExtraction() {
    const stores = renderWithServices(<TileStatusBanner tileSet="street" />, {
      ...createTestServices(),
      tiles,
    });
    await act(() => stores.tile.getState().requestBundledTiles('street-light', []));
  }

  it('shows progress and leaves the other tabs usable', async () => {
    jest.spyOn(tiles.storage, 'openArchive').mockReturnValue(new Promise(() => {}));
    await launchApp({ ...createTestServices(), tiles });
    expect(
      await screen.findByRole('progressbar', { name: 'Preparing the offline map' }),
    ).toBeOnTheScreen();
    await openTab('Favorites');
    expect(await screen.findByText(/No favorites yet/)).toBeOnTheScreen();
  });

  it('removes the storage warning after a successful retry', async () => {
    tiles.storage.capacityByteCount = 0;
    await renderBannerAfterExtraction();
    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    tiles.storage.capacityByteCount = Infinity;
    await pressButton('Try again');
    expect(screen.queryByText(/^Storage is full/)).toBeNull();
  });

  it('does not blame storage for another failure', async () => {
    tiles.storage.archiveBytes.clear();
    await renderBannerAfterExtraction();
    expect(screen.getByText(/^Part of the map couldn’t be prepared/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  let stores: ReturnType<typeof renderWithServices>;

  beforeEach(async () => {
    (await openTileCache(tiles.storage)).storeTile('15/0/0', new Uint8Array(1_250_000), 0);
    stores = renderWithServices(<OfflineMapGroup />, {
      ...createTestServices(),
      tiles: createFakeTileServices({ storage: tiles.storage }),
    });
    await advanceTime(0);
  });

  it('shows the bundled zoom range', () => {
    expect(screen.getByText('Zoom 8–14')).toBeOnTheScreen();
  });

  it.each([
    { choice: 'Clear', expectedSize: '0 MB' },
    { choice: 'Cancel', expectedSize: '1.3 MB' },
  ])('shows $expectedSize after choosing $choice', async ({ choice, expectedSize }) => {
    await pressButton('Clear cache');
    await pressButton(choice);
    expect(screen.getByText(expectedSize)).toBeOnTheScreen();
  });

  it('reports a cache that could not be cleared', async () => {
    jest.spyOn(tiles.storage, 'deleteDirectory').mockRejectedValue(new Error('EIO'));
    await pressButton('Clear cache');
    await pressButton('Clear');
    expect(stores.toast.getState().toast?.message).toBe('Couldn’t clear the cache. Try again.');
  });
});

import { bundledArchives } from '@/services/tiles/bundledArchives';
import { CACHE_DIRECTORY } from '@/services/tiles/TileCache';
import type { TileServices } from '@/services/tiles/TileServices';
import { addTestArchive } from '../support/tiles';
import { FakeTileStorage } from './fakeTileStorage';

/** Reports every bundled tile as present, so that no extraction runs in the background of a test. */
class ExtractedTileStorage extends FakeTileStorage {
  override hasFile(path: string): boolean {
    return !path.startsWith(CACHE_DIRECTORY) || super.hasFile(path);
  }
}

/** The state after a first launch: the bundled tiles extracted, and an empty download cache. */
export function createFakeTileServices(overrides: Partial<TileServices> = {}): TileServices {
  return {
    archives: bundledArchives,
    storage: new ExtractedTileStorage(),
    downloadTile: null,
    ...overrides,
  };
}

/** An empty disk, and a small archive to extract in place of the light street tiles. */
export function createFirstLaunchTileServices() {
  const storage = new FakeTileStorage();
  const archives = { ...bundledArchives, 'street-light': addTestArchive(storage, 2) };
  return { archives, storage, downloadTile: null } satisfies TileServices;
}

import { bundledArchives } from '@/services/tiles/bundledArchives';
import { CACHE_DIRECTORY } from '@/services/tiles/TileCache';
import type { TileServices } from '@/services/tiles/TileServices';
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

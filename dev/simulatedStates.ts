import type { SqlConnection } from '@/services/database/SqlConnection';
import { BYTES_PER_MEGABYTE, openTileCache } from '@/services/tiles/TileCache';
import type { TileStorage } from '@/services/tiles/TileStorage';

/** No view requests this tile, so its content need not be an image. */
const FILLER_TILE_KEY = '0/0/0';
const FILLER_BYTE_COUNT = 12.4 * BYTES_PER_MEGABYTE;

/** Migrations and reads pass through to `connection`. Every write of user data is rejected. */
export function createReadOnlyConnection(connection: SqlConnection): SqlConnection {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    runAsync: () => Promise.reject(new Error('simulated write failure')),
  };
}

/** Returns a view of `storage` with no extracted file and no free space. */
export function createFullStorage(storage: TileStorage): TileStorage {
  const overrides: Partial<TileStorage> = {
    hasFile: () => false,
    getFreeByteCount: () => 0,
    writeFile(path) {
      throw new Error(`simulated full disk while writing ${path}`);
    },
  };
  return Object.assign(Object.create(storage), overrides);
}

/** Adds FILLER_BYTE_COUNT to the download cache, so that "Clear cache" is enabled. */
export async function fillTileCache(storage: TileStorage): Promise<void> {
  const cache = await openTileCache(storage);
  cache.storeTile(FILLER_TILE_KEY, new Uint8Array(FILLER_BYTE_COUNT), Date.now());
}

export function CrashingStreetMap(): never {
  throw new Error('simulated rendering failure');
}

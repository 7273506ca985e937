import { TileServerRefusalError } from './createHttpTileDownloader';
import { formatTileKey, type TileAddress } from './tileArchive';
import { openEmptyTileCache, openTileCache, type TileCache } from './TileCache';
import type { TileDownloader, TileServices, TileUris } from './TileServices';

export interface DownloadState {
  /** The requested tiles that are cached. */
  tileUris: TileUris;
  /** Increases once after each batch of downloads, and when the cache is cleared. */
  revision: number;
  cacheByteCount: number;
}

export const INITIAL_DOWNLOAD_STATE: DownloadState = {
  tileUris: new Map(),
  revision: 0,
  cacheByteCount: 0,
};

const MAX_CONCURRENT_DOWNLOADS = 2;
const MAX_TILE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Serves the tiles in view from the cache and downloads the others, within OpenStreetMap's tile
 * usage policy: nothing outside the view, no refresh before 7 days, no request while the server
 * refuses. An expired tile stays visible until its replacement arrives. A failed tile is tried
 * again with the next request that includes it.
 */
export class TileDownloadQueue {
  private state = INITIAL_DOWNLOAD_STATE;
  /** Opened at first use, since most launches never zoom past the bundled tiles. */
  private cache: Promise<TileCache> | undefined;
  private requestedTiles: readonly TileAddress[] = [];
  private queuedTiles: TileAddress[] = [];
  private readonly activeKeys = new Set<string>();
  private pausedUntilMs = 0;
  private hasBatchStoredTiles = false;

  constructor(
    private readonly services: Pick<TileServices, 'storage' | 'downloadTile'>,
    private readonly getTimeMs: () => number,
    private readonly onChange: (state: DownloadState) => void,
  ) {}

  /**
   * Replaces the previous request, whose queued tiles are dropped. `nearbyKeys`, the tiles around
   * and under the view, are published if they are cached but never downloaded. Never rejects.
   */
  async requestTiles(
    tiles: readonly TileAddress[],
    nearbyKeys: readonly string[] = [],
  ): Promise<void> {
    this.requestedTiles = tiles;
    this.queuedTiles = [];
    if (tiles.length === 0) {
      this.updateState({ tileUris: INITIAL_DOWNLOAD_STATE.tileUris });
      return;
    }
    const cache = await this.getCache().catch(() => null);
    if (cache === null || tiles !== this.requestedTiles) return;

    for (const tile of tiles) {
      const key = formatTileKey(tile);
      const entry = cache.touchTile(key);
      const isFresh = entry && this.getTimeMs() - entry.downloadedAtMs < MAX_TILE_AGE_MS;
      if (!isFresh && !this.activeKeys.has(key)) this.queuedTiles.push(tile);
    }
    const cachedKeys = [...tiles.map(formatTileKey), ...nearbyKeys].filter((key) =>
      cache.hasTile(key),
    );
    const tileUris = new Map(cachedKeys.map((key) => [key, cache.getTileUri(key)]));
    this.updateState({ tileUris, cacheByteCount: cache.getByteCount() });
    this.startQueuedDownloads();
  }

  /** Never rejects: a cache that cannot be opened counts as empty. */
  async loadCacheSize(): Promise<void> {
    const cache = await this.getCache().catch(() => null);
    this.updateState({ cacheByteCount: cache?.getByteCount() ?? 0 });
  }

  async clearCache(): Promise<void> {
    this.requestedTiles = [];
    this.queuedTiles = [];
    // An opening in progress has to end first, or its compaction would restore the journal.
    const pendingOpening = Promise.allSettled([this.cache]);
    this.cache = pendingOpening.then(() => openEmptyTileCache(this.services.storage));
    await this.getCache();
    this.updateState({ ...INITIAL_DOWNLOAD_STATE, revision: this.state.revision + 1 });
  }

  private updateState(change: Partial<DownloadState>): void {
    this.state = { ...this.state, ...change };
    this.onChange(this.state);
  }

  private async getCache(): Promise<TileCache> {
    const cache = (this.cache ??= openTileCache(this.services.storage));
    try {
      return await cache;
    } catch (error) {
      if (this.cache === cache) this.cache = undefined;
      throw error;
    }
  }

  private startQueuedDownloads(): void {
    const { downloadTile } = this.services;
    if (downloadTile === null || this.getTimeMs() < this.pausedUntilMs) return;
    const freeSlotCount = MAX_CONCURRENT_DOWNLOADS - this.activeKeys.size;
    for (const tile of this.queuedTiles.splice(0, freeSlotCount)) {
      void this.runDownload(tile, downloadTile);
    }
  }

  private async runDownload(tile: TileAddress, downloadTile: TileDownloader): Promise<void> {
    const key = formatTileKey(tile);
    this.activeKeys.add(key);
    try {
      await this.storeTile(key, await downloadTile(tile));
    } catch (error) {
      // The view keeps the lower zoom in place of a tile that failed.
      if (error instanceof TileServerRefusalError) {
        this.pausedUntilMs = this.getTimeMs() + error.retryDelayMs;
      }
    }
    this.activeKeys.delete(key);
    this.startQueuedDownloads();
    if (this.activeKeys.size === 0 && this.hasBatchStoredTiles) {
      this.hasBatchStoredTiles = false;
      this.updateState({ revision: this.state.revision + 1 });
    }
  }

  private async storeTile(key: string, image: Uint8Array): Promise<void> {
    const cache = await this.getCache();
    cache.storeTile(key, image, this.getTimeMs());
    this.hasBatchStoredTiles = true;
    this.updateState({
      tileUris: new Map(this.state.tileUris).set(key, cache.getTileUri(key)),
      cacheByteCount: cache.getByteCount(),
    });
  }
}

import { runInSlices, runToCompletion } from '@/utils/runInSlices';
import {
  applyRecord,
  createEmptyJournal,
  formatJournal,
  formatRecord,
  parseJournal,
  REMOVED_ENTRY,
  type CacheEntry,
  type Journal,
} from './cacheJournal';
import type { TileStorage } from './TileStorage';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_CACHE_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;
export const CACHE_DIRECTORY = 'downloads';
export const JOURNAL_PATH = `${CACHE_DIRECTORY}/journal`;

/** Opening rewrites a journal that has more than this many records per entry. */
const MAX_RECORDS_PER_ENTRY = 2;

function getTilePath(key: string): string {
  return `${CACHE_DIRECTORY}/${key}`;
}

/**
 * Downloaded tiles as `z/x/y` files, limited in size by evicting the least recently used.
 *
 * A tile enters the journal before its file is written and leaves it after its file is deleted, so
 * a crash never leaves an uncounted file. An entry without a file is dropped at its next use.
 */
export class TileCache {
  constructor(
    private readonly storage: TileStorage,
    private readonly journal: Journal,
    private readonly maxByteCount: number,
  ) {}

  getByteCount(): number {
    return this.journal.byteCount;
  }

  hasTile(key: string): boolean {
    return this.journal.entries.has(key);
  }

  getTileUri(key: string): string {
    return this.storage.getUri(getTilePath(key));
  }

  /** Marks a tile as the most recently used. Returns undefined if it is not cached. */
  touchTile(key: string): CacheEntry | undefined {
    if (!this.hasTile(key)) return undefined;
    const entry = this.storage.hasFile(getTilePath(key))
      ? this.journal.entries.get(key)
      : undefined;
    try {
      this.appendRecord(key, entry ?? REMOVED_ENTRY);
    } catch {
      // A full disk must not hide a cached tile. This use then counts until the app restarts.
      applyRecord(this.journal, key, entry ?? REMOVED_ENTRY);
    }
    return entry;
  }

  storeTile(key: string, image: Uint8Array, downloadedAtMs: number): void {
    const previousEntry = this.journal.entries.get(key) ?? REMOVED_ENTRY;
    this.appendRecord(key, { byteCount: image.length, downloadedAtMs });
    try {
      this.evictLeastRecentlyUsedTiles();
      this.storage.writeFile(getTilePath(key), image);
    } catch (error) {
      this.appendRecord(key, previousEntry);
      throw error;
    }
  }

  private evictLeastRecentlyUsedTiles(): void {
    for (const key of this.journal.entries.keys()) {
      if (this.journal.byteCount <= this.maxByteCount) return;
      this.storage.deleteFile(getTilePath(key));
      this.appendRecord(key, REMOVED_ENTRY);
    }
  }

  private appendRecord(key: string, entry: CacheEntry): void {
    // The file is absent before the first download, and if the system purged it since opening.
    if (!this.storage.hasFile(JOURNAL_PATH)) {
      this.storage.writeFile(JOURNAL_PATH, runToCompletion(formatJournal(this.journal.entries)));
    }
    this.storage.appendText(JOURNAL_PATH, formatRecord(key, entry));
    applyRecord(this.journal, key, entry);
  }
}

async function compactJournal(storage: TileStorage, journal: Journal): Promise<void> {
  const text = await runInSlices(formatJournal(journal.entries));
  try {
    storage.writeFile(JOURNAL_PATH, text);
  } catch {
    // On a full disk the longer journal stays valid, and the next opening tries again.
  }
}

export async function openTileCache(
  storage: TileStorage,
  maxByteCount = MAX_CACHE_BYTE_COUNT,
): Promise<TileCache> {
  const journalText = await storage.readText(JOURNAL_PATH).catch(() => null);
  if (journalText === null) {
    // Files that no readable journal lists would never be counted or evicted.
    await storage.deleteDirectory(CACHE_DIRECTORY);
    return new TileCache(storage, createEmptyJournal(), maxByteCount);
  }
  const journal = await runInSlices(parseJournal(journalText));
  if (journal.recordCount > MAX_RECORDS_PER_ENTRY * journal.entries.size) {
    await compactJournal(storage, journal);
  }
  return new TileCache(storage, journal, maxByteCount);
}

/** Deletes every downloaded tile. If it is interrupted, the next opening finishes the deletion. */
export async function openEmptyTileCache(storage: TileStorage): Promise<TileCache> {
  storage.deleteFile(JOURNAL_PATH);
  return openTileCache(storage);
}

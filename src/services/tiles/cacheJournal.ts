/**
 * The text format that keeps the download cache's LRU order across restarts.
 *
 * Each store, use and removal appends one record, `z/x/y byteCount downloadedAtMs;`. The last
 * record of a key wins, and a `byteCount` of 0 removes it. A record starts on a new line and ends
 * with `;`, so one that a crash cut short is skipped and does not damage the next.
 */
import type { SlicedTask } from '@/utils/runInSlices';

export interface CacheEntry {
  byteCount: number;
  downloadedAtMs: number;
}

/** By tile key, least recently used first. */
export type CacheEntries = Map<string, CacheEntry>;

export interface Journal {
  entries: CacheEntries;
  /** The sum over `entries`. */
  byteCount: number;
  /** Superseded records included. */
  recordCount: number;
}

export const REMOVED_ENTRY: CacheEntry = { byteCount: 0, downloadedAtMs: 0 };

export function createEmptyJournal(): Journal {
  return { entries: new Map(), byteCount: 0, recordCount: 0 };
}

/** Makes `key` the most recently used entry, or removes it. */
export function applyRecord(journal: Journal, key: string, entry: CacheEntry): void {
  journal.byteCount += entry.byteCount - (journal.entries.get(key)?.byteCount ?? 0);
  journal.recordCount++;
  journal.entries.delete(key);
  if (entry.byteCount > 0) journal.entries.set(key, entry);
}

export function formatRecord(key: string, { byteCount, downloadedAtMs }: CacheEntry): string {
  return `\n${key} ${byteCount} ${downloadedAtMs};`;
}

export function* formatJournal(entries: CacheEntries): SlicedTask<string> {
  let text = '';
  for (const [key, entry] of entries) {
    text += formatRecord(key, entry);
    yield;
  }
  return text;
}

export function* parseJournal(text: string): SlicedTask<Journal> {
  const journal = createEmptyJournal();
  for (const match of text.matchAll(/\n(\d+\/\d+\/\d+) (\d+) (\d+);/g)) {
    applyRecord(journal, match[1], {
      byteCount: Number(match[2]),
      downloadedAtMs: Number(match[3]),
    });
    yield;
  }
  return journal;
}

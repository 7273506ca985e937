import { runInSlices, type SlicedTask } from '@/utils/runInSlices';
import {
  decodeTileIndex,
  formatTileKey,
  getIndexByteCount,
  type TileIndexEntry,
  type TileManifest,
} from './tileArchive';
import type { ArchiveName, BundledArchive, TileUris } from './TileServices';
import type { ArchiveReader, TileStorage } from './TileStorage';

export interface ExtractionState {
  status: 'idle' | 'extracting' | 'disk_full' | 'failed';
  /** From 0 to 100, while extracting. */
  percent: number;
  /** The requested tiles that are on disk. */
  tileUris: TileUris;
  /** Increases when a view that reads the directory itself has to read it again. */
  revision: number;
}

export const INITIAL_EXTRACTION_STATE: ExtractionState = {
  status: 'idle',
  percent: 0,
  tileUris: new Map(),
  revision: 0,
};

/** Each published step interrupts React's deferred render of the map scene, so steps are few. */
const PERCENT_STEP = 5;

type TileIndex = Map<string, TileIndexEntry>;

/** Returns the directory of one version of an archive. Its siblings are outdated versions. */
export function getExtractionDirectory(name: ArchiveName, manifest: TileManifest): string {
  return `${name}/${manifest.contentHash}`;
}

/** Returns the free space that extraction needs: the tiles, and Android's copy of the archive. */
export function getRequiredByteCount(manifest: TileManifest): number {
  return 2 * manifest.extractedByteCount;
}

function* parseTileIndex(indexBytes: Uint8Array): SlicedTask<TileIndex> {
  const index: TileIndex = new Map();
  for (const entry of decodeTileIndex(indexBytes)) {
    index.set(formatTileKey(entry), entry);
    yield;
  }
  return index;
}

function readExactBytes(reader: ArchiveReader, offset: number, length: number): Uint8Array {
  const bytes = reader.readBytes(offset, length);
  if (bytes.length !== length) {
    throw new Error(`expected ${length} bytes at offset ${offset}, received ${bytes.length}`);
  }
  return bytes;
}

/**
 * Unpacks one bundled archive into `z/x/y` files, the requested tiles first.
 *
 * The files are the only record of progress: a pass skips those that exist, and ends by writing a
 * copy of the archive's index. While that copy exists the archive stays closed, unless a requested
 * tile turns out to have been purged, which starts a new pass.
 */
export class TileExtractor {
  private readonly directory: string;
  private readonly indexPath: string;
  private state = INITIAL_EXTRACTION_STATE;
  private index: TileIndex | undefined;
  /** The requested tiles that are not on disk. The archive may not contain them all. */
  private missingKeys: string[] = [];
  private activeRun: Promise<void> | undefined;

  constructor(
    private readonly name: ArchiveName,
    private readonly archive: BundledArchive,
    private readonly storage: TileStorage,
    private readonly onChange: (state: ExtractionState) => void,
  ) {
    this.directory = getExtractionDirectory(name, archive.manifest);
    this.indexPath = `${this.directory}/index`;
  }

  /** Replaces the previous request. Tiles already on disk are published before this returns. */
  requestTiles(keys: readonly string[]): Promise<void> {
    this.publishTiles(keys);
    return this.runExtraction();
  }

  /** Clears a failure and tries again. */
  resumeExtraction(): Promise<void> {
    if (!this.activeRun) this.updateState({ status: 'idle' });
    return this.runExtraction();
  }

  /** Joins the run in progress, if any. Never rejects: a failure is published as a status. */
  private runExtraction(): Promise<void> {
    this.activeRun ??= this.extractIfIncomplete()
      .catch(() => this.updateState({ status: this.isDiskFull() ? 'disk_full' : 'failed' }))
      .finally(() => (this.activeRun = undefined));
    return this.activeRun;
  }

  private updateState(change: Partial<ExtractionState>): void {
    this.state = { ...this.state, ...change };
    this.onChange(this.state);
  }

  private publishTiles(keys: readonly string[]): void {
    const storedKeys = keys.filter((key) => this.storage.hasFile(this.getTilePath(key)));
    const tileUris = new Map(
      storedKeys.map((key) => [key, this.storage.getUri(this.getTilePath(key))]),
    );
    this.missingKeys = keys.filter((key) => !tileUris.has(key));
    this.updateState({ tileUris });
  }

  private getTilePath(key: string): string {
    return `${this.directory}/${key}`;
  }

  private isDiskFull(): boolean {
    return this.storage.getFreeByteCount() < getRequiredByteCount(this.archive.manifest);
  }

  private listMissingEntries(index: TileIndex): TileIndexEntry[] {
    return this.missingKeys.flatMap((key) => index.get(key) ?? []);
  }

  private async extractIfIncomplete(): Promise<void> {
    if (this.storage.hasFile(this.indexPath)) {
      if (this.missingKeys.length === 0) return;
      this.index ??= await this.readStoredIndex();
      if (this.index && this.listMissingEntries(this.index).length === 0) return;
      this.storage.deleteFile(this.indexPath);
    }
    // A request after a failure keeps that status until it makes progress, so that nothing flickers.
    if (this.state.status === 'idle') this.updateState({ status: 'extracting', percent: 0 });
    await this.deleteOutdatedVersions();
    await this.extractArchive();
    this.updateState({ status: 'idle', revision: this.state.revision + 1 });
  }

  /** Resolves to undefined if the copy is truncated. */
  private async readStoredIndex(): Promise<TileIndex | undefined> {
    const indexBytes = await this.storage.readBytes(this.indexPath);
    if (indexBytes.length !== getIndexByteCount(this.archive.manifest.tileCount)) return undefined;
    return runInSlices(parseTileIndex(indexBytes));
  }

  private async deleteOutdatedVersions(): Promise<void> {
    for (const contentHash of this.storage.listDirectory(this.name)) {
      if (contentHash === this.archive.manifest.contentHash) continue;
      await this.storage.deleteDirectory(`${this.name}/${contentHash}`);
    }
  }

  private async extractArchive(): Promise<void> {
    const { assetId, manifest } = this.archive;
    const reader = await this.storage.openArchive(assetId);
    try {
      const indexBytes = readExactBytes(reader, 0, getIndexByteCount(manifest.tileCount));
      this.index ??= await runInSlices(parseTileIndex(indexBytes));
      await runInSlices(this.writeAllTiles(reader, this.index));
      this.storage.writeFile(this.indexPath, indexBytes);
    } finally {
      reader.close();
    }
  }

  private *writeAllTiles(reader: ArchiveReader, index: TileIndex): SlicedTask<void> {
    let handledKeys: string[] | undefined;
    let visitedCount = 0;
    for (const entry of index.values()) {
      yield;
      // A new request may arrive at any yield.
      while (handledKeys !== this.missingKeys) {
        handledKeys = this.missingKeys;
        yield* this.writeRequestedTiles(reader, index);
      }
      const wasWritten = this.writeTileIfMissing(reader, entry);
      const percent = Math.floor((100 * ++visitedCount) / index.size);
      if (wasWritten && percent % PERCENT_STEP === 0 && percent !== this.state.percent) {
        this.updateState({ status: 'extracting', percent });
      }
    }
  }

  private *writeRequestedTiles(reader: ArchiveReader, index: TileIndex): SlicedTask<void> {
    let hasNewTiles = false;
    try {
      for (const entry of this.listMissingEntries(index)) {
        this.writeTileIfMissing(reader, entry);
        hasNewTiles = true;
        yield;
      }
    } finally {
      // The tiles written before the disk filled up are shown too.
      if (hasNewTiles) {
        this.publishTiles([...this.state.tileUris.keys(), ...this.missingKeys]);
        this.updateState({ revision: this.state.revision + 1 });
      }
    }
  }

  /** Returns true if it wrote the file. */
  private writeTileIfMissing(reader: ArchiveReader, entry: TileIndexEntry): boolean {
    const path = this.getTilePath(formatTileKey(entry));
    if (this.storage.hasFile(path)) return false;
    this.storage.writeFile(path, readExactBytes(reader, entry.offset, entry.length));
    return true;
  }
}

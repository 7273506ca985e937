/** Random access to a bundled `.tiles` file. */
export interface ArchiveReader {
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

/**
 * The directory that holds tile files. Paths are relative to it and use `/`.
 * The system may delete any of its files at any time to reclaim space.
 */
export interface TileStorage {
  /** `assetId` is the value of `require()` for a `.tiles` asset. */
  openArchive(assetId: number): Promise<ArchiveReader>;
  /** Returns the URI from which an image view or a native map loads `path`. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Returns the names of the direct children, or none if the directory is absent. */
  listDirectory(path: string): string[];
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates the parent directories. `path` never holds partial content, even after a crash. */
  writeFile(path: string, content: Uint8Array | string): void;
  /** Appends to an existing file. A crash may leave part of `text`. */
  appendText(path: string, text: string): void;
  /** Does nothing if the file is absent. */
  deleteFile(path: string): void;
  /** Deletes recursively, off the JavaScript thread. Does nothing if the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
  getFreeByteCount(): number;
}

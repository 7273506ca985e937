import type { ArchiveReader, TileStorage } from '@/services/tiles/TileStorage';

/** Tile files in a Map: the common part of the browser's storage and the tests' storage. */
export abstract class MemoryTileStorage implements TileStorage {
  readonly files = new Map<string, Uint8Array | string>();

  protected abstract loadArchive(assetId: number): Promise<Uint8Array>;

  abstract getUri(path: string): string;

  async openArchive(assetId: number): Promise<ArchiveReader> {
    const bytes = await this.loadArchive(assetId);
    return { readBytes: (offset, length) => bytes.subarray(offset, offset + length), close() {} };
  }

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  /** Lists the files under `directory` at any depth. */
  listFilePaths(directory: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  listDirectory(path: string): string[] {
    const relativePaths = this.listFilePaths(path).map((filePath) =>
      filePath.slice(path.length + 1),
    );
    return [...new Set(relativePaths.map((relativePath) => relativePath.split('/')[0]))];
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const content = this.files.get(path);
    if (typeof content !== 'object') throw new Error(`no binary file at ${path}`);
    return content;
  }

  async readText(path: string): Promise<string> {
    return this.getText(path);
  }

  writeFile(path: string, content: Uint8Array | string): void {
    this.files.set(path, content);
  }

  appendText(path: string, text: string): void {
    this.writeFile(path, this.getText(path) + text);
  }

  deleteFile(path: string): void {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    this.listFilePaths(path).forEach((filePath) => this.deleteFile(filePath));
  }

  getFreeByteCount(): number {
    return Infinity;
  }

  private getText(path: string): string {
    const content = this.files.get(path);
    if (typeof content !== 'string') throw new Error(`no text file at ${path}`);
    return content;
  }
}

import { computeSum } from '@/utils/computeSum';
import { MemoryTileStorage } from '../../dev/MemoryTileStorage';

/** A disk in memory, with a capacity. Reuse one instance to simulate a restart. */
export class FakeTileStorage extends MemoryTileStorage {
  /** The bytes of each `.tiles` asset, by asset id. */
  readonly archiveBytes = new Map<number, Uint8Array>();
  capacityByteCount = Infinity;

  protected async loadArchive(assetId: number): Promise<Uint8Array> {
    const bytes = this.archiveBytes.get(assetId);
    if (!bytes) throw new Error(`no archive with asset id ${assetId}`);
    return bytes;
  }

  /** The root contains an escaped character, as it does in Expo Go. */
  getUri(path: string): string {
    return `file:///cache/%40app/tiles/${path}`;
  }

  override writeFile(path: string, content: Uint8Array | string): void {
    const addedByteCount = content.length - (this.files.get(path)?.length ?? 0);
    if (addedByteCount > this.getFreeByteCount()) throw new Error(`ENOSPC: cannot write ${path}`);
    super.writeFile(path, content);
  }

  override getFreeByteCount(): number {
    if (this.capacityByteCount === Infinity) return Infinity;
    return this.capacityByteCount - this.getUsedByteCount();
  }

  getUsedByteCount(): number {
    return computeSum(Array.from(this.files.values(), (content) => content.length));
  }
}

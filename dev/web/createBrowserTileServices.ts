import { Asset } from 'expo-asset';
import { bundledArchives } from '@/services/tiles/bundledArchives';
import type { TileServices } from '@/services/tiles/TileServices';
import { MemoryTileStorage } from '../MemoryTileStorage';

/** Lasts as long as the page, so each page load is a first launch. */
class BrowserTileStorage extends MemoryTileStorage {
  private readonly objectUrls = new Map<string, string>();

  protected async loadArchive(assetId: number): Promise<Uint8Array> {
    const { uri } = Asset.fromModule(assetId);
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`${uri} returned HTTP ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  }

  getUri(path: string): string {
    const objectUrl =
      this.objectUrls.get(path) ??
      URL.createObjectURL(new Blob([this.files.get(path) as BlobPart], { type: 'image/png' }));
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }
}

/** The preview shows the real bundled tiles and calls no tile server. */
export function createBrowserTileServices(): TileServices {
  return { archives: bundledArchives, storage: new BrowserTileStorage(), downloadTile: null };
}

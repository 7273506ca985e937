import { Asset } from 'expo-asset';
import { Appearance } from 'react-native';
import { bundledArchives } from '@/services/tiles/bundledArchives';
import type { TileServices } from '@/services/tiles/TileServices';
import { MemoryTileStorage } from '../MemoryTileStorage';

async function fetchArchive(assetId: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} returned HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Lasts as long as the page, so each page load is a first launch. */
class BrowserTileStorage extends MemoryTileStorage {
  private readonly objectUrls = new Map<string, string>();
  private readonly preloadedArchives = new Map<number, Promise<Uint8Array | null>>();

  /** Starts a download while the fonts and the database load, so that the map appears sooner. */
  preloadArchive(assetId: number): void {
    this.preloadedArchives.set(
      assetId,
      fetchArchive(assetId).catch(() => null),
    );
  }

  protected async loadArchive(assetId: number): Promise<Uint8Array> {
    return (await this.preloadedArchives.get(assetId)) ?? fetchArchive(assetId);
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
  const storage = new BrowserTileStorage();
  const name = Appearance.getColorScheme() === 'dark' ? 'street-dark' : 'street-light';
  storage.preloadArchive(bundledArchives[name].assetId);
  return { archives: bundledArchives, storage, downloadTile: null };
}

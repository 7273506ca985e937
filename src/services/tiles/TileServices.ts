import type { ColorScheme } from '@/models/settings';
import type { TileAddress, TileManifest } from './tileArchive';
import type { TileStorage } from './TileStorage';

export type TileSet = 'street' | 'diagram';

export type ArchiveName = `${TileSet}-${ColorScheme}`;

export interface BundledArchive {
  manifest: TileManifest;
  assetId: number;
}

/** The image URIs of the tiles that are on disk, by tile key. */
export type TileUris = ReadonlyMap<string, string>;

/** Resolves to the image of a street tile above the bundled zooms. */
export type TileDownloader = (address: TileAddress) => Promise<Uint8Array>;

export interface TileServices {
  archives: Record<ArchiveName, BundledArchive>;
  storage: TileStorage;
  /** Null where no tile server may be called: the bundled tiles are magnified instead. */
  downloadTile: TileDownloader | null;
}

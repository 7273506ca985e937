import { createStore, type StoreApi } from 'zustand';
import type { TileAddress } from '@/services/tiles/tileArchive';
import {
  INITIAL_DOWNLOAD_STATE,
  TileDownloadQueue,
  type DownloadState,
} from '@/services/tiles/TileDownloadQueue';
import {
  INITIAL_EXTRACTION_STATE,
  TileExtractor,
  type ExtractionState,
} from '@/services/tiles/TileExtractor';
import type { ArchiveName, TileServices } from '@/services/tiles/TileServices';

export interface TileState {
  extractions: Record<ArchiveName, ExtractionState>;
  downloads: DownloadState;
  /** The first request for an archive starts its extraction. */
  requestBundledTiles: (name: ArchiveName, keys: readonly string[]) => Promise<void>;
  resumeExtraction: (name: ArchiveName) => Promise<void>;
  requestDownloadedTiles: (
    tiles: readonly TileAddress[],
    nearbyKeys?: readonly string[],
  ) => Promise<void>;
  loadCacheSize: () => Promise<void>;
  clearCache: () => Promise<void>;
}

export function createTileStore(
  services: TileServices,
  getCurrentTime: () => Date,
): StoreApi<TileState> {
  return createStore((set, get) => {
    const extractors: Partial<Record<ArchiveName, TileExtractor>> = {};
    const downloadQueue = new TileDownloadQueue(
      services,
      () => getCurrentTime().getTime(),
      (downloads) => set({ downloads }),
    );

    function getExtractor(name: ArchiveName): TileExtractor {
      extractors[name] ??= new TileExtractor(
        name,
        services.archives[name],
        services.storage,
        (extraction) => set({ extractions: { ...get().extractions, [name]: extraction } }),
      );
      return extractors[name];
    }

    return {
      extractions: {
        'street-light': INITIAL_EXTRACTION_STATE,
        'street-dark': INITIAL_EXTRACTION_STATE,
        'diagram-light': INITIAL_EXTRACTION_STATE,
        'diagram-dark': INITIAL_EXTRACTION_STATE,
      },
      downloads: INITIAL_DOWNLOAD_STATE,
      requestBundledTiles: (name, keys) => getExtractor(name).requestTiles(keys),
      resumeExtraction: (name) => getExtractor(name).resumeExtraction(),
      requestDownloadedTiles: (tiles, nearbyKeys) => downloadQueue.requestTiles(tiles, nearbyKeys),
      loadCacheSize: () => downloadQueue.loadCacheSize(),
      clearCache: () => downloadQueue.clearCache(),
    };
  });
}

import Constants from 'expo-constants';
import { bundledArchives } from '@/services/tiles/bundledArchives';
import {
  createHttpTileDownloader,
  DEFAULT_TILE_URL_TEMPLATE,
} from '@/services/tiles/createHttpTileDownloader';
import type { TileServices } from '@/services/tiles/TileServices';
import { createDeviceTileStorage } from './createDeviceTileStorage';

export function createDeviceTileServices(): TileServices {
  return {
    archives: bundledArchives,
    storage: createDeviceTileStorage(),
    downloadTile: createHttpTileDownloader({
      urlTemplate: process.env.EXPO_PUBLIC_TILE_URL || DEFAULT_TILE_URL_TEMPLATE,
      userAgent: `Strapontin/${Constants.expoConfig?.version} (offline Paris metro app)`,
    }),
  };
}

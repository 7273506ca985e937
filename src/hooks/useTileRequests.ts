import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MAX_ONLINE_ZOOM } from '@/constants/mapStyle';
import type { TileSet } from '@/services/tiles/TileServices';
import type { Viewport } from '@/services/tiles/viewportCamera';
import {
  getTileLevel,
  listRequiredTileKeys,
  listVisibleTiles,
} from '@/services/tiles/visibleTiles';
import { useConnectivityStore, useTileStore } from './useStores';
import { useTileArchive } from './useTileArchive';

/** Keeps the bundled tiles of `viewport` on disk. */
export function useBundledTileRequests(tileSet: TileSet, viewport: Viewport): void {
  const { name, manifest } = useTileArchive(tileSet);
  const requestBundledTiles = useTileStore((state) => state.requestBundledTiles);

  useEffect(() => {
    const keys = listRequiredTileKeys(viewport, manifest);
    void requestBundledTiles(name, keys);
    // In the background, the system may have purged files or the user may have freed some space.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void requestBundledTiles(name, keys);
    });
    return () => subscription.remove();
  }, [name, manifest, viewport, requestBundledTiles]);
}

/** Downloads the street tiles of a camera at rest above the bundled zooms. */
export function useDownloadedTileRequests(settledViewport: Viewport): void {
  const { manifest } = useTileArchive('street');
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const requestDownloadedTiles = useTileStore((state) => state.requestDownloadedTiles);

  useEffect(() => {
    const { zoom } = settledViewport.camera;
    if (!isOnline || Math.round(zoom) <= manifest.maxZoom) {
      void requestDownloadedTiles([]);
      return;
    }
    const levels = { minZoom: manifest.maxZoom + 1, maxZoom: MAX_ONLINE_ZOOM };
    void requestDownloadedTiles(
      listVisibleTiles(settledViewport, getTileLevel(zoom, levels)),
      listRequiredTileKeys(settledViewport, levels),
    );
  }, [settledViewport, isOnline, manifest, requestDownloadedTiles]);

  // Once the view is gone, its queued tiles are no longer in view.
  useEffect(() => () => void requestDownloadedTiles([]), [requestDownloadedTiles]);
}

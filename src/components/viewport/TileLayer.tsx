import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ONLINE_ZOOM } from '@/constants/mapStyle';
import { useTileStore } from '@/hooks/useStores';
import { useTileArchive } from '@/hooks/useTileArchive';
import { useBundledTileRequests } from '@/hooks/useTileRequests';
import type { TileSet } from '@/services/tiles/TileServices';
import type { Viewport } from '@/services/tiles/viewportCamera';
import { selectTileImages, type TileImage } from '@/services/tiles/visibleTiles';
import { TileFrame } from './TileFrame';

const Tile = memo(function Tile({ uri, ...address }: TileImage): ReactElement {
  return (
    <TileFrame {...address}>
      {/* The default cache policy would copy each file into the image library's own disk cache. */}
      <Image
        source={{ uri }}
        cachePolicy="memory"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </TileFrame>
  );
});

interface TileLayerProps {
  tileSet: TileSet;
  viewport: Viewport;
}

export const TileLayer = memo(function TileLayer({
  tileSet,
  viewport,
}: TileLayerProps): ReactElement[] {
  const { name, manifest } = useTileArchive(tileSet);
  const bundledUris = useTileStore((state) => state.extractions[name].tileUris);
  const downloadedUris = useTileStore((state) =>
    tileSet === 'street' ? state.downloads.tileUris : null,
  );
  useBundledTileRequests(tileSet, viewport);

  const levels = downloadedUris ? { ...manifest, maxZoom: MAX_ONLINE_ZOOM } : manifest;
  const tileUris = new Map([...bundledUris, ...(downloadedUris ?? [])]);
  return selectTileImages(viewport, levels, tileUris).map((image) => (
    <Tile key={image.uri} {...image} />
  ));
});

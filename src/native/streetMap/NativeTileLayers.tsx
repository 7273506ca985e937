import { memo, type ReactElement } from 'react';
import { Polygon, UrlTile, type LatLng } from 'react-native-maps';
import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useTileStore } from '@/hooks/useStores';
import { useTileArchive } from '@/hooks/useTileArchive';
import { listCorners, padBounds } from '@/services/geo/bounds';
import { unprojectPoint, type WorldBounds } from '@/services/geo/mercator';
import { DOWNLOADED_TILE_SIZE_PIXELS } from '@/services/tiles/createHttpTileDownloader';
import { TILE_SIZE_PIXELS } from '@/services/tiles/tileArchive';
import { CACHE_DIRECTORY } from '@/services/tiles/TileCache';
import { getExtractionDirectory } from '@/services/tiles/TileExtractor';
import { toLatLng } from './region';

/** Required by UrlTile, and never requested: `offlineMode` only reads `tileCachePath`. */
const UNUSED_URL_TEMPLATE = 'https://tiles.invalid/{z}/{x}/{y}';

/** In world units: several screens at the lowest zoom. */
const LAND_MARGIN = 0.05;

/** Android does not decode the escapes of a `file://` URI. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function toPolygon(bounds: WorldBounds): LatLng[] {
  return listCorners(bounds).map((point) => toLatLng(unprojectPoint(point)));
}

/**
 * From bottom to top: the bundled tiles, the downloaded tiles, and land around the coverage.
 * Android stacks them by `zIndex`, iOS by the order in which they were added or last changed, so
 * the props of the bundled layer must never change while it is mounted.
 */
export const NativeTileLayers = memo(function NativeTileLayers({
  zoom,
}: {
  zoom: number;
}): ReactElement {
  const { storage } = useServices().tiles;
  const { mapColors } = useTheme();
  const { name, manifest } = useTileArchive('street');
  const downloadRevision = useTileStore((state) => state.downloads.revision);

  return (
    <>
      <UrlTile
        testID="bundled-tiles"
        offlineMode
        shouldReplaceMapContent
        urlTemplate={UNUSED_URL_TEMPLATE}
        tileCachePath={toFilePath(storage.getUri(getExtractionDirectory(name, manifest)))}
        tileSize={TILE_SIZE_PIXELS}
        maximumNativeZ={manifest.maxZoom}
        zIndex={-3}
      />
      <UrlTile
        testID="downloaded-tiles"
        offlineMode
        // A new template makes both platforms read the files again.
        urlTemplate={`${UNUSED_URL_TEMPLATE}?revision=${downloadRevision}`}
        tileCachePath={toFilePath(storage.getUri(CACHE_DIRECTORY))}
        tileSize={DOWNLOADED_TILE_SIZE_PIXELS}
        minimumZ={manifest.maxZoom + 1}
        // iOS takes 256 px tiles from one level higher, and would patch them into the bundled zoom.
        opacity={Math.round(zoom) > manifest.maxZoom ? 1 : 0}
        zIndex={-2}
      />
      <Polygon
        coordinates={toPolygon(padBounds(manifest.bounds, LAND_MARGIN))}
        holes={[toPolygon(manifest.bounds)]}
        fillColor={mapColors.land}
        strokeColor={mapColors.land}
        zIndex={-1}
      />
    </>
  );
});

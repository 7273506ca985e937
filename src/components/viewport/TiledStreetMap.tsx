import { memo, useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkerView } from '@/components/map/MarkerView';
import { MIN_ZOOM } from '@/constants/mapStyle';
import { useTheme } from '@/contexts/ThemeContext';
import { useTileArchive } from '@/hooks/useTileArchive';
import { useDownloadedTileRequests } from '@/hooks/useTileRequests';
import { useViewSize } from '@/hooks/useViewSize';
import type { MapMarker, StreetMapProps } from '@/models/map';
import { projectCoordinate, unprojectPoint } from '@/services/geo/mercator';
import { projectPolyline } from '@/services/tiles/polylineCells';
import { projectCamera, unprojectCamera } from '@/services/tiles/streetCamera';
import type { Viewport } from '@/services/tiles/viewportCamera';
import { TileViewport, type TileViewportHandle } from './TileViewport';
import { ViewportMarker } from './ViewportMarker';
import { ViewportPolylines } from './ViewportPolylines';

const SceneMarker = memo(function SceneMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <ViewportMarker
      point={projectCoordinate(marker.coordinate)}
      frame={marker.frame}
      zIndex={marker.zIndex}
    >
      <MarkerView marker={marker} />
    </ViewportMarker>
  );
});

/** The street map without a native map SDK. */
export function TiledStreetMap({
  ref,
  initialCamera,
  scene,
  maxZoom,
  onCameraSettle,
  onZoomLimit,
  onPress,
}: StreetMapProps): ReactElement {
  const { mapColors } = useTheme();
  const { manifest } = useTileArchive('street');
  const polylines = useMemo(() => scene.polylines.map(projectPolyline), [scene.polylines]);

  const viewportRef = useRef<TileViewportHandle>(null);
  useImperativeHandle(ref, () => ({
    animateCamera: (camera) => viewportRef.current?.animateCamera(projectCamera(camera)),
  }));

  const { size, onLayout } = useViewSize();
  const [settledCamera, setSettledCamera] = useState(() => projectCamera(initialCamera));
  useDownloadedTileRequests(
    useMemo(() => ({ camera: settledCamera, size }), [settledCamera, size]),
  );

  function handleSettle({ camera }: Viewport): void {
    setSettledCamera(camera);
    onCameraSettle(unprojectCamera(camera));
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <TileViewport
        ref={viewportRef}
        tileSet="street"
        initialCamera={settledCamera}
        minZoom={MIN_ZOOM}
        maxZoom={maxZoom}
        bounds={manifest.bounds}
        backgroundColor={mapColors.land}
        onSettle={handleSettle}
        onPress={(point) => onPress(unprojectPoint(point))}
        onZoomLimit={onZoomLimit}
      >
        <ViewportPolylines polylines={polylines} />
        {scene.markers.map((marker) => (
          <SceneMarker key={marker.key} marker={marker} />
        ))}
      </TileViewport>
    </View>
  );
}

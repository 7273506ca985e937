import { Fragment, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type EdgePadding,
  type MapPressEvent,
  type MapViewProps,
} from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_ZOOM } from '@/constants/mapStyle';
import { useTheme } from '@/contexts/ThemeContext';
import { useTileStore } from '@/hooks/useStores';
import { useTileArchive } from '@/hooks/useTileArchive';
import { useBundledTileRequests, useDownloadedTileRequests } from '@/hooks/useTileRequests';
import { useViewSize } from '@/hooks/useViewSize';
import type { StreetMapProps } from '@/models/map';
import { NativeMarkers } from './NativeMarkers';
import { NativePolylines } from './NativePolylines';
import { NativeTileLayers } from './NativeTileLayers';
import { toCoordinate, toRegion } from './region';
import { useNativeCamera } from './useNativeCamera';

/** How far a pinch may pass `maxZoom`. Without it, an attempt to zoom further would go unnoticed. */
const ZOOM_OVERSHOOT = 0.5;

/** The search panel with its favorites, the category chips and the attribution, in points. */
const BOTTOM_CONTROLS_HEIGHT = 196;

/**
 * Lifts the SDK's logo and legal link above the bottom controls. Both SDKs center the camera in the
 * padded area, so the top gets the same padding, to which iOS adds `safeAreaTop` by itself.
 */
function getMapPadding(viewHeight: number, safeAreaTop: number): EdgePadding {
  // Google's SDK throws if the padding leaves no room for a region.
  const bottom = Math.min(BOTTOM_CONTROLS_HEIGHT, viewHeight / 3);
  return { top: bottom - (Platform.OS === 'ios' ? safeAreaTop : 0), right: 0, bottom, left: 0 };
}

/** iOS applies zoom limits only after a gesture, with an animation that would compete with ours. */
function getPlatformProps(maxZoom: number): MapViewProps {
  if (Platform.OS !== 'android') return {};
  return { mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: maxZoom + ZOOM_OVERSHOOT };
}

interface NativeStreetMapProps extends StreetMapProps {
  /** Android only: Google's view has drawn completely. */
  onMapLoaded?: () => void;
}

/** The street map on Apple's or Google's map view, which shows only the app's own tile files. */
export function NativeStreetMap(props: NativeStreetMapProps): ReactElement {
  const { scene, maxZoom, onPress, onMapLoaded } = props;
  const { scheme, mapColors } = useTheme();
  const { size, onLayout } = useViewSize();
  const safeInsets = useSafeAreaInsets();
  const mapRef = useRef<MapView>(null);
  const { settledCamera, ...cameraHandlers } = useNativeCamera(mapRef, size.width, props);

  const { name } = useTileArchive('street');
  const extractionRevision = useTileStore((state) => state.extractions[name].revision);
  const viewport = useMemo(() => ({ camera: settledCamera, size }), [settledCamera, size]);
  useBundledTileRequests('street', viewport);
  useDownloadedTileRequests(viewport);

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    // A marker's own press event bubbles up to the map, in addition to `onMarkerPress`.
    if (nativeEvent.action !== 'marker-press') onPress(toCoordinate(nativeEvent.coordinate));
  }

  return (
    <View
      testID="street-viewport"
      style={[StyleSheet.absoluteFill, { backgroundColor: mapColors.land }]}
      onLayout={onLayout}
    >
      <MapView
        key={scheme}
        ref={mapRef}
        testID="native-map"
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(settledCamera, size.width)}
        mapPadding={getMapPadding(size.height, safeInsets.top)}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handleMapPress}
        onMarkerPress={({ nativeEvent }) => onPress(toCoordinate(nativeEvent.coordinate))}
        onMapLoaded={onMapLoaded}
        {...cameraHandlers}
        {...getPlatformProps(maxZoom)}
      >
        {/* Mounting the overlays again shows newly extracted tiles and keeps their order on iOS. */}
        <Fragment key={extractionRevision}>
          <NativeTileLayers zoom={settledCamera.zoom} />
          <NativePolylines polylines={scene.polylines} />
        </Fragment>
        <NativeMarkers markers={scene.markers} />
      </MapView>
    </View>
  );
}

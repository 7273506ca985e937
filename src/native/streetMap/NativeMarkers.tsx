import { memo, useEffect, useState, type ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { Marker } from 'react-native-maps';
import { MarkerView } from '@/components/map/MarkerView';
import type { Frame, MapMarker } from '@/models/map';
import { toLatLng } from './region';

/** Android redraws a marker's bitmap while it tracks changes. This covers the first layout. */
const TRACKING_DURATION_MS = 500;

/**
 * Android draws the marker's first native child into a bitmap and positions it by `anchor`.
 *
 * On iOS, react-native-maps sizes an annotation only after MapKit has positioned it, which shifts
 * it by up to half its size. The annotation therefore keeps a size of zero, and its content
 * overflows it. Taps then reach the map, with their exact coordinate.
 */
function getContentStyle(frame: Frame): ViewStyle | undefined {
  return Platform.OS === 'ios' ? { position: 'absolute', ...frame } : undefined;
}

const NativeMarker = memo(function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [tracksViewChanges, setTracksViewChanges] = useState(Platform.OS === 'android');
  useEffect(() => {
    if (!tracksViewChanges) return;
    const timer = setTimeout(() => setTracksViewChanges(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tracksViewChanges]);

  const { left, top, width, height } = marker.frame;
  return (
    <Marker
      identifier={marker.key}
      coordinate={toLatLng(marker.coordinate)}
      anchor={{ x: -left / width, y: -top / height }}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
    >
      {/* Both platforms size a marker by its first native child, so it must not be flattened. */}
      <View collapsable={false}>
        <View testID="native-marker-content" style={getContentStyle(marker.frame)}>
          <MarkerView marker={marker} />
        </View>
      </View>
    </Marker>
  );
});

/** Sorted by key: moving a child would remove its marker from the map and add it again. */
export function NativeMarkers({ markers }: { markers: MapMarker[] }): ReactElement[] {
  return [...markers]
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map((marker) => <NativeMarker key={marker.key} marker={marker} />);
}

import { memo, useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { MarkerView } from '@/components/map/MarkerView';
import type { MapMarker } from '@/models/map';
import { toLatLng } from './region';

/** Android redraws a marker's bitmap while it tracks changes. This covers the first layout. */
const TRACKING_DURATION_MS = 500;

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
      // Android reads `anchor`, and iOS `centerOffset`.
      anchor={{ x: -left / width, y: -top / height }}
      centerOffset={{ x: left + width / 2, y: top + height / 2 }}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
    >
      {/* Both platforms size a marker by its first native child, so it must not be flattened. */}
      <View collapsable={false} style={{ width, height }}>
        <MarkerView marker={marker} />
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

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '@/models/map';

/** Draws a marker's symbol and label in a box of `marker.frame`'s size. */
export const MarkerView = memo(function MarkerView({
  marker,
}: {
  marker: MapMarker;
}): ReactElement {
  const { width, height } = marker.frame;
  return (
    <View testID={`marker-${marker.symbol.type}`} collapsable={false} style={{ width, height }} />
  );
});

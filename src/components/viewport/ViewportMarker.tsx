import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Frame } from '@/models/map';
import type { WorldPoint } from '@/services/geo/mercator';
import { toScreenOffset, useWorldLayout } from './ViewportContext';

interface ViewportMarkerProps {
  point: WorldPoint;
  /** The box of `children`, relative to `point`. */
  frame: Frame;
  zIndex?: number;
  children: ReactNode;
}

/** A view inside a `TileViewport` that follows a world point and keeps its size while zooming. */
export function ViewportMarker({
  point: { x, y },
  frame,
  zIndex,
  children,
}: ViewportMarkerProps): ReactElement {
  const { origin, zoom } = useWorldLayout();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: toScreenOffset(x - origin.x, zoom.get()) },
      { translateY: toScreenOffset(y - origin.y, zoom.get()) },
    ],
  }));
  return (
    <Animated.View style={[styles.marker, frame, { zIndex }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});

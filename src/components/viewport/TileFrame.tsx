import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TILE_SIZE_POINTS } from '@/services/geo/mercator';
import type { TileAddress } from '@/services/tiles/tileArchive';
import { getTileBounds } from '@/services/tiles/visibleTiles';
import { toScreenOffset, useWorldLayout } from './ViewportContext';

/** A square of TILE_SIZE_POINTS, stretched on the UI thread over the area of a tile. */
export function TileFrame({
  children,
  ...address
}: TileAddress & { children: ReactNode }): ReactElement {
  const { origin, zoom } = useWorldLayout();
  const { minX, minY, maxX, maxY } = getTileBounds(address);

  const animatedStyle = useAnimatedStyle(() => {
    const left = toScreenOffset(minX - origin.x, zoom.get());
    const top = toScreenOffset(minY - origin.y, zoom.get());
    const right = toScreenOffset(maxX - origin.x, zoom.get());
    const bottom = toScreenOffset(maxY - origin.y, zoom.get());
    // A view scales about its center.
    return {
      transform: [
        { translateX: (left + right - TILE_SIZE_POINTS) / 2 },
        { translateY: (top + bottom - TILE_SIZE_POINTS) / 2 },
        { scaleX: (right - left) / TILE_SIZE_POINTS },
        { scaleY: (bottom - top) / TILE_SIZE_POINTS },
      ],
    };
  });

  return <Animated.View style={[styles.frame, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: TILE_SIZE_POINTS,
    height: TILE_SIZE_POINTS,
  },
});

import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { useViewSize } from '@/hooks/useViewSize';
import type { WorldPoint } from '@/services/geo/mercator';
import type { TileSet } from '@/services/tiles/TileServices';
import {
  CAMERA_ANIMATION_DURATION_MS,
  clampCamera,
  ZOOM_TOLERANCE,
  type CameraLimits,
  type Viewport,
  type ViewportCamera,
} from '@/services/tiles/viewportCamera';
import { createViewportGesture, INITIAL_TOUCH_STATE } from './createViewportGesture';
import { TileLayer } from './TileLayer';
import { useAnimatedCamera } from './useAnimatedCamera';
import { toScreenOffset, ViewportContext, WorldLayoutContext } from './ViewportContext';

export interface TileViewportHandle {
  /** Animates to the nearest camera within the limits, then calls `onSettle`. */
  animateCamera(camera: ViewportCamera): void;
}

interface TileViewportProps extends CameraLimits {
  ref?: Ref<TileViewportHandle>;
  tileSet: TileSet;
  /** Read on mount only. */
  initialCamera: ViewportCamera;
  /** Shows where the pyramid has no tile. */
  backgroundColor: string;
  /** A translucent color laid over the tiles, under the children. */
  dimmingColor?: string;
  /** Called when a gesture, its inertia or an animation ends. */
  onSettle: (viewport: Viewport) => void;
  onPress: (point: WorldPoint, zoom: number) => void;
  /** Called each time `maxZoom` holds the camera back. */
  onZoomLimit?: () => void;
  /** `ViewportPolylines` and `ViewportMarker` elements, from bottom to top. */
  children?: ReactNode;
}

/**
 * A pinch and pan view over a tile pyramid, which fills its parent. The camera moves on the UI
 * thread; React only mounts the tiles and cells that come into view. `bounds` must keep its identity.
 */
export function TileViewport({ ref, ...props }: TileViewportProps): ReactElement {
  const { tileSet, minZoom, maxZoom, bounds, backgroundColor, dimmingColor, children } = props;
  const limits = useMemo(() => ({ minZoom, maxZoom, bounds }), [minZoom, maxZoom, bounds]);
  const { size, onLayout } = useViewSize();
  const [initialCamera] = useState(() => clampCamera(props.initialCamera, limits));
  const [renderedCamera, setRenderedCamera] = useState(initialCamera);
  const viewport = useMemo(() => ({ camera: renderedCamera, size }), [renderedCamera, size]);

  const onPress = useLatestCallback(props.onPress);
  const onZoomLimit = useLatestCallback(() => props.onZoomLimit?.());
  const onCameraChange = useLatestCallback((newCamera: ViewportCamera, isSettled: boolean) => {
    setRenderedCamera(newCamera);
    if (isSettled) props.onSettle({ camera: newCamera, size });
  });
  const camera = useAnimatedCamera(initialCamera, onCameraChange);

  const animateWithinLimits = useCallback(
    (target: ViewportCamera) => {
      'worklet';
      if (target.zoom > limits.maxZoom + ZOOM_TOLERANCE) scheduleOnRN(onZoomLimit);
      camera.animateTo(clampCamera(target, limits), CAMERA_ANIMATION_DURATION_MS);
    },
    [camera, limits, onZoomLimit],
  );
  useImperativeHandle(ref, () => ({
    animateCamera: ({ x, y, zoom }) => scheduleOnUI(animateWithinLimits, { x, y, zoom }),
  }));
  useEffect(() => {
    scheduleOnUI(() => {
      const target = camera.getTarget();
      if (target.zoom < minZoom || target.zoom > maxZoom) animateWithinLimits(target);
    });
  }, [camera, minZoom, maxZoom, animateWithinLimits]);

  const touchState = useSharedValue(INITIAL_TOUCH_STATE);
  const hasInertia = !useReducedMotion();
  const gesture = useMemo(
    () =>
      createViewportGesture({
        name: tileSet,
        camera,
        touchState,
        size,
        limits,
        hasInertia,
        onPress,
        onZoomLimit,
      }),
    [tileSet, camera, touchState, size, limits, hasInertia, onPress, onZoomLimit],
  );

  const { liveCamera } = camera;
  const liveZoom = useDerivedValue(() => liveCamera.get().zoom);
  const layout = useMemo(
    () => ({ origin: initialCamera, zoom: liveZoom }),
    [initialCamera, liveZoom],
  );
  const centerX = PixelRatio.roundToNearestPixel(size.width / 2);
  const centerY = PixelRatio.roundToNearestPixel(size.height / 2);
  const panStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get();
    return {
      transform: [
        { translateX: centerX + toScreenOffset(initialCamera.x - x, zoom) },
        { translateY: centerY + toScreenOffset(initialCamera.y - y, zoom) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`${tileSet}-viewport`}
        style={[styles.viewport, { backgroundColor }]}
        onLayout={onLayout}
      >
        <WorldLayoutContext value={layout}>
          <Animated.View aria-hidden style={[styles.layer, panStyle]}>
            <TileLayer tileSet={tileSet} viewport={viewport} />
          </Animated.View>
          {dimmingColor !== undefined && (
            <View style={[styles.layer, { backgroundColor: dimmingColor }]} />
          )}
          <Animated.View style={[styles.layer, panStyle]}>
            <ViewportContext value={viewport}>{children}</ViewportContext>
          </Animated.View>
        </WorldLayoutContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

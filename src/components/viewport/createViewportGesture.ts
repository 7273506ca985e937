/** The gestures of a `TileViewport`. Their callbacks are worklets, which run on the UI thread. */
import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/models/map';
import type { WorldPoint } from '@/services/geo/mercator';
import {
  CAMERA_ANIMATION_DURATION_MS,
  clampCamera,
  panCamera,
  toWorldPoint,
  ZOOM_TOLERANCE,
  zoomCamera,
  type CameraLimits,
  type ScreenPoint,
  type ViewportCamera,
} from '@/services/tiles/viewportCamera';
import { EASING_EXPONENT, type AnimatedCamera } from './useAnimatedCamera';

const INERTIA_DURATION_MS = 700;
/** In points per second. */
const MIN_INERTIA_SPEED = 150;
/** Also the delay before a single tap is reported. */
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_DISTANCE_POINTS = 32;

/** What the current touch sequence has done so far. */
export interface TouchState {
  hasPinched: boolean;
  /** The zoom levels that `maxZoom` has taken away from the pinch. */
  excessZoom: number;
}

export const INITIAL_TOUCH_STATE: TouchState = { hasPinched: false, excessZoom: 0 };

export interface ViewportGestureOptions {
  /** Prefix of the gestures' test ids. */
  name: string;
  camera: AnimatedCamera;
  touchState: SharedValue<TouchState>;
  size: Size;
  limits: CameraLimits;
  hasInertia: boolean;
  onPress: (point: WorldPoint, zoom: number) => void;
  onZoomLimit: () => void;
}

function zoomAboutPoint(
  camera: ViewportCamera,
  requestedZoom: number,
  point: ScreenPoint,
  { size, limits }: Pick<ViewportGestureOptions, 'size' | 'limits'>,
): ViewportCamera {
  'worklet';
  const { zoom } = clampCamera({ ...camera, zoom: requestedZoom }, limits);
  return clampCamera(zoomCamera(camera, zoom, toWorldPoint({ camera, size }, point)), limits);
}

function createPanGesture(options: ViewportGestureOptions): GestureType {
  const { name, camera, touchState, limits, hasInertia } = options;
  return Gesture.Pan()
    .withTestId(`${name}-pan`)
    .averageTouches(true)
    .onBegin(() => {
      touchState.set(INITIAL_TOUCH_STATE);
      if (!camera.isAnimating()) return;
      camera.jumpTo(clampCamera(camera.getCamera(), limits));
      camera.settleCamera();
    })
    .onChange(({ changeX, changeY }) => {
      camera.jumpTo(clampCamera(panCamera(camera.getCamera(), changeX, changeY), limits));
    })
    .onEnd(({ velocityX, velocityY }) => {
      // Lifting two fingers one after the other produces a velocity that the user did not intend.
      const isFling =
        !touchState.get().hasPinched && Math.hypot(velocityX, velocityY) > MIN_INERTIA_SPEED;
      if (!hasInertia || !isFling) {
        camera.settleCamera();
        return;
      }
      // The distance at which the animation starts at the finger's speed.
      const seconds = INERTIA_DURATION_MS / 1000 / EASING_EXPONENT;
      const target = panCamera(camera.getCamera(), velocityX * seconds, velocityY * seconds);
      camera.animateTo(clampCamera(target, limits), INERTIA_DURATION_MS);
    });
}

/** Only scales: the simultaneous pan follows the movement of the focal point. */
function createPinchGesture(options: ViewportGestureOptions): GestureType {
  const { name, camera, touchState, size, limits, onZoomLimit } = options;
  return Gesture.Pinch()
    .withTestId(`${name}-pinch`)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const from = camera.getCamera();
      const zoom = from.zoom + Math.log2(scaleChange);
      camera.jumpTo(zoomAboutPoint(from, zoom, { x: focalX, y: focalY }, { size, limits }));
      const excessZoom = touchState.get().excessZoom + Math.max(zoom - limits.maxZoom, 0);
      touchState.set({ hasPinched: true, excessZoom });
    })
    .onEnd(() => {
      if (touchState.get().excessZoom > ZOOM_TOLERANCE) scheduleOnRN(onZoomLimit);
      touchState.set({ hasPinched: true, excessZoom: 0 });
      camera.settleCamera();
    });
}

function createDoubleTapGesture(options: ViewportGestureOptions): GestureType {
  const { name, camera, size, limits, onZoomLimit } = options;
  return Gesture.Tap()
    .withTestId(`${name}-double-tap`)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE_POINTS)
    .onStart(({ x, y }) => {
      const from = camera.getCamera();
      // Tiles are sharpest at a whole zoom.
      const zoom = Math.round(from.zoom) + 1;
      if (zoom > limits.maxZoom) scheduleOnRN(onZoomLimit);
      camera.animateTo(
        zoomAboutPoint(from, zoom, { x, y }, { size, limits }),
        CAMERA_ANIMATION_DURATION_MS,
      );
    });
}

function createTapGesture({ name, camera, size, onPress }: ViewportGestureOptions): GestureType {
  return Gesture.Tap()
    .withTestId(`${name}-tap`)
    .onStart(({ x, y }) => {
      const viewport = { camera: camera.getCamera(), size };
      scheduleOnRN(onPress, toWorldPoint(viewport, { x, y }), viewport.camera.zoom);
    });
}

export function createViewportGesture(options: ViewportGestureOptions): ComposedGesture {
  return Gesture.Race(
    Gesture.Simultaneous(createPanGesture(options), createPinchGesture(options)),
    Gesture.Exclusive(createDoubleTapGesture(options), createTapGesture(options)),
  );
}

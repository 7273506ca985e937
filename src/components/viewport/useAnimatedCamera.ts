import { useMemo } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  interpolateCamera,
  measurePanDistance,
  type ViewportCamera,
} from '@/services/tiles/viewportCamera';

/** A moving camera is reported once it is this far from the last report, and at most this often. */
const REPORT_DISTANCE_POINTS = 96;
const REPORT_ZOOM_DELTA = 0.75;
const REPORT_INTERVAL_MS = 150;

/** An animation starts at this multiple of its mean speed. */
export const EASING_EXPONENT = 3;

/** A camera that lives on the UI thread. Its functions are worklets. */
export interface AnimatedCamera {
  /** Updated once per frame, for animated styles. */
  liveCamera: DerivedValue<ViewportCamera>;
  getCamera: () => ViewportCamera;
  /** Returns the end of the running animation, or the camera if there is none. */
  getTarget: () => ViewportCamera;
  isAnimating: () => boolean;
  /** Cancels any animation. */
  jumpTo: (camera: ViewportCamera) => void;
  /** Settles at the end, unless it is interrupted. Jumps under reduced motion. */
  animateTo: (target: ViewportCamera, durationMs: number) => void;
  /** Reports the camera as being at rest. */
  settleCamera: () => void;
}

/** `onChange` must keep its identity. It runs on the React thread, never once per frame. */
export function useAnimatedCamera(
  initialCamera: ViewportCamera,
  onChange: (camera: ViewportCamera, isSettled: boolean) => void,
): AnimatedCamera {
  const transition = useSharedValue({ from: initialCamera, to: initialCamera });
  const progress = useSharedValue(1);
  const lastReport = useSharedValue({ camera: initialCamera, timeMs: 0 });
  const settledCamera = useSharedValue(initialCamera);
  const liveCamera = useDerivedValue(() =>
    interpolateCamera(transition.get().from, transition.get().to, progress.get()),
  );

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      const { camera: reported, timeMs } = lastReport.get();
      const hasDrifted =
        measurePanDistance(reported, camera) > REPORT_DISTANCE_POINTS ||
        Math.abs(camera.zoom - reported.zoom) > REPORT_ZOOM_DELTA;
      if (!hasDrifted || Date.now() - timeMs < REPORT_INTERVAL_MS) return;
      lastReport.set({ camera, timeMs: Date.now() });
      scheduleOnRN(onChange, camera, false);
    },
  );

  return useMemo(() => {
    const getCamera = (): ViewportCamera => {
      'worklet';
      return interpolateCamera(transition.get().from, transition.get().to, progress.get());
    };
    const getTarget = (): ViewportCamera => {
      'worklet';
      return transition.get().to;
    };
    const isAnimating = (): boolean => {
      'worklet';
      return progress.get() < 1;
    };
    const jumpTo = (camera: ViewportCamera): void => {
      'worklet';
      transition.set({ from: camera, to: camera });
      progress.set(1);
    };
    const settleCamera = (): void => {
      'worklet';
      // A pinch and its simultaneous pan both end here, with the same camera.
      if (settledCamera.get() === getTarget()) return;
      settledCamera.set(getTarget());
      lastReport.set({ camera: getTarget(), timeMs: Date.now() });
      scheduleOnRN(onChange, getTarget(), true);
    };
    const animateTo = (target: ViewportCamera, duration: number): void => {
      'worklet';
      transition.set({ from: getCamera(), to: target });
      progress.set(0);
      const easing = Easing.out(Easing.poly(EASING_EXPONENT));
      progress.set(
        withTiming(1, { duration, easing }, (isFinished) => {
          if (isFinished) settleCamera();
        }),
      );
    };
    return { liveCamera, getCamera, getTarget, isAnimating, jumpTo, animateTo, settleCamera };
  }, [liveCamera, transition, progress, lastReport, settledCamera, onChange]);
}

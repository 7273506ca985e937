import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_ZOOM } from '@/constants/mapStyle';
import { useTileArchive } from '@/hooks/useTileArchive';
import type { StreetMapProps } from '@/models/map';
import { projectCamera, unprojectCamera } from '@/services/tiles/streetCamera';
import {
  CAMERA_ANIMATION_DURATION_MS,
  clampCamera,
  measurePanDistance,
  ZOOM_TOLERANCE,
  type ViewportCamera,
} from '@/services/tiles/viewportCamera';
import { toCamera, toRegion } from './region';

/** The SDKs stop near a requested region. An exact comparison would correct the camera forever. */
const POSITION_TOLERANCE_POINTS = 8;

interface NativeCamera {
  settledCamera: ViewportCamera;
  onMapReady: () => void;
  onRegionChangeComplete: (region: Region) => void;
}

function isSameCamera(first: ViewportCamera, second: ViewportCamera): boolean {
  return (
    Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE &&
    measurePanDistance(first, second) <= POSITION_TOLERANCE_POINTS
  );
}

/**
 * Implements the camera part of StreetMapProps. react-native-maps reports no limit and has no
 * bounds on iOS, so a camera that stops outside the limits is animated back.
 */
export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  viewWidth: number,
  { ref, initialCamera, maxZoom, onCameraSettle, onZoomLimit }: StreetMapProps,
): NativeCamera {
  const limits = { minZoom: MIN_ZOOM, maxZoom, bounds: useTileArchive('street').manifest.bounds };
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_DURATION_MS;
  const [settledCamera, setSettledCamera] = useState(() =>
    clampCamera(projectCamera(initialCamera), limits),
  );
  /** Where the camera is, or is going. */
  const targetCamera = useRef(settledCamera);
  /** A MapView ignores commands, and reports arbitrary regions, until it is ready. */
  const readyMap = useRef<MapView | null>(null);

  function settleCamera(camera: ViewportCamera): void {
    targetCamera.current = camera;
    setSettledCamera(camera);
    onCameraSettle(unprojectCamera(camera));
  }

  function animateTo(camera: ViewportCamera): void {
    targetCamera.current = camera;
    if (readyMap.current !== mapRef.current) return;
    mapRef.current?.animateToRegion(toRegion(camera, viewWidth), durationMs);
  }

  function applyLimits(camera: ViewportCamera): ViewportCamera {
    if (camera.zoom > maxZoom + ZOOM_TOLERANCE) onZoomLimit();
    return clampCamera(camera, limits);
  }

  useImperativeHandle(ref, () => ({
    animateCamera(requestedCamera) {
      const camera = applyLimits(projectCamera(requestedCamera));
      // An animation that moves nothing sends no event, and makes iOS drop the next gesture's.
      const isAlreadyThere = [settledCamera, targetCamera.current].every((other) =>
        isSameCamera(camera, other),
      );
      if (isAlreadyThere) settleCamera(settledCamera);
      else animateTo(camera);
    },
  }));

  const enforceMaxZoom = useEffectEvent(() => animateTo(applyLimits(targetCamera.current)));
  useEffect(() => {
    if (targetCamera.current.zoom > maxZoom + ZOOM_TOLERANCE) enforceMaxZoom();
  }, [maxZoom]);

  return {
    settledCamera,
    onMapReady() {
      readyMap.current = mapRef.current;
      mapRef.current?.animateToRegion(toRegion(targetCamera.current, viewWidth), 0);
    },
    onRegionChangeComplete(region) {
      // A view with no area reports an empty region.
      if (readyMap.current !== mapRef.current || !(region.longitudeDelta > 0)) return;
      const camera = toCamera(region, viewWidth);
      const allowedCamera = applyLimits(camera);
      if (isSameCamera(camera, allowedCamera)) settleCamera(allowedCamera);
      else animateTo(allowedCamera);
    },
  };
}

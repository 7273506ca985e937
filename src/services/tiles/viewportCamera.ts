/** Camera geometry over a tile pyramid. Each function is a worklet: gestures call them per frame. */
import type { Size } from '@/models/map';
import { getWorldSize, type WorldBounds, type WorldPoint } from '@/services/geo/mercator';
import type { Point } from '@/services/geo/points';

/** `x` and `y` are the world point at the center of the view. */
export interface ViewportCamera extends WorldPoint {
  zoom: number;
}

export interface Viewport {
  camera: ViewportCamera;
  size: Size;
}

export interface CameraLimits {
  minZoom: number;
  maxZoom: number;
  /** The center of the view stays inside, so that any point can be brought out from under a sheet. */
  bounds: WorldBounds;
}

/** In points, from the top left corner of the view. */
export type ScreenPoint = Point;

/** A zoom this close to a limit is rounding or finger jitter, not an attempt to pass it. */
export const ZOOM_TOLERANCE = 0.05;

export const CAMERA_ANIMATION_DURATION_MS = 400;

export function clampCamera(camera: ViewportCamera, limits: CameraLimits): ViewportCamera {
  'worklet';
  const { minZoom, maxZoom, bounds } = limits;
  return {
    x: Math.min(Math.max(camera.x, bounds.minX), bounds.maxX),
    y: Math.min(Math.max(camera.y, bounds.minY), bounds.maxY),
    zoom: Math.min(Math.max(camera.zoom, minZoom), maxZoom),
  };
}

export function toWorldPoint({ camera, size }: Viewport, point: ScreenPoint): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - size.width / 2) / worldSize,
    y: camera.y + (point.y - size.height / 2) / worldSize,
  };
}

/** Returns the camera after the content has been dragged by `deltaX` and `deltaY` points. */
export function panCamera(camera: ViewportCamera, deltaX: number, deltaY: number): ViewportCamera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return { x: camera.x - deltaX / worldSize, y: camera.y - deltaY / worldSize, zoom: camera.zoom };
}

/** Returns the distance between two centers, in points at the zoom of `to`. */
export function measurePanDistance(from: ViewportCamera, to: ViewportCamera): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(to.zoom);
}

/** Returns the camera at `zoom` that keeps `focus` at the same position on screen. */
export function zoomCamera(
  camera: ViewportCamera,
  zoom: number,
  focus: WorldPoint,
): ViewportCamera {
  'worklet';
  const distanceRatio = 2 ** (camera.zoom - zoom);
  return {
    x: focus.x + (camera.x - focus.x) * distanceRatio,
    y: focus.y + (camera.y - focus.y) * distanceRatio,
    zoom,
  };
}

/**
 * Interpolates the zoom linearly, and moves the center in proportion to the change of the visible
 * width. The focus of a `zoomCamera` result therefore stays still for every `progress` in [0, 1].
 */
export function interpolateCamera(
  from: ViewportCamera,
  to: ViewportCamera,
  progress: number,
): ViewportCamera {
  'worklet';
  if (progress >= 1) return to;
  const zoomDelta = to.zoom - from.zoom;
  const panProgress =
    Math.abs(zoomDelta) < 1e-6
      ? progress
      : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  return {
    x: from.x + (to.x - from.x) * panProgress,
    y: from.y + (to.y - from.y) * panProgress,
    zoom: from.zoom + zoomDelta * progress,
  };
}

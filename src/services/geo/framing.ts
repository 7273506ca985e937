/** Cameras that keep their subject in the part of the view that no control covers. */
import type { MapInsets, Size } from '@/models/map';
import type { ViewportCamera } from '@/services/tiles/viewportCamera';

import { getWorldSize, TILE_SIZE_POINTS, type WorldBounds, type WorldPoint } from './mercator';

/** Room for a pin or a label around fitted bounds, in points. */
const FIT_PADDING = 48;

/** Returns the camera that shows a point in the middle of the uncovered area. */
export function framePoint({ x, y }: WorldPoint, zoom: number, insets: MapInsets): ViewportCamera {
  return { x, y: y + (insets.bottom - insets.top) / 2 / getWorldSize(zoom), zoom };
}

/** Returns the closest camera within the zoom range that shows `bounds` uncovered. */
export function frameBounds(
  { minX, minY, maxX, maxY }: WorldBounds,
  { size, insets }: { size: Size; insets: MapInsets },
  { minZoom, maxZoom }: { minZoom: number; maxZoom: number },
): ViewportCamera {
  const getUsableLength = (length: number): number =>
    Math.max(length - 2 * FIT_PADDING, FIT_PADDING);
  const worldSize = Math.min(
    getUsableLength(size.width) / (maxX - minX),
    getUsableLength(size.height - insets.top - insets.bottom) / (maxY - minY),
  );
  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE_POINTS)));
  return framePoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, zoom, insets);
}

/** Returns the camera at `zoom` that keeps the middle of the uncovered area still. */
export function reframeAtZoom(
  camera: ViewportCamera,
  zoom: number,
  insets: MapInsets,
): ViewportCamera {
  const focus = framePoint(camera, camera.zoom, { top: insets.bottom, bottom: insets.top });
  return framePoint(focus, zoom, insets);
}

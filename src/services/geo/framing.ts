/** Cameras that keep their subject in the part of the view that no control covers. */
import type { MapArea, MapInsets } from '@/models/map';
import type { ViewportCamera } from '@/services/tiles/viewportCamera';

import { getBoundsCenter } from './bounds';
import { getWorldSize, TILE_SIZE_POINTS, type WorldBounds, type WorldPoint } from './mercator';

/** Room around fitted bounds, in points: for a pin above, the zoom buttons at right, else a label. */
const FIT_PADDING = { top: 64, right: 80, bottom: 44, left: 44 };
const MIN_FIT_LENGTH = 48;

/** Returns the camera that shows a point in the middle of the uncovered area. */
export function framePoint({ x, y }: WorldPoint, zoom: number, insets: MapInsets): ViewportCamera {
  return { x, y: y + (insets.bottom - insets.top) / 2 / getWorldSize(zoom), zoom };
}

/** Returns the closest camera within the zoom range that shows `bounds` uncovered. */
export function frameBounds(
  bounds: WorldBounds,
  { size, insets }: MapArea,
  { minZoom, maxZoom }: { minZoom: number; maxZoom: number },
  { top, right, bottom, left } = FIT_PADDING,
): ViewportCamera {
  const { minX, minY, maxX, maxY } = bounds;
  const paddedInsets = { top: insets.top + top, bottom: insets.bottom + bottom };
  const worldSize = Math.min(
    Math.max(size.width - left - right, MIN_FIT_LENGTH) / (maxX - minX),
    Math.max(size.height - paddedInsets.top - paddedInsets.bottom, MIN_FIT_LENGTH) / (maxY - minY),
  );
  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE_POINTS)));
  const { x, y } = getBoundsCenter(bounds);
  return framePoint({ x: x + (right - left) / 2 / getWorldSize(zoom), y }, zoom, paddedInsets);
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

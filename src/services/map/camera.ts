import { MIN_ZOOM } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import type { Camera, MapInsets, Size } from '@/models/map';
import {
  getWorldSize,
  projectCoordinate,
  TILE_SIZE_POINTS,
  unprojectPoint,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';

export interface MapArea {
  size: Size;
  insets: MapInsets;
}

/** Room for a pin or a label around fitted coordinates, in points. */
const FIT_PADDING = 48;

/** `points` must not be empty. */
export function computeBounds(points: readonly WorldPoint[]): WorldBounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };
}

export function containsPoint(bounds: WorldBounds, { x, y }: WorldPoint, margin = 0): boolean {
  return (
    x >= bounds.minX - margin &&
    x <= bounds.maxX + margin &&
    y >= bounds.minY - margin &&
    y <= bounds.maxY + margin
  );
}

export function intersectsBounds(first: WorldBounds, second: WorldBounds): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** Returns the area that a view of `size` shows, grown by `margin` points on each side. */
export function getViewBounds(camera: Camera, size: Size, margin: number): WorldBounds {
  const { x, y } = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const halfWidth = (size.width / 2 + margin) / worldSize;
  const halfHeight = (size.height / 2 + margin) / worldSize;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

/** Returns the camera that shows `target` in the middle of the area that no control covers. */
export function centerCamera(target: Coordinate, zoom: number, insets: MapInsets): Camera {
  const { x, y } = projectCoordinate(target);
  const offsetY = (insets.bottom - insets.top) / 2 / getWorldSize(zoom);
  return { center: unprojectPoint({ x, y: y + offsetY }), zoom };
}

/** Returns the closest camera, up to `maxZoom`, that shows all `coordinates` uncovered. */
export function fitCamera(
  coordinates: readonly Coordinate[],
  { size, insets }: MapArea,
  maxZoom: number,
): Camera {
  const { minX, minY, maxX, maxY } = computeBounds(coordinates.map(projectCoordinate));
  const getUsableLength = (length: number): number =>
    Math.max(length - 2 * FIT_PADDING, FIT_PADDING);
  const worldSize = Math.min(
    getUsableLength(size.width) / (maxX - minX),
    getUsableLength(size.height - insets.top - insets.bottom) / (maxY - minY),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE_POINTS)));
  return centerCamera(unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }), zoom, insets);
}

/** Returns the camera at `zoom` that keeps the middle of the uncovered area still. */
export function changeZoom(camera: Camera, zoom: number, insets: MapInsets): Camera {
  const oppositeInsets = { top: insets.bottom, bottom: insets.top };
  const focus = centerCamera(camera.center, camera.zoom, oppositeInsets).center;
  return centerCamera(focus, zoom, insets);
}

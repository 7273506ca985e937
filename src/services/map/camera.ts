import type { Camera, MapInsets, Size } from '@/models/map';
import {
  getWorldSize,
  projectCoordinate,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';

export interface MapArea {
  size: Size;
  insets: MapInsets;
}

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

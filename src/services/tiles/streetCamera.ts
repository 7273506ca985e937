import type { Camera, Size } from '@/models/map';
import { projectCoordinate, unprojectPoint, type WorldBounds } from '@/services/geo/mercator';
import type { ViewportCamera } from './viewportCamera';
import { getVisibleBounds } from './visibleTiles';

export function projectCamera({ center, zoom }: Camera): ViewportCamera {
  return { ...projectCoordinate(center), zoom };
}

export function unprojectCamera(camera: ViewportCamera): Camera {
  return { center: unprojectPoint(camera), zoom: camera.zoom };
}

/** Returns the area that a view of `size` shows, grown by `marginPoints` on each side. */
export function getViewBounds(camera: Camera, size: Size, marginPoints: number): WorldBounds {
  return getVisibleBounds({ camera: projectCamera(camera), size }, marginPoints);
}

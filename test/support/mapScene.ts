import type { Coordinate } from '@/models/geo';
import type { MapOverlay } from '@/models/map';
import type { Place } from '@/models/place';
import { getWorldSize, projectCoordinate } from '@/services/geo/mercator';
import type { SceneRequest } from '@/services/map/SceneRequest';
import { findBestRoute } from './routes';

/** Between Opéra and Les Halles, where a phone's view holds the most stations. */
export const DENSEST_CENTER: Coordinate = { lat: 48.866, lon: 2.341 };

export function createSceneRequest(overrides: Partial<SceneRequest> = {}): SceneRequest {
  return {
    mode: 'street_metro',
    camera: { center: DENSEST_CENTER, zoom: 13 },
    size: { width: 430, height: 840 },
    insets: { top: 110, bottom: 126 },
    scheme: 'light',
    language: 'en',
    fontScale: 1,
    selectedPlace: null,
    overlay: null,
    favorites: [],
    userPosition: null,
    ...overrides,
  };
}

/** The best route from `origin` to `destination`. */
export function createRouteOverlay(origin: Place, destination: Place): MapOverlay {
  return { type: 'route', route: findBestRoute(origin, destination) };
}

/** Returns the position of `coordinate` in the view, in points from its top left corner. */
export function toViewPoint({ camera, size }: SceneRequest, coordinate: Coordinate) {
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + (point.x - center.x) * worldSize,
    y: size.height / 2 + (point.y - center.y) * worldSize,
  };
}

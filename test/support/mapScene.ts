import type { Coordinate } from '@/models/geo';
import type { SceneRequest } from '@/services/map/SceneRequest';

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

import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate } from '@/models/geo';
import {
  getWorldSize,
  projectCoordinate,
  TILE_SIZE_POINTS,
  unprojectPoint,
} from '@/services/geo/mercator';
import type { ViewportCamera } from '@/services/tiles/viewportCamera';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/**
 * Both SDKs zoom out until a region fits. This one is a flat strip, so that only `viewWidth` sets
 * the zoom, whatever the safe area takes from the height.
 */
export function toRegion(camera: ViewportCamera, viewWidth: number): Region {
  const longitudeDelta = (360 * viewWidth) / getWorldSize(camera.zoom);
  return {
    ...toLatLng(unprojectPoint(camera)),
    longitudeDelta,
    latitudeDelta: longitudeDelta / 10,
  };
}

/** Rounds the zoom to a hundredth, so that a requested 14 does not come back as 13.9997. */
export function toCamera(region: Region, viewWidth: number): ViewportCamera {
  const zoom = Math.log2((360 * viewWidth) / (TILE_SIZE_POINTS * region.longitudeDelta));
  return { ...projectCoordinate(toCoordinate(region)), zoom: Math.round(zoom * 100) / 100 };
}

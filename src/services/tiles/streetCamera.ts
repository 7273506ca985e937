import type { Camera } from '@/models/map';
import { projectCoordinate, unprojectPoint } from '@/services/geo/mercator';
import type { ViewportCamera } from './viewportCamera';

export function projectCamera({ center, zoom }: Camera): ViewportCamera {
  return { ...projectCoordinate(center), zoom };
}

export function unprojectCamera(camera: ViewportCamera): Camera {
  return { center: unprojectPoint(camera), zoom: camera.zoom };
}

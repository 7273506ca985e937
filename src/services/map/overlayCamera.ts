import { MAX_OFFLINE_ZOOM, MIN_ZOOM } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import type { Camera, MapArea, MapOverlay } from '@/models/map';
import { computeBounds } from '@/services/geo/bounds';
import { computeDistanceMeters } from '@/services/geo/distance';
import { frameBounds } from '@/services/geo/framing';
import { projectCoordinate } from '@/services/geo/mercator';
import { listPois } from '@/services/pois/pois';
import { unprojectCamera } from '@/services/tiles/streetCamera';

import { getHighlight } from './highlight';

/** A category is framed on this many of its places, the nearest to the current view. */
const FRAMED_POI_COUNT = 10;

function listFramedCoordinates(overlay: MapOverlay, center: Coordinate): Coordinate[] {
  const pathCoordinates = getHighlight(overlay)?.paths.flatMap((path) => path.coordinates) ?? [];
  switch (overlay.type) {
    case 'route':
      return [overlay.route.originPlace, overlay.route.destPlace, ...pathCoordinates];
    case 'line':
      return pathCoordinates;
    case 'quiz':
      return [overlay.place];
    case 'category':
      return listPois()
        .filter((poi) => poi.category === overlay.category)
        .sort(
          (first, second) =>
            computeDistanceMeters(center, first) - computeDistanceMeters(center, second),
        )
        .slice(0, FRAMED_POI_COUNT);
  }
}

/** Returns the camera that shows `overlay` whole, on bundled tiles. */
export function fitOverlay(overlay: MapOverlay, currentCamera: Camera, area: MapArea): Camera {
  const coordinates = listFramedCoordinates(overlay, currentCamera.center);
  if (coordinates.length === 0) return currentCamera;
  const bounds = computeBounds(coordinates.map(projectCoordinate));
  return unprojectCamera(
    frameBounds(bounds, area, { minZoom: MIN_ZOOM, maxZoom: MAX_OFFLINE_ZOOM }),
  );
}

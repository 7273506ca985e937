import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { Coordinate } from '@/models/geo';
import type { MapMarker } from '@/models/map';
import type { Place } from '@/models/place';
import { getWorldSize, projectCoordinate } from '@/services/geo/mercator';

const TAP_RADIUS = MIN_TARGET_SIZE / 2;

/** `x` and `y` are relative to the marker's coordinate. */
function measureTapDistance({ symbolFrame, label }: MapMarker, x: number, y: number): number {
  // The middle of a round symbol, or of a pin's head.
  const headY = symbolFrame.top + symbolFrame.width / 2;
  const distance = Math.min(Math.hypot(x, y), Math.hypot(x, y - headY));
  if (!label) return distance;
  const { left, top, width, height } = label.frame;
  const isOnLabel = x >= left && x <= left + width && y >= top && y <= top + height;
  // A tap on a name loses only to a symbol that is right under the finger.
  return isOnLabel ? Math.min(distance, TAP_RADIUS / 2) : distance;
}

/** Returns the place of the marker nearest to `tap`, if one is within TAP_RADIUS at `zoom`. */
export function findTappedPlace(
  markers: readonly MapMarker[],
  tap: Coordinate,
  zoom: number,
): Place | null {
  const worldSize = getWorldSize(zoom);
  const tapPoint = projectCoordinate(tap);
  let nearestPlace: Place | null = null;
  let nearestDistance = TAP_RADIUS;
  for (const marker of markers) {
    const { x, y } = projectCoordinate(marker.coordinate);
    const distance = measureTapDistance(
      marker,
      (tapPoint.x - x) * worldSize,
      (tapPoint.y - y) * worldSize,
    );
    if (marker.place && distance <= nearestDistance) {
      nearestPlace = marker.place;
      nearestDistance = distance;
    }
  }
  return nearestPlace;
}

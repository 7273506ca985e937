import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { DiagramStation, PagePoint, RoundedShape } from '@/models/diagram';
import type { Station } from '@/models/transit';
import { getStation } from '@/services/transit/stations';

import { findPrintedLabel, listDiagramStations } from './diagramData';
import { getPageScale, measureShapeDistance } from './pageGeometry';

/** No label reaches farther from its station, in font sizes. */
const MAX_LABEL_REACH = 25;
/** No symbol reaches farther from its first point, in page units. */
const MAX_SYMBOL_REACH = 20;
/** Below this zoom, the tiles draw the symbols of the named stations only. */
const MIN_ZOOM_WITH_ALL_SYMBOLS = 2.5;

/** Lists what is drawn of `station`; nothing if all of it is farther than `radius` from `point`. */
function listHotspots(
  station: DiagramStation,
  zoom: number,
  point: PagePoint,
  radius: number,
): RoundedShape[] {
  const { symbol } = station;
  const label = findPrintedLabel(station, zoom);
  if (!label && zoom < MIN_ZOOM_WITH_ALL_SYMBOLS) return [];
  const reach = radius + MAX_SYMBOL_REACH + MAX_LABEL_REACH * (label?.fontSize ?? 0);
  const { x, y } = symbol.points[0];
  if (Math.abs(x - point.x) > reach || Math.abs(y - point.y) > reach) return [];
  const rows = label?.rows.map(({ start, end }) => ({
    points: [start, end],
    radius: label.fontSize / 2,
  }));
  return [symbol, ...(rows ?? [])];
}

/** Returns the station whose symbol or name is nearest to `point`, within half a touch target. */
export function findTappedStation(point: PagePoint, zoom: number): Station | null {
  const tapRadius = MIN_TARGET_SIZE / 2 / getPageScale(zoom);
  let nearestId: string | null = null;
  let nearestDistance = tapRadius;
  for (const station of listDiagramStations()) {
    for (const hotspot of listHotspots(station, zoom, point, tapRadius)) {
      const distance = measureShapeDistance(hotspot, point);
      if (distance < nearestDistance) {
        nearestId = station.id;
        nearestDistance = distance;
      }
    }
  }
  return nearestId === null ? null : getStation(nearestId);
}

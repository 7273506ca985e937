import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { DiagramStation, PagePoint, RoundedShape } from '@/models/diagram';
import type { Station } from '@/models/transit';
import { listCorners } from '@/services/geo/bounds';
import { getStation } from '@/services/transit/stations';

import { findPrintedLabel, getDiagramStation, listDiagramStations } from './diagramData';
import type { DiagramStop } from './diagramHighlight';
import type { NameMarker } from './layOutDiagramMarkers';
import { getPageScale } from './pageGeometry';
import { measureShapeDistance } from './shapeGeometry';

interface Hotspot {
  stationId: string;
  shape: RoundedShape;
}

/** No label reaches farther from its station, in font sizes. */
const MAX_LABEL_REACH = 25;
/** No symbol reaches farther from its first point, in page units. */
const MAX_SYMBOL_REACH = 20;
/** Below this zoom, the tiles draw the symbols of the named stations only. */
const MIN_ZOOM_WITH_ALL_SYMBOLS = 2.5;

/** Lists what is drawn of `station`; nothing if all of it is farther than `radius` from `point`. */
function listPrintedHotspots(
  station: DiagramStation,
  zoom: number,
  point: PagePoint,
  radius: number,
): Hotspot[] {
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
  return [symbol, ...(rows ?? [])].map((shape) => ({ stationId: station.id, shape }));
}

/** Lists the symbols of `stops` and the `names` that the app draws over the tiles. */
export function listOverlayHotspots(
  stops: readonly DiagramStop[],
  names: readonly NameMarker[],
  zoom: number,
): Hotspot[] {
  const scale = getPageScale(zoom);
  const nameHotspots = names.map(({ stationId, point, frame }) => {
    const [minX, maxX] = [frame.left, frame.left + frame.width].map((x) => point.x + x / scale);
    const [minY, maxY] = [frame.top, frame.top + frame.height].map((y) => point.y + y / scale);
    return { stationId, shape: { points: listCorners({ minX, minY, maxX, maxY }), radius: 0 } };
  });
  return [
    ...stops.map(({ stationId }) => ({ stationId, shape: getDiagramStation(stationId).symbol })),
    ...nameHotspots,
  ];
}

function findNearestHotspot(
  hotspots: readonly Hotspot[],
  point: PagePoint,
  maxDistance: number,
): Hotspot | undefined {
  return hotspots
    .map((hotspot) => ({ ...hotspot, distance: measureShapeDistance(hotspot.shape, point) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)[0];
}

/**
 * Returns the station whose symbol or name is nearest to `point`, within half a touch target.
 * `overlayHotspots` hide what is printed under them.
 */
export function findTappedStation(
  point: PagePoint,
  zoom: number,
  overlayHotspots: readonly Hotspot[] = [],
): Station | null {
  const tapRadius = MIN_TARGET_SIZE / 2 / getPageScale(zoom);
  const printedHotspots = listDiagramStations().flatMap((station) =>
    listPrintedHotspots(station, zoom, point, tapRadius),
  );
  const hotspot =
    findNearestHotspot(overlayHotspots, point, 0) ??
    findNearestHotspot([...overlayHotspots, ...printedHotspots], point, tapRadius);
  return hotspot ? getStation(hotspot.stationId) : null;
}

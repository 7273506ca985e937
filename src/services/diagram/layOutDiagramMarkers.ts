/** Positions the names and line badges of a highlight or a selection. Lengths are in points. */
import type { PagePoint } from '@/models/diagram';
import type { Frame } from '@/models/map';
import { computeDistance, interpolatePoint } from '@/services/geo/points';
import { createCenteredFrame } from '@/services/map/frames';
import { getBadgeFrame } from '@/services/map/markerCandidates';
import { getStation } from '@/services/transit/stations';

import { chooseOverlayName, type OverlayContext } from './chooseOverlayName';
import { getDiagramStation } from './diagramData';
import {
  toKeyStop,
  type DiagramHighlight,
  type DiagramPath,
  type DiagramStop,
} from './diagramHighlight';
import { getStopRadius } from './diagramPolylines';
import type { OverlayName } from './overlayNames';
import { OverlaySpace } from './OverlaySpace';
import { getPagePoint, getPageScale } from './pageGeometry';

export interface NameMarker extends OverlayName {
  stationId: string;
  point: PagePoint;
}

interface BadgeMarker {
  lineId: string;
  point: PagePoint;
  frame: Frame;
}

/** A printed name at a corner of a round symbol reaches into its bounding square. */
const SYMBOL_CORE_RATIO = 0.7;

function layOutNames(stops: readonly DiagramStop[], context: OverlayContext): NameMarker[] {
  const { space, zoom } = context;
  for (const stop of stops) {
    const size = 2 * SYMBOL_CORE_RATIO * getStopRadius(stop, zoom);
    for (const point of getDiagramStation(stop.stationId).symbol.points) {
      space.reserveFrame(point, createCenteredFrame(size, size));
    }
  }
  return stops.flatMap((stop) => {
    const name = chooseOverlayName(stop, context);
    if (!name) return [];
    const point = getPagePoint(getStation(stop.stationId));
    space.reserveFrame(point, name.frame);
    return { ...name, stationId: stop.stationId, point };
  });
}

/** Puts the badge in the middle of the longest straight run that has room for it. */
function layOutBadge(
  { line, points }: DiagramPath,
  { space, fontScale }: OverlayContext,
): BadgeMarker[] {
  if (!line) return [];
  const frame = getBadgeFrame(line, fontScale);
  const run = points
    .slice(1)
    .map((end, index) => ({
      middle: interpolatePoint(points[index], end, 0.5),
      length: computeDistance(points[index], end),
    }))
    .sort((first, second) => second.length - first.length)
    .find(({ middle }) => !space.isReserved(middle, frame));
  if (!run) return [];
  space.reserveFrame(run.middle, frame);
  return [{ lineId: line.id, point: run.middle, frame }];
}

/** In order of priority: the selection, key stops, badges, then the other stops. */
export function layOutDiagramMarkers(
  highlight: DiagramHighlight | null,
  selectedStationId: string | null,
  { zoom, fontScale, viewWidth }: { zoom: number; fontScale: number; viewWidth: number },
): { names: NameMarker[]; badges: BadgeMarker[] } {
  const { paths, stops } = highlight ?? { paths: [], stops: [] };
  const context = {
    zoom,
    fontScale,
    space: new OverlaySpace(paths, getPageScale(zoom), viewWidth),
  };
  const listStops = (role: DiagramStop['role']): DiagramStop[] =>
    stops.filter((stop) => stop.role === role && stop.stationId !== selectedStationId);

  const selectedStops = selectedStationId === null ? [] : [toKeyStop(selectedStationId)];
  const keyNames = layOutNames(
    [...selectedStops, ...listStops('destination'), ...listStops('key')],
    context,
  );
  const badges = paths.flatMap((path) => layOutBadge(path, context));
  return { names: [...layOutNames(listStops('intermediate'), context), ...keyNames], badges };
}

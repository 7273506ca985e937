/** The markers of what the user asked to see: pins, a highlighted route or line, a category. */
import type { Coordinate } from '@/models/geo';
import type { PinCategory } from '@/models/map';
import type { Place } from '@/models/place';
import { containsPoint } from '@/services/geo/bounds';
import {
  getWorldSize,
  projectCoordinate,
  unprojectPoint,
  type WorldPoint,
} from '@/services/geo/mercator';
import { computeDistance, interpolatePoint } from '@/services/geo/points';
import { findPlacePoi } from '@/services/places/placeReference';
import { getViewBounds } from '@/services/tiles/streetCamera';
import { findNearestStation } from '@/services/transit/nearestStation';

import {
  createWalkPath,
  type Highlight,
  type HighlightPath,
  type HighlightStop,
} from './highlight';
import { getLineColor } from './lineColors';
import type { StationFeature } from './mapData';
import {
  createBadgeCandidate,
  createCandidate,
  createLocationCandidate,
  createPinCandidate,
  createStationCandidate,
} from './markerCandidates';
import { MARKER_MARGIN } from './MarkerLayout';
import type { MarkerCandidate } from './toMapMarker';
import type { SceneContext } from './SceneRequest';

/** The dot without its halo. */
const LOCATION_DOT_SIZE = { width: 24, height: 24 };
const END_SIZE = 15;
const TRANSFER_SIZE = 22;
const MIN_STOP_SIZE = 9;
const PATH_SAMPLE_SPACING = 8;
const ALL_LABEL_SIDES = '01234567';
/** Fractions of a path's visible length at which its badge is tried. */
const BADGE_POSITIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.45, 0.55, 0.1, 0.9];

function findStationFeature(
  { features }: SceneContext,
  stationId: string | null,
): StationFeature | undefined {
  return features.stations.find(({ station }) => station.id === stationId);
}

export function getPinCategory(place: Place): PinCategory {
  if (place.kind === 'station') return 'station';
  return findPlacePoi(place)?.category ?? 'address';
}

export function addLocationDot({ layout, request }: SceneContext, position: Coordinate): void {
  layout.addSymbol(createLocationCandidate(position));
  layout.addObstacle(getViewBounds({ ...request.camera, center: position }, LOCATION_DOT_SIZE, 0));
}

/** The pin replaces the place's own symbol. */
export function addPin(context: SceneContext, place: Place, category: PinCategory): void {
  const point = findStationFeature(context, place.refId) ?? projectCoordinate(place);
  context.layout.addSymbol(createPinCandidate(point, place, category));
}

/** Marks the station nearest to `place`, and returns the walk to it. */
export function addNearestStation(context: SceneContext, place: Place): HighlightPath[] {
  const feature = findStationFeature(context, findNearestStation(place).station.id);
  if (!feature) return [];
  context.layout.addSymbol(createStationCandidate(feature, context.request, context.level));
  const walk = createWalkPath(place, unprojectPoint(feature));
  addPathObstacle(context, walk);
  return [walk];
}

function createStopCandidate(context: SceneContext, stop: HighlightStop): MarkerCandidate {
  const { place, role, line } = stop;
  const point = projectCoordinate(stop.coordinate);
  if (role === 'transfer')
    return createCandidate(point, place, { type: role }, TRANSFER_SIZE, ALL_LABEL_SIDES);
  if (role === 'end')
    return createCandidate(point, place, { type: 'interchange' }, END_SIZE, ALL_LABEL_SIDES);
  const size = Math.max(MIN_STOP_SIZE, context.level.stopSize);
  return createCandidate(
    point,
    place,
    { type: 'stop', color: getLineColor(line, context.request.scheme) },
    size,
    ALL_LABEL_SIDES,
  );
}

/** Returns a point every PATH_SAMPLE_SPACING along the part of `path` that is in view. */
function sampleVisiblePoints({ request }: SceneContext, path: HighlightPath): WorldPoint[] {
  const bounds = getViewBounds(request.camera, request.size, 0);
  const spacing = PATH_SAMPLE_SPACING / getWorldSize(request.camera.zoom);
  const points = path.coordinates.map(projectCoordinate);
  const samples: WorldPoint[] = [];
  let offset = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const length = computeDistance(from, to);
    const isNearView = containsPoint(bounds, from, length);
    for (; isNearView && offset < length; offset += spacing) {
      const sample = interpolatePoint(from, to, offset / length);
      if (containsPoint(bounds, sample)) samples.push(sample);
    }
    offset = Math.max(0, offset - length);
  }
  return samples;
}

function addPathObstacle(context: SceneContext, path: HighlightPath): void {
  for (const { x, y } of sampleVisiblePoints(context, path)) {
    context.layout.addObstacle({ minX: x, minY: y, maxX: x, maxY: y });
  }
}

/** Adds the symbols of a highlight's ends and transfers, and its paths as obstacles to labels. */
export function addKeyStops(context: SceneContext, { paths, stops }: Highlight): void {
  const { layout, request } = context;
  for (const path of paths) addPathObstacle(context, path);
  const route = request.overlay?.type === 'route' ? request.overlay.route : null;
  if (route) {
    const { destPlace } = route;
    const lastStop = stops.find(({ place }) => place.refId === destPlace.refId);
    const point = projectCoordinate(lastStop?.coordinate ?? destPlace);
    layout.addSymbol(createPinCandidate(point, destPlace, 'destination'));
  }
  for (const stop of stops) {
    if (stop.role === 'transfer') layout.addSymbol(createStopCandidate(context, stop));
  }
  for (const stop of stops) {
    if (stop.role === 'end') layout.addSymbol(createStopCandidate(context, stop));
  }
  if (route) {
    const { originPlace } = route;
    const point = projectCoordinate(originPlace);
    layout.tryAddSymbol(createCandidate(point, originPlace, { type: 'origin' }, END_SIZE), 0);
  }
}

function addPathBadges(context: SceneContext, paths: HighlightPath[]): void {
  const { layout } = context;
  paths.forEach((path, pathIndex) => {
    const { line } = path;
    const points = sampleVisiblePoints(context, path);
    if (!line || points.length === 0) return;
    for (const fraction of BADGE_POSITIONS) {
      const point = points[Math.floor(fraction * points.length)];
      const badge = createBadgeCandidate(point, line, pathIndex, context.request.fontScale);
      if (layout.tryAddSymbol(badge, 0)) break;
    }
  });
}

/** Adds a highlight's line badges, and the stops in between that still have room. */
export function addIntermediateStops(context: SceneContext, { paths, stops }: Highlight): void {
  const { layout, level, request } = context;
  const bounds = getViewBounds(request.camera, request.size, MARKER_MARGIN);
  // Where the level thins the stations out, the stops would leave no room for a badge.
  const areBadgesFirst = level.stationSpacing > 0;
  if (areBadgesFirst) addPathBadges(context, paths);
  stops
    .filter(({ role }) => role === 'intermediate')
    .map((stop) => createStopCandidate(context, stop))
    .filter((candidate) => containsPoint(bounds, candidate))
    .forEach((candidate) => layout.tryAddSymbol(candidate, 1));
  if (!areBadgesFirst) addPathBadges(context, paths);
  layout.addLabels();
}

/** Fills the map with stations, points of interest, saved addresses and line badges. */
import {
  getWorldSize,
  projectCoordinate,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';

import { containsPoint, getViewBounds, intersectsBounds } from './camera';
import { LABEL_DIRECTIONS } from './labelText';
import type { PoiFeature, StationFeature } from './mapData';
import {
  createBadgeCandidate,
  createCandidate,
  createPoiCandidate,
  createStationCandidate,
} from './markerCandidates';
import { MARKER_MARGIN } from './MarkerLayout';
import type { SceneContext } from './SceneRequest';

/** From this zoom, every station keeps its symbol: nothing else is placed before them. */
const ALL_STATIONS_ZOOM = 14;
/** Below ALL_STATIONS_ZOOM, this many stations get their name before any other symbol. */
const HUB_COUNT = 5;
/** Points of interest up to this rank go before the names of ordinary stations. */
const MAX_LANDMARK_RANK = 12;
const MAX_FAVORITE_COUNT = 20;
const MIN_BADGE_ZOOMS = { rer: 8, train: 9, metro: 12, tram: 12, shuttle: 13 } as const;
/** From this zoom, a point of interest moves aside when a station takes its position. */
const MIN_DISPLACEMENT_ZOOM = 13;

/** The following lengths are in points. */
const POI_SIZE = 21;
const CATEGORY_POI_SIZE = 26;
const POI_SPACING = 2;
const BADGE_SPACING = 3;

function placeStations({ layout, request, level }: SceneContext, stations: StationFeature[]): void {
  for (let index = 0; index < stations.length && !layout.isFull; index++) {
    layout.placeSymbol(
      createStationCandidate(stations[index], request.mode, level),
      level.stationSpacing,
    );
  }
}

function placePois(
  { layout, request, level }: SceneContext,
  pois: PoiFeature[],
  size: number,
): void {
  const displacement = (0.75 * size) / getWorldSize(level.zoom);
  for (let index = 0; index < pois.length && !layout.isFull; index++) {
    const candidate = createPoiCandidate(pois[index], request.language, size);
    if (layout.placeSymbol(candidate, POI_SPACING) || level.zoom < MIN_DISPLACEMENT_ZOOM) continue;
    LABEL_DIRECTIONS.some((direction) => {
      candidate.x = pois[index].x + direction.x * displacement;
      candidate.y = pois[index].y + direction.y * displacement;
      return layout.placeSymbol(candidate, 0);
    });
  }
}

function placeSavedAddresses({ layout, request }: SceneContext, bounds: WorldBounds): void {
  request.favorites
    .filter((place) => place.kind === 'address' && containsPoint(bounds, projectCoordinate(place)))
    .slice(0, MAX_FAVORITE_COUNT)
    .forEach((place) => {
      const point = projectCoordinate(place);
      layout.placeSymbol(createCandidate(point, place, { type: 'favorite' }, POI_SIZE), 0);
    });
}

/** One badge per line, at its first free position inside `bounds`. */
function placeLineBadges(
  { layout, level, features, request }: SceneContext,
  bounds: WorldBounds,
): void {
  for (const { line, bounds: pathBounds, getBadgePoints } of features.paths) {
    if (layout.isFull) return;
    if (level.zoom < MIN_BADGE_ZOOMS[line.mode] || !intersectsBounds(bounds, pathBounds)) continue;
    getBadgePoints().some(
      (point) =>
        containsPoint(bounds, point) &&
        layout.placeSymbol(createBadgeCandidate(point, line, 0, request.fontScale), BADGE_SPACING),
    );
  }
}

function placeFeatures(
  context: SceneContext,
  stations: StationFeature[],
  pois: PoiFeature[],
): void {
  const { layout, level, request } = context;
  const { overlay } = request;
  if (overlay?.type === 'category') {
    placePois(
      context,
      pois.filter(({ poi }) => poi.category === overlay.category),
      CATEGORY_POI_SIZE,
    );
    layout.placeLabels();
    placeStations(context, level.zoom >= ALL_STATIONS_ZOOM ? stations : []);
    layout.placeLabels();
    return;
  }

  const rankedPois = pois.filter(({ poi }) => poi.rank <= level.maxPoiRank);
  const landmarkCount = rankedPois.filter(({ poi }) => poi.rank <= MAX_LANDMARK_RANK).length;
  const leadingCount = level.zoom >= ALL_STATIONS_ZOOM ? stations.length : HUB_COUNT;
  placeStations(context, stations.slice(0, leadingCount));
  placePois(context, rankedPois.slice(0, landmarkCount), POI_SIZE);
  layout.placeLabels();
  placeStations(context, stations.slice(leadingCount));
  layout.placeLabels();
  placePois(context, rankedPois.slice(landmarkCount), POI_SIZE);
  layout.placeLabels();
}

/** Fills the uncovered area first, so that the marker limit is reached out of sight. */
export function placeNetworkMarkers(context: SceneContext): void {
  const { camera, size, insets, mode, overlay } = context.request;
  const worldSize = getWorldSize(camera.zoom);
  const getUncoveredBounds = (margin: number): WorldBounds => {
    const bounds = getViewBounds(camera, size, margin);
    return {
      ...bounds,
      minY: bounds.minY + insets.top / worldSize,
      maxY: bounds.maxY - insets.bottom / worldSize,
    };
  };
  const innerBounds = getUncoveredBounds(POI_SIZE / 2);
  const outerBounds = getViewBounds(camera, size, MARKER_MARGIN);
  const isNearView = (point: WorldPoint): boolean => containsPoint(outerBounds, point);
  const isInner = (point: WorldPoint): boolean => containsPoint(innerBounds, point);
  const isOuter = (point: WorldPoint): boolean => !isInner(point);
  const stations = context.features.stations.filter(isNearView);
  const pois = context.pois.filter(isNearView);

  placeSavedAddresses(context, outerBounds);
  placeFeatures(context, stations.filter(isInner), pois.filter(isInner));
  if (mode === 'street_metro' && overlay?.type !== 'category') {
    placeLineBadges(context, getUncoveredBounds(-POI_SIZE));
  }
  placeFeatures(context, stations.filter(isOuter), pois.filter(isOuter));
}

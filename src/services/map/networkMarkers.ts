/** Fills the map with stations, points of interest, saved addresses and line badges. */
import { containsPoint, intersectsBounds } from '@/services/geo/bounds';
import {
  getWorldSize,
  projectCoordinate,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';
import { getViewBounds } from '@/services/tiles/streetCamera';
import { getStation } from '@/services/transit/stations';

import type { DetailLevel } from './detailLevels';
import { LABEL_DIRECTIONS } from './frames';
import type { PoiFeature, StationFeature } from './mapData';
import {
  createBadgeCandidate,
  createCandidate,
  createPlatformCandidate,
  createPoiCandidate,
  createStationCandidate,
} from './markerCandidates';
import { MARKER_MARGIN } from './MarkerLayout';
import type { SceneContext } from './SceneRequest';

/** From this zoom the view is of the city, not of the region. */
const CITY_ZOOM = 12;
/** From this zoom, every station keeps its symbol: nothing else is added before them. */
const ALL_STATIONS_ZOOM = 14;
/** Below ALL_STATIONS_ZOOM, a Paris station with this many lines is named before all else. */
const MIN_HUB_LINE_COUNT = 4;
/** Points of interest up to this rank go before the names of ordinary stations. */
const MAX_LANDMARK_RANK = 15;
const LANDMARK_DIRECTIONS = [{ x: 0, y: 0 }, ...LABEL_DIRECTIONS];
/** A station that is shown only with its name tries its best sides alone. */
const OPTIONAL_STATION_SIDE_COUNT = 3;
const MAX_FAVORITE_COUNT = 20;
const MIN_BADGE_ZOOMS = { rer: 8, train: 9, metro: 12, tram: 12, shuttle: 13 } as const;

/** The following lengths are in points. */
const POI_SIZE = 18;
const LANDMARK_SIZE = 21;
const CATEGORY_POI_SIZE = 24;
const POI_SPACING = 6;
const BADGE_SPACING = 3;
const OBSTACLE_CLEARANCE = 8;

function isHub({ station }: StationFeature): boolean {
  return station.isCityCenter && station.lineIds.length >= MIN_HUB_LINE_COUNT;
}

function isInCityCenter({ poi }: PoiFeature): boolean {
  return getStation(poi.nearestStationId).isCityCenter;
}

function addStations({ layout, request, level }: SceneContext, stations: StationFeature[]): void {
  const { stationSpacing, stopSize } = level;
  // Where stations are thinned out, a symbol without a name says nothing, except on a line.
  const needsLabel = stationSpacing > 0 && (request.mode === 'street' || level.zoom < CITY_ZOOM);
  for (let index = 0; index < stations.length && !layout.isFull; index++) {
    if (layout.isOccupied(stations[index], stationSpacing + stopSize / 2)) continue;
    const candidate = createStationCandidate(stations[index], request, level);
    if (needsLabel && !isHub(stations[index])) {
      candidate.labelSides = candidate.labelSides.slice(0, OPTIONAL_STATION_SIDE_COUNT);
    }
    const isAdded = needsLabel
      ? layout.tryAddLabeledSymbol(candidate, stationSpacing)
      : layout.tryAddSymbol(candidate, stationSpacing);
    if (!isAdded || request.mode === 'street') continue;
    stations[index].platformDots?.forEach((dot, dotIndex) =>
      layout.tryAddSymbol(
        createPlatformCandidate(candidate, dot, dotIndex, stopSize),
        stationSpacing,
      ),
    );
  }
}

/** Tries the landmark's own position, then those around it, since a station often stands there. */
function addLandmark({ layout, request, level }: SceneContext, feature: PoiFeature): void {
  const candidate = createPoiCandidate(feature, request.language, LANDMARK_SIZE);
  const displacement =
    level.zoom === CITY_ZOOM && isInCityCenter(feature) ? LANDMARK_SIZE / 2 : LANDMARK_SIZE;
  const distance = displacement / getWorldSize(request.camera.zoom);
  for (const direction of LANDMARK_DIRECTIONS) {
    candidate.x = feature.x + direction.x * distance;
    candidate.y = feature.y + direction.y * distance;
    if (layout.hasObstacleNear(candidate, OBSTACLE_CLEARANCE)) continue;
    if (layout.tryAddLabeledSymbol(candidate, 0, 1)) return;
  }
}

function addSavedAddresses({ layout, request }: SceneContext, bounds: WorldBounds): void {
  request.favorites
    .filter((place) => place.kind === 'address' && containsPoint(bounds, projectCoordinate(place)))
    .slice(0, MAX_FAVORITE_COUNT)
    .forEach((place) => {
      const point = projectCoordinate(place);
      layout.tryAddSymbol(createCandidate(point, place, { type: 'favorite' }, LANDMARK_SIZE), 0);
    });
}

/** One badge per line, at its first free position inside `bounds`. */
function addLineBadges(
  { layout, level, features, request }: SceneContext,
  bounds: WorldBounds,
): void {
  for (const { line, bounds: pathBounds, getBadgePoints } of features.paths) {
    if (layout.isFull) return;
    if (level.zoom < MIN_BADGE_ZOOMS[line.mode] || !intersectsBounds(bounds, pathBounds)) continue;
    getBadgePoints().some(
      (point) =>
        containsPoint(bounds, point) &&
        !layout.hasObstacleNear(point, OBSTACLE_CLEARANCE) &&
        layout.tryAddSymbol(createBadgeCandidate(point, line, 0, request.fontScale), BADGE_SPACING),
    );
  }
}

function isPoiShown(feature: PoiFeature, level: DetailLevel): boolean {
  const { rank, category } = feature.poi;
  if (rank > level.maxPoiRank) return rank <= MAX_LANDMARK_RANK && !isInCityCenter(feature);
  // A main-line station or a terminal would repeat the name of its own station.
  const repeatsStation = category === 'transport' || category === 'airport';
  return !repeatsStation || rank <= MAX_LANDMARK_RANK || level.zoom > ALL_STATIONS_ZOOM;
}

function addFeatures(context: SceneContext, stations: StationFeature[], pois: PoiFeature[]): void {
  const { layout, level, request } = context;
  const { overlay, language } = request;
  const showsAllStations = level.zoom >= ALL_STATIONS_ZOOM;
  if (overlay?.type === 'category') {
    for (const feature of pois.filter(({ poi }) => poi.category === overlay.category)) {
      layout.tryAddSymbol(
        createPoiCandidate(feature, language, CATEGORY_POI_SIZE),
        -CATEGORY_POI_SIZE / 4,
      );
    }
    layout.addLabels();
    if (showsAllStations) addStations(context, stations);
    layout.addLabels();
    return;
  }

  const shownPois = pois.filter((feature) => isPoiShown(feature, level));
  addStations(context, showsAllStations ? stations : stations.filter(isHub));
  if (!showsAllStations) layout.addLabels();
  for (const feature of shownPois.filter(({ poi }) => poi.rank <= MAX_LANDMARK_RANK)) {
    if (level.zoom >= CITY_ZOOM && !isInCityCenter(feature)) {
      // Outside Paris a landmark has a single station, which its icon must not hide.
      addStations(
        context,
        stations.filter(({ station }) => station.id === feature.poi.nearestStationId),
      );
    }
    addLandmark(context, feature);
  }
  if (!showsAllStations) addStations(context, stations);
  layout.addLabels();
  for (const feature of shownPois) {
    if (layout.isFull) return;
    layout.tryAddLabeledSymbol(createPoiCandidate(feature, language, POI_SIZE), POI_SPACING);
  }
}

/** `outer` holds the points that are in `outerBounds` but not in `innerBounds`. Keeps the order. */
function partitionPoints<Point extends WorldPoint>(
  points: Point[],
  innerBounds: WorldBounds,
  outerBounds: WorldBounds,
): { inner: Point[]; outer: Point[] } {
  const { minX, minY, maxX, maxY } = outerBounds;
  const inner: Point[] = [];
  const outer: Point[] = [];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    // Not `containsPoint`: on Hermes, a call per feature costs more than the test itself.
    if (point.x < minX || point.x > maxX || point.y < minY || point.y > maxY) continue;
    (containsPoint(innerBounds, point) ? inner : outer).push(point);
  }
  return { inner, outer };
}

/** Fills the uncovered area first, so that the marker limit is reached out of sight. */
export function addNetworkMarkers(context: SceneContext): void {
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
  const stations = partitionPoints(context.features.stations, innerBounds, outerBounds);
  const pois = partitionPoints(context.pois, innerBounds, outerBounds);

  addSavedAddresses(context, outerBounds);
  addFeatures(context, stations.inner, pois.inner);
  if (mode === 'street_metro' && overlay?.type !== 'category') {
    addLineBadges(context, getUncoveredBounds(-POI_SIZE));
  }
  addFeatures(context, stations.outer, pois.outer);
}

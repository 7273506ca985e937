import { overlayColors } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import type { MapPolyline } from '@/models/map';
import { intersectsBounds } from '@/services/geo/bounds';
import { unprojectPoint } from '@/services/geo/mercator';
import { getViewBounds } from '@/services/tiles/streetCamera';
import { toStationPlace } from '@/services/transit/stations';

import { getLineWidth } from './detailLevels';
import type { HighlightPath } from './highlight';
import { computeOutlineColor, getLineColor } from './lineColors';
import type { SceneContext } from './SceneRequest';

/** Lines are kept this far beyond the view, in points, so that a pan does not reach their end. */
const LINE_MARGIN = 500;
/** Below this zoom, lines are too thin for a casing. */
const MIN_CASING_ZOOM = 12;
const CASING_WIDTH_RATIO = 1.45;
/** Alpha suffix of the lines behind a highlight. */
const DIMMED_ALPHA = '38';

const CONNECTOR_WIDTH = 2;

const CONNECTOR_Z_INDEX = 500;
const WALK_Z_INDEX = 600;
const HIGHLIGHT_Z_INDEX = 700;

function createPolyline(
  id: string,
  coordinates: Coordinate[],
  color: string,
  width: number,
  zIndex: number,
): MapPolyline {
  return {
    key: `${id}/${color}/${width}/${zIndex}`,
    coordinates,
    color,
    width,
    isDotted: false,
    zIndex,
  };
}

/** Every line near the view. All the casings of a line lie under all of its branches. */
export function buildNetworkPolylines(
  { request, level, features }: SceneContext,
  isDimmed: boolean,
): MapPolyline[] {
  const bounds = getViewBounds(request.camera, request.size, LINE_MARGIN);
  const { casing } = overlayColors[request.scheme];
  const polylines: MapPolyline[] = [];
  let zIndex = 0;

  features.paths.forEach((path, index) => {
    if (path.line !== features.paths[index - 1]?.line) zIndex += 2;
    if (!intersectsBounds(bounds, path.bounds)) return;
    const coordinates = path.getCoordinates();
    const width = getLineWidth(path.line.mode, level);
    const color = getLineColor(path.line, request.scheme) + (isDimmed ? DIMMED_ALPHA : '');
    if (!isDimmed && level.zoom >= MIN_CASING_ZOOM) {
      polylines.push(
        createPolyline(path.key, coordinates, casing, width * CASING_WIDTH_RATIO, zIndex),
      );
    }
    polylines.push(createPolyline(path.key, coordinates, color, width, zIndex + 1));
  });
  return polylines;
}

/** The bars that join the dots of a spread-out interchange. */
export function buildConnectorPolylines({
  request,
  level,
  features,
  layout,
}: SceneContext): MapPolyline[] {
  const color = overlayColors[request.scheme].label;
  const polylines: MapPolyline[] = [];
  features.stations.forEach((feature) => {
    const { station, platformDots } = feature;
    if (!platformDots || !layout.hasPlace(toStationPlace(station))) return;
    const coordinates = platformDots.flatMap((dot) => [feature, dot]).map(unprojectPoint);
    polylines.push(
      createPolyline(
        `${level.zoom}/${station.id}`,
        coordinates,
        color,
        CONNECTOR_WIDTH,
        CONNECTOR_Z_INDEX,
      ),
    );
  });
  return polylines;
}

export function buildHighlightPolylines(
  { request, level }: SceneContext,
  paths: HighlightPath[],
): MapPolyline[] {
  const { casing, walk } = overlayColors[request.scheme];
  const width = Math.max(4.5, level.railWidth + 2);
  return paths.flatMap(({ key, line, coordinates }) => {
    if (!line)
      return { ...createPolyline(key, coordinates, walk, 3.5, WALK_Z_INDEX), isDotted: true };
    const color = getLineColor(line, request.scheme);
    const outlineColor = request.scheme === 'light' ? computeOutlineColor(line) : casing;
    return [
      createPolyline(key, coordinates, outlineColor, width + 2.5, HIGHLIGHT_Z_INDEX),
      createPolyline(key, coordinates, color, width, HIGHLIGHT_Z_INDEX + 1),
    ];
  });
}

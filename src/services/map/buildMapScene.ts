import type { MapScene } from '@/models/map';
import { intersectsBounds } from '@/services/geo/bounds';
import { getWorldSize } from '@/services/geo/mercator';
import { getViewBounds } from '@/services/tiles/streetCamera';

import { getDetailLevel } from './detailLevels';
import {
  getPinCategory,
  addIntermediateStops,
  addKeyStops,
  addLocationDot,
  addNearestStation,
  addPin,
} from './focusMarkers';
import { getHighlight } from './highlight';
import type { MapData } from './mapData';
import { MARKER_MARGIN, MarkerLayout } from './MarkerLayout';
import { addNetworkMarkers } from './networkMarkers';
import {
  buildConnectorPolylines,
  buildHighlightPolylines,
  buildNetworkPolylines,
} from './scenePolylines';
import type { SceneContext, SceneRequest } from './SceneRequest';

/** Keeps the scene's labels off the names that are part of the tiles. */
function addTileLabelObstacles(data: MapData, { request, layout }: SceneContext): void {
  const tileZoom = Math.round(request.camera.zoom);
  const worldSize = getWorldSize(tileZoom);
  const viewBounds = getViewBounds(request.camera, request.size, MARKER_MARGIN);
  const boxes = data.getTileLabelBoxes(tileZoom);
  for (let index = 0; index < boxes.length; index += 4) {
    const bounds = {
      minX: boxes[index] / worldSize,
      minY: boxes[index + 1] / worldSize,
      maxX: boxes[index + 2] / worldSize,
      maxY: boxes[index + 3] / worldSize,
    };
    if (intersectsBounds(viewBounds, bounds)) layout.addObstacle(bounds);
  }
}

/**
 * Returns everything that a street map view draws over its tiles. Markers are added from the most
 * to the least important; a label that would cover a symbol or another label is left out.
 */
export function buildMapScene(data: MapData, request: SceneRequest): MapScene {
  const { mode, overlay, selectedPlace, userPosition } = request;
  const level = getDetailLevel(request.camera.zoom);
  const layout = new MarkerLayout(request, level);
  const features = data.getLevelFeatures(level.zoom);
  const context: SceneContext = { request, level, layout, features, pois: data.listPoiFeatures() };
  const highlight = getHighlight(overlay);

  addTileLabelObstacles(data, context);
  if (userPosition) addLocationDot(context, userPosition);
  if (selectedPlace) addPin(context, selectedPlace, getPinCategory(selectedPlace));
  if (overlay?.type === 'quiz') addPin(context, overlay.place, 'quiz');
  if (highlight) addKeyStops(context, highlight);
  const needsWalk = !highlight && selectedPlace && selectedPlace.kind !== 'station';
  const walkPaths = needsWalk ? addNearestStation(context, selectedPlace) : [];
  layout.addLabels('strong');

  if (highlight) addIntermediateStops(context, highlight);
  else addNetworkMarkers(context);

  const hasLines = mode === 'street_metro';
  const isDimmed = highlight !== null || overlay?.type === 'category';
  const polylines = [
    ...(hasLines ? buildNetworkPolylines(context, isDimmed) : []),
    ...(hasLines && !isDimmed ? buildConnectorPolylines(context) : []),
    ...buildHighlightPolylines(context, highlight?.paths ?? walkPaths),
  ];
  return {
    polylines: polylines.sort((first, second) => first.zIndex - second.zIndex),
    markers: layout.buildMarkers(),
  };
}

import type { MapScene } from '@/models/map';
import { getWorldSize } from '@/services/geo/mercator';

import { getViewBounds, intersectsBounds } from './camera';
import { getDetailLevel } from './detailLevels';
import { getHighlight } from './highlight';
import type { MapData } from './mapData';
import { MARKER_MARGIN, MarkerLayout } from './MarkerLayout';
import {
  getPinCategory,
  placeIntermediateStops,
  placeKeyStops,
  placeLocationDot,
  placeNearestStation,
  placePin,
} from './placeFocusMarkers';
import { placeNetworkMarkers } from './placeNetworkMarkers';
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
 * Returns everything that a street map view draws over its tiles. Markers are placed from the most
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
  if (userPosition) placeLocationDot(context, userPosition);
  if (selectedPlace) placePin(context, selectedPlace, getPinCategory(selectedPlace));
  if (overlay?.type === 'quiz') placePin(context, overlay.place, 'quiz');
  if (highlight) placeKeyStops(context, highlight);
  const needsWalk = !highlight && selectedPlace && selectedPlace.kind !== 'station';
  const walkPaths = needsWalk ? placeNearestStation(context, selectedPlace) : [];
  layout.placeLabels('strong');

  if (highlight) placeIntermediateStops(context, highlight);
  else placeNetworkMarkers(context);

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

import { DIAGRAM_DETAIL_LEVEL } from '@/models/diagram';
import type { MapArea, MapInsets } from '@/models/map';
import type { Station } from '@/models/transit';
import { computeBounds } from '@/services/geo/bounds';
import { frameBounds, framePoint } from '@/services/geo/framing';
import type { ViewportCamera } from '@/services/tiles/viewportCamera';

import type { DiagramHighlight } from './diagramHighlight';
import { getDiagramStation } from './diagramData';
import { getPagePoint, projectPagePoint } from './pageGeometry';

/** The whole page fits a phone's width. */
export const MIN_DIAGRAM_ZOOM = 0.5;

/** Between Châtelet and Opéra, in page units. */
const CENTRAL_PARIS = { x: 376, y: 367 };

/** Every station is named, in 10.7 pt type. */
const READING_ZOOM = DIAGRAM_DETAIL_LEVEL;

/** In points. The sides clear the zoom buttons, and are equal because `OverlaySpace` assumes so. */
const HIGHLIGHT_PADDING = { top: 48, right: 68, bottom: 48, left: 68 };

export function frameCentralParis(insets: MapInsets): ViewportCamera {
  return framePoint(projectPagePoint(CENTRAL_PARIS), READING_ZOOM, insets);
}

/** Keeps `currentZoom` unless it is too low to read the station's neighbors. */
export function frameStation(
  station: Station,
  insets: MapInsets,
  currentZoom = READING_ZOOM,
): ViewportCamera {
  return framePoint(
    projectPagePoint(getPagePoint(station)),
    Math.max(currentZoom, READING_ZOOM),
    insets,
  );
}

export function frameHighlight({ paths, stops }: DiagramHighlight, area: MapArea): ViewportCamera {
  const shapes = [...paths, ...stops.map(({ stationId }) => getDiagramStation(stationId).symbol)];
  const bounds = computeBounds(shapes.flatMap(({ points }) => points.map(projectPagePoint)));
  const zoomRange = { minZoom: MIN_DIAGRAM_ZOOM, maxZoom: READING_ZOOM };
  return frameBounds(bounds, area, zoomRange, HIGHLIGHT_PADDING);
}

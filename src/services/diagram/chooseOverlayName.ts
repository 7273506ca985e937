/** Chooses where a stop's name goes over the tiles. Lengths are in points. */
import type { Frame } from '@/models/map';
import { computeBounds } from '@/services/geo/bounds';
import { getStation } from '@/services/transit/stations';

import { findPrintedLabel, getDiagramStation } from './diagramData';
import type { DiagramStop } from './diagramHighlight';
import { getStopRadius } from './diagramPolylines';
import { listNamesAround, tracePrintedName, type OverlayName } from './overlayNames';
import type { OverlaySpace } from './OverlaySpace';
import { getPagePoint, getPageScale } from './pageGeometry';

export interface OverlayContext {
  zoom: number;
  fontScale: number;
  space: OverlaySpace;
}

const NAME_GAP = 2;
const KEY_FONT_SIZE = 12;
const INTERMEDIATE_FONT_SIZE = 10;
/** A key stop's printed name is set again when it is smaller than this. */
const MIN_KEY_FONT_SIZE = 9.5;
/** Below this zoom, the tiles name only the major stations, some of them across a line. */
const MIN_DETAIL_ZOOM = 3.5;
/** Below this zoom, stops are too close together for a name to point at a minor one. */
const MIN_MINOR_NAME_ZOOM = 2.5;

/** Returns the frame of a stop's symbol, with the gap that a name keeps from it. */
function measureStop(stop: DiagramStop, zoom: number): Frame {
  const { minX, minY, maxX, maxY } = computeBounds(getDiagramStation(stop.stationId).symbol.points);
  const diameter = 2 * (getStopRadius(stop, zoom) + NAME_GAP);
  const width = (maxX - minX) * getPageScale(zoom) + diameter;
  const height = (maxY - minY) * getPageScale(zoom) + diameter;
  return { left: -width / 2, top: -height / 2, width, height };
}

/** Prefers the printed position, so that the name does not show twice. Undefined without room. */
export function chooseOverlayName(
  stop: DiagramStop,
  { zoom, fontScale, space }: OverlayContext,
): OverlayName | undefined {
  const station = getStation(stop.stationId);
  const point = getPagePoint(station);
  const isKeyStop = stop.role !== 'intermediate';
  const label = findPrintedLabel(getDiagramStation(station.id), zoom);
  if (!isKeyStop && !label && zoom < MIN_MINOR_NAME_ZOOM) return undefined;
  const isVacant = ({ frame }: OverlayName): boolean => !space.isReserved(point, frame);
  const isVisible = (name: OverlayName): boolean =>
    space.isInFramedView(point, name.frame) && isVacant(name);

  if (label && zoom >= MIN_DETAIL_ZOOM) {
    const printedName = tracePrintedName(label, point, getPageScale(zoom));
    const isLegible = printedName.fontSize >= MIN_KEY_FONT_SIZE * fontScale;
    if (isKeyStop ? isLegible && isVisible(printedName) : isVacant(printedName)) return printedName;
  }

  const fontSize = (isKeyStop ? KEY_FONT_SIZE : INTERMEDIATE_FONT_SIZE) * fontScale;
  const names = listNamesAround(measureStop(stop, zoom), station.name, fontSize, isKeyStop);
  const clearName = names.find((name) => !space.crossesPath(point, name.frame) && isVisible(name));
  if (!isKeyStop) return clearName;
  return clearName ?? names.find(isVisible) ?? names.find(isVacant);
}

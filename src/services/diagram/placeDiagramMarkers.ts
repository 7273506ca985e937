/** Places the names, line badges and pin of a highlight or a selection. Lengths are in points. */
import { PIN_FRAME } from '@/constants/mapStyle';
import type { PagePoint } from '@/models/diagram';
import type { Frame, MarkerSymbol } from '@/models/map';
import { computeBounds } from '@/services/map/camera';
import { createBadgeCandidate } from '@/services/map/markerCandidates';
import { getStation } from '@/services/transit/stations';

import { findPrintedLabel, getDiagramStation } from './diagramData';
import type { DiagramHighlight, DiagramPath, DiagramStop } from './diagramHighlight';
import { getStopRadius } from './diagramPolylines';
import { listNamesAround, tracePrintedName, type OverlayName } from './overlayNames';
import { OverlaySpace } from './OverlaySpace';
import { getPagePoint, getPageScale } from './pageGeometry';

export interface NameMarker extends OverlayName {
  stationId: string;
  point: PagePoint;
}

interface SymbolMarker {
  symbol: MarkerSymbol;
  point: PagePoint;
  frame: Frame;
}

interface DiagramMarkers {
  names: NameMarker[];
  symbols: SymbolMarker[];
}

const NAME_GAP = 2;
const KEY_FONT_SIZE = 12;
const PASSING_FONT_SIZE = 10;
/** A smaller printed name is set again, larger, for an end, a transfer or the selection. */
const MIN_KEY_FONT_SIZE = 9.5;
/** Below this zoom, intermediate stops are too close together for a name to point at one. */
const MIN_PASSING_NAME_ZOOM = 2.5;
/** A name at a corner of a round symbol reaches into its bounding square. */
const SYMBOL_CORE_RATIO = 0.6;

/** Returns the frame of a stop's symbol, with the gap that a name keeps from it. */
function measureStop(stop: DiagramStop, zoom: number): Frame {
  const { minX, minY, maxX, maxY } = computeBounds(getDiagramStation(stop.stationId).symbol.points);
  const diameter = 2 * (getStopRadius(stop, zoom) + NAME_GAP);
  const width = (maxX - minX) * getPageScale(zoom) + diameter;
  const height = (maxY - minY) * getPageScale(zoom) + diameter;
  return { left: -width / 2, top: -height / 2, width, height };
}

/** Prefers the printed position, so that the name does not show twice. */
function chooseName(
  stop: DiagramStop,
  zoom: number,
  fontScale: number,
  space: OverlaySpace,
): OverlayName | undefined {
  const station = getStation(stop.stationId);
  const point = getPagePoint(station);
  const isKeyStop = stop.passingLine === null;
  if (!isKeyStop && zoom < MIN_PASSING_NAME_ZOOM) return undefined;
  const isVacant = ({ frame }: OverlayName): boolean => !space.isReserved(point, frame);

  const label = findPrintedLabel(getDiagramStation(station.id), zoom);
  const printedName = label && tracePrintedName(label, point, getPageScale(zoom));
  if (
    printedName &&
    isVacant(printedName) &&
    (!isKeyStop || printedName.fontSize >= MIN_KEY_FONT_SIZE * fontScale)
  ) {
    return printedName;
  }

  const fontSize = (isKeyStop ? KEY_FONT_SIZE : PASSING_FONT_SIZE) * fontScale;
  const names = listNamesAround(measureStop(stop, zoom), station.name, fontSize, isKeyStop);
  const clearName = names.find((name) => !space.crossesPath(point, name.frame) && isVacant(name));
  return isKeyStop ? (clearName ?? names.find(isVacant)) : clearName;
}

/** Puts the badge in the middle of the longest straight run that has room for it. */
function placeBadge(
  { line, points }: DiagramPath,
  fontScale: number,
  space: OverlaySpace,
): SymbolMarker[] {
  if (!line) return [];
  const { symbol, symbolFrame: frame } = createBadgeCandidate(points[0], line, 0, fontScale);
  const run = points
    .slice(1)
    .map((end, index) => {
      const { x, y } = points[index];
      return {
        middle: { x: (x + end.x) / 2, y: (y + end.y) / 2 },
        length: Math.hypot(end.x - x, end.y - y),
      };
    })
    .sort((first, second) => second.length - first.length)
    .find(({ middle }) => !space.isReserved(middle, frame));
  if (!run) return [];
  space.reserve(run.middle, frame);
  return [{ symbol, point: run.middle, frame }];
}

export function placeDiagramMarkers(
  highlight: DiagramHighlight | null,
  selectedStationId: string | null,
  zoom: number,
  fontScale: number,
): DiagramMarkers {
  const { paths = [], stops = [], destinationId = null } = highlight ?? {};
  const space = new OverlaySpace(paths, getPageScale(zoom));
  const locateStation = (stationId: string): PagePoint => getPagePoint(getStation(stationId));

  function placeNames(namedStops: DiagramStop[]): NameMarker[] {
    for (const stop of namedStops) {
      const size = 2 * SYMBOL_CORE_RATIO * getStopRadius(stop, zoom);
      const frame = { left: -size / 2, top: -size / 2, width: size, height: size };
      for (const point of getDiagramStation(stop.stationId).symbol.points)
        space.reserve(point, frame);
    }
    return namedStops.flatMap((stop) => {
      const { stationId } = stop;
      const name = chooseName(stop, zoom, fontScale, space);
      if (!name) return [];
      space.reserve(locateStation(stationId), name.frame);
      return { ...name, stationId, point: locateStation(stationId) };
    });
  }

  const symbols: SymbolMarker[] = [];
  if (destinationId !== null) {
    const point = locateStation(destinationId);
    symbols.push({ symbol: { type: 'pin', category: 'destination' }, point, frame: PIN_FRAME });
    // The tip is narrow, so a name may sit beside it.
    space.reserve(point, { ...PIN_FRAME, height: PIN_FRAME.width });
  }
  const otherStops = stops.filter(({ stationId }) => stationId !== selectedStationId);
  const keyNames = placeNames([
    ...(selectedStationId === null ? [] : [{ stationId: selectedStationId, passingLine: null }]),
    ...otherStops.filter(({ passingLine }) => passingLine === null),
  ]);
  symbols.push(...paths.flatMap((path) => placeBadge(path, fontScale, space)));
  const passingNames = placeNames(otherStops.filter(({ passingLine }) => passingLine !== null));
  return { names: [...passingNames, ...keyNames], symbols };
}

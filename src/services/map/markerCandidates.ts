/** Turns each kind of feature into a candidate for `MarkerLayout`. */
import { PIN_FRAME } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import type { Language } from '@/models/language';
import type { Frame, MarkerSymbol, PinCategory } from '@/models/map';
import type { Place } from '@/models/place';
import type { Line } from '@/models/transit';
import { projectCoordinate, type WorldPoint } from '@/services/geo/mercator';
import { getPlaceKey } from '@/services/places/placeKey';
import { toPoiPlace } from '@/services/pois/pois';
import { getLine } from '@/services/transit/lines';
import { toStationPlace } from '@/services/transit/stations';

import type { DetailLevel } from './detailLevels';
import { createCenteredFrame } from './frames';
import { getLineColor } from './lineColors';
import type { PoiFeature, StationFeature } from './mapData';
import type { MarkerCandidate } from './toMapMarker';
import type { SceneRequest } from './SceneRequest';

/** Below, right, left, above, then the corners. */
const DEFAULT_LABEL_SIDES = '20135746';

const LOCATION_SIZE = 44;
/** The `map` size of LineBadge. */
const BADGE_HEIGHT = 16;

export function createCandidate(
  { x, y }: WorldPoint,
  place: Place,
  symbol: MarkerSymbol,
  size: number,
  labelSides = DEFAULT_LABEL_SIDES,
): MarkerCandidate {
  const symbolFrame = createCenteredFrame(size, size);
  return { id: getPlaceKey(place), x, y, symbol, symbolFrame, place, labelSides };
}

export function createStationCandidate(
  feature: StationFeature,
  { mode, scheme }: SceneRequest,
  level: DetailLevel,
): MarkerCandidate {
  const { station, labelSides } = feature;
  const place = toStationPlace(station);
  if (mode === 'street') {
    const symbol = { type: 'mode', mode: station.modes[0] } as const;
    return createCandidate(feature, place, symbol, level.modeSymbolSize);
  }
  if (station.lineIds.length > 1) {
    const symbol = { type: 'interchange' } as const;
    return createCandidate(feature, place, symbol, level.interchangeSize, labelSides);
  }
  const symbol = {
    type: 'stop',
    color: getLineColor(getLine(station.lineIds[0]), scheme),
  } as const;
  return createCandidate(feature, place, symbol, level.stopSize, labelSides);
}

/** A further dot of `station`'s candidate. It selects the same place, and has no name. */
export function createPlatformCandidate(
  station: MarkerCandidate,
  { x, y }: WorldPoint,
  dotIndex: number,
  size: number,
): MarkerCandidate {
  const symbolFrame = createCenteredFrame(size, size);
  return { ...station, id: `${station.id}/${dotIndex}`, x, y, symbolFrame, labelSides: '' };
}

export function createPoiCandidate(
  feature: PoiFeature,
  language: Language,
  size: number,
): MarkerCandidate {
  const { poi } = feature;
  const symbol = { type: 'poi', category: poi.category } as const;
  return createCandidate(feature, toPoiPlace(poi, language), symbol, size);
}

export function createPinCandidate(
  point: WorldPoint,
  place: Place,
  category: PinCategory,
): MarkerCandidate {
  return { ...createCandidate(point, place, { type: 'pin', category }, 0), symbolFrame: PIN_FRAME };
}

export function getBadgeFrame(line: Line, fontScale: number): Frame {
  const height = BADGE_HEIGHT * fontScale;
  return createCenteredFrame(height * Math.max(1, 0.4 * (line.shortName.length + 1)), height);
}

/** `badgeIndex` tells the badges of one line apart. */
export function createBadgeCandidate(
  { x, y }: WorldPoint,
  line: Line,
  badgeIndex: number,
  fontScale: number,
): MarkerCandidate {
  const id = `line:${line.id}:${badgeIndex}`;
  const symbol = { type: 'line', lineId: line.id } as const;
  const symbolFrame = getBadgeFrame(line, fontScale);
  return { id, x, y, symbol, symbolFrame, place: null, labelSides: '' };
}

export function createLocationCandidate(position: Coordinate): MarkerCandidate {
  return {
    ...projectCoordinate(position),
    id: 'location',
    symbol: { type: 'location' },
    symbolFrame: createCenteredFrame(LOCATION_SIZE, LOCATION_SIZE),
    place: null,
    labelSides: '',
  };
}

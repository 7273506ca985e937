import type { Frame, MapMarker, MarkerLabel, MarkerSymbol } from '@/models/map';
import type { Place } from '@/models/place';
import type { ColorScheme } from '@/models/settings';
import { unprojectPoint, type WorldPoint } from '@/services/geo/mercator';
import { mergeFrames } from './frames';

export interface MarkerCandidate extends WorldPoint {
  /** A layout holds at most one marker per id. */
  id: string;
  symbol: MarkerSymbol;
  /** Relative to the candidate's position. */
  symbolFrame: Frame;
  /** Also gives the label's text. */
  place: Place | null;
  /** Indexes into LABEL_DIRECTIONS as digits, in order of preference. */
  labelSides: string;
}

const Z_INDEXES: Record<MarkerSymbol['type'], number> = {
  line: 1,
  stop: 2,
  mode: 2,
  interchange: 3,
  poi: 4,
  favorite: 5,
  origin: 5,
  transfer: 6,
  location: 7,
  pin: 8,
};

/** A key tells positions apart to about 0.3 m. */
const KEY_UNITS_PER_WORLD = 1e8;

/** Covers everything that is drawn, because Android rasterizes a marker once per key. */
function createMarkerKey(
  candidate: MarkerCandidate,
  label: MarkerLabel | null,
  scheme: ColorScheme,
): string {
  const { id, x, y, symbol, symbolFrame } = candidate;
  const symbolKey = `${id}/${Object.values(symbol).join()}/${symbolFrame.width}/${scheme}`;
  if (symbol.type === 'location') return symbolKey;
  const key = `${symbolKey}/${(x * KEY_UNITS_PER_WORLD) | 0},${(y * KEY_UNITS_PER_WORLD) | 0}`;
  if (!label) return key;
  const { left, top, width } = label.frame;
  return `${key}/${label.rows.join()}/${left | 0},${top | 0},${width}`;
}

export function toMapMarker(
  candidate: MarkerCandidate,
  label: MarkerLabel | null,
  scheme: ColorScheme,
): MapMarker {
  const { symbol, symbolFrame, place } = candidate;
  return {
    key: createMarkerKey(candidate, label, scheme),
    coordinate: unprojectPoint(candidate),
    frame: label ? mergeFrames(symbolFrame, label.frame) : symbolFrame,
    zIndex: Z_INDEXES[symbol.type],
    symbol,
    symbolFrame,
    label,
    scheme,
    place,
  };
}

/** Which names appear at each zoom, and how. Earlier rules take their space first. */
import type { ValuesByZoom } from '../layerStyles';
import type { LineKind } from './namedLines';
import type { PointKind } from './namedPoints';
import type { TextStyle } from './typesetText';

interface BaseRule extends Omit<TextStyle, 'fontSize'> {
  fontSizes: ValuesByZoom;
  /** The clearance from earlier labels, where it is not the minimum. */
  paddings?: ValuesByZoom;
}

export interface PointRule extends BaseRule {
  pointKind: PointKind;
  minImportances?: ValuesByZoom;
  /** How far the name may move to clear the overlay. */
  maxShift: number;
  maxCoveredFraction: number;
}

export interface LineRule extends BaseRule {
  lineKind: LineKind;
}

const PLAIN_TEXT = {
  fontName: 'medium',
  letterSpacing: 0,
  color: 'streetLabel',
  haloColor: 'land',
} as const;
const TOWN_TEXT = { ...PLAIN_TEXT, fontName: 'semibold' } as const;
const DISTRICT_TEXT = { ...PLAIN_TEXT, fontName: 'semibold', color: 'label' } as const;
const TOWN_PADDINGS = { 8: 14, 9: 18, 10: 20, 11: 18, 12: 10 };

// prettier-ignore
export const LABEL_RULES: (PointRule | LineRule)[] = [
  { ...TOWN_TEXT, pointKind: 'capital', maxShift: 0, maxCoveredFraction: 1,
    fontSizes: { 8: 16, 9: 18, 10: 20 } },
  { ...TOWN_TEXT, pointKind: 'city', maxShift: 21, maxCoveredFraction: 0.15,
    fontSizes: { 8: 10.5, 9: 11, 10: 11, 11: 11.5, 12: 12, 13: 13, 14: 14 },
    paddings: TOWN_PADDINGS },
  { ...PLAIN_TEXT, pointKind: 'airport', fontName: 'italic', maxShift: 45, maxCoveredFraction: 0,
    fontSizes: { 12: 11, 13: 12, 14: 13 } },
  { ...PLAIN_TEXT, pointKind: 'town', maxShift: 18, maxCoveredFraction: 0.1,
    fontSizes: { 8: 10, 9: 10, 10: 10, 11: 10.5, 12: 11 },
    minImportances: { 8: 10_000, 9: 5000, 10: 2000, 11: 500 },
    paddings: TOWN_PADDINGS },
  { ...TOWN_TEXT, pointKind: 'town', maxShift: 36, maxCoveredFraction: 0.1,
    fontSizes: { 13: 12.5, 14: 13 } },
  { ...DISTRICT_TEXT, pointKind: 'arrondissement', maxShift: 15, maxCoveredFraction: 0,
    fontSizes: { 11: 10, 12: 12, 13: 14, 14: 16 } },
  { ...DISTRICT_TEXT, pointKind: 'district', letterSpacing: 1, maxShift: 24, maxCoveredFraction: 0,
    fontSizes: { 13: 9.5 } },
  { ...PLAIN_TEXT, lineKind: 'river', fontName: 'italic', letterSpacing: 0.5,
    color: 'waterLabel', haloColor: 'water',
    fontSizes: { 13: 9.5, 14: 10.5 } },
  { ...PLAIN_TEXT, pointKind: 'park', fontName: 'italic', maxShift: 9, maxCoveredFraction: 0,
    color: 'parkLabel', haloColor: 'park',
    fontSizes: { 13: 9.5, 14: 9.5 },
    minImportances: { 13: 400_000, 14: 70_000 } },
  { ...PLAIN_TEXT, lineKind: 'primary', fontSizes: { 13: 9, 14: 10 }, paddings: { 13: 3 } },
  { ...PLAIN_TEXT, lineKind: 'secondary', fontSizes: { 13: 9, 14: 9.5 }, paddings: { 13: 6 } },
  { ...PLAIN_TEXT, lineKind: 'tertiary', fontSizes: { 13: 9, 14: 9 }, paddings: { 13: 9 } },
  { ...PLAIN_TEXT, lineKind: 'motorway', fontSizes: { 13: 9, 14: 9.5 }, paddings: { 13: 5 } },
  { ...PLAIN_TEXT, lineKind: 'minor', letterSpacing: -0.05, fontSizes: { 14: 8.5 } },
  { ...PLAIN_TEXT, pointKind: 'hamlet', maxShift: 9, maxCoveredFraction: 0,
    fontSizes: { 13: 10, 14: 11 } },
];

/** Which names appear at each zoom, and how. Earlier rules take their space first. */
import type { ValuesByZoom } from '../layerStyles';
import type { TextStyle } from './LabelLayout';
import type { LineKind } from './namedLines';
import type { PointKind } from './namedPoints';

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
  minLength?: number;
  repeatDistance?: number;
}

/** Quieter than the station names that the app draws above. */
const PLAIN_TEXT = {
  fontName: 'medium',
  letterSpacing: 0,
  color: 'label',
  haloColor: 'land',
} as const;
const STRONG_TEXT = { ...PLAIN_TEXT, color: 'strongLabel' } as const;
const FAINT_TEXT = { ...PLAIN_TEXT, color: 'faintLabel' } as const;
const TOWN_PADDINGS = { 8: 16, 9: 24, 10: 30, 11: 30, 12: 22 };

// prettier-ignore
export const LABEL_RULES: (PointRule | LineRule)[] = [
  { ...STRONG_TEXT, pointKind: 'capital', fontName: 'semibold', maxShift: 0, maxCoveredFraction: 1,
    fontSizes: { 8: 15, 9: 17, 10: 18 } },
  { ...STRONG_TEXT, pointKind: 'city', maxShift: 21, maxCoveredFraction: 0.1,
    fontSizes: { 8: 10, 9: 10, 10: 10, 11: 10.5, 12: 11, 13: 12.5, 14: 14 },
    paddings: TOWN_PADDINGS },
  { ...STRONG_TEXT, pointKind: 'airport', fontName: 'italic', maxShift: 45, maxCoveredFraction: 0,
    fontSizes: { 12: 10, 13: 11, 14: 13 } },
  { ...PLAIN_TEXT, pointKind: 'town', maxShift: 18, maxCoveredFraction: 0,
    fontSizes: { 8: 9.5, 9: 9.5, 10: 9.5, 11: 9.5, 12: 10 },
    minImportances: { 8: 10_000, 9: 8000, 10: 3000, 11: 800 },
    paddings: TOWN_PADDINGS },
  { ...STRONG_TEXT, pointKind: 'town', maxShift: 36, maxCoveredFraction: 0.1,
    fontSizes: { 13: 11.5, 14: 13 } },
  { ...FAINT_TEXT, pointKind: 'arrondissement', fontName: 'semibold',
    maxShift: 18, maxCoveredFraction: 0,
    fontSizes: { 13: 12, 14: 15 } },
  { ...FAINT_TEXT, pointKind: 'district', letterSpacing: 0.9, maxShift: 24, maxCoveredFraction: 0,
    fontSizes: { 13: 8.5 } },
  { ...PLAIN_TEXT, lineKind: 'river', fontName: 'italic', letterSpacing: 0.5, repeatDistance: 480,
    color: 'waterLabel', haloColor: 'water',
    fontSizes: { 13: 8.5, 14: 10 } },
  { ...PLAIN_TEXT, pointKind: 'park', fontName: 'italic', maxShift: 9, maxCoveredFraction: 0,
    color: 'parkLabel', haloColor: 'park',
    fontSizes: { 13: 9, 14: 9.5 },
    minImportances: { 13: 400_000, 14: 70_000 } },
  { ...FAINT_TEXT, lineKind: 'primary', minLength: 70, fontSizes: { 13: 8 }, paddings: { 13: 6 } },
  { ...FAINT_TEXT, lineKind: 'secondary', minLength: 85,
    fontSizes: { 13: 8 }, paddings: { 13: 16 } },
  { ...STRONG_TEXT, lineKind: 'primary', fontSizes: { 14: 9.5 } },
  { ...STRONG_TEXT, lineKind: 'secondary', fontSizes: { 14: 9.5 } },
  { ...STRONG_TEXT, lineKind: 'tertiary', fontSizes: { 14: 9 } },
  { ...PLAIN_TEXT, lineKind: 'motorway', repeatDistance: 480, fontSizes: { 14: 9 } },
  { ...STRONG_TEXT, lineKind: 'minor', letterSpacing: -0.05, fontSizes: { 14: 8.5 } },
  { ...PLAIN_TEXT, pointKind: 'hamlet', maxShift: 9, maxCoveredFraction: 0,
    fontSizes: { 14: 11 } },
];

/** The dimensions of the drawing, in page units. */
import { DIAGRAM_PAGE_SIZE, type PagePoint } from '@/models/diagram';
import type { TransitMode } from '@/models/transit';
import type { Bounds } from '@/services/geo/bounds';

/** The part of the page that holds the drawing. */
export const DRAWING_BOX: Bounds = { minX: 4, minY: 56, maxX: DIAGRAM_PAGE_SIZE - 4, maxY: 712 };

/** Converts the publisher's coordinates, whose y points up. content/diagram uses them too. */
export function toPagePoint(sourceX: number, sourceY: number): PagePoint {
  return { x: sourceX + 24, y: 700 - sourceY };
}

export const LINE_WIDTHS: Record<TransitMode, number> = {
  metro: 0.95,
  rer: 1.55,
  train: 1.05,
  tram: 0.5,
  shuttle: 0.5,
};

export const STOP_RADII: Record<TransitMode, number> = {
  metro: 0.88,
  rer: 1.25,
  train: 0.95,
  tram: 0.62,
  shuttle: 0.62,
};

export const INTERCHANGE_RADIUS = 1.2;
export const SYMBOL_OUTLINE_WIDTH = 0.32;
export const CONNECTOR_WIDTH = 0.42;
export const ARROW_RADIUS = 1.4;

export const CITY_FONT_SIZE = 2;
/** For RER and train stations outside Paris, which are far apart. */
export const SUBURB_FONT_SIZE = 2.4;

export interface OverviewStyle {
  level: number;
  fontSize: number;
  /** Multiplies stroke widths, so that lines stay visible. */
  strokeScale: number;
  /** For named stations. */
  minSymbolRadius: number;
  /**
   * The stations, besides the major ones, that are named where they have room. `all` is every
   * terminus and interchange, and also draws the symbols of the unnamed stations.
   */
  optionalStations: 'none' | 'suburban_termini' | 'all';
}

/** Each font size gives 10 to 11 pt at the level's own zoom. */
export const OVERVIEW_STYLES: OverviewStyle[] = [
  { level: 1, fontSize: 16, strokeScale: 2.4, minSymbolRadius: 5, optionalStations: 'none' },
  {
    level: 2,
    fontSize: 7.6,
    strokeScale: 1.7,
    minSymbolRadius: 2.7,
    optionalStations: 'suburban_termini',
  },
  { level: 3, fontSize: 3.8, strokeScale: 1.1, minSymbolRadius: 1.2, optionalStations: 'all' },
];

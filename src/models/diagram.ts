/** The Metro Diagram is drawn on a square page of this many units, with y pointing down. */
export const DIAGRAM_PAGE_SIZE = 768;

/** The lowest tile level that names every station. Lower levels name the major stations only. */
export const DIAGRAM_DETAIL_LEVEL = 4;

/** In page units, as are all lengths in this file. */
export interface PagePoint {
  x: number;
  y: number;
}

/** A point, a segment or a convex polygon, grown by `radius`. */
export interface RoundedShape {
  points: PagePoint[];
  radius: number;
}

/** One horizontal row of text. Its midline runs from `start` to `end`. */
interface DiagramLabelRow {
  text: string;
  start: PagePoint;
  end: PagePoint;
}

export interface DiagramLabel {
  fontSize: number;
  isBold: boolean;
  rows: DiagramLabelRow[];
}

export interface DiagramStation {
  id: string;
  symbol: RoundedShape;
  /** The name as printed on each tile level up to DIAGRAM_DETAIL_LEVEL. */
  labelsByLevel: {
    [DIAGRAM_DETAIL_LEVEL]: DiagramLabel;
    [level: number]: DiagramLabel | undefined;
  };
}

/** The drawn path between two adjacent stations of a line. */
export interface DiagramTrack {
  lineId: string;
  fromStationId: string;
  toStationId: string;
  points: PagePoint[];
}

import type { TransitMode } from '@/models/transit';

/** The sizes, in points, and the density of the overlay around one whole zoom. */
export interface DetailLevel {
  zoom: number;
  metroWidth: number;
  /** RER lines. Other modes derive their width from this one and from `metroWidth`. */
  railWidth: number;
  stopSize: number;
  interchangeSize: number;
  modeSymbolSize: number;
  /** Minimum distance between a station's symbol and any other symbol; negative lets two overlap. */
  stationSpacing: number;
  /** Minimum distance between two labels. */
  labelSpacing: number;
  fontSize: number;
  /** Points of interest with a higher rank are hidden, landmarks outside Paris aside. */
  maxPoiRank: number;
}

// prettier-ignore
export const DETAIL_LEVELS: readonly DetailLevel[] = [
  { zoom: 8,  metroWidth: 0.6, railWidth: 1.6, stopSize: 5,  interchangeSize: 6,  modeSymbolSize: 11, stationSpacing: 34, labelSpacing: 16, fontSize: 10,   maxPoiRank: 0 },
  { zoom: 9,  metroWidth: 0.8, railWidth: 2,   stopSize: 6,  interchangeSize: 7,  modeSymbolSize: 12, stationSpacing: 30, labelSpacing: 16, fontSize: 10,   maxPoiRank: 0 },
  { zoom: 10, metroWidth: 1.1, railWidth: 2.4, stopSize: 6,  interchangeSize: 7,  modeSymbolSize: 12, stationSpacing: 24, labelSpacing: 16, fontSize: 10.5, maxPoiRank: 0 },
  { zoom: 11, metroWidth: 1.5, railWidth: 2.6, stopSize: 6,  interchangeSize: 8,  modeSymbolSize: 13, stationSpacing: 18, labelSpacing: 16, fontSize: 10.5, maxPoiRank: 0 },
  { zoom: 12, metroWidth: 2.2, railWidth: 2.8, stopSize: 7,  interchangeSize: 9,  modeSymbolSize: 13, stationSpacing: 6,  labelSpacing: 14, fontSize: 11,   maxPoiRank: 5 },
  { zoom: 13, metroWidth: 2.8, railWidth: 3.4, stopSize: 8,  interchangeSize: 11, modeSymbolSize: 13, stationSpacing: -2, labelSpacing: 13, fontSize: 11,   maxPoiRank: 9 },
  { zoom: 14, metroWidth: 3.6, railWidth: 4.2, stopSize: 10, interchangeSize: 13, modeSymbolSize: 17, stationSpacing: -9, labelSpacing: 3,  fontSize: 11.5, maxPoiRank: 160 },
  { zoom: 15, metroWidth: 4.4, railWidth: 5,   stopSize: 12, interchangeSize: 15, modeSymbolSize: 19, stationSpacing: -9, labelSpacing: 2,  fontSize: 12,   maxPoiRank: Infinity },
  { zoom: 16, metroWidth: 5,   railWidth: 6,   stopSize: 14, interchangeSize: 17, modeSymbolSize: 21, stationSpacing: -9, labelSpacing: 2,  fontSize: 13,   maxPoiRank: Infinity },
];

/**
 * A level starts this far below its own zoom. Further down, lines that were laid side by side
 * for the level would merge.
 */
const LEVEL_LEAD = 0.3;

export function getDetailLevel(zoom: number): DetailLevel {
  const index = Math.floor(zoom + LEVEL_LEAD) - DETAIL_LEVELS[0].zoom;
  return DETAIL_LEVELS[Math.max(0, Math.min(DETAIL_LEVELS.length - 1, index))];
}

export function getLineWidth(mode: TransitMode, level: DetailLevel): number {
  switch (mode) {
    case 'metro':
      return level.metroWidth;
    case 'rer':
      return level.railWidth;
    case 'train':
      return level.railWidth * 0.7;
    case 'tram':
    case 'shuttle':
      return level.metroWidth * 0.8;
  }
}

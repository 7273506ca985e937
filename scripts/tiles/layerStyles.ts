/** The map's fills and lines, bottom to top. Only the classes listed here are drawn. */
import type { TileColorName } from './tileColors';
import type { Feature } from './VectorSource';

/** A value per zoom. Nothing is drawn at an absent zoom. */
export type ValuesByZoom = Partial<Record<number, number>>;

export interface LayerStyle {
  layerName: string;
  filter: (feature: Feature) => boolean;
  color: TileColorName;
  /** In points. A style without widths fills polygons. */
  widths?: ValuesByZoom;
  maxZoom?: number;
}

type LineStyle = LayerStyle & { widths: ValuesByZoom };

function selectAreas(...classNames: string[]): LayerStyle['filter'] {
  return (feature) => feature.isPolygon && classNames.includes(feature.className);
}

function selectLines(...classNames: string[]): LayerStyle['filter'] {
  return (feature) =>
    !feature.isPolygon && !feature.isTunnel && classNames.includes(feature.className);
}

function createWayStyle(
  classNames: string[],
  color: TileColorName,
  widths: ValuesByZoom,
  isAuxiliary = false,
): LineStyle {
  const isSelected = selectLines(...classNames);
  const filter = (feature: Feature): boolean =>
    isSelected(feature) && feature.isAuxiliary === isAuxiliary;
  return { layerName: 'transportation', filter, color, widths };
}

const CASING_WIDTHS = { 13: 0.5, 14: 0.5 };

function createCasingStyle(road: LineStyle): LayerStyle {
  const widths = Object.entries(CASING_WIDTHS).map(([zoom, casingWidth]) => [
    zoom,
    road.widths[Number(zoom)]! + 2 * casingWidth,
  ]);
  return { ...road, color: 'roadCasing', widths: Object.fromEntries(widths) };
}

const PARK_SUBCLASSES = ['park', 'garden', 'village_green', 'recreation_ground', 'golf_course'];

export const GROUND_STYLES: LayerStyle[] = [
  { layerName: 'landuse', filter: selectAreas('residential'), color: 'builtUp', maxZoom: 10 },
  { layerName: 'landuse', filter: selectAreas('railway'), color: 'builtUp' },
  { layerName: 'aeroway', filter: selectAreas('aerodrome'), color: 'builtUp' },
  { layerName: 'landcover', filter: selectAreas('wood'), color: 'wood' },
  { layerName: 'landuse', filter: selectAreas('cemetery'), color: 'wood' },
  {
    layerName: 'landcover',
    filter: (feature) => PARK_SUBCLASSES.includes(feature.subclassName),
    color: 'park',
  },
  // In the land's color, paths show in parks and woods, while sidewalks stay invisible.
  createWayStyle(['path', 'track'], 'land', { 14: 0.6 }),
  {
    layerName: 'waterway',
    filter: selectLines('river', 'canal'),
    color: 'water',
    widths: { 8: 0.6, 9: 0.8, 10: 1, 11: 1.2, 12: 1.5, 13: 1.8, 14: 2.2 },
  },
  {
    layerName: 'waterway',
    filter: selectLines('stream'),
    color: 'water',
    widths: { 14: 0.9 },
  },
  { layerName: 'water', filter: selectAreas('lake', 'river'), color: 'water' },
  {
    layerName: 'aeroway',
    filter: selectLines('taxiway'),
    color: 'building',
    widths: { 11: 0.4, 12: 0.7, 13: 1.4, 14: 2.8 },
  },
  {
    layerName: 'aeroway',
    filter: selectLines('runway'),
    color: 'rail',
    widths: { 11: 2, 12: 3, 13: 5, 14: 9 },
  },
];

const MAIN_ROAD_STYLES = [
  createWayStyle(['secondary'], 'mainRoad', { 10: 0.6, 11: 1, 12: 1.5, 13: 2.8, 14: 5 }),
  createWayStyle(['primary'], 'mainRoad', {
    8: 0.5,
    9: 0.8,
    10: 1.1,
    11: 1.5,
    12: 2.1,
    13: 3.6,
    14: 6.2,
  }),
];

const MOTORWAY_CLASSES = ['motorway', 'trunk'];
const MOTORWAY_WIDTHS = { 8: 0.8, 9: 1.1, 10: 1.4, 11: 1.8, 12: 2.3, 13: 3, 14: 4.2 };

export const WAY_STYLES: LayerStyle[] = [
  {
    // A faint trace keeps the ring road whole through its covered sections.
    layerName: 'transportation',
    filter: (way) => way.isTunnel && !way.isAuxiliary && MOTORWAY_CLASSES.includes(way.className),
    color: 'building',
    widths: MOTORWAY_WIDTHS,
  },
  createWayStyle(['rail'], 'rail', { 14: 0.4 }, true),
  createWayStyle(['rail'], 'rail', { 11: 0.4, 12: 0.5, 13: 0.5, 14: 0.6 }),
  createWayStyle(['service'], 'road', { 14: 1 }),
  createWayStyle(['pedestrian'], 'road', { 13: 0.8, 14: 1.6 }),
  createWayStyle(['minor'], 'road', { 12: 0.6, 13: 1.3, 14: 2.6 }),
  createWayStyle(['tertiary'], 'road', { 12: 1.2, 13: 2.2, 14: 4 }),
  createWayStyle(['primary', 'secondary', 'tertiary'], 'road', { 13: 1.3, 14: 2.6 }, true),
  createWayStyle(MOTORWAY_CLASSES, 'motorway', { 12: 0.7, 13: 1.2, 14: 2 }, true),
  ...MAIN_ROAD_STYLES.map(createCasingStyle),
  ...MAIN_ROAD_STYLES,
  createWayStyle(MOTORWAY_CLASSES, 'motorway', MOTORWAY_WIDTHS),
  {
    // Up to zoom 10 the source has few river polygons, and the quays would hide them.
    layerName: 'waterway',
    filter: (feature) => /^(La Seine|La Marne|L'Oise|L'Yonne)( -|$)/.test(feature.name),
    color: 'water',
    widths: { 8: 1.5, 9: 1.9, 10: 2.3 },
  },
];

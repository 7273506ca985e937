/** Loads what the scene is built from. scripts/overlay lays the network out for each level. */
import { decode } from '@googlemaps/polyline-codec';

import type { Coordinate } from '@/models/geo';
import type { PointOfInterest } from '@/models/poi';
import type { Line, Station } from '@/models/transit';
import {
  getWorldSize,
  projectCoordinate,
  unprojectPoint,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';
import { listPois } from '@/services/pois/pois';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { createLazyGetter } from '@/utils/createLazyGetter';
import { runInSlices, type SlicedTask } from '@/utils/runInSlices';

import { DETAIL_LEVELS, getDetailLevel } from './detailLevels';

/** Decimal places of the encoded polylines, whose values are points at the level's zoom. */
export const OVERLAY_PRECISION = 1;

export interface EncodedLevel {
  /** The dot of each station that the level shows, in the order of `stationIds`. */
  anchors: string;
  /** For each anchor, the label sides as digits, least crossed by lines first; space-separated. */
  labelSides: string;
  /** By anchor index: further dots, on the lines that pass too far from the anchor. */
  platformDots: Record<number, string>;
  /** In drawing order. `bounds` is in points: minX, minY, maxX, maxY. */
  paths: { lineId: string; bounds: number[]; points: string; badgePoints: string }[];
}

export interface EncodedOverlay {
  /** Most important first. Each level shows a prefix of this list. */
  stationIds: string[];
  levels: Record<number, EncodedLevel>;
}

export interface StationFeature extends WorldPoint {
  station: Station;
  labelSides: string;
  platformDots: WorldPoint[] | null;
}

export interface PoiFeature extends WorldPoint {
  poi: PointOfInterest;
}

interface LinePath {
  key: string;
  line: Line;
  bounds: WorldBounds;
  getCoordinates(): Coordinate[];
  /** Positions between stations where the line's badge covers no other line. */
  getBadgePoints(): WorldPoint[];
}

export interface LevelFeatures {
  /** Most important first. */
  stations: StationFeature[];
  /** In drawing order. */
  paths: LinePath[];
}

export interface MapData {
  getLevelFeatures(levelZoom: number): LevelFeatures;
  /** By rank. */
  listPoiFeatures(): PoiFeature[];
  /** The town and district names drawn in the tiles of a zoom: left, top, right, bottom, repeated. */
  getTileLabelBoxes(tileZoom: number): number[];
}

function decodeLevel(levelZoom: number): LevelFeatures {
  const { stationIds, levels } = require('@assets/data/overlay.json') as EncodedOverlay;
  const level = levels[levelZoom];
  const worldSize = getWorldSize(levelZoom);
  const decodePoints = (text: string): WorldPoint[] =>
    decode(text, OVERLAY_PRECISION).map((pair) => ({
      x: pair[0] / worldSize,
      y: pair[1] / worldSize,
    }));

  const labelSides = level.labelSides.split(' ');

  return {
    stations: decodePoints(level.anchors).map(({ x, y }, index) => ({
      x,
      y,
      station: getStation(stationIds[index]),
      labelSides: labelSides[index],
      platformDots: level.platformDots[index] ? decodePoints(level.platformDots[index]) : null,
    })),
    paths: level.paths.map((path, index) => {
      const [minX, minY, maxX, maxY] = path.bounds.map((value) => value / worldSize);
      return {
        key: `${levelZoom}/${index}`,
        line: getLine(path.lineId),
        bounds: { minX, minY, maxX, maxY },
        getCoordinates: createLazyGetter(() => decodePoints(path.points).map(unprojectPoint)),
        getBadgePoints: createLazyGetter(() => decodePoints(path.badgePoints)),
      };
    }),
  };
}

const featuresByLevelZoom: Record<number, LevelFeatures> = {};

/** Decodes each level, and each path within it, on first use. */
export const bundledMapData: MapData = {
  getLevelFeatures: (levelZoom) => (featuresByLevelZoom[levelZoom] ??= decodeLevel(levelZoom)),
  listPoiFeatures: createLazyGetter(() =>
    listPois().map((poi) => ({ ...projectCoordinate(poi), poi })),
  ),
  getTileLabelBoxes: (tileZoom) =>
    (require('@assets/tiles/street-labels.json') as Partial<Record<number, number[]>>)[tileZoom] ??
    [],
};

/** Loads what a scene at `zoom` is built from. Synchronous: call it only while nothing is visible. */
export function preloadMapData(zoom: number): void {
  bundledMapData.getLevelFeatures(getDetailLevel(zoom).zoom);
  bundledMapData.listPoiFeatures();
  bundledMapData.getTileLabelBoxes(Math.round(zoom));
}

function* decodeAllLevels(): SlicedTask<void> {
  for (const { zoom } of DETAIL_LEVELS) {
    yield;
    for (const path of bundledMapData.getLevelFeatures(zoom).paths) {
      yield;
      path.getCoordinates();
    }
  }
}

/** Decodes every level between frames, once, so that no later zoom has to wait for its own. */
export const prepareMapData = createLazyGetter(() => runInSlices(decodeAllLevels()));

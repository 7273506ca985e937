import { encode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

import type { Line, Station, Track, TransitMode } from '@/models/transit';
import { computeBounds } from '@/services/geo/bounds';
import type { Point } from '@/services/geo/points';
import { DETAIL_LEVELS, type DetailLevel } from '@/services/map/detailLevels';
import { OVERLAY_PRECISION, type EncodedLevel, type EncodedOverlay } from '@/services/map/mapData';

import { layOutStation } from './layOutStation';
import { rankStations } from './rankStations';
import { SAMPLE_SPACING, samplePaths, type SampledPath } from './samplePaths';
import { listSamplesNear, separatePaths, type SampleTree } from './separatePaths';

export interface OverlaySource {
  stations: readonly Station[];
  lines: readonly Line[];
  tracks: readonly Track[];
}

/** Bottom to top. */
const DRAWING_ORDER: TransitMode[] = ['shuttle', 'tram', 'train', 'rer', 'metro'];
/** Below this zoom the metro is a fine mesh, and the regional lines go over it. */
const MIN_CITY_ZOOM = 12;
const REGIONAL_DRAWING_ORDER: TransitMode[] = ['shuttle', 'tram', 'metro', 'train', 'rer'];

/** The following lengths are in points. */
const SIMPLIFICATION_TOLERANCE = 0.3;
const MIN_SECTION_LENGTH = 1200;
const BADGE_INTERVAL = 44;
const BADGE_CLEARANCE = 11;

function encodePoints(points: Point[]): string {
  return encode(
    points.map(({ x, y }) => [x, y]),
    OVERLAY_PRECISION,
  );
}

/** Cuts a long path at stations, so that a view decodes and draws only the sections near it. */
function splitPath(path: SampledPath): SampledPath[] {
  const { samples } = path;
  const cutIndex = samples.findIndex(
    (sample, index) => sample.stationId && index * SAMPLE_SPACING >= MIN_SECTION_LENGTH,
  );
  if (cutIndex === -1 || cutIndex === samples.length - 1) return [path];
  return [
    { ...path, samples: samples.slice(0, cutIndex + 1) },
    ...splitPath({ ...path, samples: samples.slice(cutIndex) }),
  ];
}

function listBadgePoints(path: SampledPath, level: DetailLevel, sampleTree: SampleTree): Point[] {
  // Badges have more room as the zoom grows, so fewer candidates are enough.
  const interval = (BADGE_INTERVAL / SAMPLE_SPACING) * Math.max(1, level.zoom - 13);
  return path.samples.filter(
    (sample, index) =>
      index % interval === interval / 2 &&
      listSamplesNear(sampleTree, sample, BADGE_CLEARANCE).every(
        (neighbor) => neighbor.path.line === path.line,
      ),
  );
}

function buildLevel(level: DetailLevel, { stations, lines, tracks }: OverlaySource): EncodedLevel {
  const modes = level.zoom >= MIN_CITY_ZOOM ? DRAWING_ORDER : REGIONAL_DRAWING_ORDER;
  const { paths, sampleTree } = separatePaths(
    [...modes]
      .reverse()
      .flatMap((mode) => lines.filter((line) => line.mode === mode))
      .flatMap((line) => samplePaths(line, tracks, level)),
  );
  const platforms = sampleTree.all().filter((sample) => sample.stationId);
  const layouts = stations.map((station) => {
    const stationPlatforms = platforms.filter(({ stationId }) => stationId === station.id);
    return layOutStation(station, stationPlatforms, level, sampleTree);
  });

  return {
    anchors: encodePoints(layouts.map(({ anchor }) => anchor)),
    labelSides: layouts.map(({ labelSides }) => labelSides).join(' '),
    platformDots: Object.fromEntries(
      layouts.flatMap(({ platformDots }, index) =>
        platformDots.length > 0 ? [[index, encodePoints(platformDots)]] : [],
      ),
    ),
    paths: paths
      .reverse()
      .flatMap(splitPath)
      .map((path) => {
        const points = simplify(path.samples, SIMPLIFICATION_TOLERANCE, true);
        const { minX, minY, maxX, maxY } = computeBounds(points);
        return {
          lineId: path.line.id,
          bounds: [minX, minY, maxX, maxY].map(Math.round),
          points: encodePoints(points),
          badgePoints: encodePoints(listBadgePoints(path, level, sampleTree)),
        };
      }),
  };
}

export function buildOverlay(source: OverlaySource): EncodedOverlay {
  const rankedStations = rankStations(source.stations, source.lines);
  const levels = DETAIL_LEVELS.map((level) => {
    const stations = rankedStations
      .filter(({ minZoom }) => minZoom <= level.zoom)
      .map(({ station }) => station);
    return [level.zoom, buildLevel(level, { ...source, stations })] as const;
  });
  return {
    stationIds: rankedStations.map(({ station }) => station.id),
    levels: Object.fromEntries(levels),
  };
}

import type { Station } from '@/models/transit';
import { computeDistance, type Point } from '@/services/geo/points';
import type { DetailLevel } from '@/services/map/detailLevels';
import { getLabelFrame, LABEL_DIRECTIONS } from '@/services/map/frames';
import { measureLabel } from '@/services/map/labelText';
import { findMinimum } from '@/utils/findMinimum';
import { computeMean } from '../common/numbers';

import { listSamplesNear, type SeparatedSample, type SampleTree } from './separatePaths';

export interface StationLayout {
  anchor: Point;
  /** Further dots, on the lines that pass too far from `anchor`. */
  platformDots: Point[];
  labelSides: string;
}

const MIN_PLATFORM_DOT_ZOOM = 13;
/** Minimum distance between two dots of a station, in dot diameters. */
const PLATFORM_DOT_SPACING_RATIO = 1.4;
/** Weight of the distance to the platforms, against the distances to the lines. */
const PLATFORM_WEIGHT = 0.4;

function computeCentroid(points: Point[]): Point {
  return {
    x: computeMean(points.map(({ x }) => x)),
    y: computeMean(points.map(({ y }) => y)),
  };
}

/** Returns one point per line, where the lines come closest together near their `platforms`. */
function findMeetingPoints(platforms: SeparatedSample[], sampleTree: SampleTree): Point[] {
  const center = computeCentroid(platforms);
  const radius = Math.max(...platforms.map((platform) => computeDistance(platform, center))) + 1;
  const nearbySamples = listSamplesNear(sampleTree, center, radius);
  const samplesByLine = [...new Set(platforms.map(({ path }) => path.line))].map((line) =>
    nearbySamples.filter(({ path }) => path.line === line),
  );
  const listClosestSamples = (point: Point): Point[] =>
    samplesByLine.map((samples) => findMinimum(samples, (other) => computeDistance(other, point)));

  return listClosestSamples(
    findMinimum(samplesByLine.flat(), (candidate) =>
      listClosestSamples(candidate).reduce(
        (sum, sample) => sum + computeDistance(sample, candidate),
        PLATFORM_WEIGHT * computeDistance(candidate, center),
      ),
    ),
  );
}

/** Orders the label sides by the area of line that the station's name would cover. */
function rankLabelSides(
  station: Station,
  anchor: Point,
  level: DetailLevel,
  sampleTree: SampleTree,
): string {
  const size = level.interchangeSize;
  const dot = { left: anchor.x - size / 2, top: anchor.y - size / 2, width: size, height: size };
  const label = measureLabel(station.name, level.fontSize);
  return LABEL_DIRECTIONS.map((_, side) => {
    const { left, top, width, height } = getLabelFrame(dot, label, side);
    const coveredSamples = sampleTree.search({
      minX: left,
      minY: top,
      maxX: left + width,
      maxY: top + height,
    });
    // Starting from `side` favors the straight sides when the areas are close.
    return { side, cost: coveredSamples.reduce((sum, { path }) => sum + path.width, side) };
  })
    .sort((first, second) => first.cost - second.cost)
    .map(({ side }) => side)
    .join('');
}

/** `platforms` are the samples at which the separated lines call at `station`. */
export function layOutStation(
  station: Station,
  platforms: SeparatedSample[],
  level: DetailLevel,
  sampleTree: SampleTree,
): StationLayout {
  if (platforms.length === 0) {
    throw new Error(`station ${station.id} (${station.name}) is on no track`);
  }
  const meetingPoints = findMeetingPoints(platforms, sampleTree);
  const dotRadius = level.interchangeSize / 2;
  const centroid = computeCentroid(meetingPoints);
  const medoid = findMinimum(meetingPoints, (point) => computeDistance(point, centroid));
  const anchor = computeCentroid(
    meetingPoints.filter((point) => computeDistance(point, medoid) <= 2 * dotRadius),
  );
  const dots = [anchor];
  for (const point of level.zoom >= MIN_PLATFORM_DOT_ZOOM ? meetingPoints : []) {
    const isApart = dots.every(
      (dot) => computeDistance(point, dot) > PLATFORM_DOT_SPACING_RATIO * level.interchangeSize,
    );
    if (isApart) dots.push(point);
  }
  return {
    anchor,
    platformDots: dots.slice(1),
    labelSides: rankLabelSides(station, anchor, level, sampleTree),
  };
}

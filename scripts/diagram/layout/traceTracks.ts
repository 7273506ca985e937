import simplify from 'simplify-js';

import type { DiagramTrack, PagePoint } from '@/models/diagram';
import type { Line } from '@/models/transit';
import { getStation } from '@/services/transit/stations';
import { listLineTracks } from '@/services/transit/tracks';

import { locateOnPath, slicePath } from '../geometry/paths';
import type { AuthoredLine } from '../readContent';
import type { DiagramSource } from '../readSource';
import { createFragmentRouter } from './createFragmentRouter';

/** A station authored on a corner lies this far, at most, from the rounded path. */
const MAX_AUTHORED_OFFSET = 1;
const SIMPLIFICATION_TOLERANCE = 0.008;

function sliceAuthoredPath(
  paths: readonly PagePoint[][],
  from: PagePoint,
  to: PagePoint,
): PagePoint[] | undefined {
  for (const path of paths) {
    const start = locateOnPath(path, from);
    const end = locateOnPath(path, to);
    if (Math.max(start.offset, end.offset) <= MAX_AUTHORED_OFFSET)
      return slicePath(path, start, end);
  }
  return undefined;
}

/**
 * Returns the path between each pair of adjacent stations of `line`. Authored points and paths take
 * precedence over the source's. Source paths that join no such pair are dropped.
 */
export function traceTracks(
  line: Line,
  source: DiagramSource,
  authoredLine?: AuthoredLine,
): DiagramTrack[] {
  const authoredPaths = authoredLine?.paths ?? [];
  const sourcePaths = source.fragments
    .filter((fragment) => fragment.line.toLowerCase() === line.shortName.toLowerCase())
    .map((fragment) => fragment.points);
  const findShortestPath = createFragmentRouter([...authoredPaths, ...sourcePaths]);
  const describeStation = (stationId: string): string =>
    `${getStation(stationId).name} (${stationId})`;

  function getPlatformPoint(stationId: string): PagePoint {
    const platform =
      authoredLine?.stations.find(({ id }) => id === stationId) ??
      source.platforms.find((row) => row.lineId === line.id && row.stationId === stationId);
    if (!platform) {
      throw new Error(
        `line ${line.shortName} has no point for ${describeStation(stationId)}: add one to lines.json`,
      );
    }
    return platform.point;
  }

  return listLineTracks(line.id).map(({ lineId, fromStationId, toStationId }) => {
    const from = getPlatformPoint(fromStationId);
    const to = getPlatformPoint(toStationId);
    const path = sliceAuthoredPath(authoredPaths, from, to) ?? findShortestPath(from, to);
    if (!path) {
      throw new Error(
        `line ${line.shortName} has no path between ${describeStation(fromStationId)} and ` +
          `${describeStation(toStationId)}: add one to lines.json`,
      );
    }
    return {
      lineId,
      fromStationId,
      toStationId,
      points: simplify(path, SIMPLIFICATION_TOLERANCE, true),
    };
  });
}

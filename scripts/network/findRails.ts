/** Recovers a line's physical layout, which GTFS does not state, from its hops and shapes. */
import type { Coordinate } from '@/models/geo';
import { groupItems } from '@/utils/groupItems';

import type { Hop } from './listHops';
import { computeLengthMeters, locateOnPolyline, slicePolyline } from './polyline';
import { removeDetours } from './removeDetours';

/** The unsimplified geometry between two stations, for both directions. */
export interface Rail {
  lineId: string;
  fromStationId: string;
  toStationId: string;
  polyline: Coordinate[];
  lengthMeters: number;
  /** False when no shape covers the stations, and `polyline` is a straight segment. */
  hasShape: boolean;
}

export interface FeedGeometry {
  centersByStationId: Map<string, Coordinate>;
  shapesById: Map<string, Coordinate[]>;
}

export interface RailPath {
  stationIds: string[];
  lengthMeters: number;
}

/** A shape that passes farther than this from a station's center does not serve it. */
const MAX_STATION_OFFSET_METERS = 500;
/** How much longer than an express hop the same stretch can measure through every station. */
const MAX_LENGTH_RATIO = 1.1;
const MAX_LENGTH_RATIO_WITHOUT_SHAPE = 1.6;

/** Returns the stretch between the hop's stations in each shape of its trips. */
function listShapeStretches(
  hop: Hop,
  { centersByStationId, shapesById }: FeedGeometry,
): Coordinate[][] {
  const shapeIds = new Set(hop.runs.flatMap((run) => run.trip.shapeIds));
  return [...shapeIds].flatMap((shapeId) => {
    const shape = shapesById.get(shapeId);
    if (shape === undefined) return [];
    const start = locateOnPolyline(shape, centersByStationId.get(hop.fromStationId)!);
    const end = locateOnPolyline(shape, centersByStationId.get(hop.toStationId)!);
    const isOnShape = Math.max(start.offsetMeters, end.offsetMeters) <= MAX_STATION_OFFSET_METERS;
    return isOnShape && start.pointIndex < end.pointIndex ? [slicePolyline(shape, start, end)] : [];
  });
}

/** Takes the shortest stretch in either direction, the least likely to contain a detour. */
function buildRail(hops: Hop[], geometry: FeedGeometry): Rail {
  const shortest = hops
    .flatMap((hop) => listShapeStretches(hop, geometry).map((stretch) => ({ hop, stretch })))
    .sort((left, right) => computeLengthMeters(left.stretch) - computeLengthMeters(right.stretch))
    .at(0);
  const { fromStationId, toStationId, runs } = shortest?.hop ?? hops[0];
  const polyline = shortest
    ? removeDetours(shortest.stretch)
    : [fromStationId, toStationId].map((stationId) => geometry.centersByStationId.get(stationId)!);
  return {
    lineId: runs[0].trip.lineId,
    fromStationId,
    toStationId,
    polyline,
    lengthMeters: computeLengthMeters(polyline),
    hasShape: shortest !== undefined,
  };
}

function listRailPaths(rails: Rail[], path: RailPath, toStationId: string): RailPath[] {
  const lastId = path.stationIds.at(-1)!;
  if (lastId === toStationId) return [path];
  return rails.flatMap((rail) => {
    const endIds = [rail.fromStationId, rail.toStationId];
    const nextId = endIds.includes(lastId) && endIds.find((id) => !path.stationIds.includes(id));
    if (!nextId) return [];
    const lengthMeters = path.lengthMeters + rail.lengthMeters;
    const longerPath = { stationIds: [...path.stationIds, nextId], lengthMeters };
    return listRailPaths(rails, longerPath, toStationId);
  });
}

/** Returns the shortest path along one line's rails. A line has few paths, so all are tried. */
export function findRailPath(
  rails: Rail[],
  fromStationId: string,
  toStationId: string,
): RailPath | undefined {
  return listRailPaths(rails, { stationIds: [fromStationId], lengthMeters: 0 }, toStationId)
    .sort((left, right) => left.lengthMeters - right.lengthMeters)
    .at(0);
}

/**
 * Returns one rail per pair of physically adjacent stations of a line. Pairs are taken from the
 * shortest, and one that the rails so far already join at about the same length is an express hop.
 */
export function findRails(lineHops: Hop[], geometry: FeedGeometry): Rail[] {
  const hopsByPair = groupItems(lineHops, (hop) =>
    [hop.fromStationId, hop.toStationId].sort().join(),
  );
  const candidates = [...hopsByPair.values()].map((hops) => buildRail(hops, geometry));
  const rails: Rail[] = [];
  for (const rail of candidates.toSorted((left, right) => left.lengthMeters - right.lengthMeters)) {
    const path = findRailPath(rails, rail.fromStationId, rail.toStationId);
    const maxRatio = rail.hasShape ? MAX_LENGTH_RATIO : MAX_LENGTH_RATIO_WITHOUT_SHAPE;
    if (path === undefined || path.lengthMeters > maxRatio * rail.lengthMeters) rails.push(rail);
  }
  return candidates.filter((rail) => rails.includes(rail));
}

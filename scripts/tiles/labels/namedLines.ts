/** Rebuilds whole streets and rivers from the pieces in the source's tiles. */
import { containsPoint } from '@/services/geo/bounds';
import { METERS_PER_WORLD_UNIT } from '@/services/geo/mercator';
import { computeDistance, interpolatePoint, type Point } from '@/services/geo/points';
import type { TileAddress } from '@/services/tiles/tileArchive';
import { getTileBounds } from '@/services/tiles/visibleTiles';
import { groupItems } from '@/utils/groupItems';

import { MAX_REGION_ZOOM } from '../coverage';
import { DETAIL_ZOOM, type Feature, type VectorSource } from '../VectorSource';
import { joinLines } from './joinLines';

export type LineKind = 'river' | 'motorway' | 'primary' | 'secondary' | 'tertiary' | 'minor';

export interface NamedLine {
  kind: LineKind;
  name: string;
  points: Point[];
}

const KINDS_BY_CLASS: Partial<Record<string, LineKind>> = {
  river: 'river',
  canal: 'river',
  motorway: 'motorway',
  trunk: 'motorway',
  primary: 'primary',
  secondary: 'secondary',
  tertiary: 'tertiary',
  minor: 'minor',
  pedestrian: 'minor',
};

/** A second name, a river's arm or a carriageway: "La Seine - Bras Marie". */
const NAME_SUFFIX = / (- .*|Intérieur|Extérieur)$/;

const JUNCTION_LIMITS = { maxGap: 12 / METERS_PER_WORLD_UNIT, maxTurnDegrees: 60 };
/** A street continues straight across a square or a roundabout that has another name. */
const SQUARE_LIMITS = { maxGap: 200 / METERS_PER_WORLD_UNIT, maxTurnDegrees: 12 };

function formatSegmentKey(from: Point, to: Point): string {
  return `${from.x + to.x},${from.y + to.y}`;
}

/** Names carry no tunnel flag, so tunnels are recognized by their geometry in the road layer. */
function collectTunnelSegments(roads: readonly Feature[]): Set<string> {
  const tunnels = roads.filter((road) => road.isTunnel).flatMap((road) => road.parts);
  return new Set(
    tunnels.flatMap((part) => part.slice(1).map((to, index) => formatSegmentKey(part[index], to))),
  );
}

/** Splits `part` into the runs of consecutive segments that pass `isKept`. */
function filterSegments(part: Point[], isKept: (from: Point, to: Point) => boolean): Point[][] {
  const runs = [[part[0]]];
  part.slice(1).forEach((to, index) => {
    if (computeDistance(part[index], to) === 0) return;
    if (isKept(part[index], to)) runs[runs.length - 1].push(to);
    else runs.push([to]);
  });
  return runs.filter((run) => run.length > 1);
}

/** Neighboring tiles repeat a segment; it belongs to the tile that holds its midpoint. */
function listPieces(features: Feature[], address: TileAddress, tunnels: Set<string>): NamedLine[] {
  const tileBox = getTileBounds(address);
  const isKept = (from: Point, to: Point): boolean =>
    containsPoint(tileBox, interpolatePoint(from, to, 0.5)) &&
    !tunnels.has(formatSegmentKey(from, to));
  return features.flatMap(({ name, className, parts }) => {
    const kind = KINDS_BY_CLASS[className];
    // A name with a slash and a digit is an administrative code, such as "Voie AD/15".
    if (!kind || name === '' || /\/\d/.test(name)) return [];
    return parts
      .flatMap((part) => filterSegments(part, isKept))
      .map((points) => ({ kind, name: name.replace(NAME_SUFFIX, ''), points }));
  });
}

/** Joins pieces of one name. A line takes the kind of the piece that holds its middle vertex. */
function joinPieces(pieces: NamedLine[]): NamedLine[] {
  const piecesByPoint = new Map(
    pieces.flatMap((piece) => piece.points.map((point) => [point, piece] as const)),
  );
  const connectedLines = joinLines(
    pieces.map((piece) => piece.points),
    JUNCTION_LIMITS,
  );
  const lines = joinLines(connectedLines, SQUARE_LIMITS);
  return lines.map((points) => ({ ...piecesByPoint.get(points[points.length >> 1])!, points }));
}

function readPieces(
  source: VectorSource,
  zoom: number,
  nameLayer: string,
  wayLayer: string,
): NamedLine[] {
  return source.listTiles(zoom).flatMap((address) => {
    const tunnels = collectTunnelSegments(source.readFeatures(address, wayLayer));
    return listPieces(source.readFeatures(address, nameLayer), address, tunnels);
  });
}

export function collectNamedLines(source: VectorSource): NamedLine[] {
  const pieces = [
    ...readPieces(source, MAX_REGION_ZOOM, 'waterway', 'waterway'),
    ...readPieces(source, DETAIL_ZOOM, 'transportation_name', 'transportation'),
  ];
  return [...groupItems(pieces, (piece) => piece.name).values()].flatMap(joinPieces);
}

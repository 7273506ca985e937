/** Cuts polylines into square cells of SVG paths, so that no drawing surface is ever large. */
import type { Coordinate } from '@/models/geo';
import type { MapPolyline } from '@/models/map';
import { computeBounds, intersectsBounds, padBounds } from '@/services/geo/bounds';
import {
  getWorldSize,
  projectCoordinate,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';
import type { TileAddress } from './tileArchive';
import type { Viewport } from './viewportCamera';
import { compareTiles, getTileBounds, listVisibleTiles } from './visibleTiles';

interface Stroke {
  color: string;
  /** In points. Caps and joins are round. */
  width: number;
  isDotted: boolean;
}

export interface ViewportPolyline extends Stroke {
  /** Should keep its identity between renders: its spatial index is cached on it. */
  points: readonly WorldPoint[];
}

export interface CellPath extends Stroke {
  /** SVG path data, in units of 1 / PATH_UNITS_PER_POINT from the cell's top left corner. */
  data: string;
}

/** Path coordinates are integers, which Hermes formats much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10;

/** The distance between the centers of two dots, in stroke widths. */
export const DOT_SPACING = 2;

const CELL_MARGIN_POINTS = 128;
const SEGMENTS_PER_CHUNK = 16;

interface PolylineIndex {
  bounds: WorldBounds;
  /** Consecutive chunks share their end point. */
  chunks: { points: readonly WorldPoint[]; bounds: WorldBounds }[];
}

const pointsByCoordinates = new WeakMap<Coordinate[], WorldPoint[]>();

export function projectPolyline({
  coordinates,
  color,
  width,
  isDotted,
}: MapPolyline): ViewportPolyline {
  const points = pointsByCoordinates.get(coordinates) ?? coordinates.map(projectCoordinate);
  pointsByCoordinates.set(coordinates, points);
  return { points, color, width, isDotted };
}

const indexesByPoints = new WeakMap<readonly WorldPoint[], PolylineIndex>();

function getPolylineIndex(points: readonly WorldPoint[]): PolylineIndex {
  let index = indexesByPoints.get(points);
  if (!index) {
    index = { bounds: computeBounds(points), chunks: [] };
    for (let startIndex = 0; startIndex < points.length - 1; startIndex += SEGMENTS_PER_CHUNK) {
      const chunkPoints = points.slice(startIndex, startIndex + SEGMENTS_PER_CHUNK + 1);
      index.chunks.push({ points: chunkPoints, bounds: computeBounds(chunkPoints) });
    }
    indexesByPoints.set(points, index);
  }
  return index;
}

function formatPathData(polyline: ViewportPolyline, cell: WorldBounds, worldSize: number): string {
  const paddedCell = padBounds(cell, polyline.width / worldSize);
  const { bounds, chunks } = getPolylineIndex(polyline.points);
  if (!intersectsBounds(bounds, paddedCell)) return '';

  const scale = worldSize * PATH_UNITS_PER_POINT;
  const formatPoint = ({ x, y }: WorldPoint): string =>
    `${Math.round((x - cell.minX) * scale)} ${Math.round((y - cell.minY) * scale)}`;
  let data = '';
  let isPreviousChunkDrawn = false;
  for (const chunk of chunks) {
    // A dotted line is drawn whole, so that its dots fall at the same positions in every cell.
    const isDrawn = polyline.isDotted || intersectsBounds(chunk.bounds, paddedCell);
    if (isDrawn && !isPreviousChunkDrawn) data += `M${formatPoint(chunk.points[0])}`;
    if (isDrawn) data += `L${chunk.points.slice(1).map(formatPoint).join(' ')}`;
    isPreviousChunkDrawn = isDrawn;
  }
  return data;
}

/** A cell is addressed like a tile whose `z` is the exact zoom of the camera. */
export function listVisibleCells(viewport: Viewport): TileAddress[] {
  return listVisibleTiles(viewport, viewport.camera.zoom, CELL_MARGIN_POINTS).sort(compareTiles);
}

/** Returns the parts of `polylines` near `cell`, in order. Equal adjacent strokes share a path. */
export function buildCellPaths(
  polylines: readonly ViewportPolyline[],
  cell: TileAddress,
): CellPath[] {
  const cellBounds = getTileBounds(cell);
  const worldSize = getWorldSize(cell.z);
  const paths: CellPath[] = [];
  for (const polyline of polylines) {
    const data = formatPathData(polyline, cellBounds, worldSize);
    if (data === '') continue;
    const { color, width, isDotted } = polyline;
    const lastPath: CellPath | undefined = paths[paths.length - 1];
    if (lastPath?.color === color && lastPath.width === width && lastPath.isDotted === isDotted) {
      lastPath.data += data;
    } else {
      paths.push({ color, width, isDotted, data });
    }
  }
  return paths;
}

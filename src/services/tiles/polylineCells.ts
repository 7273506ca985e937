/** Cuts polylines into square cells of SVG paths, so that no drawing surface is ever large. */
import { getWorldSize, type WorldBounds, type WorldPoint } from '@/services/geo/mercator';
import { computeBounds } from '@/services/map/camera';
import { getTileBounds } from './visibleTiles';
import type { TileAddress } from './tileArchive';

export interface Stroke {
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

const SEGMENTS_PER_CHUNK = 16;

interface Chunk {
  points: readonly WorldPoint[];
  bounds: WorldBounds;
}

const chunksByPoints = new WeakMap<readonly WorldPoint[], Chunk[]>();

/** Consecutive chunks share their end point. */
function getChunks(points: readonly WorldPoint[]): Chunk[] {
  let chunks = chunksByPoints.get(points);
  if (!chunks) {
    chunks = [];
    for (let startIndex = 0; startIndex < points.length - 1; startIndex += SEGMENTS_PER_CHUNK) {
      const chunkPoints = points.slice(startIndex, startIndex + SEGMENTS_PER_CHUNK + 1);
      chunks.push({ points: chunkPoints, bounds: computeBounds(chunkPoints) });
    }
    chunksByPoints.set(points, chunks);
  }
  return chunks;
}

function formatPathData(polyline: ViewportPolyline, cell: WorldBounds, worldSize: number): string {
  const margin = polyline.width / worldSize;
  const touchesCell = ({ bounds }: Chunk): boolean =>
    bounds.minX < cell.maxX + margin &&
    bounds.maxX > cell.minX - margin &&
    bounds.minY < cell.maxY + margin &&
    bounds.maxY > cell.minY - margin;
  const chunks = getChunks(polyline.points);
  if (!chunks.some(touchesCell)) return '';

  const scale = worldSize * PATH_UNITS_PER_POINT;
  const formatPoint = ({ x, y }: WorldPoint): string =>
    `${Math.round((x - cell.minX) * scale)} ${Math.round((y - cell.minY) * scale)}`;
  let data = '';
  let isPreviousChunkDrawn = false;
  for (const chunk of chunks) {
    // A dotted line is drawn whole, so that its dots fall at the same positions in every cell.
    const isDrawn = polyline.isDotted || touchesCell(chunk);
    if (isDrawn && !isPreviousChunkDrawn) data += `M${formatPoint(chunk.points[0])}`;
    if (isDrawn) data += `L${chunk.points.slice(1).map(formatPoint).join(' ')}`;
    isPreviousChunkDrawn = isDrawn;
  }
  return data;
}

/**
 * Returns the parts of `polylines` that cross `cell`, in drawing order. A cell is addressed like a
 * tile whose `z` is the exact camera zoom. Neighbors with the same stroke share one path.
 */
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

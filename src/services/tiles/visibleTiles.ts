/** Which tiles of a pyramid a viewport needs, and which of them can be drawn. */
import type { WorldBounds } from '@/services/geo/mercator';
import { formatTileKey, type TileAddress } from './tileArchive';
import type { TileUris } from './TileServices';
import { toWorldPoint, type Viewport } from './viewportCamera';

export interface LevelRange {
  minZoom: number;
  maxZoom: number;
}

export interface TileImage extends TileAddress {
  uri: string;
}

/**
 * The levels drawn for a viewport. The lower ones reach farther, so that a fast pan or a zoom out
 * uncovers a coarser picture, and are already decoded when the level above them is still loading.
 */
const LAYERS = [
  { levelOffset: 0, marginPoints: 96 },
  { levelOffset: -1, marginPoints: 256 },
  { levelOffset: -3, marginPoints: 1024 },
];

/** Returns the pyramid level shown at a camera zoom. */
export function getTileLevel(zoom: number, { minZoom, maxZoom }: LevelRange): number {
  return Math.min(Math.max(Math.round(zoom), minZoom), maxZoom);
}

/** Low zooms first, and independent of the camera, so that React never moves a mounted tile. */
export function compareTiles(first: TileAddress, second: TileAddress): number {
  return first.z - second.z || first.x - second.x || first.y - second.y;
}

export function getTileBounds({ z, x, y }: TileAddress): WorldBounds {
  const width = 2 ** -z;
  return { minX: x * width, minY: y * width, maxX: (x + 1) * width, maxY: (y + 1) * width };
}

export function getVisibleBounds(viewport: Viewport, marginPoints: number): WorldBounds {
  const { width, height } = viewport.size;
  const topLeft = toWorldPoint(viewport, { x: -marginPoints, y: -marginPoints });
  const bottomRight = toWorldPoint(viewport, { x: width + marginPoints, y: height + marginPoints });
  return { minX: topLeft.x, minY: topLeft.y, maxX: bottomRight.x, maxY: bottomRight.y };
}

/** Lists the tiles of level `z` within `marginPoints` of the viewport, nearest to its center first. */
export function listVisibleTiles(viewport: Viewport, z: number, marginPoints = 0): TileAddress[] {
  const { minX, minY, maxX, maxY } = getVisibleBounds(viewport, marginPoints);
  const columnCount = 2 ** z;
  const tiles: TileAddress[] = [];
  const [firstX, firstY] = [minX, minY].map((edge) => Math.floor(Math.max(edge, 0) * columnCount));
  const [endX, endY] = [maxX, maxY].map((edge) => Math.min(edge, 1) * columnCount);
  for (let x = firstX; x < endX; x++) {
    for (let y = firstY; y < endY; y++) tiles.push({ z, x, y });
  }
  const { camera } = viewport;
  const measureDistance = ({ x, y }: TileAddress): number =>
    Math.hypot(x + 0.5 - camera.x * columnCount, y + 0.5 - camera.y * columnCount);
  return tiles.sort((first, second) => measureDistance(first) - measureDistance(second));
}

function listLayerTiles(viewport: Viewport, levels: LevelRange): TileAddress[] {
  const topLevel = getTileLevel(viewport.camera.zoom, levels);
  return LAYERS.flatMap(({ levelOffset, marginPoints }) =>
    listVisibleTiles(viewport, Math.max(topLevel + levelOffset, levels.minZoom), marginPoints),
  );
}

/** Lists `tile`, then its ancestors down to `minZoom`. */
function listWithAncestors(tile: TileAddress, minZoom: number): TileAddress[] {
  return Array.from({ length: tile.z - minZoom + 1 }, (_, depth) => ({
    z: tile.z - depth,
    x: tile.x >> depth,
    y: tile.y >> depth,
  }));
}

/** Lists the keys of the tiles that `selectTileImages` may draw, most useful first. */
export function listRequiredTileKeys(viewport: Viewport, levels: LevelRange): string[] {
  const tiles = listLayerTiles(viewport, levels).flatMap((tile) =>
    listWithAncestors(tile, levels.minZoom),
  );
  return [...new Set(tiles.map(formatTileKey))];
}

/** Lists the images to draw, from bottom to top. The nearest ancestor replaces a missing tile. */
export function selectTileImages(
  viewport: Viewport,
  levels: LevelRange,
  tileUris: TileUris,
): TileImage[] {
  const imagesByUri = new Map<string, TileImage>();
  for (const tile of listLayerTiles(viewport, levels)) {
    for (const candidate of listWithAncestors(tile, levels.minZoom)) {
      const uri = tileUris.get(formatTileKey(candidate));
      if (uri === undefined) continue;
      imagesByUri.set(uri, { ...candidate, uri });
      break;
    }
  }
  return [...imagesByUri.values()].sort(compareTiles);
}

import type { DiagramColors } from '@/constants/diagramStyle';
import { DIAGRAM_PAGE_SIZE } from '@/models/diagram';
import { createCenteredBounds, intersectsBounds, type Bounds } from '@/services/geo/bounds';
import { TILE_SIZE_POINTS } from '@/services/geo/mercator';

import { createPaletteEncoder, type Blend } from '../common/createPaletteEncoder';
import type { RenderedTile } from '../common/writeTileArchive';
import type { Graphic } from './draw/svg';

/** One image pixel per device pixel on a 3x screen. */
const TILE_SIZE_PIXELS = 3 * TILE_SIZE_POINTS;

const SHADES_PER_EDGE = 2;

/** Renders the square `box` of the page. Its palette is the colors that its graphics use. */
function renderBox(
  graphics: readonly Graphic[],
  box: Bounds,
  colors: DiagramColors,
): Promise<Buffer> {
  const size = box.maxX - box.minX;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PIXELS}" height="${TILE_SIZE_PIXELS}" ` +
    `viewBox="${box.minX} ${box.minY} ${size} ${size}">` +
    `<rect x="${box.minX}" y="${box.minY}" width="${size}" height="${size}" fill="${colors.paper}"/>` +
    `${graphics.map(({ markup }) => markup).join('')}</svg>`;
  const usedColors = [...new Set(svg.match(/#[0-9a-f]{6}/gi))];
  const blends = usedColors
    .filter((color) => color !== colors.paper)
    .map((color): Blend => [colors.city, color, SHADES_PER_EDGE]);
  return createPaletteEncoder(usedColors, blends)(svg);
}

/** Renders every tile of level `z`. Without its blank tiles, the level below would show through. */
export async function renderTiles(
  graphics: readonly Graphic[],
  z: number,
  colors: DiagramColors,
): Promise<RenderedTile[]> {
  const indexes = [...Array(2 ** z).keys()];
  const size = DIAGRAM_PAGE_SIZE / indexes.length;
  const getTileBox = (x: number, y: number): Bounds =>
    createCenteredBounds({ x: (x + 0.5) * size, y: (y + 0.5) * size }, size);
  const blankImage = await renderBox([], getTileBox(0, 0), colors);

  async function renderTile(x: number, y: number): Promise<RenderedTile> {
    const box = getTileBox(x, y);
    const visibleGraphics = graphics.filter((graphic) => intersectsBounds(graphic.box, box));
    const image =
      visibleGraphics.length === 0 ? blankImage : await renderBox(visibleGraphics, box, colors);
    return { z, x, y, image };
  }

  const tiles: RenderedTile[] = [];
  for (const y of indexes) tiles.push(...(await Promise.all(indexes.map((x) => renderTile(x, y)))));
  // The app extracts tiles in this order, and Paris is at the center of the page.
  const measureOffset = ({ x, y }: RenderedTile): number =>
    Math.hypot(x + 0.5 - indexes.length / 2, y + 0.5 - indexes.length / 2);
  return tiles.sort((first, second) => measureOffset(first) - measureOffset(second));
}

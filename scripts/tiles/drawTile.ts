/** Draws one tile as an SVG document whose user unit is the point. */
import type RBush from 'rbush';

import { getWorldSize, TILE_SIZE_POINTS } from '@/services/geo/mercator';
import type { Point } from '@/services/geo/points';
import { TILE_SIZE_PIXELS, type TileAddress } from '@/services/tiles/tileArchive';
import { getTileBounds } from '@/services/tiles/visibleTiles';
import { groupItems } from '@/utils/groupItems';

import { roundToDecimals } from '../common/numbers';
import { computeArea } from '../common/polygons';
import type { Footprint } from './footprints';
import type { StyledGlyph } from './labels/LabelLayout';
import { GROUND_STYLES, WAY_STYLES, type LayerStyle } from './layerStyles';
import type { TileColors } from './tileColors';
import type { VectorSource } from './VectorSource';

export interface TileContent {
  source: VectorSource;
  footprintIndex: RBush<Footprint>;
  glyphs: readonly StyledGlyph[];
  /** When false, shapes are aliased and text has four levels, which saves a third of the size. */
  isAntialiased: boolean;
}

const MIN_FOOTPRINT_ZOOM = 13;
const HALO_WIDTH = 1.2;
/** In square points. A smaller polygon is a speck. */
const MIN_POLYGON_AREA = 14;

const FOUR_LEVEL_FILTER = `
  <filter id="fourLevels" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
    <feComponentTransfer>
      <feFuncA type="discrete" tableValues="0 0.33 0.33 0.67 0.67 1"/>
    </feComponentTransfer>
  </filter>`;

function formatPoint({ x, y }: Point, address: TileAddress, scale: number): string {
  const left = x * scale - address.x * TILE_SIZE_POINTS;
  const top = y * scale - address.y * TILE_SIZE_POINTS;
  return `${roundToDecimals(left, 2)} ${roundToDecimals(top, 2)}`;
}

function formatPathData(shapes: readonly { parts: Point[][] }[], address: TileAddress): string {
  const scale = getWorldSize(address.z);
  return shapes
    .flatMap((shape) => shape.parts)
    .map((part) => `M${part.map((point) => formatPoint(point, address, scale)).join(' ')}`)
    .join('');
}

function drawLayers(
  styles: readonly LayerStyle[],
  source: VectorSource,
  address: TileAddress,
  colors: TileColors,
): string[] {
  const layerNames = [...new Set(styles.map((style) => style.layerName))];
  const featuresByLayer = new Map(
    layerNames.map((name) => [name, source.readFeatures(address, name)]),
  );
  const minArea = MIN_POLYGON_AREA / getWorldSize(address.z) ** 2;
  return styles.flatMap(({ layerName, filter, color, widths, maxZoom = Infinity }) => {
    if (address.z > maxZoom || (widths && !widths[address.z])) return [];
    const features = featuresByLayer
      .get(layerName)!
      .filter((feature) => filter(feature) && (widths || computeArea(feature.parts) >= minArea));
    const pathData = formatPathData(features, address);
    const paint = widths
      ? `fill="none" stroke="${colors[color]}" stroke-width="${widths[address.z]}"`
      : `fill="${colors[color]}"`;
    return `<path ${paint} d="${pathData}"/>`;
  });
}

function drawFootprints(
  index: RBush<Footprint>,
  address: TileAddress,
  colors: TileColors,
): string[] {
  if (address.z < MIN_FOOTPRINT_ZOOM) return [];
  const groups = groupItems(index.search(getTileBounds(address)), (footprint) => footprint.color);
  return (['building', 'landmark'] as const).map(
    (color) =>
      `<path fill="${colors[color]}" d="${formatPathData(groups.get(color) ?? [], address)}"/>`,
  );
}

/** Every halo comes before every glyph, so that no halo erases part of a neighboring glyph. */
function drawGlyphs(
  { glyphs, isAntialiased }: TileContent,
  address: TileAddress,
  colors: TileColors,
): string[] {
  const halos: string[] = [];
  const fills: string[] = [];
  for (const glyph of glyphs) {
    const { outline, style } = glyph;
    const scale = style.fontSize / outline.unitsPerEm;
    const degrees = ((glyph.angle * 180) / Math.PI).toFixed(1);
    const transform = `translate(${formatPoint(glyph, address, 1)}) rotate(${degrees}) scale(${scale} ${-scale})`;
    const shape = `transform="${transform}" d="${outline.pathData}"`;
    const haloPaint = `stroke="${colors[style.haloColor]}" stroke-width="${(2 * HALO_WIDTH) / scale}"`;
    halos.push(`<path fill="none" ${haloPaint} ${shape}/>`);
    fills.push(`<path fill="${colors[style.color]}" ${shape}/>`);
  }
  const filter = isAntialiased ? 'none' : 'url(#fourLevels)';
  return [
    FOUR_LEVEL_FILTER,
    ...halos,
    `<g shape-rendering="auto" filter="${filter}">`,
    ...fills,
    '</g>',
  ];
}

export function drawTile(address: TileAddress, content: TileContent, colors: TileColors): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PIXELS}" height="${TILE_SIZE_PIXELS}"`,
    ` viewBox="0 0 ${TILE_SIZE_POINTS} ${TILE_SIZE_POINTS}"`,
    ` shape-rendering="${content.isAntialiased ? 'auto' : 'crispEdges'}"`,
    ' stroke-linecap="round" stroke-linejoin="round">',
    `<rect width="100%" height="100%" fill="${colors.land}"/>`,
    ...drawLayers(GROUND_STYLES, content.source, address, colors),
    ...drawFootprints(content.footprintIndex, address, colors),
    ...drawLayers(WAY_STYLES, content.source, address, colors),
    ...drawGlyphs(content, address, colors),
    '</svg>',
  ].join('');
}

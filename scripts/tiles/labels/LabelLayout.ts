import RBush from 'rbush';

import { TILE_SIZE_POINTS } from '@/services/geo/mercator';
import type { TileAddress } from '@/services/tiles/tileArchive';

import { createCenteredBox, padBox, type Box, type Point } from '../geometry';
import type { GlyphOutline, TextStyle } from './typesetText';

export interface GlyphPosition extends Point {
  outline: GlyphOutline;
  /** In radians, clockwise. */
  angle: number;
}

export interface PlacedGlyph extends GlyphPosition, Box {
  style: TextStyle;
  /** The name of the feature, which the label may abbreviate. */
  name: string;
}

/** One way to draw a label. The lowest cost wins. */
export interface LabelCandidate {
  cost: number;
  center: Point;
  /** Returns null when the text does not fit the feature's shape. */
  positionGlyphs(): GlyphPosition[] | null;
}

export interface LabelRequest {
  name: string;
  style: TextStyle;
  candidates: LabelCandidate[];
  /** The clearance from the labels already placed. */
  padding: number;
  /** The minimum distance from another label of the same name. */
  repeatDistance: number;
  /** The fraction of the glyphs that the app's lines and markers may cover. */
  maxCoveredFraction: number;
}

/** The cost of a label that the overlay covers entirely. */
const COVERED_LABEL_COST = 10;
/** The side of a glyph's collision box, in em. */
const GLYPH_BOX_SIZE = 0.86;

/**
 * The labels of one whole zoom level, in points. Tiles only draw their part of it, so a label that
 * crosses a seam is continuous, and none reaches into a tile that is not rendered.
 */
export class LabelLayout {
  private readonly glyphIndex = new RBush<PlacedGlyph>();
  private readonly tileKeys: Set<string>;

  constructor(
    tiles: readonly TileAddress[],
    private readonly overlayIndex: RBush<Box>,
  ) {
    this.tileKeys = new Set(tiles.map(({ x, y }) => `${x}/${y}`));
  }

  /** Places the best candidate that collides with nothing. Returns its glyphs, or none. */
  placeLabel(request: LabelRequest): PlacedGlyph[] {
    let best = { cost: Infinity, glyphs: [] as PlacedGlyph[] };
    for (const candidate of request.candidates.toSorted((a, b) => a.cost - b.cost)) {
      if (candidate.cost >= best.cost) break;
      const glyphs = this.fitCandidate(candidate, request);
      if (!glyphs) continue;
      const coveredGlyphs = glyphs.filter((glyph) => this.isCovered(glyph, request.style));
      const coveredFraction = coveredGlyphs.length / glyphs.length;
      const cost = candidate.cost + coveredFraction * COVERED_LABEL_COST;
      if (coveredFraction <= request.maxCoveredFraction && cost < best.cost)
        best = { cost, glyphs };
    }
    for (const glyph of best.glyphs) this.glyphIndex.insert(glyph);
    return best.glyphs;
  }

  /** Tells whether the overlay would hide a glyph at `point`. */
  isCovered(point: Point, { fontSize }: TextStyle): boolean {
    return this.overlayIndex.collides(createCenteredBox(point, fontSize / 3));
  }

  listTileGlyphs({ x, y }: TileAddress): PlacedGlyph[] {
    const center = { x: (x + 0.5) * TILE_SIZE_POINTS, y: (y + 0.5) * TILE_SIZE_POINTS };
    // The margin catches accents and halos, which extend past a glyph's box.
    return this.glyphIndex.search(createCenteredBox(center, 1.1 * TILE_SIZE_POINTS));
  }

  private fitCandidate(candidate: LabelCandidate, request: LabelRequest): PlacedGlyph[] | null {
    const { name, style, padding, repeatDistance } = request;
    const toBox = (point: Point): Box => createCenteredBox(point, style.fontSize * GLYPH_BOX_SIZE);
    const isBlocked = (point: Point): boolean =>
      this.glyphIndex.collides(padBox(toBox(point), padding)) ||
      !this.isRendered(createCenteredBox(point, 2 * style.fontSize));

    const positions = candidate.positionGlyphs();
    if (!positions || positions.some(isBlocked)) return null;
    const neighbors = this.glyphIndex.search(
      createCenteredBox(candidate.center, 2 * repeatDistance),
    );
    if (neighbors.some((glyph) => glyph.name === name)) return null;
    return positions.map((position) => ({ ...position, ...toBox(position), style, name }));
  }

  private isRendered({ minX, minY, maxX, maxY }: Box): boolean {
    const toIndex = (value: number): number => Math.floor(value / TILE_SIZE_POINTS);
    return [minX, maxX].every((x) =>
      [minY, maxY].every((y) => this.tileKeys.has(`${toIndex(x)}/${toIndex(y)}`)),
    );
  }
}

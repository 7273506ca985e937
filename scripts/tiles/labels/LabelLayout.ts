import RBush from 'rbush';

import { computeBounds, createCenteredBounds, padBounds, type Bounds } from '@/services/geo/bounds';
import { TILE_SIZE_POINTS } from '@/services/geo/mercator';
import { computeDistance, type Point } from '@/services/geo/points';
import type { TileAddress } from '@/services/tiles/tileArchive';
import type { FontStyle, GlyphOutline } from '../../common/typesetText';
import type { TileColorName } from '../tileColors';

import type { OverlayIndex } from './overlayIndex';

export interface TextStyle extends FontStyle {
  color: TileColorName;
  haloColor: TileColorName;
}

export interface GlyphPosition extends Point {
  outline: GlyphOutline;
  /** In radians, clockwise. */
  angle: number;
}

export interface StyledGlyph extends GlyphPosition, Bounds {
  style: TextStyle;
}

/** One way to draw a label. The lowest cost wins. */
export interface LabelCandidate {
  cost: number;
  center: Point;
  /** Returns null when the text does not fit the feature's shape. */
  positionGlyphs: () => GlyphPosition[] | null;
}

export interface LabelRequest {
  /** The name of the feature, which a candidate may abbreviate. */
  name: string;
  style: TextStyle;
  candidates: LabelCandidate[];
  /** The clearance from earlier labels. */
  padding: number;
  /** The minimum distance from another label of the same name. */
  repeatDistance?: number;
  /** The fraction of the glyphs that the app's lines and markers may cover. */
  maxCoveredFraction: number;
}

/** The cost of a label that the overlay covers entirely. */
const COVERED_LABEL_COST = 10;
/** The cost of a label that lies entirely where a marker's name may be drawn. */
const CONTESTED_LABEL_COST = 3;
/** The side of a glyph's collision box, in em. */
const GLYPH_BOX_SIZE = 0.86;
/** How far a glyph and its halo extend from its center, in em. */
const GLYPH_REACH = 0.7;
/** Puts about two labels of a long street on a phone's screen. */
const DEFAULT_REPEAT_DISTANCE = 240;

function getGlyphBounds(point: Point, { fontSize }: TextStyle): Bounds {
  return createCenteredBounds(point, fontSize * GLYPH_BOX_SIZE);
}

/**
 * The labels of one whole zoom level, in points. Tiles only draw their part of it, so a label that
 * crosses a seam is continuous, and none reaches into a tile that is not rendered.
 */
export class LabelLayout {
  private readonly glyphIndex = new RBush<StyledGlyph>();
  private readonly centersByName = new Map<string, Point[]>();

  constructor(
    private readonly overlayIndex: OverlayIndex,
    private readonly crossesEdge: (box: Bounds) => boolean,
  ) {}

  /** Adds the best candidate, then each next best that still fits. Returns all their glyphs. */
  addLabels(request: LabelRequest): StyledGlyph[] {
    const { name, style, candidates, maxCoveredFraction } = request;
    const repeatDistance = request.repeatDistance ?? DEFAULT_REPEAT_DISTANCE;
    const options = candidates.flatMap(({ center, cost, positionGlyphs }) => {
      const positions = this.isBlocked(center, request) ? null : positionGlyphs();
      if (!positions || positions.some((position) => this.isBlocked(position, request))) return [];
      if (this.crossesEdge(padBounds(computeBounds(positions), style.fontSize * GLYPH_REACH)))
        return [];
      const coveredCount = positions.filter((position) => this.isCovered(position, style)).length;
      const coveredFraction = coveredCount / positions.length;
      if (coveredFraction > maxCoveredFraction) return [];
      const contestedCount = positions.filter((position) =>
        this.overlayIndex.nameAreas.collides(getGlyphBounds(position, style)),
      ).length;
      const overlayCost = coveredCount * COVERED_LABEL_COST + contestedCount * CONTESTED_LABEL_COST;
      return [{ center, positions, cost: cost + overlayCost / positions.length }];
    });

    const centers = this.centersByName.get(name) ?? [];
    this.centersByName.set(name, centers);
    const addedGlyphs: StyledGlyph[] = [];
    for (const { center, positions } of options.sort((first, second) => first.cost - second.cost)) {
      if (centers.some((other) => computeDistance(other, center) < repeatDistance)) continue;
      if (positions.some((position) => this.isBlocked(position, request))) continue;
      centers.push(center);
      for (const position of positions) {
        const glyph = { ...position, ...getGlyphBounds(position, style), style };
        this.glyphIndex.insert(glyph);
        addedGlyphs.push(glyph);
      }
    }
    return addedGlyphs;
  }

  /** Tells whether the overlay would hide a glyph at `point`. */
  isCovered(point: Point, { fontSize }: TextStyle): boolean {
    return this.overlayIndex.coveredAreas.collides(createCenteredBounds(point, fontSize / 3));
  }

  listTileGlyphs({ x, y }: TileAddress): StyledGlyph[] {
    const center = { x: (x + 0.5) * TILE_SIZE_POINTS, y: (y + 0.5) * TILE_SIZE_POINTS };
    // The margin catches accents and halos, which extend past a glyph's box.
    return this.glyphIndex.search(createCenteredBounds(center, 1.1 * TILE_SIZE_POINTS));
  }

  private isBlocked(point: Point, { style, padding }: LabelRequest): boolean {
    return this.glyphIndex.collides(padBounds(getGlyphBounds(point, style), padding));
  }
}

import type { Frame, MapMarker, MarkerLabel, MarkerSymbol } from '@/models/map';
import type { Place } from '@/models/place';
import {
  getWorldSize,
  unprojectPoint,
  type WorldBounds,
  type WorldPoint,
} from '@/services/geo/mercator';
import { getPlaceKey } from '@/services/places/placeKey';

import { getViewBounds } from './camera';
import { CollisionGrid } from './CollisionGrid';
import type { DetailLevel } from './detailLevels';
import { getLabelFrame, LABEL_DIRECTIONS, measureLabel } from './labelText';
import type { SceneRequest } from './SceneRequest';

export const MAX_MARKER_COUNT = 150;
/** Markers are placed this far beyond the view, in points, so that a short pan reveals no gap. */
export const MARKER_MARGIN = 120;

export interface MarkerCandidate extends WorldPoint {
  /** Each id is placed at most once. */
  id: string;
  symbol: MarkerSymbol;
  /** Relative to the candidate's position. */
  symbolFrame: Frame;
  /** Also gives the label's text. */
  place: Place | null;
  /** Indexes into LABEL_DIRECTIONS as digits, in order of preference. */
  labelSides: string;
}

interface PlacedMarker {
  candidate: MarkerCandidate;
  /** Position in the view, in points. */
  viewX: number;
  viewY: number;
  label: MarkerLabel | null;
}

const Z_INDEXES: Record<MarkerSymbol['type'], number> = {
  line: 1,
  stop: 2,
  mode: 2,
  interchange: 3,
  poi: 4,
  favorite: 5,
  origin: 5,
  transfer: 6,
  location: 7,
  pin: 8,
};

/** By the x of the label's direction, plus 1. */
const ALIGNMENTS = ['end', 'middle', 'start'] as const;

function mergeFrames(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: Math.ceil(right - left), height: Math.ceil(bottom - top) };
}

/** Places symbols and labels greedily: what is placed first keeps its area. */
export class MarkerLayout {
  private readonly markersById = new Map<string, PlacedMarker>();
  private unlabeledMarkers: PlacedMarker[] = [];
  private readonly symbolGrid: CollisionGrid;
  private readonly labelGrid: CollisionGrid;
  private readonly obstacleGrid: CollisionGrid;
  private readonly worldSize: number;
  private readonly origin: WorldPoint;

  constructor(
    private readonly request: SceneRequest,
    private readonly level: DetailLevel,
  ) {
    const { camera, size } = request;
    const area = {
      left: -MARKER_MARGIN,
      top: -MARKER_MARGIN,
      width: size.width + 2 * MARKER_MARGIN,
      height: size.height + 2 * MARKER_MARGIN,
    };
    const { minX, minY } = getViewBounds(camera, size, 0);
    this.symbolGrid = new CollisionGrid(area);
    this.labelGrid = new CollisionGrid(area);
    this.obstacleGrid = new CollisionGrid(area);
    this.worldSize = getWorldSize(camera.zoom);
    this.origin = { x: minX, y: minY };
  }

  get isFull(): boolean {
    return this.markersById.size === MAX_MARKER_COUNT;
  }

  hasPlace(place: Place): boolean {
    return this.markersById.has(getPlaceKey(place));
  }

  /** Keeps labels off `bounds`. A strong label covers it only when no other side is free. */
  addObstacle({ minX, minY, maxX, maxY }: WorldBounds): void {
    const { origin, worldSize } = this;
    this.obstacleGrid.insert(
      (minX - origin.x) * worldSize,
      (minY - origin.y) * worldSize,
      (maxX - origin.x) * worldSize,
      (maxY - origin.y) * worldSize,
    );
  }

  /** Places the symbol whatever it covers, unless its id is placed or the layout is full. */
  forceSymbol(candidate: MarkerCandidate): void {
    this.placeSymbol(candidate, null);
  }

  /** Returns false, and places nothing, over a label or within `spacing` of another symbol. */
  placeSymbol(candidate: MarkerCandidate, spacing: number | null): boolean {
    if (this.isFull || this.markersById.has(candidate.id)) return false;
    const viewX = (candidate.x - this.origin.x) * this.worldSize;
    const viewY = (candidate.y - this.origin.y) * this.worldSize;
    const left = viewX + candidate.symbolFrame.left;
    const top = viewY + candidate.symbolFrame.top;
    const right = left + candidate.symbolFrame.width;
    const bottom = top + candidate.symbolFrame.height;
    const isBlocked =
      spacing !== null &&
      (this.symbolGrid.collides(left - spacing, top - spacing, right + spacing, bottom + spacing) ||
        this.labelGrid.collides(left, top, right, bottom));
    if (isBlocked) return false;

    // The location dot takes no area: labels would jump around it as the user walks.
    if (candidate.symbol.type !== 'location') this.symbolGrid.insert(left, top, right, bottom);
    const marker = { candidate, viewX, viewY, label: null };
    this.markersById.set(candidate.id, marker);
    this.unlabeledMarkers.push(marker);
    return true;
  }

  /** Labels the symbols placed since the last call, in their order. */
  placeLabels(emphasis: 'normal' | 'strong' = 'normal'): void {
    const isStrong = emphasis === 'strong';
    const fontSize = (this.level.fontSize + (isStrong ? 1.5 : 0)) * this.request.fontScale;
    const spacing = isStrong ? 0 : this.level.labelSpacing;
    for (const marker of this.unlabeledMarkers) {
      this.placeLabel(marker, fontSize, spacing, true);
      if (isStrong && !marker.label) this.placeLabel(marker, fontSize, spacing, false);
    }
    this.unlabeledMarkers = [];
  }

  /** Gives `marker` its label on the first free side, if there is one. */
  private placeLabel(
    marker: PlacedMarker,
    fontSize: number,
    spacing: number,
    avoidsObstacles: boolean,
  ): void {
    const { candidate, viewX, viewY } = marker;
    if (!candidate.place?.label) return;
    const text = measureLabel(candidate.place.label, fontSize);
    const viewWidth = this.request.size.width;
    const isInView = viewX >= 0 && viewX <= viewWidth;

    for (let index = 0; index < candidate.labelSides.length; index++) {
      const side = Number(candidate.labelSides[index]);
      const frame = getLabelFrame(candidate.symbolFrame, text, side);
      const left = viewX + frame.left;
      const top = viewY + frame.top;
      const right = left + frame.width;
      const bottom = top + frame.height;
      const isBlocked =
        (isInView && (left < 0 || right > viewWidth)) ||
        this.labelGrid.collides(left - spacing, top - spacing, right + spacing, bottom + spacing) ||
        // Only the halo and the empty corners of the frame may reach over a symbol's frame.
        this.symbolGrid.collides(left + 2, top + 2, right - 2, bottom - 2) ||
        (avoidsObstacles && this.obstacleGrid.collides(left, top, right, bottom));
      if (isBlocked) continue;

      this.labelGrid.insert(left, top, right, bottom);
      const alignment = ALIGNMENTS[LABEL_DIRECTIONS[side].x + 1];
      marker.label = { rows: text.rows, frame, alignment, fontSize };
      return;
    }
  }

  buildMarkers(): MapMarker[] {
    const { scheme } = this.request;
    return Array.from(this.markersById.values(), ({ candidate, label }) => {
      const { id, symbol, symbolFrame, place } = candidate;
      const positionKey =
        symbol.type === 'location' ? '' : `${(candidate.x * 1e8) | 0},${(candidate.y * 1e8) | 0}`;
      const labelKey = label
        ? `${place?.label}/${label.frame.width}/${label.frame.left | 0},${label.frame.top | 0}`
        : '';
      return {
        key: `${id}/${positionKey}/${Object.values(symbol).join()}/${symbolFrame.width}/${scheme}/${labelKey}`,
        coordinate: unprojectPoint(candidate),
        frame: label ? mergeFrames(symbolFrame, label.frame) : symbolFrame,
        zIndex: Z_INDEXES[symbol.type],
        symbol,
        symbolFrame,
        label,
        scheme,
        place,
      };
    });
  }
}

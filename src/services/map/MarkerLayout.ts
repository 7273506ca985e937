import type { Frame, MapMarker, MarkerLabel } from '@/models/map';
import type { Place } from '@/models/place';
import { getWorldSize, type WorldBounds, type WorldPoint } from '@/services/geo/mercator';
import { getPlaceKey } from '@/services/places/placeKey';
import { getPlaceName } from '@/services/places/placeName';
import { getViewBounds } from '@/services/tiles/streetCamera';
import type { ScreenPoint } from '@/services/tiles/viewportCamera';

import { CollisionGrid } from './CollisionGrid';
import type { DetailLevel } from './detailLevels';
import { getLabelAlignment, getLabelFrame } from './frames';
import { measureLabel } from './labelText';
import { toMapMarker, type MarkerCandidate } from './toMapMarker';
import type { SceneRequest } from './SceneRequest';

const MAX_MARKER_COUNT = 150;
/** Markers extend this far beyond the view, in points, so that a short pan reveals no gap. */
export const MARKER_MARGIN = 120;

/** The halo and the empty corners of a label's frame, which may reach over a symbol's frame. */
const LABEL_OVERHANG = 2;
/** Up to this many markers, labels need no thinning out. */
const MAX_SPARSE_MARKER_COUNT = 24;
const MIN_LABEL_SPACING = 1;
const STRONG_FONT_INCREMENT = 1.5;
const EMPTY_FRAME: Frame = { left: 0, top: 0, width: 0, height: 0 };

interface PositionedMarker extends ScreenPoint {
  candidate: MarkerCandidate;
  label: MarkerLabel | null;
}

/** A greedy layout of symbols and labels: what is added first keeps its area. */
export class MarkerLayout {
  private readonly markersById = new Map<string, PositionedMarker>();
  private unlabeledMarkers: PositionedMarker[] = [];
  private readonly symbolGrid = new CollisionGrid();
  private readonly labelGrid = new CollisionGrid();
  private readonly obstacleGrid = new CollisionGrid();
  private readonly worldSize: number;
  private readonly origin: WorldPoint;

  constructor(
    private readonly request: SceneRequest,
    private readonly level: DetailLevel,
  ) {
    const { camera, size } = request;
    const { minX, minY } = getViewBounds(camera, size, 0);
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
    const width = (maxX - minX) * this.worldSize;
    const height = (maxY - minY) * this.worldSize;
    this.obstacleGrid.insert(this.toScreenPoint({ x: minX, y: minY }), {
      left: 0,
      top: 0,
      width,
      height,
    });
  }

  /** True under a label or within `distance` of a symbol. Spares building a candidate. */
  isOccupied(point: WorldPoint, distance: number): boolean {
    const origin = this.toScreenPoint(point);
    return (
      this.symbolGrid.collides(origin, EMPTY_FRAME, distance) ||
      this.labelGrid.collides(origin, EMPTY_FRAME, 0)
    );
  }

  hasObstacleNear(point: WorldPoint, distance: number): boolean {
    return this.obstacleGrid.collides(this.toScreenPoint(point), EMPTY_FRAME, distance);
  }

  /** Adds the symbol whatever it covers, unless its id is present or the layout is full. */
  addSymbol(candidate: MarkerCandidate): void {
    const marker = this.createMarker(candidate);
    if (!marker) return;
    this.insertSymbol(marker);
    this.unlabeledMarkers.push(marker);
  }

  /** Returns false, and adds nothing, over a label or within `spacing` of another symbol. */
  tryAddSymbol(candidate: MarkerCandidate, spacing: number): boolean {
    const marker = this.createMarker(candidate);
    if (!marker || this.isSymbolBlocked(marker, spacing)) return false;
    this.insertSymbol(marker);
    this.unlabeledMarkers.push(marker);
    return true;
  }

  /** As `tryAddSymbol`, but only if the label fits too. */
  tryAddLabeledSymbol(
    candidate: MarkerCandidate,
    spacing: number,
    labelSpacing = this.level.labelSpacing,
  ): boolean {
    const marker = this.createMarker(candidate);
    if (!marker || this.isSymbolBlocked(marker, spacing)) return false;
    if (!this.tryAddLabel(marker, this.level.fontSize, labelSpacing, true)) return false;
    this.insertSymbol(marker);
    return true;
  }

  /** Labels the symbols added since the last call, in their order. */
  addLabels(emphasis: 'normal' | 'strong' = 'normal'): void {
    const isStrong = emphasis === 'strong';
    const fontSize = this.level.fontSize + (isStrong ? STRONG_FONT_INCREMENT : 0);
    const isSparse = this.markersById.size <= MAX_SPARSE_MARKER_COUNT;
    const spacing = isStrong || isSparse ? MIN_LABEL_SPACING : this.level.labelSpacing;
    for (const marker of this.unlabeledMarkers) {
      const isAdded = this.tryAddLabel(marker, fontSize, spacing, true);
      if (!isAdded && isStrong) this.tryAddLabel(marker, fontSize, spacing, false);
    }
    this.unlabeledMarkers = [];
  }

  buildMarkers(): MapMarker[] {
    return Array.from(this.markersById.values(), ({ candidate, label }) =>
      toMapMarker(candidate, label, this.request.scheme),
    );
  }

  private toScreenPoint({ x, y }: WorldPoint): ScreenPoint {
    return { x: (x - this.origin.x) * this.worldSize, y: (y - this.origin.y) * this.worldSize };
  }

  private createMarker(candidate: MarkerCandidate): PositionedMarker | null {
    if (this.isFull || this.markersById.has(candidate.id)) return null;
    const { x, y } = this.toScreenPoint(candidate);
    return { candidate, x, y, label: null };
  }

  private isSymbolBlocked(marker: PositionedMarker, spacing: number): boolean {
    const { symbolFrame } = marker.candidate;
    return (
      this.symbolGrid.collides(marker, symbolFrame, spacing) ||
      this.labelGrid.collides(marker, symbolFrame, -LABEL_OVERHANG)
    );
  }

  private insertSymbol(marker: PositionedMarker): void {
    const { id, symbol, symbolFrame } = marker.candidate;
    // The location dot must not displace the station that the user is standing at.
    if (symbol.type !== 'location') this.symbolGrid.insert(marker, symbolFrame);
    this.markersById.set(id, marker);
  }

  /** Gives `marker` its label on the first free side. Returns false if there is none. */
  private tryAddLabel(
    marker: PositionedMarker,
    baseFontSize: number,
    spacing: number,
    avoidsObstacles: boolean,
  ): boolean {
    const { candidate, x } = marker;
    if (!candidate.place?.label || !candidate.labelSides) return false;
    const fontSize = baseFontSize * this.request.fontScale;
    const text = measureLabel(getPlaceName(candidate.place, this.request.language), fontSize);
    const viewWidth = this.request.size.width;
    const isInView = x >= 0 && x <= viewWidth;

    for (let index = 0; index < candidate.labelSides.length; index++) {
      const side = Number(candidate.labelSides[index]);
      const frame = getLabelFrame(candidate.symbolFrame, text, side);
      const left = x + frame.left;
      const right = left + frame.width;
      // No name is cut by the left or right edge of the view.
      const isCut = isInView ? left < 0 || right > viewWidth : right > 0 && left < viewWidth;
      const isBlocked =
        isCut ||
        this.labelGrid.collides(marker, frame, spacing) ||
        this.symbolGrid.collides(marker, frame, -LABEL_OVERHANG) ||
        (avoidsObstacles && this.obstacleGrid.collides(marker, frame, -LABEL_OVERHANG));
      if (isBlocked) continue;

      this.labelGrid.insert(marker, frame);
      const alignment = getLabelAlignment(side);
      marker.label = { rows: text.rows, frame, alignment, fontSize };
      return true;
    }
    return false;
  }
}

import KDBush from 'kdbush';

import type { PagePoint } from '@/models/diagram';
import type { Frame } from '@/models/map';
import { computeBounds, intersectsBounds, type Bounds } from '@/services/geo/bounds';
import { computeDistance, interpolatePoint } from '@/services/geo/points';

import type { DiagramPath } from './diagramHighlight';

/** In page units; less than the height of any label that is not at its printed position. */
const PATH_SAMPLE_SPACING = 2;

/** The zoom and locate buttons at the right edge of the view, in points. */
const BUTTON_COLUMN_WIDTH = 56;

interface PathArea {
  sampleIndex: KDBush;
  bounds: Bounds | null;
}

const areasByPaths = new WeakMap<readonly DiagramPath[], PathArea>();

function measurePaths(paths: readonly DiagramPath[]): PathArea {
  const samples: PagePoint[] = [];
  for (const { points } of paths) {
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      const step = PATH_SAMPLE_SPACING / computeDistance(start, end);
      for (let ratio = 0; ratio < 1; ratio += step) {
        samples.push(interpolatePoint(start, end, ratio));
      }
    });
  }
  const index = new KDBush(samples.length);
  for (const { x, y } of samples) index.add(x, y);
  return {
    sampleIndex: index.finish(),
    bounds: samples.length > 0 ? computeBounds(samples) : null,
  };
}

/** Tracks the area that an overlay takes at one zoom. A frame is in points from its page point. */
export class OverlaySpace {
  private readonly reservedBounds: Bounds[] = [];
  private readonly pathArea: PathArea;

  constructor(
    paths: readonly DiagramPath[],
    private readonly pageScale: number,
    private readonly viewWidth: number,
  ) {
    this.pathArea = areasByPaths.get(paths) ?? measurePaths(paths);
    areasByPaths.set(paths, this.pathArea);
  }

  reserveFrame(point: PagePoint, frame: Frame): void {
    this.reservedBounds.push(this.toBounds(point, frame));
  }

  isReserved(point: PagePoint, frame: Frame): boolean {
    const bounds = this.toBounds(point, frame);
    return this.reservedBounds.some((other) => intersectsBounds(bounds, other));
  }

  crossesPath(point: PagePoint, frame: Frame): boolean {
    const { minX, minY, maxX, maxY } = this.toBounds(point, frame);
    return this.pathArea.sampleIndex.range(minX, minY, maxX, maxY).length > 0;
  }

  /** False if the paths fit in the view, and its edge or its buttons then hide part of `frame`. */
  isInFramedView(point: PagePoint, { left, width }: Frame): boolean {
    const { bounds } = this.pathArea;
    if (!bounds || (bounds.maxX - bounds.minX) * this.pageScale > this.viewWidth) return true;
    const offsetX = (point.x - (bounds.minX + bounds.maxX) / 2) * this.pageScale;
    const viewLeft = this.viewWidth / 2 + offsetX + left;
    return viewLeft >= 0 && viewLeft + width <= this.viewWidth - BUTTON_COLUMN_WIDTH;
  }

  private toBounds({ x, y }: PagePoint, { left, top, width, height }: Frame): Bounds {
    const { pageScale } = this;
    return {
      minX: x + left / pageScale,
      minY: y + top / pageScale,
      maxX: x + (left + width) / pageScale,
      maxY: y + (top + height) / pageScale,
    };
  }
}

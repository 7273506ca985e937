import KDBush from 'kdbush';

import type { PagePoint } from '@/models/diagram';
import type { Frame } from '@/models/map';
import type { WorldBounds } from '@/services/geo/mercator';
import { intersectsBounds } from '@/services/map/camera';

import type { DiagramPath } from './diagramHighlight';

/** In page units; less than the height of any label that is not at its printed position. */
const PATH_SAMPLE_SPACING = 2;

const indexesByPaths = new WeakMap<readonly DiagramPath[], KDBush>();

function indexPathSamples(paths: readonly DiagramPath[]): KDBush {
  const samples: PagePoint[] = [];
  for (const { points } of paths) {
    points.slice(1).forEach((end, index) => {
      const { x, y } = points[index];
      const step = PATH_SAMPLE_SPACING / Math.hypot(end.x - x, end.y - y);
      for (let ratio = 0; ratio < 1; ratio += step) {
        samples.push({ x: x + (end.x - x) * ratio, y: y + (end.y - y) * ratio });
      }
    });
  }
  const index = new KDBush(samples.length);
  for (const { x, y } of samples) index.add(x, y);
  return index.finish();
}

/** Tracks the area that an overlay takes at one zoom. A frame is in points from its page point. */
export class OverlaySpace {
  private readonly reservedBounds: WorldBounds[] = [];
  private readonly pathIndex: KDBush;

  constructor(
    paths: readonly DiagramPath[],
    private readonly pageScale: number,
  ) {
    this.pathIndex = indexesByPaths.get(paths) ?? indexPathSamples(paths);
    indexesByPaths.set(paths, this.pathIndex);
  }

  reserve(point: PagePoint, frame: Frame): void {
    this.reservedBounds.push(this.toBounds(point, frame));
  }

  isReserved(point: PagePoint, frame: Frame): boolean {
    const bounds = this.toBounds(point, frame);
    return this.reservedBounds.some((other) => intersectsBounds(bounds, other));
  }

  crossesPath(point: PagePoint, frame: Frame): boolean {
    const { minX, minY, maxX, maxY } = this.toBounds(point, frame);
    return this.pathIndex.range(minX, minY, maxX, maxY).length > 0;
  }

  private toBounds({ x, y }: PagePoint, { left, top, width, height }: Frame): WorldBounds {
    const { pageScale } = this;
    return {
      minX: x + left / pageScale,
      minY: y + top / pageScale,
      maxX: x + (left + width) / pageScale,
      maxY: y + (top + height) / pageScale,
    };
  }
}

import { DIAGRAM_PAGE_SIZE, type PagePoint } from '@/models/diagram';
import type { Station } from '@/models/transit';
import { getWorldSize, type WorldPoint } from '@/services/geo/mercator';

export function projectPagePoint({ x, y }: PagePoint): WorldPoint {
  return { x: x / DIAGRAM_PAGE_SIZE, y: y / DIAGRAM_PAGE_SIZE };
}

export function unprojectToPage({ x, y }: WorldPoint): PagePoint {
  return { x: x * DIAGRAM_PAGE_SIZE, y: y * DIAGRAM_PAGE_SIZE };
}

/** Returns the center of a station's symbol. */
export function getPagePoint({ diagramX, diagramY }: Station): PagePoint {
  return { x: diagramX, y: diagramY };
}

/** Returns the on-screen length of one page unit, in points. */
export function getPageScale(zoom: number): number {
  return getWorldSize(zoom) / DIAGRAM_PAGE_SIZE;
}

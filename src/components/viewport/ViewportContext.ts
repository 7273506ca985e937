import { createContext, useContext } from 'react';
import { PixelRatio } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { getWorldSize, type WorldPoint } from '@/services/geo/mercator';
import type { Viewport } from '@/services/tiles/viewportCamera';

/** How the children of a `TileViewport` position themselves. It never changes while mounted. */
export interface WorldLayout {
  /** Native transforms are 32-bit floats, so offsets are measured from a nearby point. */
  origin: WorldPoint;
  /** The live zoom. A pan moves only the children's parent and costs them nothing. */
  zoom: DerivedValue<number>;
}

export const WorldLayoutContext = createContext<WorldLayout | null>(null);

/** The viewport as React last saw it, which lags behind a gesture. */
export const ViewportContext = createContext<Viewport | null>(null);

export function useWorldLayout(): WorldLayout {
  const layout = useContext(WorldLayoutContext);
  if (layout === null) throw new Error('useWorldLayout requires an enclosing TileViewport');
  return layout;
}

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (viewport === null) throw new Error('useViewport requires an enclosing TileViewport');
  return viewport;
}

const PIXEL_RATIO = PixelRatio.get();

/** Converts a world distance to points, on a whole device pixel so that tiles meet with no seam. */
export function toScreenOffset(worldDistance: number, zoom: number): number {
  'worklet';
  return Math.round(worldDistance * getWorldSize(zoom) * PIXEL_RATIO) / PIXEL_RATIO;
}

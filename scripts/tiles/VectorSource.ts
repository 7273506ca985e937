import type { TileAddress } from '@/services/tiles/tileArchive';

import type { Box, Point } from './geometry';

/** The zoom of the source tiles that hold every street name, building and point of interest. */
export const DETAIL_ZOOM = 14;

/** The length of one WorldPoint unit at the latitude of Paris. */
export const METERS_PER_WORLD_UNIT = 26_370_000;

/** A feature of the OpenMapTiles schema. An absent property is an empty string. */
export interface Feature {
  isPolygon: boolean;
  /** Rings, lines or single points, in WorldPoint units. They extend past the tile's edges. */
  parts: Point[][];
  className: string;
  subclassName: string;
  name: string;
  isTunnel: boolean;
  /** A slip road, a railway siding or a parking aisle. */
  isAuxiliary: boolean;
}

export interface VectorSource {
  bounds: Box;
  listTiles(zoom: number): TileAddress[];
  /** Falls back on the nearest ancestor of a missing tile; empty outside the source. */
  readFeatures(address: TileAddress, layerName: string): Feature[];
}

export function readZoomFeatures(source: VectorSource, zoom: number, layerName: string): Feature[] {
  return source.listTiles(zoom).flatMap((address) => source.readFeatures(address, layerName));
}

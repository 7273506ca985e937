import type { Bounds } from '@/services/geo/bounds';
import type { Point } from '@/services/geo/points';
import type { TileAddress } from '@/services/tiles/tileArchive';

/** The zoom of the source tiles that hold every street name, building and point of interest. */
export const DETAIL_ZOOM = 14;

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
  bounds: Bounds;
  listTiles(zoom: number): TileAddress[];
  /** Falls back on the nearest ancestor of a missing tile; empty outside the source. */
  readFeatures(address: TileAddress, layerName: string): Feature[];
}

export function readZoomFeatures(source: VectorSource, zoom: number, layerName: string): Feature[] {
  return source.listTiles(zoom).flatMap((address) => source.readFeatures(address, layerName));
}

import { VectorTile, VectorTileFeature } from '@mapbox/vector-tile';
import Database from 'better-sqlite3';
import { gunzipSync } from 'node:zlib';
import Pbf from 'pbf';

import { computeBounds, listCorners } from '@/services/geo/bounds';
import { formatTileKey, type TileAddress } from '@/services/tiles/tileArchive';
import { getTileBounds } from '@/services/tiles/visibleTiles';

import { getParentTile, MAX_REGION_ZOOM } from './coverage';
import { DETAIL_ZOOM, type Feature, type VectorSource } from './VectorSource';

interface SourceTile extends TileAddress {
  layers: VectorTile['layers'];
}

/** MBTiles counts rows from the south. */
const TILES_QUERY = `
  SELECT zoom_level AS z, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y, tile_data AS data
  FROM tiles ORDER BY z, x, y`;

function readSourceTiles(filePath: string): SourceTile[] {
  let location = filePath;
  try {
    const database = new Database(filePath, { readonly: true, fileMustExist: true });
    const rows = database.prepare<[], TileAddress & { data: Buffer }>(TILES_QUERY).all();
    database.close();
    for (const zoom of [MAX_REGION_ZOOM, DETAIL_ZOOM]) {
      if (!rows.some((row) => row.z === zoom)) throw new Error(`no tile at zoom ${zoom}`);
    }
    return rows.map(({ data, ...address }) => {
      location = `${filePath}, tile ${formatTileKey(address)}`;
      return { ...address, layers: new VectorTile(new Pbf(gunzipSync(data))).layers };
    });
  } catch (error) {
    throw new Error(`${location}: ${(error as Error).message}`, { cause: error });
  }
}

function toFeature(feature: VectorTileFeature, tile: TileAddress): Feature {
  const { properties, extent } = feature;
  const tileSize = 2 ** -tile.z;
  return {
    isPolygon: VectorTileFeature.types[feature.type] === 'Polygon',
    parts: feature.loadGeometry().map((part) =>
      part.map(({ x, y }) => ({
        x: (tile.x + x / extent) * tileSize,
        y: (tile.y + y / extent) * tileSize,
      })),
    ),
    className: String(properties.class ?? ''),
    subclassName: String(properties.subclass ?? ''),
    name: String(properties['name:latin'] ?? ''),
    isTunnel: properties.brunnel === 'tunnel',
    isAuxiliary: Boolean(properties.ramp || properties.service),
  };
}

/** Loads an MBTiles file of gzipped OpenMapTiles vector tiles. */
export function readMbtiles(filePath: string): VectorSource {
  const tiles = readSourceTiles(filePath);
  const tilesByKey = new Map(tiles.map((tile) => [formatTileKey(tile), tile]));
  const listTiles = (zoom: number): TileAddress[] =>
    tiles.filter((tile) => tile.z === zoom).map(({ z, x, y }) => ({ z, x, y }));

  function readFeatures(address: TileAddress, layerName: string): Feature[] {
    const tile = tilesByKey.get(formatTileKey(address));
    if (!tile && address.z > MAX_REGION_ZOOM)
      return readFeatures(getParentTile(address), layerName);
    const layer = tile?.layers[layerName];
    if (!layer) return [];
    return Array.from({ length: layer.length }, (_, index) =>
      toFeature(layer.feature(index), address),
    ).filter((feature) => feature.parts.length > 0);
  }

  const regionCorners = listTiles(MAX_REGION_ZOOM).map(getTileBounds).flatMap(listCorners);
  return { bounds: computeBounds(regionCorners), listTiles, readFeatures };
}

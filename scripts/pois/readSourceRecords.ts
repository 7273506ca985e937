import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Coordinate } from '@/models/geo';
import { unprojectPoint } from '@/services/geo/mercator';
import { listStations } from '@/services/transit/stations';

import { openGzipSource, readCsvFile, streamCsvRows } from '../common/readCsvFile';
import { latitudeField, longitudeField } from '../gtfs/fields';
import { readMbtiles } from '../tiles/readMbtiles';
import { DETAIL_ZOOM, readZoomFeatures } from '../tiles/VectorSource';

/** A named position in one of the source data sets. */
export interface SourceRecord extends Coordinate {
  source: string;
  name: string;
}

export interface SourcePaths {
  poiDirectory: string;
  basemapPath: string;
  addressesPath: string;
}

const BASEMAP_LAYERS = ['poi', 'place', 'transportation_name'];

/** These are named after a site without marking it. */
const IGNORED_BASEMAP_CLASSES = new Set(['bicycle_parking', 'bicycle_rental', 'bus', 'parking']);

const coordinateColumns = { lat: latitudeField, lon: longitudeField };

async function readPoiLists(poiDirectory: string): Promise<SourceRecord[]> {
  const rowSchema = z.object({ name: z.string(), ...coordinateColumns });
  const records: SourceRecord[] = [];
  for (const fileName of readdirSync(poiDirectory).filter((name) => name.endsWith('.csv'))) {
    const rows = await readCsvFile(path.join(poiDirectory, fileName), rowSchema);
    records.push(...rows.map((row) => ({ ...row, source: fileName })));
  }
  return records;
}

function readBasemap(basemapPath: string): SourceRecord[] {
  const basemap = readMbtiles(basemapPath);
  return BASEMAP_LAYERS.flatMap((layerName) => readZoomFeatures(basemap, DETAIL_ZOOM, layerName))
    .filter(({ name, className }) => name !== '' && !IGNORED_BASEMAP_CLASSES.has(className))
    .flatMap(({ name, parts }) =>
      parts.flat().map((point) => ({ source: 'base map', name, ...unprojectPoint(point) })),
    );
}

async function readStreetNames(addressesPath: string): Promise<SourceRecord[]> {
  const records: SourceRecord[] = [];
  await streamCsvRows(
    openGzipSource(addressesPath),
    z.object({ nom_voie: z.string(), ...coordinateColumns }),
    ({ nom_voie: name, lat, lon }) => records.push({ source: 'addresses', name, lat, lon }),
    { delimiter: ';' },
  );
  return records;
}

/** Each CSV list is one source. The base map, the addresses and the stations are three more. */
export async function readSourceRecords(paths: SourcePaths): Promise<SourceRecord[]> {
  return [
    await readPoiLists(paths.poiDirectory),
    readBasemap(paths.basemapPath),
    await readStreetNames(paths.addressesPath),
    listStations().map(({ name, lat, lon }) => ({ source: 'stations', name, lat, lon })),
  ].flat();
}

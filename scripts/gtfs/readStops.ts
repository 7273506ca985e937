import { z } from 'zod';

import type { Coordinate } from '@/models/geo';

import { idField, latitudeField, longitudeField } from './fields';
import { streamFeedTable } from './readFeedTable';

export interface FeedStop extends Coordinate {
  id: string;
  kind: 'platform' | 'station' | 'entrance';
  /** The parent station's id, or `id` for a station. */
  stationId: string;
  name: string;
  /** The number of an entrance. Empty when absent, like `zoneId`. */
  code: string;
  zoneId: string;
  /** Null when unknown. */
  isWheelchairAccessible: boolean | null;
}

const KIND_BY_LOCATION_TYPE: Record<string, FeedStop['kind']> = {
  '': 'platform',
  '0': 'platform',
  '1': 'station',
  '2': 'entrance',
};

const stopSchema = z.object({
  stop_id: idField,
  stop_code: z.string().default(''),
  stop_name: z.string(),
  stop_lat: latitudeField,
  stop_lon: longitudeField,
  location_type: z.string(),
  parent_station: z.string(),
  zone_id: z.string().default(''),
  wheelchair_boarding: z.enum(['', '0', '1', '2']).default(''),
});

/** Returns the feed's stations, platforms and entrances by stop id, those of buses included. */
export async function readStops(feedPath: string): Promise<Map<string, FeedStop>> {
  const stopsById = new Map<string, FeedStop>();
  await streamFeedTable(
    feedPath,
    'stops.txt',
    stopSchema,
    (row) => {
      if (stopsById.has(row.stop_id)) throw new Error(`duplicate stop_id "${row.stop_id}"`);
      const isAccessKnown = ['1', '2'].includes(row.wheelchair_boarding);
      stopsById.set(row.stop_id, {
        id: row.stop_id,
        kind: KIND_BY_LOCATION_TYPE[row.location_type],
        stationId: row.parent_station || row.stop_id,
        name: row.stop_name,
        code: row.stop_code,
        lat: row.stop_lat,
        lon: row.stop_lon,
        zoneId: row.zone_id,
        isWheelchairAccessible: isAccessKnown ? row.wheelchair_boarding === '1' : null,
      });
    },
    { filter: (record) => record.location_type in KIND_BY_LOCATION_TYPE },
  );
  return stopsById;
}

/** Reads the publisher's schematic coordinates. */
import path from 'node:path';
import { z } from 'zod';

import type { PagePoint } from '@/models/diagram';

import { readCsvFile } from '../common/readCsvFile';
import { readJsonFile } from '../common/readJsonFile';
import { pointSchema } from './readContent';
import { toPagePoint } from './style';

export interface DiagramSource {
  platforms: { lineId: string; stationId: string; point: PagePoint }[];
  /** Unordered pieces of each line, named by its short name in any case. */
  fragments: { line: string; points: PagePoint[] }[];
}

const decimalSchema = z.string().trim().min(1).pipe(z.coerce.number());

const platformSchema = z.object({
  route_id: z.string(),
  parent_station: z.string(),
  x: decimalSchema,
  y: decimalSchema,
});

const fragmentSchema = z.object({ line: z.string(), points: z.array(pointSchema).min(2) });

export async function readSource(directory: string): Promise<DiagramSource> {
  const rows = await readCsvFile(path.join(directory, 'station-points.csv'), platformSchema);
  return {
    platforms: rows.map((row) => ({
      lineId: row.route_id,
      stationId: row.parent_station,
      point: toPagePoint(row.x, row.y),
    })),
    fragments: readJsonFile(path.join(directory, 'line-paths.json'), z.array(fragmentSchema)),
  };
}

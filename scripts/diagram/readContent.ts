/** Reads the authored inputs in content/diagram. docs/diagram.md describes each file. */
import path from 'node:path';
import { z } from 'zod';

import { computeDistance } from '@/services/geo/points';
import { listLines } from '@/services/transit/lines';
import { listStations } from '@/services/transit/stations';

import { readJsonFile } from '../common/readJsonFile';
import { roundCorners } from './geometry/paths';
import { toPagePoint } from './style';

const coordinateSchema = z.number().min(-24).max(744);
const radiusSchema = z.number().min(0).max(100);
const printedTextSchema = z
  .string()
  .trim()
  .normalize()
  .regex(
    /^[\p{Script=Latin}\d\p{P} ]+$/u,
    'must hold only Latin letters, digits, punctuation and spaces',
  );

export const pointSchema = z
  .tuple([coordinateSchema, coordinateSchema])
  .transform(([x, y]) => toPagePoint(x, y));

/** A third number in a point overrides `cornerRadius`. */
const pathSchema = z
  .strictObject({
    cornerRadius: radiusSchema,
    points: z
      .array(z.tuple([coordinateSchema, coordinateSchema, radiusSchema.optional()]))
      .min(2)
      .refine(
        (points) =>
          points
            .slice(1)
            .every(([x, y], index) => x !== points[index][0] || y !== points[index][1]),
        'consecutive points must differ',
      ),
  })
  .transform(({ cornerRadius, points }) =>
    roundCorners(points.map(([x, y, radius = cornerRadius]) => ({ ...toPagePoint(x, y), radius }))),
  );

const backgroundSchema = z.strictObject({
  city: pathSchema,
  rivers: z.array(z.strictObject({ width: radiusSchema, path: pathSchema })),
  riverLabels: z.array(
    z.strictObject({ text: printedTextSchema, point: pointSchema, angle: z.number() }),
  ),
  legendPoint: pointSchema,
});

/** The id is the key. The name is there for whoever edits the file. */
const referenceSchema = z.strictObject({ id: z.string(), name: z.string() });

const lineSchema = referenceSchema.extend({
  paths: z.array(
    pathSchema.refine(
      (points) => computeDistance(points[0], points[points.length - 1]) > 0,
      'a closed path is ambiguous: draw a loop as two paths',
    ),
  ),
  stations: z.array(referenceSchema.extend({ point: pointSchema })),
});

const stationSchema = referenceSchema.extend({
  symbol: z
    .strictObject({ radius: radiusSchema, points: z.array(pointSchema).min(1).max(2) })
    .optional(),
  labelText: printedTextSchema.optional(),
  overviewText: printedTextSchema.optional(),
  labelSide: z.enum(['E', 'SE', 'S', 'SW', 'W', 'NW', 'N', 'NE']).optional(),
  isAirport: z.boolean().optional(),
});

const majorStationSchema = referenceSchema.extend({ minLevel: z.int().min(1).max(3) });

type Reference = z.output<typeof referenceSchema>;
export type Background = z.output<typeof backgroundSchema>;
export type AuthoredLine = z.output<typeof lineSchema>;
export type MajorStation = z.output<typeof majorStationSchema>;
export type StationOverride = z.output<typeof stationSchema>;

export interface DiagramContent {
  background: Background;
  linesById: Map<string, AuthoredLine>;
  overridesById: Map<string, StationOverride>;
  connectedIdPairs: [string, string][];
  /** By descending priority. */
  majorStations: MajorStation[];
}

/** Throws if an entry names a line or station that is not bundled, or names one twice. */
export function readContent(directory: string): DiagramContent {
  const stations = listStations();
  const readFile = <Value>(fileName: string, schema: z.ZodType<Value>): Value =>
    readJsonFile(path.join(directory, fileName), schema);

  function indexEntries<Entry extends Reference>(
    fileName: string,
    entries: readonly Entry[],
    bundledItems: readonly { id: string }[],
  ): Map<string, Entry> {
    const entriesById = new Map<string, Entry>();
    for (const entry of entries) {
      const prefix = `${path.join(directory, fileName)}: id "${entry.id}" (${entry.name})`;
      if (!bundledItems.some(({ id }) => id === entry.id)) throw new Error(`${prefix} is unknown`);
      if (entriesById.has(entry.id)) throw new Error(`${prefix} is duplicated`);
      entriesById.set(entry.id, entry);
    }
    return entriesById;
  }

  const readEntries = <Entry extends Reference>(
    fileName: string,
    schema: z.ZodType<Entry>,
    bundledItems: readonly { id: string }[],
  ): Map<string, Entry> =>
    indexEntries(fileName, readFile(fileName, z.array(schema)), bundledItems);

  const linesById = readEntries('lines.json', lineSchema, listLines());
  for (const line of linesById.values()) {
    indexEntries(
      'lines.json',
      line.stations,
      stations.filter(({ lineIds }) => lineIds.includes(line.id)),
    );
  }
  const connectors = readFile(
    'connectors.json',
    z.array(z.tuple([referenceSchema, referenceSchema])),
  );
  for (const pair of connectors) indexEntries('connectors.json', pair, stations);

  return {
    background: readFile('background.json', backgroundSchema),
    linesById,
    overridesById: readEntries('stations.json', stationSchema, stations),
    connectedIdPairs: connectors.map(([first, second]) => [first.id, second.id]),
    majorStations: [...readEntries('majorStations.json', majorStationSchema, stations).values()],
  };
}

/** Reads content/network/: the lines to compile, and what the feed gets wrong about them. */
import path from 'node:path';
import { z } from 'zod';

import { TRANSIT_MODES } from '@/models/transit';

import { assertUnique } from '../common/assertUnique';
import { readJsonFile } from '../common/readJsonFile';

const nameField = z
  .string()
  .overwrite((text) => cleanName(text))
  .regex(/^\P{C}+$/u, 'expected a text with no control character');

const lineSchema = z.strictObject({
  id: nameField,
  shortName: nameField,
  mode: z.enum(TRANSIT_MODES),
  /** The station where the feed splits a trip although riders stay on board. */
  loopTerminusId: nameField.optional(),
  /** False when a stop of this line alone must never be a place's nearest station. */
  hasAccessStations: z.boolean().default(true),
});

const stationNameSchema = z.strictObject({
  id: nameField,
  name: nameField,
  aliases: z.array(nameField).default([]),
});

const localitySchema = z.strictObject({ id: nameField, locality: nameField });

export type LineDefinition = z.output<typeof lineSchema>;

export interface Corrections {
  /** In display order. */
  lines: LineDefinition[];
  stationNames: z.output<typeof stationNameSchema>[];
  /** Towns that the boundary files lack, or that have merged since. */
  stationLocalities: z.output<typeof localitySchema>[];
}

/** Gives every name the same apostrophe, hyphen, spacing and Unicode form. */
export function cleanName(name: string): string {
  return name.normalize('NFC').replace(/’/g, "'").replace(/[–—]/g, '-').replace(/\s+/g, ' ').trim();
}

function readRows<Row extends { id: string }>(filePath: string, schema: z.ZodType<Row>): Row[] {
  const rows = readJsonFile(filePath, z.array(schema));
  const ids = rows.map((row) => row.id);
  assertUnique(ids, `${filePath}: id`);
  return rows;
}

export function readCorrections(directory: string): Corrections {
  return {
    lines: readRows(path.join(directory, 'lines.json'), lineSchema),
    stationNames: readRows(path.join(directory, 'stationNames.json'), stationNameSchema),
    stationLocalities: readRows(path.join(directory, 'stationLocalities.json'), localitySchema),
  };
}

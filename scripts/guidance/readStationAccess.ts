/** Reads accessibilite-en-gare.csv, which has one row per RER or train station. */
import { z } from 'zod';

import type { PlatformAccess } from '@/models/guidance';

import { readCsvFile } from '../common/readCsvFile';

export interface StationAccess {
  access: PlatformAccess;
  /** The exceptions stated in the row's comment. */
  accessByLineName: Record<string, PlatformAccess | undefined>;
}

const ACCESS_BY_LEVEL_ID: Record<string, PlatformAccess> = {
  '1': 'not_accessible',
  '3': 'booking',
  '4': 'staff_help',
  '6': 'step_free',
};

/** The most restrictive comes first, since a clause can contain two. */
const ACCESS_PHRASES: [RegExp, PlatformAccess][] = [
  [/non accessible/, 'not_accessible'],
  [/réservation|assistance nécessaire/, 'booking'],
  [/sur demande/, 'staff_help'],
  [/autonomie/, 'step_free'],
];

/** A comment is a series of clauses such as "Lignes B, D et K accessibles sur réservation". */
const commentField = z
  .string()
  .normalize()
  .transform((comment, context) => {
    const accessByLineName: StationAccess['accessByLineName'] = {};
    for (const clause of comment.split(/\blignes?\b/i).filter((text) => text.trim() !== '')) {
      const lineNames = clause.match(/\b[A-Z]\b/g) ?? [];
      const access = ACCESS_PHRASES.find(([phrase]) => phrase.test(clause))?.[1];
      if (lineNames.length === 0 || access === undefined) {
        context.addIssue(`expected line letters and an access level in "${clause.trim()}"`);
      }
      for (const lineName of lineNames) accessByLineName[lineName] = access;
    }
    return accessByLineName;
  });

const STOP_ID_PREFIX = 'stop_point:';

const rowSchema = z.object({
  stop_point_id: z.string().startsWith(STOP_ID_PREFIX),
  accessibility_level_id: z.enum(Object.keys(ACCESS_BY_LEVEL_ID)),
  commentaire: commentField,
});

/** Returns the rows by GTFS stop id. */
export async function readStationAccess(filePath: string): Promise<Map<string, StationAccess>> {
  const rows = await readCsvFile(filePath, rowSchema, { delimiter: ';' });
  if (rows.length === 0) throw new Error(`${filePath}: expected at least 1 row`);
  return new Map(
    rows.map((row) => [
      row.stop_point_id.slice(STOP_ID_PREFIX.length),
      { access: ACCESS_BY_LEVEL_ID[row.accessibility_level_id], accessByLineName: row.commentaire },
    ]),
  );
}

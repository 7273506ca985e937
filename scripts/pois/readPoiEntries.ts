import path from 'node:path';
import { z } from 'zod';

import { POI_CATEGORIES, type PoiCategory } from '@/models/poi';

import { assertUnique } from '../common/assertUnique';
import {
  frenchProseField,
  proseField,
  regionCoordinateSchema,
  slugField,
  textField,
} from '../common/contentFields';
import { readJsonFile } from '../common/readJsonFile';

const entrySchema = z.strictObject({
  id: slugField,
  /** Where the sources put the site. */
  position: regionCoordinateSchema,
  /** Replaces `position` in the output, for a large site. */
  entrance: regionCoordinateSchema.extend({ name: textField }).optional(),
  /** Names used by the sources only. Unlike `aliases`, they are not searchable. */
  sourceNames: z.array(textField).default([]),
  /** Why fewer than two sources confirm `position`. */
  unconfirmedReason: textField.optional(),
  /** Overrides the locality found in the boundaries. */
  locality: textField.optional(),
  aliases: z.array(textField),
  en: z.strictObject({ name: textField, description: proseField }),
  fr: z.strictObject({ name: textField, description: frenchProseField }),
});

export interface PoiEntry extends z.output<typeof entrySchema> {
  category: PoiCategory;
  filePath: string;
}

/** Reads one file per category from `directory`, and orders the entries as in ranking.json. */
export function readPoiEntries(directory: string): PoiEntry[] {
  const entries = POI_CATEGORIES.flatMap((category) => {
    const filePath = path.join(directory, `${category}.json`);
    return readJsonFile(filePath, z.array(entrySchema)).map((entry) => ({
      ...entry,
      category,
      filePath,
    }));
  });
  assertUnique(
    entries.map((entry) => entry.id),
    `${directory}: id`,
  );

  const rankingPath = path.join(directory, 'ranking.json');
  const rankedIds = readJsonFile(rankingPath, z.array(slugField));
  assertUnique(rankedIds, `${rankingPath}: id`);
  const unrankedEntry = entries.find((entry) => !rankedIds.includes(entry.id));
  if (unrankedEntry) throw new Error(`${rankingPath}: id "${unrankedEntry.id}" is missing`);

  return rankedIds.map((id) => {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) throw new Error(`${rankingPath}: id "${id}" is in no category file`);
    return entry;
  });
}

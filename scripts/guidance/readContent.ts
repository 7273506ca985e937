/** Reads content/guidance. Lines are named as signed, and are checked against the built network. */
import path from 'node:path';
import { z } from 'zod';

import { DAY_TYPES, PLATFORM_ACCESS_LEVELS, type DayType } from '@/models/guidance';
import { getServiceTime } from '@/services/guidance/serviceDay';
import { listLines } from '@/services/transit/lines';
import { findStation } from '@/services/transit/stations';

import { textField } from '../common/contentFields';
import { readJsonFile } from '../common/readJsonFile';

/** A line's short name, read as its id. */
const lineField = z.string().transform((shortName, context) => {
  const line = listLines().find((candidate) => candidate.shortName === shortName);
  if (line === undefined) context.addIssue(`unknown line "${shortName}"`);
  return line?.id ?? z.NEVER;
});

const stationIdField = z.string().refine((stationId) => findStation(stationId) !== undefined, {
  error: ({ input }) => `unknown station id "${input}"`,
});

function isDateOfType(date: string, dayType: DayType): boolean {
  return getServiceTime(new Date(`${date}T12:00Z`)).dayType === dayType;
}

const dateField = z.iso.date({ abort: true });

const serviceDaysSchema = z.strictObject({
  dates: z
    .record(z.enum(DAY_TYPES), dateField)
    .refine(
      (dates) => DAY_TYPES.every((dayType) => isDateOfType(dates[dayType], dayType)),
      'each date must fall on its day type',
    ),
  overrides: z.array(
    z
      .strictObject({
        lines: z.array(lineField),
        dayType: z.enum(DAY_TYPES),
        date: dateField,
        note: textField,
      })
      .refine(({ date, dayType }) => isDateOfType(date, dayType), 'date must fall on dayType'),
  ),
});

const accessCorrectionsSchema = z.array(
  z.strictObject({
    stationId: stationIdField,
    line: lineField,
    access: z.enum(PLATFORM_ACCESS_LEVELS),
    note: textField,
  }),
);

const entranceNamesSchema = z.strictObject({
  /** Placeholders, and gates that open at night only. */
  hiddenNames: z.array(textField),
  abbreviations: z.record(z.string().regex(/^\p{Ll}+\.?$/u), textField),
});

const faresSchema = z.strictObject({
  year: z.int().min(2000),
  tickets: z.record(
    z.enum(['metro_train_rer', 'bus_tram', 'airport']),
    z.strictObject({ priceCents: z.int().positive(), transferMinutes: z.int().positive() }),
  ),
  /** In addition to every metro, RER and train line. */
  railTicketLines: z.array(lineField),
  tramTicketLines: z.array(lineField),
  airports: z.array(z.strictObject({ name: textField, stationIds: z.array(stationIdField) })),
  indoorLinks: z.array(
    z.strictObject({ stationIds: z.array(stationIdField).length(2), note: textField }),
  ),
});

export interface GuidanceContent {
  serviceDays: z.output<typeof serviceDaysSchema>;
  accessCorrections: z.output<typeof accessCorrectionsSchema>;
  entranceNames: z.output<typeof entranceNamesSchema>;
  fares: z.output<typeof faresSchema>;
}

export function readGuidanceContent(contentDirectory: string): GuidanceContent {
  const toFilePath = (name: string): string => path.join(contentDirectory, `${name}.json`);
  return {
    serviceDays: readJsonFile(toFilePath('serviceDays'), serviceDaysSchema),
    accessCorrections: readJsonFile(toFilePath('accessCorrections'), accessCorrectionsSchema),
    entranceNames: readJsonFile(toFilePath('entranceNames'), entranceNamesSchema),
    fares: readJsonFile(toFilePath('fares'), faresSchema),
  };
}

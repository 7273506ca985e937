/** Schemas of the GTFS field types. Unlike `z.coerce`, they reject an empty number. */
import { z } from 'zod';

export const idField = z.string().min(1, 'expected an id');

export const integerField = z.string().regex(/^\d+$/, 'expected an integer').transform(Number);

const decimalField = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected a decimal number')
  .transform(Number);

export const latitudeField = decimalField.pipe(z.number().min(-90).max(90));

export const longitudeField = decimalField.pipe(z.number().min(-180).max(180));

/** H:MM:SS, read as seconds after midnight. The hour can exceed 23. */
export const timeField = z
  .string()
  .regex(/^\d{1,2}:[0-5]\d:[0-5]\d$/, 'expected HH:MM:SS')
  .transform((time) => time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0));

/** YYYYMMDD, read as YYYY-MM-DD. */
export const dateField = z
  .string()
  .transform((date) => date.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3'))
  .pipe(z.iso.date('expected YYYYMMDD'));

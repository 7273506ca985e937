/** Schemas of the authored text and coordinates in content/. */
import { z } from 'zod';

export const slugField = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a lowercase slug');

/** One line of text. Stray whitespace and decomposed accents are normalized. */
export const textField = z
  .string()
  .normalize('NFC')
  .trim()
  .min(1)
  .overwrite((text) => text.replace(/\s+/g, ' '));

/** Replaces straight quotes with typographic ones. */
export const proseField = textField.overwrite((text) =>
  text.replace(/'/g, '’').replace(/"([^"]*)"/g, '“$1”'),
);

/** Uses no-break spaces at French punctuation and in numbers, so that no line starts with "?". */
export const frenchProseField = proseField.overwrite((text) =>
  text.replace(/ (?=[:;?!»])|(?<=«) |(?<=\d) (?=\d{3}\b)/g, '\u00a0'),
);

/** The bounds enclose the rail network, and so reject swapped `lat` and `lon`. */
export const regionCoordinateSchema = z.strictObject({
  lat: z.number().min(47.9).max(49.5),
  lon: z.number().min(1.3).max(3.6),
});

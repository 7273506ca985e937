import { parse } from 'csv-parse';
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { ZodError, type output, type ZodObject } from 'zod';

type CsvRecord = Record<string, string>;

export interface CsvOptions {
  /** Defaults to a comma. */
  delimiter?: string;
  /** Selects records before validation, which is the slow step on a large file. */
  filter?: (record: CsvRecord) => boolean;
}

export interface CsvSource {
  /** The file name that errors report. */
  name: string;
  stream: Readable;
}

export function openGzipSource(filePath: string): CsvSource {
  return { name: filePath, stream: createReadStream(filePath).compose(createGunzip()) };
}

function validateHeader(columnNames: string[], schema: ZodObject): string[] {
  const missingNames = Object.entries(schema.shape)
    .filter(([name, field]) => !columnNames.includes(name) && !field.safeParse(undefined).success)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`header lacks ${missingNames.join(', ')}; found ${columnNames.join(', ')}`);
  }
  return columnNames;
}

function formatRowError(error: unknown, record: CsvRecord): string {
  if (!(error instanceof ZodError)) return (error as Error).message;
  return error.issues
    .map(({ path, message }) => `${path.join('.')} "${record[String(path[0])]}": ${message}`)
    .join('; ');
}

/**
 * Streams a UTF-8 CSV with a header row through `schema` into `onRow`.
 * Any error, also one thrown by `onRow`, is reported with the source's name and the row number.
 */
export async function streamCsvRows<Schema extends ZodObject>(
  source: CsvSource,
  schema: Schema,
  onRow: (row: output<Schema>) => void,
  { delimiter = ',', filter = () => true }: CsvOptions = {},
): Promise<void> {
  const parser = parse<CsvRecord>({
    bom: true,
    delimiter,
    skip_empty_lines: true,
    columns: (columnNames: string[]) => validateHeader(columnNames, schema),
    on_record: (record, { lines }) => {
      try {
        if (filter(record)) onRow(schema.parse(record));
        return null;
      } catch (error) {
        throw new Error(`row ${lines}: ${formatRowError(error, record)}`, { cause: error });
      }
    },
  });
  try {
    await pipeline(source.stream, parser.resume());
  } catch (error) {
    throw new Error(`${source.name}: ${(error as Error).message}`, { cause: error });
  }
}

/** Returns every row of the CSV file at `filePath`. See `streamCsvRows` for errors. */
export async function readCsvFile<Schema extends ZodObject>(
  filePath: string,
  schema: Schema,
  options?: CsvOptions,
): Promise<output<Schema>[]> {
  const rows: output<Schema>[] = [];
  const source = { name: filePath, stream: createReadStream(filePath) };
  await streamCsvRows(source, schema, (row) => rows.push(row), options);
  return rows;
}

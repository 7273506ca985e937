import { openPromise } from 'yauzl';
import type { output, ZodObject } from 'zod';

import { streamCsvRows, type CsvOptions } from '../common/readCsvFile';

/** Streams one table of the GTFS zip at `feedPath`, and reports the progress on standard error. */
export async function streamFeedTable<Schema extends ZodObject>(
  feedPath: string,
  fileName: string,
  schema: Schema,
  onRow: (row: output<Schema>) => void,
  options?: CsvOptions,
): Promise<void> {
  const zipFile = await openPromise(feedPath).catch((error: Error) => {
    throw new Error(`${feedPath}: ${error.message}`, { cause: error });
  });
  for await (const entry of zipFile.eachEntry()) {
    if (entry.fileName !== fileName) continue;
    console.error(`Reading ${fileName} (${(entry.uncompressedSize / 1e6).toFixed(1)} MB)`);
    const stream = await zipFile.openReadStreamPromise(entry);
    await streamCsvRows({ name: `${feedPath}: ${fileName}`, stream }, schema, onRow, options);
    return;
  }
  throw new Error(`${feedPath}: ${fileName} is missing from the root of the zip`);
}

/** Returns every row of one table of the GTFS zip at `feedPath`. */
export async function readFeedTable<Schema extends ZodObject>(
  feedPath: string,
  fileName: string,
  schema: Schema,
  options?: CsvOptions,
): Promise<output<Schema>[]> {
  const rows: output<Schema>[] = [];
  await streamFeedTable(feedPath, fileName, schema, (row) => rows.push(row), options);
  return rows;
}

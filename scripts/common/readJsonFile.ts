import { readFileSync } from 'node:fs';
import { prettifyError, type ZodType } from 'zod';

function parseJsonFile(filePath: string): unknown {
  // TextDecoder drops the byte order mark that Windows editors write.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return JSON.parse(decoder.decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** Reads a UTF-8 JSON file. An error names `filePath` and each field that fails `schema`. */
export function readJsonFile<Value>(filePath: string, schema: ZodType<Value>): Value {
  const result = schema.safeParse(parseJsonFile(filePath));
  if (!result.success) throw new Error(`${filePath}:\n${prettifyError(result.error)}`);
  return result.data;
}

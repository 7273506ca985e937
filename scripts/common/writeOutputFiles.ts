import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Serializes an array with one element per line, so that a data update has a readable diff. */
export function formatJsonRows(rows: readonly unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
}

/** As `formatJsonRows`, for an object: one property per line. */
export function formatJsonProperties(properties: object): string {
  const lines = Object.entries(properties).map(
    ([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

/** Writes every file under a temporary name first, so a failed write keeps the previous output. */
export function writeOutputFiles(
  outputDirectory: string,
  contentsByFileName: Record<string, string | Uint8Array>,
): void {
  mkdirSync(outputDirectory, { recursive: true });
  const files = Object.entries(contentsByFileName).map(([fileName, contents]) => ({
    filePath: path.join(outputDirectory, fileName),
    contents,
  }));
  for (const { filePath, contents } of files) writeFileSync(`${filePath}.tmp`, contents);
  for (const { filePath } of files) renameSync(`${filePath}.tmp`, filePath);
}

/**
 * Splits `chunks` at line feeds, and truncates each line to `maxLength` characters.
 * node:readline has no length limit, and also splits at U+2028, which a JSON string may contain.
 */
export async function* readLines(
  chunks: AsyncIterable<string>,
  maxLength: number,
): AsyncGenerator<string> {
  let pendingLine = '';
  for await (const chunk of chunks) {
    const lines = (pendingLine + chunk).split('\n').map((line) => line.slice(0, maxLength));
    pendingLine = lines.pop()!;
    yield* lines;
  }
  if (pendingLine !== '') yield pendingLine;
}

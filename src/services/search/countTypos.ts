export interface TypoCounts {
  /** Edits between the typed text and the whole word. */
  wholeWord: number;
  /** Edits between the typed text and the closest prefix of the word. */
  prefix: number;
}

const NO_MATCH: TypoCounts = { wholeWord: Infinity, prefix: Infinity };

/** The number of typos tolerated in a typed word. A number has none. */
export function getMaxTypoCount(typed: string): number {
  if (typed.length < 3 || /^\d/.test(typed)) return 0;
  return typed.length < 7 ? 1 : 2;
}

/**
 * Optimal string alignment distance: an insertion, a deletion, a substitution or a transposition
 * is one edit. A count above `maxCount` is reported as Infinity.
 */
export function countTypos(typed: string, word: string, maxCount: number): TypoCounts {
  // Cell `column` of row `row` is the distance between word[0, row) and typed[0, column).
  // Only the band within maxCount of the diagonal is computed.
  const width = typed.length + 1;
  const lastRow = Math.min(word.length, typed.length + maxCount);
  const cells = new Uint8Array(width * (lastRow + 1)).fill(maxCount + 1);
  for (let column = 0; column <= Math.min(maxCount, typed.length); column++) cells[column] = column;

  let wholeWord = Infinity;
  let prefix = Infinity;
  for (let row = 1; row <= lastRow; row++) {
    const letter = word[row - 1];
    const lastColumn = Math.min(typed.length, row + maxCount);
    let rowMinimum = (cells[row * width] = row);
    for (let column = Math.max(1, row - maxCount); column <= lastColumn; column++) {
      const index = row * width + column;
      const isTransposed = letter === typed[column - 2] && word[row - 2] === typed[column - 1];
      const distance = Math.min(
        cells[index - width - 1] + (letter === typed[column - 1] ? 0 : 1),
        cells[index - width] + 1,
        cells[index - 1] + 1,
        isTransposed ? cells[index - 2 * width - 2] + 1 : Infinity,
      );
      cells[index] = distance;
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > maxCount) break;

    const rowDistance = cells[row * width + typed.length];
    if (rowDistance > maxCount) continue;
    prefix = Math.min(prefix, rowDistance);
    if (row === word.length) wholeWord = rowDistance;
  }
  return prefix === Infinity ? NO_MATCH : { wholeWord, prefix };
}

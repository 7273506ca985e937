export interface TypoCounts {
  /** Edits between the typed text and the whole word. */
  wholeWord: number;
  /** Edits between the typed text and the closest prefix of the word. */
  prefix: number;
}

const NO_MATCH: TypoCounts = { wholeWord: Infinity, prefix: Infinity };

/** Longer text matches nothing. */
const MAX_TYPED_LENGTH = 60;
const MATRIX_WIDTH = 64;

/**
 * Cell (row, column) is the distance between word[0, row) and typed[0, column). All calls share
 * the matrix: on Hermes, allocating it takes longer than filling it.
 */
const distances = new Uint8Array(MATRIX_WIDTH * MATRIX_WIDTH);

/** The number of typos tolerated in a typed word. A number has none. */
export function getMaxTypoCount(typed: string): number {
  if (typed.length < 3 || /^\d/.test(typed)) return 0;
  return typed.length < 7 ? 1 : 2;
}

/**
 * Optimal string alignment distance: an insertion, a deletion, a substitution or a transposition
 * is one edit. A count above `maxCount` (0-2) is reported as Infinity.
 */
export function countTypos(typed: string, word: string, maxCount: number): TypoCounts {
  const typedLength = typed.length;
  if (typedLength > MAX_TYPED_LENGTH || word.length < typedLength - maxCount) return NO_MATCH;
  for (let column = 0; column <= maxCount + 1; column++) distances[column] = column;

  let wholeWord = Infinity;
  let prefix = Infinity;
  for (let row = 1; row <= word.length && row <= typedLength + maxCount; row++) {
    // Only the band within maxCount of the diagonal is computed, between two sentinel cells.
    const rowOffset = row * MATRIX_WIDTH;
    const firstColumn = row > maxCount ? row - maxCount : 1;
    const lastColumn = row + maxCount < typedLength ? row + maxCount : typedLength;
    distances[rowOffset + firstColumn - 1] = row;
    distances[rowOffset + lastColumn + 1] = maxCount + 1;

    const letter = word[row - 1];
    let rowMinimum = row;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const index = rowOffset + column;
      let distance = distances[index - MATRIX_WIDTH - 1];
      if (letter !== typed[column - 1]) {
        const isTransposed =
          row > 1 &&
          column > 1 &&
          letter === typed[column - 2] &&
          word[row - 2] === typed[column - 1];
        if (isTransposed) distance = distances[index - 2 * MATRIX_WIDTH - 2];
        distance = Math.min(distance, distances[index - MATRIX_WIDTH], distances[index - 1]) + 1;
      }
      distances[index] = distance;
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > maxCount) break;

    const rowDistance = distances[rowOffset + lastColumn];
    if (lastColumn < typedLength || rowDistance > maxCount) continue;
    prefix = Math.min(prefix, rowDistance);
    if (row === word.length) wholeWord = rowDistance;
  }
  return prefix === Infinity ? NO_MATCH : { wholeWord, prefix };
}

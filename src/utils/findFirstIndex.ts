/**
 * Binary search: returns the first index in [startIndex, endIndex) that passes `predicate`, or
 * `endIndex`. Every index after one that passes must pass too.
 */
export function findFirstIndex(
  startIndex: number,
  endIndex: number,
  predicate: (index: number) => boolean,
): number {
  let low = startIndex;
  let high = endIndex;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export interface WrappedName {
  rows: string[];
  /** 0 for a single row; higher for breaks that read worse. */
  cost: number;
}

const MAX_ROW_COUNT = 3;
const NAME_SEPARATOR = ' - ';
const BREAK_COSTS: Record<string, number> = { [NAME_SEPARATOR]: 0.2, ' ': 1, '-': 1.8 };
/** For a name that breaks elsewhere than between its two halves. */
const UNBROKEN_SEPARATOR_COST = 2.5;
/** For a row that holds only an article, such as "La" or "Les". */
const SHORT_ROW_COST = 4;
const MAX_SHORT_ROW_LENGTH = 3;

function listBreaks(text: string, maxRowCount: number): WrappedName[] {
  const wrappings = [{ rows: [text], cost: 0 }];
  if (maxRowCount === 1) return wrappings;
  for (const { 0: separator, index } of text.matchAll(/ - |-| (?!\d+\b(?! \p{L}))/gu)) {
    const firstRow = text.slice(0, separator === '-' ? index + 1 : index);
    const remainder = text.slice(index + separator.length);
    const breakCost = remainder.startsWith('(') ? 0 : BREAK_COSTS[separator];
    for (const { rows, cost } of listBreaks(remainder, maxRowCount - 1)) {
      wrappings.push({ rows: [firstRow, ...rows], cost: cost + breakCost });
    }
  }
  return wrappings;
}

function computeRowCost(row: string): number {
  if (row.includes(NAME_SEPARATOR) || row.includes(' (')) return UNBROKEN_SEPARATOR_COST;
  return row.length <= MAX_SHORT_ROW_LENGTH ? SHORT_ROW_COST : 0;
}

/**
 * Lists every way to set `name` on up to three rows. A break replaces the dash between the halves
 * of a double name, and a final number stays with its word.
 */
export function wrapName(name: string): WrappedName[] {
  return listBreaks(name, MAX_ROW_COUNT).map(({ rows, cost }) => ({
    rows,
    cost: rows.length === 1 ? 0 : rows.reduce((sum, row) => sum + computeRowCost(row), cost),
  }));
}

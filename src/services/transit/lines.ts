import type { Line } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';

/** Returns the lines in display order: metro, RER, train, tram, shuttle. */
export const listLines = createLazyGetter(() => require('@assets/data/lines.json') as Line[]);

const getLinesById = createLazyGetter(() => new Map(listLines().map((line) => [line.id, line])));

/** For a stored id, which a data update may have removed. */
export function findLine(lineId: string): Line | undefined {
  return getLinesById().get(lineId);
}

/** For an id that comes from the bundled data. Throws when it is unknown. */
export function getLine(lineId: string): Line {
  const line = findLine(lineId);
  if (line === undefined) throw new Error(`unknown line id "${lineId}"`);
  return line;
}

/** Returns both ends of each branch. An id can repeat. */
export function listBranchEndIds(line: Line): string[] {
  return line.stationSequence.flatMap((branch) => [branch[0], branch[branch.length - 1]]);
}

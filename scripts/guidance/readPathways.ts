import { z } from 'zod';

import { idField } from '../gtfs/fields';
import { streamFeedTable } from '../gtfs/readFeedTable';
import type { FeedStop } from '../gtfs/readStops';

/** A direction in which riders may walk. The feed joins entrances directly to platforms. */
export interface Pathway {
  from: FeedStop;
  to: FeedStop;
}

const pathwaySchema = z.object({
  from_stop_id: idField,
  to_stop_id: idField,
  is_bidirectional: z.enum(['0', '1']),
});

export async function readPathways(
  feedPath: string,
  stopsById: Map<string, FeedStop>,
): Promise<Pathway[]> {
  const pathways: Pathway[] = [];
  await streamFeedTable(feedPath, 'pathways.txt', pathwaySchema, (row) => {
    const [from, to] = [row.from_stop_id, row.to_stop_id].map((stopId) => {
      const stop = stopsById.get(stopId);
      if (stop === undefined) throw new Error(`stop id "${stopId}" is not in stops.txt`);
      return stop;
    });
    pathways.push({ from, to });
    if (row.is_bidirectional === '1') pathways.push({ from: to, to: from });
  });
  return pathways;
}

import type { Edge } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';
import { groupItems } from '@/utils/groupItems';

export const listEdges = createLazyGetter(() => require('@assets/data/edges.json') as Edge[]);

export const getExpressEdgesByStationId = createLazyGetter(() =>
  groupItems(
    listEdges().filter((edge) => edge.passedStationIds.length > 0),
    (edge) => edge.fromStationId,
  ),
);

/** Returns the stations that a train runs through between two consecutive calls, in order. */
export function listPassedStationIds(
  lineId: string,
  fromStationId: string,
  toStationId: string,
): string[] {
  const expressEdge = getExpressEdgesByStationId()
    .get(fromStationId)
    ?.find((edge) => edge.lineId === lineId && edge.toStationId === toStationId);
  return expressEdge?.passedStationIds ?? [];
}

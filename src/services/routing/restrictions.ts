import type { RouteRestrictions } from '@/models/route';
import { getPlatformAccess } from '@/services/guidance/accessibility';
import { findLine } from '@/services/transit/lines';
import { createLazyGetter } from '@/utils/createLazyGetter';

import type { VertexPair } from './graph';
import { getRoutingGraph } from './routingGraph';

function markVertexPair(marks: Uint8Array, { startIndex, endIndex }: VertexPair): void {
  marks[startIndex] = 1;
  marks[endIndex] = 1;
}

export const getInaccessibleVertices = createLazyGetter(() => {
  const { vertices, verticesByStationId } = getRoutingGraph();
  const marks = new Uint8Array(vertices.length);
  verticesByStationId.forEach((station, stationId) => {
    let hasAccessiblePlatform = false;
    station.platformsByLineId.forEach((platform, lineId) => {
      if (getPlatformAccess(stationId, lineId) === 'not_accessible')
        markVertexPair(marks, platform);
      else hasAccessiblePlatform = true;
    });
    // Otherwise a route could start with a link through the stairs of such a station.
    if (!hasAccessiblePlatform) markVertexPair(marks, station);
  });
  return marks;
});

/** Marks the platforms where the rider may not board or alight. Trains still run through them. */
export function markBlockedVertices({
  avoidedLineIds,
  isAccessibleOnly,
}: RouteRestrictions): Uint8Array {
  const { vertices, verticesByStationId } = getRoutingGraph();
  const blockedVertices = new Uint8Array(vertices.length);
  if (isAccessibleOnly) blockedVertices.set(getInaccessibleVertices());
  for (const lineId of avoidedLineIds) {
    for (const stationId of findLine(lineId)?.stationSequence.flat() ?? []) {
      const platform = verticesByStationId.get(stationId)!.platformsByLineId.get(lineId)!;
      markVertexPair(blockedVertices, platform);
    }
  }
  return blockedVertices;
}

/**
 * Returns a minimal set of `restrictions` whose removal leaves a route. Each one is kept if a route
 * exists with it and those kept before it. Accessibility is tried first, as the hardest to give up.
 */
export function findBlockingRestrictions(
  restrictions: RouteRestrictions,
  hasRoute: (restrictions: RouteRestrictions) => boolean,
): RouteRestrictions {
  const isAccessibleOnly =
    restrictions.isAccessibleOnly && hasRoute({ avoidedLineIds: [], isAccessibleOnly: true });
  const keptLineIds: string[] = [];
  const blockingLineIds: string[] = [];
  for (const lineId of restrictions.avoidedLineIds) {
    const canAvoid = hasRoute({ avoidedLineIds: [...keptLineIds, lineId], isAccessibleOnly });
    (canAvoid ? keptLineIds : blockingLineIds).push(lineId);
  }
  return {
    avoidedLineIds: blockingLineIds,
    isAccessibleOnly: restrictions.isAccessibleOnly && !isAccessibleOnly,
  };
}

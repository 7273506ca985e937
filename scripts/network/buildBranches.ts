import type { Edge } from '@/models/transit';

import type { FeedTrip } from '../gtfs/readTrips';
import { groupTripsByCalls, listCalledStationIds } from './buildPatterns';

/** Every station that a train reaches, in order, whether or not it calls there. */
type Branch = string[];

function expandCalls(stationIds: string[], edges: Edge[]): Branch {
  return stationIds.flatMap((stationId, index) => {
    const edge = edges.find(
      ({ fromStationId, toStationId }) =>
        fromStationId === stationId && toStationId === stationIds[index + 1],
    );
    return [stationId, ...(edge?.passedStationIds ?? [])];
  });
}

function containsSection(branch: Branch, section: Branch): boolean {
  return branch.some((_, startIndex) =>
    section.every((stationId, index) => branch[startIndex + index] === stationId),
  );
}

function isOppositeDirection(branch: Branch, otherBranch: Branch): boolean {
  return branch.slice(1).some((id, index) => containsSection(otherBranch, [id, branch[index]]));
}

/**
 * Returns end-to-end branches that together reach every station of `trips`, the busiest first.
 * They all run the same way, except one through a one-way loop, which stays in travel order.
 */
export function buildBranches(trips: FeedTrip[], edges: Edge[], loopTerminusId?: string): Branch[] {
  const paths = groupTripsByCalls(trips)
    .map(([trip]) => expandCalls(listCalledStationIds(trip), edges))
    .flatMap((path) => {
      const splitIndex = path.findIndex((stationId) => stationId === loopTerminusId);
      return splitIndex < 0 ? [path] : [path.slice(0, splitIndex + 1), path.slice(splitIndex)];
    });
  const fullPaths = paths.filter(
    (path) => !paths.some((other) => other.length > path.length && containsSection(other, path)),
  );

  const branches: Branch[] = [];
  for (const path of fullPaths) {
    if (path.every((stationId) => branches.some((branch) => branch.includes(stationId)))) continue;
    const reversedPath = [...path].reverse();
    const shouldReverse =
      branches.some((branch) => isOppositeDirection(path, branch)) &&
      paths.some((other) => containsSection(other, reversedPath));
    branches.push(shouldReverse ? reversedPath : path);
  }
  return branches;
}

/** Returns the ends of `branches`, except those that another branch runs through. */
export function listTerminusIds(branches: Branch[]): string[] {
  const endIds = new Set(branches.flatMap((branch) => [branch[0], branch.at(-1)!]));
  const innerIds = new Set(branches.flatMap((branch) => branch.slice(1, -1)));
  return [...endIds].filter((stationId) => !innerIds.has(stationId));
}

import type { RideLeg } from '@/models/route';
import type { Edge, Track } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';

/** Returns one track per line and pair of adjacent stations. Its ends are the stations' positions. */
export const listTracks = createLazyGetter(() => require('@assets/data/tracks.json') as Track[]);

export const listEdges = createLazyGetter(() => require('@assets/data/edges.json') as Edge[]);

function findHop<Hop extends Edge | Track>(
  hops: Hop[],
  fromStationId: string,
  toStationId: string,
): Hop | undefined {
  return hops.find((hop) => hop.fromStationId === fromStationId && hop.toStationId === toStationId);
}

function getDirectedTrack(lineTracks: Track[], fromStationId: string, toStationId: string): Track {
  const track = findHop(lineTracks, fromStationId, toStationId);
  if (track !== undefined) return track;
  const oppositeTrack = findHop(lineTracks, toStationId, fromStationId);
  if (oppositeTrack === undefined) {
    throw new Error(`no track joins station "${fromStationId}" to "${toStationId}"`);
  }
  const coordinates = [...oppositeTrack.coordinates].reverse();
  return { lineId: oppositeTrack.lineId, fromStationId, toStationId, coordinates };
}

/** Returns a ride's tracks in travel order and direction, through the stations an express skips. */
export function listRideTracks({
  lineId,
  stationIds,
}: Pick<RideLeg, 'lineId' | 'stationIds'>): Track[] {
  const lineEdges = listEdges().filter((edge) => edge.lineId === lineId);
  const lineTracks = listTracks().filter((track) => track.lineId === lineId);
  const reachedIds = stationIds.flatMap((stationId, index) => [
    stationId,
    ...(findHop(lineEdges, stationId, stationIds[index + 1])?.passedStationIds ?? []),
  ]);
  return reachedIds
    .slice(1)
    .map((toStationId, index) => getDirectedTrack(lineTracks, reachedIds[index], toStationId));
}

import type { RideLeg } from '@/models/route';
import type { Track } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';

import { listPassedStationIds } from './edges';

/** Returns one track per line and pair of adjacent stations. A line's tracks join exactly. */
export const listTracks = createLazyGetter(() => require('@assets/data/tracks.json') as Track[]);

export function listLineTracks(lineId: string): Track[] {
  return listTracks().filter((track) => track.lineId === lineId);
}

export function reverseTrack(track: Track): Track {
  return {
    lineId: track.lineId,
    fromStationId: track.toStationId,
    toStationId: track.fromStationId,
    coordinates: [...track.coordinates].reverse(),
  };
}

function getDirectedTrack(lineTracks: Track[], fromStationId: string, toStationId: string): Track {
  const stationIds = [fromStationId, toStationId];
  const track = lineTracks.find(
    (candidate) =>
      stationIds.includes(candidate.fromStationId) && stationIds.includes(candidate.toStationId),
  );
  if (track === undefined) {
    throw new Error(`no track joins station "${fromStationId}" to "${toStationId}"`);
  }
  return track.fromStationId === fromStationId ? track : reverseTrack(track);
}

/** Returns a ride's tracks in travel order and direction, through the stations an express skips. */
export function listRideTracks({
  lineId,
  stationIds,
}: Pick<RideLeg, 'lineId' | 'stationIds'>): Track[] {
  const lineTracks = listLineTracks(lineId);
  const reachedIds = stationIds.flatMap((stationId, index) => [
    stationId,
    ...listPassedStationIds(lineId, stationId, stationIds[index + 1]),
  ]);
  return reachedIds
    .slice(1)
    .map((toStationId, index) => getDirectedTrack(lineTracks, reachedIds[index], toStationId));
}

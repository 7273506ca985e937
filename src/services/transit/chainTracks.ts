import type { Track } from '@/models/transit';
import { reverseTrack } from './tracks';

/**
 * Joins the tracks of one line end to end. Each track is in exactly one chain, oriented along it.
 * A chain runs on through junctions, so a branch becomes a chain of its own.
 */
export function chainTracks(tracks: readonly Track[]): Track[][] {
  const remainingTracks = [...tracks];

  function takeTracksFrom(stationId: string): Track[] {
    const index = remainingTracks.findIndex(
      (track) => track.fromStationId === stationId || track.toStationId === stationId,
    );
    if (index === -1) return [];
    const [track] = remainingTracks.splice(index, 1);
    const orientedTrack = track.fromStationId === stationId ? track : reverseTrack(track);
    return [orientedTrack, ...takeTracksFrom(orientedTrack.toStationId)];
  }

  const chains: Track[][] = [];
  while (remainingTracks.length > 0) {
    const { fromStationId } = remainingTracks[0];
    const forwardTracks = takeTracksFrom(fromStationId);
    const backwardTracks = takeTracksFrom(fromStationId).reverse().map(reverseTrack);
    chains.push([...backwardTracks, ...forwardTracks]);
  }
  return chains;
}

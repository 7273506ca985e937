/**
 * Selects the boarding positions that apply to trains arriving from one direction.
 *
 * A metro stop is a single track. An RER stop groups several, and no source says which way each
 * runs, so the direction is inferred: the exits at the front must lie ahead of those at the rear.
 */
import type { Coordinate } from '@/models/geo';
import type { BoardingPosition } from '@/models/guidance';
import { computeDistanceMeters } from '@/services/geo/distance';
import { groupItems } from '@/utils/groupItems';

import { computeMean } from '../common/numbers';
import type { PositionRecord } from './readBoardingPositions';

/** At this offset the inference is right for every metro track, whose direction is known. */
const MIN_FRONT_OFFSET_METERS = 80;

function isTrackServedFrom(trackRecords: PositionRecord[], previousStation: Coordinate): boolean {
  const [frontDistances, rearDistances] = ['front', 'rear'].map((position) =>
    trackRecords
      .filter((record) => record.position === position && record.target.kind === 'entrance')
      .map((record) => computeDistanceMeters(previousStation, record.target)),
  );
  if (frontDistances.length === 0 || rearDistances.length === 0) return false;
  return computeMean(frontDistances) - computeMean(rearDistances) >= MIN_FRONT_OFFSET_METERS;
}

/** Of several ways from one track to one target, prefers stairs and escalators to an elevator. */
function listUsablePositions(records: PositionRecord[]): BoardingPosition[] {
  const walkableRecords = records.filter((record) => !record.isByElevator);
  return (walkableRecords.length > 0 ? walkableRecords : records).map(({ position }) => position);
}

/** Returns the one of `candidates` listed most often, among those valid for every pair of tracks. */
function findSharedPosition(
  targetRecords: PositionRecord[],
  candidates: BoardingPosition[],
): BoardingPosition | undefined {
  const recordsByTracks = groupItems(
    targetRecords,
    ({ trackId, targetTrackId }) => `${trackId} ${targetTrackId}`,
  );
  const positionLists = [...recordsByTracks.values()].map(listUsablePositions);
  const countListings = (candidate: BoardingPosition): number =>
    positionLists.flat().filter((position) => position === candidate).length;
  return candidates
    .filter((candidate) => positionLists.every((positions) => positions.includes(candidate)))
    .sort((left, right) => countListings(right) - countListings(left))[0];
}

/** `stopRecords` are those of one line at one stop. The result is keyed by target stop id. */
export function selectPositions(
  stopRecords: PositionRecord[],
  previousStation: Coordinate,
): Map<string, BoardingPosition> {
  const tracks = [...groupItems(stopRecords, (record) => record.trackId).values()];
  const servedTracks = tracks.filter(
    (records) => tracks.length === 1 || isTrackServedFrom(records, previousStation),
  );
  // With an unknown direction only the middle of the train is certain.
  const isDirectionKnown = servedTracks.length > 0;
  const candidates: BoardingPosition[] = isDirectionKnown
    ? ['middle', 'front', 'rear']
    : ['middle'];
  const records = isDirectionKnown ? servedTracks.flat() : stopRecords;

  const positionByTargetId = new Map<string, BoardingPosition>();
  for (const [targetId, targetRecords] of groupItems(records, (record) => record.target.id)) {
    const position = findSharedPosition(targetRecords, candidates);
    if (position !== undefined) positionByTargetId.set(targetId, position);
  }
  return positionByTargetId;
}

/** Describes a ride from the service patterns: its stops, its direction and its frequency. */
import type { RideLeg } from '@/models/route';
import type { Line, ServicePattern } from '@/models/transit';
import { getStation } from '@/services/transit/stations';
import { listPassedStationIds } from '@/services/transit/edges';
import { computeSum } from '@/utils/computeSum';
import { groupItems } from '@/utils/groupItems';

import { visitPatternRides } from './visitPatternRides';

interface PatternRide {
  pattern: ServicePattern;
  boardingIndex: number;
  exitIndex: number;
}

/** A terminus or a stop count is mentioned when at least this share of the trains has it. */
const MIN_USUAL_SHARE = 0.1;
const MIN_INFREQUENT_HEADWAY_MINUTES = 40;

function listPatternRides(line: Line, fromStationId: string, toStationId: string): PatternRide[] {
  const rides: PatternRide[] = [];
  for (const pattern of line.patterns) {
    if (!pattern.stationIds.includes(toStationId)) continue;
    visitPatternRides(pattern.stationIds, fromStationId, (boardingIndex, exitIndex) => {
      if (pattern.stationIds[exitIndex] !== toStationId) return;
      rides.push({ pattern, boardingIndex, exitIndex });
    });
  }
  return rides;
}

function sumTrainsPerHour(rides: PatternRide[]): number {
  return computeSum(rides.map((ride) => ride.pattern.trainsPerHour));
}

/** Returns the distinct values, most frequent first, without those of a few odd trains. */
function listUsualValues<Value>(
  rides: PatternRide[],
  getValue: (ride: PatternRide) => Value,
): Value[] {
  const minTrainsPerHour = MIN_USUAL_SHARE * sumTrainsPerHour(rides);
  return Array.from(groupItems(rides, getValue))
    .map(([value, group]) => ({ value, trainsPerHour: sumTrainsPerHour(group) }))
    .sort((left, right) => right.trainsPerHour - left.trainsPerHour)
    .filter(({ trainsPerHour }, index) => index === 0 || trainsPerHour >= minTrainsPerHour)
    .map(({ value }) => value);
}

function countStops({ boardingIndex, exitIndex }: PatternRide): number {
  return exitIndex - boardingIndex;
}

function getTerminusName({ pattern: { stationIds } }: PatternRide): string {
  return getStation(stationIds[stationIds.length - 1]).name;
}

/** Returns the terminus of the outward half of a loop, when the ride starts on that half. */
function findLoopTerminusName({ pattern, boardingIndex }: PatternRide): string | null {
  const { loopTerminusIndex, stationIds } = pattern;
  if (loopTerminusIndex === null || loopTerminusIndex <= boardingIndex) return null;
  return getStation(stationIds[loopTerminusIndex]).name;
}

function describeDirection(
  rides: PatternRide[],
): Pick<RideLeg, 'terminusNames' | 'loopTerminusName'> {
  const [ride] = rides;
  const loopTerminusName = findLoopTerminusName(ride);
  if (loopTerminusName !== null && ride.exitIndex <= ride.pattern.loopTerminusIndex!) {
    return { terminusNames: [loopTerminusName], loopTerminusName: null };
  }
  return { terminusNames: listUsualValues(rides, getTerminusName), loopTerminusName };
}

/** Identifies the tracks by which a train enters and leaves the station of one of its calls. */
function listTrackKeys(
  lineId: string,
  { stationIds }: ServicePattern,
  callIndex: number,
): string[] {
  const stationId = stationIds[callIndex];
  const nextId = stationIds[callIndex + 1];
  const exitKey = `to ${listPassedStationIds(lineId, stationId, nextId)[0] ?? nextId}`;
  if (callIndex === 0) return [exitKey];
  const previousId = stationIds[callIndex - 1];
  const passedIds = listPassedStationIds(lineId, previousId, stationId);
  return [exitKey, `from ${passedIds[passedIds.length - 1] ?? previousId}`];
}

/** True when a train on the ride's track at the boarding station does not call at its exit. */
function hasNonStoppingTrains(line: Line, fromStationId: string, rides: PatternRide[]): boolean {
  const rideTrackKeys = rides.flatMap(({ pattern, boardingIndex }) =>
    listTrackKeys(line.id, pattern, boardingIndex),
  );
  return line.patterns.some((pattern) => {
    const callIndex = pattern.stationIds.indexOf(fromStationId);
    if (callIndex < 0 || callIndex === pattern.stationIds.length - 1) return false;
    if (rides.some((ride) => ride.pattern === pattern)) return false;
    return listTrackKeys(line.id, pattern, callIndex).some((key) => rideTrackKeys.includes(key));
  });
}

/** At least one pattern of `line` must call at `fromStationId`, then at `toStationId`. */
export function buildRideLeg(
  line: Line,
  fromStationId: string,
  toStationId: string,
  minutes: number,
): RideLeg {
  const rides = listPatternRides(line, fromStationId, toStationId);
  const stopCounts = listUsualValues(rides, countStops);
  const [stops] = stopCounts;
  const { pattern, boardingIndex, exitIndex } = rides.find((ride) => countStops(ride) === stops)!;
  const headwayMinutes = Math.max(1, Math.round(60 / sumTrainsPerHour(rides)));
  return {
    type: 'ride',
    lineId: line.id,
    fromStationId,
    toStationId,
    stops,
    minutes,
    stationIds: pattern.stationIds.slice(boardingIndex, exitIndex + 1),
    stopCounts: stopCounts.sort((left, right) => left - right),
    ...describeDirection(rides),
    headwayMinutes,
    isInfrequent: headwayMinutes >= MIN_INFREQUENT_HEADWAY_MINUTES,
    hasNonStoppingTrains: hasNonStoppingTrains(line, fromStationId, rides),
  };
}

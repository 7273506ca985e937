import type { Edge } from '@/models/transit';

import { computeMean, roundToDecimals } from '../common/numbers';
import { isDaytimeTrip } from './buildPatterns';
import { findRailPath, type Rail } from './findRails';
import type { Hop } from './listHops';

/** `minutes` is the mean of the daytime runs, or of every run for a hop that has none. */
export function buildEdge({ fromStationId, toStationId, runs }: Hop, lineRails: Rail[]): Edge {
  const daytimeRuns = runs.filter((run) => isDaytimeTrip(run.trip));
  const durationsSeconds = (daytimeRuns.length > 0 ? daytimeRuns : runs).map(
    ({ from, to }) => to.arrivalSeconds - from.departureSeconds,
  );
  return {
    fromStationId,
    toStationId,
    lineId: runs[0].trip.lineId,
    minutes: roundToDecimals(computeMean(durationsSeconds) / 60, 2),
    passedStationIds: findRailPath(lineRails, fromStationId, toStationId)!.stationIds.slice(1, -1),
  };
}

import type { Route } from '@/models/route';
import type { TransitMode } from '@/models/transit';
import { planRoutes } from '@/services/routing/planRoutes';
import { listStations, toStationPlace } from '@/services/transit/stations';

import { computeMean } from '../common/numbers';
import { createSeededRandom, pickRandomItem } from '../common/seededRandom';
import type { FeedTrip } from '../gtfs/readTrips';
import { replayRoute } from './replayRoute';

export interface RouteSample {
  /** Routes start and end at stations of these modes. */
  modes: TransitMode[];
  maxMeanErrorMinutes: number;
}

export interface CheckReport {
  isPassed: boolean;
  lines: string[];
}

const SAMPLE_SEED = 1;
const ROUTE_COUNT = 400;
/** From 10:00 to 14:10. The step is a multiple of no headway, so every phase of a wait is met. */
const START_TIMES_SECONDS = Array.from({ length: 12 }, (_, index) => 10 * 3600 + index * 1363);
/** A longer wait is a gap in the service. No estimate describes it, and the app warns instead. */
const MAX_WAIT_MINUTES = 120;

function planSampleRoutes(modes: TransitMode[]): Route[] {
  const random = createSeededRandom(SAMPLE_SEED);
  const places = listStations()
    .filter((station) => station.modes.some((mode) => modes.includes(mode)))
    .map(toStationPlace);
  return Array.from({ length: ROUTE_COUNT }, () => {
    const origin = pickRandomItem(places, random);
    const destination = pickRandomItem(
      places.filter((place) => place !== origin),
      random,
    );
    const plan = planRoutes({ origin, destination, avoidedLineIds: [], isAccessibleOnly: false });
    if (plan.status === 'blocked') {
      throw new Error(`no route from "${origin.label}" to "${destination.label}"`);
    }
    return plan.routes[0];
  });
}

/** Compares the minutes of seeded routes with their mean duration on the real trips. */
export function checkRoutes(
  tripsByLineId: Map<string, FeedTrip[]>,
  { modes, maxMeanErrorMinutes }: RouteSample,
): CheckReport {
  const errorsMinutes: number[] = [];
  const gapErrorsMinutes: number[] = [];
  const remarks: string[] = [];
  for (const route of planSampleRoutes(modes)) {
    const name = `${route.originPlace.label} to ${route.destPlace.label}`;
    const replays = replayRoute(route.legs, tripsByLineId, START_TIMES_SECONDS);
    if (!replays.every((replay) => replay !== null)) {
      remarks.push(`no train for a ride: ${name}`);
      continue;
    }
    const realMinutes = computeMean(replays.map((replay) => replay.minutes));
    const hasGap = replays.some((replay) => replay.longestTransferWaitMinutes > MAX_WAIT_MINUTES);
    (hasGap ? gapErrorsMinutes : errorsMinutes).push(Math.abs(route.totalMinutes - realMinutes));
    if (hasGap) remarks.push(`service gap of over ${MAX_WAIT_MINUTES} min: ${name}`);
  }

  const allErrorsMinutes = [...errorsMinutes, ...gapErrorsMinutes];
  const meanErrorMinutes = computeMean(errorsMinutes);
  return {
    isPassed: allErrorsMinutes.length === ROUTE_COUNT && meanErrorMinutes <= maxMeanErrorMinutes,
    lines: [
      `routes with a real train for every ride: ${allErrorsMinutes.length} of ${ROUTE_COUNT}`,
      `mean error without service gaps: ${meanErrorMinutes.toFixed(2)} min (at most ${maxMeanErrorMinutes})`,
      `mean error with them: ${computeMean(allErrorsMinutes).toFixed(2)} min`,
      ...remarks,
    ],
  };
}

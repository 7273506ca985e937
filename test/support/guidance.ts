import type { Place } from '@/models/place';
import { buildRideLeg } from '@/services/routing/buildRideLeg';
import { planRoutes } from '@/services/routing/planRoutes';

import { getLineByName, getStationByName } from './network';
import { getStationPlace } from './places';

/** A string is a station's name. */
export function planBestRoute(from: Place | string, to: Place | string, isAccessibleOnly = false) {
  const [origin, destination] = [from, to].map((end) =>
    typeof end === 'string' ? getStationPlace(end) : end,
  );
  const plan = planRoutes({ origin, destination, avoidedLineIds: [], isAccessibleOnly });
  if (plan.status === 'blocked') throw new Error('expected a route, received status "blocked"');
  return plan.routes[0];
}

export function createRide(shortName: string, fromName: string, toName: string, minutes = 10) {
  const [fromId, toId] = [fromName, toName].map((name) => getStationByName(name).id);
  return buildRideLeg(getLineByName(shortName), fromId, toId, minutes);
}

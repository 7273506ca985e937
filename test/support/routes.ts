import type { Coordinate } from '@/models/geo';
import type { Place } from '@/models/place';
import type { RideLeg, Route, RouteOption, RoutePlan } from '@/models/route';
import { toPositionPlace } from '@/services/places/positionPlace';
import { buildRideLeg } from '@/services/routing/buildRideLeg';
import { planRoutes } from '@/services/routing/planRoutes';
import { getLine } from '@/services/transit/lines';

import { getLineByName, getStationByName } from './network';
import { getStationPlace } from './places';

/** A place, or the name of a station. */
type Endpoint = Place | string;

interface TripRestrictions {
  avoidedLineNames?: string[];
  isAccessibleOnly?: boolean;
}

export function toPlace(endpoint: Endpoint): Place {
  return typeof endpoint === 'string' ? getStationPlace(endpoint) : endpoint;
}

export function createPositionPlace(coordinate: Coordinate): Place {
  return toPositionPlace('Position', coordinate);
}

export function planTrip(
  from: Endpoint,
  to: Endpoint,
  { avoidedLineNames = [], isAccessibleOnly = false }: TripRestrictions = {},
): RoutePlan {
  return planRoutes({
    origin: toPlace(from),
    destination: toPlace(to),
    avoidedLineIds: avoidedLineNames.map((shortName) => getLineByName(shortName).id),
    isAccessibleOnly,
  });
}

export function listTripRoutes(...trip: Parameters<typeof planTrip>): RouteOption[] {
  const plan = planTrip(...trip);
  return plan.status === 'blocked' ? [] : plan.routes;
}

export function findBestRoute(...trip: Parameters<typeof planTrip>): RouteOption {
  return listTripRoutes(...trip)[0];
}

export function listRides(route: Route): RideLeg[] {
  return route.legs.filter((leg) => leg.type === 'ride');
}

/** Names each ride by its line and any other leg by its type: ['12', 'transfer', '1']. */
export function summarizeLegs(route: Route): string[] {
  return route.legs.map((leg) => (leg.type === 'ride' ? getLine(leg.lineId).shortName : leg.type));
}

export function createRide(shortName: string, fromName: string, toName: string, minutes = 10) {
  const [fromId, toId] = [fromName, toName].map((name) => getStationByName(name).id);
  return buildRideLeg(getLineByName(shortName), fromId, toId, minutes);
}

import type { Place } from './place';

/** A straight-line walk. A null station id stands for the route's origin or destination. */
export interface WalkLeg {
  type: 'walk';
  lineId: null;
  fromStationId: string | null;
  toStationId: string | null;
  stops: 0;
  minutes: number;
  distanceMeters: number;
}

export interface RideLeg {
  type: 'ride';
  lineId: string;
  fromStationId: string;
  toStationId: string;
  stops: number;
  minutes: number;
  /** Every call of the ride, the boarding and exit stations included. */
  stationIds: string[];
  /** The signed destinations of the trains that make this ride, most frequent first. */
  terminusNames: string[];
  /** Mean interval between the trains that make this ride. */
  headwayMinutes: number;
  /** True when trains are so rare that the rider should check the timetable. */
  isInfrequent: boolean;
  /** The usual values of `stops`, ascending. Several when express and local trains both call. */
  stopCounts: number[];
  /** On a loop, the terminus signed at the boarding station. The rider stays on board there. */
  loopTerminusName: string | null;
  /** True when some trains leaving in this direction do not call at the exit station. */
  hasNonStoppingTrains: boolean;
}

/** A change of train, or a walk through a link between two stations. */
export interface TransferLeg {
  type: 'transfer';
  lineId: null;
  fromStationId: string;
  toStationId: string;
  stops: 0;
  /** `walkMinutes` + `waitMinutes`. */
  minutes: number;
  walkMinutes: number;
  waitMinutes: number;
}

export type Leg = WalkLeg | RideLeg | TransferLeg;

export interface Route {
  originPlace: Place;
  destPlace: Place;
  legs: Leg[];
  /** The sum of the legs' whole minutes. Excludes the wait for the first train. */
  totalMinutes: number;
  transfers: number;
}

export interface RouteRestrictions {
  avoidedLineIds: string[];
  isAccessibleOnly: boolean;
}

export interface RouteRequest extends RouteRestrictions {
  origin: Place;
  destination: Place;
}

export type RouteReason = 'best' | 'fewer_transfers' | 'other_station' | 'walk';

export interface RouteOption extends Route {
  reason: RouteReason;
  /** Whole minutes gained on the best route, waits included; 0 when the option is not faster. */
  savedMinutes: number;
}

/** `routes[0]` is the best route. For `already_there` it has at most one leg, a walk. */
export type RoutePlan =
  | { status: 'found' | 'already_there'; routes: RouteOption[] }
  | { status: 'blocked'; blockingRestrictions: RouteRestrictions };

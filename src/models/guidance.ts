import type { Coordinate } from './geo';
import type { TransferLeg } from './route';

/** Wheelchair access to one line's platforms at a station, from best to worst. */
export const PLATFORM_ACCESS_LEVELS = [
  'step_free',
  'staff_help',
  'booking',
  'not_accessible',
] as const;

export type PlatformAccess = (typeof PLATFORM_ACCESS_LEVELS)[number];

/** A part of the train, in its direction of travel. */
export type BoardingPosition = 'front' | 'middle' | 'rear';

/** A way between the street and a station. Some are one-way. */
export interface Entrance extends Coordinate {
  stationId: string;
  /** The number on the exit signs. Several entrances of a station can share one. */
  number: number | null;
  /** The street or landmark on the exit signs. Empty when the feed has none. */
  name: string;
}

/** `weekday` is Monday to Thursday. `sunday` includes public holidays. */
export const DAY_TYPES = ['weekday', 'friday', 'saturday', 'sunday'] as const;

export type DayType = (typeof DAY_TYPES)[number];

/**
 * Typical first and last departures, in minutes after midnight of the service day in Paris, rounded
 * to 5 minutes. Values of 1440 and above fall on the next calendar date.
 */
export interface ServiceSpan {
  firstMinute: number;
  lastMinute: number;
}

/**
 * `minute` is the typical first departure for `before_first`, and otherwise the last.
 * `no_direct_train` means that the line is running, but the ride needs a change at `stationId`.
 */
export type ServiceWarning =
  | { kind: 'near_last' | 'past_last' | 'before_first'; minute: number }
  | { kind: 'no_direct_train'; stationId: string }
  | { kind: 'no_service' };

/** The hints for one ride. A field is null where the data has nothing to say. */
export interface RideGuidance {
  /**
   * Set when the rider comes from, or continues through, the street. When an indoor link joins the
   * ride to the route's first or last walk, they are those of the linked station.
   */
  entrance: Entrance | null;
  exit: Entrance | null;
  /** The position nearest the way onward: the exit, the link or the next ride's platform. */
  boardingPosition: BoardingPosition | null;
  boardingAccess: PlatformAccess;
  alightingAccess: PlatformAccess;
  /** The trains that make this ride on the current service day. */
  serviceSpan: ServiceSpan | null;
  /** For the time at which a rider who leaves now reaches the platform. */
  serviceWarning: ServiceWarning | null;
}

/** Parallel to `Route.legs`; null for a leg that is not a ride. */
export type RouteGuidance = (RideGuidance | null)[];

export type TicketKind = 'metro_train_rer' | 'bus_tram' | 'airport' | 'sncf';

interface Ticket {
  kind: TicketKind;
  /** Null for `sncf`. */
  priceCents: number | null;
}

export interface RouteFare {
  /** In order of use; a kind can repeat. Empty for a walk. */
  tickets: Ticket[];
  /** Null when there is no ticket, or a ticket has no price. Excludes `unpricedLineIds`. */
  totalCents: number | null;
  /** Shown with every price. */
  tariffYear: number;
  /** Ridden lines whose fare is not confirmed. */
  unpricedLineIds: string[];
  /** Transfers within one ticket that may leave the gates, and so may need a new ticket. */
  streetTransfers: TransferLeg[];
}

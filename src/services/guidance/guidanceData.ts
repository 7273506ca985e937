/** The formats of the files that scripts/guidance writes, and their loaders. */
import type { BoardingPosition, DayType, Entrance, PlatformAccess } from '@/models/guidance';
import { createLazyGetter } from '@/utils/createLazyGetter';

/** By line id, then station id. */
export type AccessTable = Record<string, Record<string, PlatformAccess | undefined> | undefined>;

/** The platform from which a line's trains leave for one of `nextStationIds`. */
export interface DeparturePlatform {
  lineId: string;
  /** GTFS stop id. */
  stopId: string;
  nextStationIds: string[];
  /** The indexes in `StationLayout.entrances` that lead to the platform. */
  entranceIndexes: number[];
}

/** The platform at which a line's trains arrive from one of `previousStationIds`. */
export interface ArrivalPlatform {
  lineId: string;
  previousStationIds: string[];
  /** The indexes in `StationLayout.entrances` that the platform leads to. */
  exitIndexes: number[];
  /** Keyed by the index of an exit or by the `stopId` of a departure platform. */
  positions: Record<number | string, BoardingPosition | undefined>;
}

export interface StationLayout {
  entrances: Entrance[];
  departures: DeparturePlatform[];
  arrivals: ArrivalPlatform[];
}

/** A trip that is the first or the last of its day between at least one pair of stations. */
export interface BoundaryTrip {
  /** The calls, as indexes in `LineService.stationIds`. */
  stationIndexes: number[];
  /** The departure of each call, in the unit of `ServiceSpan`. */
  minutes: number[];
}

export interface LineService {
  /** In the order of the line's strip. */
  stationIds: string[];
  /** The terminus that trains run through, on a line that ends in a loop. */
  loopTerminusId?: string;
  trips: Record<DayType, BoundaryTrip[]>;
}

export const getAccessTable = createLazyGetter(
  () => require('@assets/data/platformAccess.json') as AccessTable,
);

const getStationLayouts = createLazyGetter(
  () => require('@assets/data/stationLayouts.json') as Record<string, StationLayout | undefined>,
);

/** The layout of a station with no entrance, such as a tram stop, is empty. */
export function getStationLayout(stationId: string): StationLayout {
  return getStationLayouts()[stationId] ?? { entrances: [], departures: [], arrivals: [] };
}

/** By line id. */
export const getLineServices = createLazyGetter(
  () => require('@assets/data/lineServices.json') as Record<string, LineService>,
);

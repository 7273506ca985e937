/** Typical first and last trains. A gap in the middle of the day is not modelled. */
import type { DayType, ServiceSpan } from '@/models/guidance';
import type { Station } from '@/models/transit';

import { getLineServices } from './guidanceData';

export interface Departure {
  stationId: string;
  lineId: string;
  dayType: DayType;
}

export interface DestinationSpan extends ServiceSpan {
  destinationId: string;
}

interface OnwardTrip {
  minute: number;
  /** The calls after the departure station. */
  stationIds: string[];
}

const MINUTES_PER_DAY = 24 * 60;
const MIN_NIGHT_BREAK_MINUTES = 45;
/** Trains that end short of a terminus are listed when they extend its span by more than this. */
const SHORT_TURN_MARGIN_MINUTES = 10;
/** A destination served for a shorter time is a depot run or a one-off extension. */
const MIN_REGULAR_SPAN_MINUTES = 180;

function listOnwardTrips({ stationId, lineId, dayType }: Departure): OnwardTrip[] {
  const { stationIds, trips } = getLineServices()[lineId];
  const stationIndex = stationIds.indexOf(stationId);
  // A trip round a loop calls at a station twice.
  return trips[dayType].flatMap(({ stationIndexes, minutes }) =>
    [...new Set([stationIndexes.indexOf(stationIndex), stationIndexes.lastIndexOf(stationIndex)])]
      .filter((callIndex) => callIndex >= 0 && callIndex < stationIndexes.length - 1)
      .map((callIndex) => ({
        minute: minutes[callIndex],
        stationIds: stationIndexes.slice(callIndex + 1).map((index) => stationIds[index]),
      })),
  );
}

function computeSpan(trips: OnwardTrip[]): ServiceSpan | null {
  if (trips.length === 0) return null;
  const minutes = trips.map((trip) => trip.minute);
  return { firstMinute: Math.min(...minutes), lastMinute: Math.max(...minutes) };
}

function computeSpanTo(trips: OnwardTrip[], destinationId: string): ServiceSpan | null {
  return computeSpan(trips.filter((trip) => trip.stationIds.includes(destinationId)));
}

/** Covers every line and direction. Returns null when no train leaves on that type of day. */
export function findStationSpan(
  { id: stationId, lineIds }: Station,
  dayType: DayType,
): ServiceSpan | null {
  return computeSpan(lineIds.flatMap((lineId) => listOnwardTrips({ stationId, lineId, dayType })));
}

/** Returns null when no direct train reaches `destinationId` on that type of day. */
export function findServiceSpan(departure: Departure, destinationId: string): ServiceSpan | null {
  return computeSpanTo(listOnwardTrips(departure), destinationId);
}

/**
 * Returns the span towards each terminus, and towards a station short of one when trains reach it
 * earlier or later, as during night works.
 */
export function listDestinationSpans(departure: Departure): DestinationSpan[] {
  const service = getLineServices()[departure.lineId];
  const trips = listOnwardTrips(departure).map(({ minute, stationIds }) => {
    const loopIndex = stationIds.findIndex((id) => id === service.loopTerminusId);
    return { minute, stationIds: loopIndex < 0 ? stationIds : stationIds.slice(0, loopIndex + 1) };
  });
  const destinationIds = new Set(trips.map(({ stationIds }) => stationIds[stationIds.length - 1]));
  const spans = service.stationIds
    .filter((stationId) => destinationIds.has(stationId))
    .map((destinationId) => ({ destinationId, ...computeSpanTo(trips, destinationId)! }))
    .filter((span) => span.lastMinute - span.firstMinute >= MIN_REGULAR_SPAN_MINUTES);

  function isCoveredBy(span: DestinationSpan, other: DestinationSpan): boolean {
    return (
      other.firstMinute - span.firstMinute <= SHORT_TURN_MARGIN_MINUTES &&
      span.lastMinute - other.lastMinute <= SHORT_TURN_MARGIN_MINUTES &&
      trips.some(({ stationIds }) => {
        const callIndex = stationIds.indexOf(span.destinationId);
        return callIndex >= 0 && callIndex < stationIds.indexOf(other.destinationId);
      })
    );
  }

  return spans.filter((span) => !spans.some((other) => isCoveredBy(span, other)));
}

export function isAllNightService({ firstMinute, lastMinute }: ServiceSpan): boolean {
  return firstMinute + MINUTES_PER_DAY - lastMinute < MIN_NIGHT_BREAK_MINUTES;
}

import { z } from 'zod';

import { idField, integerField, timeField } from './fields';
import { readFeedTable, streamFeedTable } from './readFeedTable';
import type { FeedStop } from './readStops';
import { findServiceIds, getNextDate, readServiceCalendar } from './serviceCalendar';

/** Times are seconds after the midnight that starts the service day, so they can exceed 24 h. */
export interface FeedCall {
  /** The platform. */
  stopId: string;
  stationId: string;
  arrivalSeconds: number;
  departureSeconds: number;
}

export interface FeedTrip {
  id: string;
  lineId: string;
  /** The shapes that the trip follows, end to end. Empty when the feed gives none. */
  shapeIds: string[];
  /** At least two, in travel order. */
  calls: FeedCall[];
}

export interface TripSelection {
  lineIds: readonly string[];
  /** Service days, as YYYY-MM-DD. */
  dates: readonly string[];
  stopsById: Map<string, FeedStop>;
}

const SECONDS_PER_DAY = 24 * 3600;
/** A trip that starts before 03:00 belongs to the previous service day. */
const SERVICE_DAY_START_SECONDS = 3 * 3600;

const tripSchema = z.object({
  route_id: idField,
  service_id: idField,
  trip_id: idField,
  shape_id: z.string(),
});

const stopTimeSchema = z.object({
  trip_id: idField,
  arrival_time: timeField,
  departure_time: timeField,
  stop_id: idField,
  stop_sequence: integerField,
});

/** Sorts the calls, and merges consecutive ones at one station. */
function orderCalls(callsBySequence: Map<number, FeedCall>): FeedCall[] {
  const calls: FeedCall[] = [];
  for (const [, call] of [...callsBySequence].sort(([left], [right]) => left - right)) {
    const previousCall = calls.at(-1);
    if (previousCall?.stationId !== call.stationId) calls.push(call);
    else previousCall.departureSeconds = call.departureSeconds;
  }
  return calls;
}

function validateCall(call: FeedCall, sequence: number, otherCalls: Map<number, FeedCall>): void {
  if (call.departureSeconds < call.arrivalSeconds) {
    throw new Error('departure_time precedes arrival_time');
  }
  for (const [otherSequence, otherCall] of otherCalls) {
    if (otherSequence === sequence) throw new Error(`duplicate stop_sequence ${sequence}`);
    const [earlier, later] = otherSequence < sequence ? [otherCall, call] : [call, otherCall];
    if (later.arrivalSeconds < earlier.departureSeconds) {
      throw new Error(`times of stop_sequence ${otherSequence} and ${sequence} are out of order`);
    }
  }
}

async function readCallsByTripId(
  feedPath: string,
  tripIds: string[],
  stopsById: Map<string, FeedStop>,
): Promise<Map<string, FeedCall[]>> {
  const unorderedCalls = new Map(tripIds.map((tripId) => [tripId, new Map<number, FeedCall>()]));
  await streamFeedTable(
    feedPath,
    'stop_times.txt',
    stopTimeSchema,
    (row) => {
      const stationId = stopsById.get(row.stop_id)?.stationId;
      if (stationId === undefined || !stopsById.has(stationId)) {
        throw new Error(`stop_id "${row.stop_id}" or its parent_station is not in stops.txt`);
      }
      const call = {
        stopId: row.stop_id,
        stationId,
        arrivalSeconds: row.arrival_time,
        departureSeconds: row.departure_time,
      };
      const tripCalls = unorderedCalls.get(row.trip_id)!;
      validateCall(call, row.stop_sequence, tripCalls);
      tripCalls.set(row.stop_sequence, call);
    },
    { filter: (record) => unorderedCalls.has(record.trip_id) },
  );
  return new Map([...unorderedCalls].map(([tripId, calls]) => [tripId, orderCalls(calls)]));
}

function shiftToPreviousDay(trip: FeedTrip): FeedTrip {
  const calls = trip.calls.map((call) => ({
    ...call,
    arrivalSeconds: call.arrivalSeconds + SECONDS_PER_DAY,
    departureSeconds: call.departureSeconds + SECONDS_PER_DAY,
  }));
  return { ...trip, calls };
}

function isOvernightTrip(trip: FeedTrip): boolean {
  return trip.calls[0].departureSeconds < SERVICE_DAY_START_SECONDS;
}

/** Returns the trips of each service day by departure time, in one pass over stop_times.txt. */
export async function readTripsByDate(
  feedPath: string,
  { lineIds, dates, stopsById }: TripSelection,
): Promise<Map<string, FeedTrip[]>> {
  const calendar = await readServiceCalendar(feedPath);
  const calendarDates = dates.flatMap((date) => [date, getNextDate(date)]);
  const serviceIds = new Set(calendarDates.flatMap((date) => [...findServiceIds(calendar, date)]));
  const tripRows = await readFeedTable(feedPath, 'trips.txt', tripSchema, {
    filter: (record) => lineIds.includes(record.route_id) && serviceIds.has(record.service_id),
  });
  const tripIds = tripRows.map((row) => row.trip_id);
  const callsByTripId = await readCallsByTripId(feedPath, tripIds, stopsById);

  function listCalendarTrips(date: string): FeedTrip[] {
    const activeServiceIds = findServiceIds(calendar, date);
    return tripRows
      .filter((row) => activeServiceIds.has(row.service_id))
      .map((row) => ({
        id: row.trip_id,
        lineId: row.route_id,
        shapeIds: row.shape_id === '' ? [] : [row.shape_id],
        calls: callsByTripId.get(row.trip_id)!,
      }))
      .filter((trip) => trip.calls.length >= 2);
  }

  function listServiceDayTrips(date: string): FeedTrip[] {
    return [
      ...listCalendarTrips(date).filter((trip) => !isOvernightTrip(trip)),
      ...listCalendarTrips(getNextDate(date)).filter(isOvernightTrip).map(shiftToPreviousDay),
    ].sort((left, right) => left.calls[0].departureSeconds - right.calls[0].departureSeconds);
  }

  return new Map(dates.map((date) => [date, listServiceDayTrips(date)]));
}

import { z } from 'zod';

import type { Coordinate } from '@/models/geo';
import { groupItems } from '@/utils/groupItems';

import { idField, integerField, latitudeField, longitudeField } from '../gtfs/fields';
import { readFeedTable } from '../gtfs/readFeedTable';
import { readStops, type FeedStop } from '../gtfs/readStops';
import { readTripsByDate, type FeedTrip } from '../gtfs/readTrips';
import { joinLoopTrips } from './joinLoopTrips';
import type { LineDefinition } from './readCorrections';

export interface FeedLine extends LineDefinition {
  colorHex: string;
  textColorHex: string;
  /** The trips of the service day, by departure time. */
  trips: FeedTrip[];
}

/** A published walking time between two platforms. */
interface FeedTransfer {
  fromStopId: string;
  toStopId: string;
  seconds: number;
}

/** The part of a GTFS feed that concerns the selected lines on one service day. */
export interface NetworkFeed {
  serviceDate: string;
  lines: FeedLine[];
  stopsById: Map<string, FeedStop>;
  shapesById: Map<string, Coordinate[]>;
  transfers: FeedTransfer[];
}

const colorField = z
  .string()
  .regex(/^[0-9a-f]{6}$/i, 'expected RRGGBB')
  .transform((digits) => `#${digits.toUpperCase()}`);

const routeSchema = z.object({
  route_id: idField,
  route_color: colorField,
  route_text_color: colorField,
});

const shapePointSchema = z.object({
  shape_id: idField,
  shape_pt_lat: latitudeField,
  shape_pt_lon: longitudeField,
  shape_pt_sequence: integerField,
});

const transferSchema = z.object({
  from_stop_id: idField,
  to_stop_id: idField,
  min_transfer_time: integerField,
});

/** Returns the distinct platforms that `trips` call at. */
export function listCalledStopIds(trips: FeedTrip[]): string[] {
  return [...new Set(trips.flatMap((trip) => trip.calls.map((call) => call.stopId)))];
}

async function readShapes(feedPath: string, trips: FeedTrip[]): Promise<Map<string, Coordinate[]>> {
  const shapeIds = new Set(trips.flatMap((trip) => trip.shapeIds));
  const rows = await readFeedTable(feedPath, 'shapes.txt', shapePointSchema, {
    filter: (record) => shapeIds.has(record.shape_id),
  });
  return new Map(
    [...groupItems(rows, (row) => row.shape_id)].map(([shapeId, points]) => [
      shapeId,
      points
        .sort((left, right) => left.shape_pt_sequence - right.shape_pt_sequence)
        .map((point) => ({ lat: point.shape_pt_lat, lon: point.shape_pt_lon })),
    ]),
  );
}

async function readTransfers(feedPath: string, trips: FeedTrip[]): Promise<FeedTransfer[]> {
  const stopIds = new Set(listCalledStopIds(trips));
  const rows = await readFeedTable(feedPath, 'transfers.txt', transferSchema, {
    filter: (record) =>
      stopIds.has(record.from_stop_id) &&
      stopIds.has(record.to_stop_id) &&
      record.min_transfer_time !== '',
  });
  return rows.map((row) => ({
    fromStopId: row.from_stop_id,
    toStopId: row.to_stop_id,
    seconds: row.min_transfer_time,
  }));
}

export async function readNetworkFeed(
  feedPath: string,
  serviceDate: string,
  definitions: LineDefinition[],
): Promise<NetworkFeed> {
  const lineIds = definitions.map((line) => line.id);
  const routes = await readFeedTable(feedPath, 'routes.txt', routeSchema, {
    filter: (record) => lineIds.includes(record.route_id),
  });
  const stopsById = await readStops(feedPath);
  const tripsByDate = await readTripsByDate(feedPath, { lineIds, dates: [serviceDate], stopsById });
  const trips = tripsByDate.get(serviceDate)!;

  const lines = definitions.map((line) => {
    const description = `route_id "${line.id}" (line ${line.shortName})`;
    const route = routes.find((row) => row.route_id === line.id);
    if (route === undefined) throw new Error(`${feedPath}: routes.txt lacks ${description}`);
    const lineTrips = trips.filter((trip) => trip.lineId === line.id);
    if (lineTrips.length === 0) {
      throw new Error(`${feedPath}: trips.txt has no trip on ${serviceDate} for ${description}`);
    }
    return {
      ...line,
      colorHex: route.route_color,
      textColorHex: route.route_text_color,
      trips: line.loopTerminusId ? joinLoopTrips(lineTrips, line.loopTerminusId) : lineTrips,
    };
  });

  return {
    serviceDate,
    lines,
    stopsById,
    shapesById: await readShapes(feedPath, trips),
    transfers: await readTransfers(feedPath, trips),
  };
}

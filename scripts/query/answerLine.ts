import { z } from 'zod';

import type { Coordinate } from '@/models/geo';
import type { Place, PlaceKind } from '@/models/place';
import type { RouteOption, RouteRestrictions } from '@/models/route';
import { toPositionPlace } from '@/services/places/positionPlace';
import { planRoutes } from '@/services/routing/planRoutes';
import { searchPlaces } from '@/services/search/searchPlaces';
import { searchStreets } from '@/services/streets/searchStreets';
import { getLine } from '@/services/transit/lines';
import { getStation, toStationPlace } from '@/services/transit/stations';

interface SearchResult extends Coordinate {
  kind: PlaceKind;
  id: string;
  name: string;
}

export type Answer =
  | { routes: RouteOption[]; blockingRestrictions?: RouteRestrictions }
  | { results: SearchResult[] }
  | { error: string };

export const MAX_LINE_LENGTH = 65_536;

const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const endpointSchema = z.union([z.string().trim(), coordinateSchema], {
  error: 'expected a station id or {"lat": number, "lon": number}',
});

const routeRequestSchema = z.object({
  from: endpointSchema,
  to: endpointSchema,
  avoidedLineIds: z.array(z.string().trim()).default([]),
  isAccessibleOnly: z.boolean().default(false),
});

const searchRequestSchema = z.object({ query: z.string() });

function toPlace(endpoint: string | Coordinate): Place {
  if (typeof endpoint === 'string') return toStationPlace(getStation(endpoint));
  return toPositionPlace(`${endpoint.lat}, ${endpoint.lon}`, endpoint);
}

function answerRouteRequest(request: z.output<typeof routeRequestSchema>): Answer {
  const plan = planRoutes({
    origin: toPlace(request.from),
    destination: toPlace(request.to),
    avoidedLineIds: request.avoidedLineIds.map((lineId) => getLine(lineId).id),
    isAccessibleOnly: request.isAccessibleOnly,
  });
  if (plan.status !== 'blocked') return { routes: plan.routes };
  return { routes: [], blockingRestrictions: plan.blockingRestrictions };
}

/** An address has no id of its own, so its label serves as one. */
async function answerSearchRequest(query: string): Promise<Answer> {
  const places = searchPlaces(query, { language: 'en' }).groups.flatMap((group) => group.places);
  const streets = await searchStreets(query);
  const addresses = streets.map((street) => ({ ...street, kind: 'address' as const, refId: null }));
  return {
    results: [...places, ...addresses].map(({ kind, refId, label, lat, lon }) => ({
      kind,
      id: refId ?? label,
      name: label,
      lat,
      lon,
    })),
  };
}

async function answerRequest(line: string): Promise<Answer> {
  if (line.length > MAX_LINE_LENGTH) {
    throw new Error(`line length must be at most ${MAX_LINE_LENGTH} characters`);
  }
  // `trim` also removes a byte order mark and a carriage return.
  const json = line.trim();
  if (json === '') throw new Error('expected a JSON object, received an empty line');
  const request = z.looseObject({}).parse(JSON.parse(json));
  const isSearch = 'query' in request;
  const isRoute = 'from' in request || 'to' in request;
  if (isSearch === isRoute) throw new Error('expected either "query", or "from" and "to"');
  return isSearch
    ? answerSearchRequest(searchRequestSchema.parse(request).query)
    : answerRouteRequest(routeRequestSchema.parse(request));
}

function formatError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return (error as Error).message;
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'line'}: ${message}`)
    .join('; ');
}

/** Answers one line of input from the app's own services. Never rejects. */
export function answerLine(line: string): Promise<Answer> {
  return answerRequest(line).catch((error: unknown) => ({ error: formatError(error) }));
}

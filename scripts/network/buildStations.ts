import type { Coordinate } from '@/models/geo';
import type { Station } from '@/models/transit';
import { normalizeText } from '@/services/search/normalizeText';
import { groupItems } from '@/utils/groupItems';

import { findLocality, type Boundary, type Locality } from './findLocality';
import type { Rail } from './findRails';
import { locateStationOnRails } from './locateStations';
import { cleanName, type Corrections } from './readCorrections';
import type { NetworkFeed } from './readNetworkFeed';

export interface NetworkSources {
  feed: NetworkFeed;
  corrections: Corrections;
  boundaries: Boundary[];
  diagramPositions: Record<string, [x: number, y: number]>;
}

/** Returns the display name, then each other name that a search would not match by it. */
function listNames(
  stationId: string,
  stopIds: string[],
  { feed, corrections }: NetworkSources,
): string[] {
  const correction = corrections.stationNames.find(({ id }) => id === stationId);
  const names = [
    ...(correction ? [correction.name, ...correction.aliases] : []),
    ...[stationId, ...stopIds].map((stopId) => cleanName(feed.stopsById.get(stopId)!.name)),
  ];
  return [...groupItems(names, normalizeText).values()].map(([name]) => name);
}

function getLocality(
  stationId: string,
  position: Coordinate,
  { boundaries, corrections }: NetworkSources,
): Locality {
  const correction = corrections.stationLocalities.find(({ id }) => id === stationId);
  if (correction) return { name: correction.locality, isCityCenter: false };
  const locality = findLocality(boundaries, position);
  if (locality === undefined) {
    throw new Error(
      `station "${stationId}" at ${position.lat}, ${position.lon} is outside every boundary: ` +
        'add it to stationLocalities.json',
    );
  }
  return locality;
}

/** Returns every station with a call on the service day, sorted by id. */
export function buildStations(sources: NetworkSources, rails: Rail[]): Station[] {
  const calls = sources.feed.lines.flatMap((line) =>
    line.trips.flatMap((trip) =>
      trip.calls.map((call) => ({ ...call, line, isDeparture: call !== trip.calls.at(-1) })),
    ),
  );
  const callsByStationId = groupItems(calls, (call) => call.stationId);

  return [...callsByStationId.keys()].sort().map((id) => {
    const stationCalls = callsByStationId.get(id)!;
    const lines = [...new Set(stationCalls.map((call) => call.line))];
    const stopIds = [...new Set(stationCalls.map((call) => call.stopId))];
    const [name, ...aliases] = listNames(id, stopIds, sources);
    const position = locateStationOnRails(id, rails);
    const locality = getLocality(id, position, sources);
    const [diagramX, diagramY] = sources.diagramPositions[id] ?? [0, 0];
    return {
      id,
      name,
      aliases,
      ...position,
      locality: locality.name,
      modes: [...new Set(lines.map((line) => line.mode))],
      lineIds: lines.map((line) => line.id),
      isCityCenter: locality.isCityCenter,
      isAccessStation: lines.some((line) => line.hasAccessStations),
      dailyDepartureCount: stationCalls.filter((call) => call.isDeparture).length,
      diagramX,
      diagramY,
    };
  });
}

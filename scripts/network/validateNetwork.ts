import type { Station } from '@/models/transit';
import { findMinimum } from '@/utils/findMinimum';

import type { CompiledNetwork } from './compileNetwork';
import type { Corrections } from './readCorrections';
import type { NetworkFeed } from './readNetworkFeed';

type StationPair = [fromStationId: string, toStationId: string];

function findReachableIds(startId: string, pairs: StationPair[]): Set<string> {
  const reachedIds = new Set([startId]);
  // Iterating a Set also visits the ids added meanwhile.
  for (const stationId of reachedIds) {
    for (const [fromId, toId] of pairs) if (fromId === stationId) reachedIds.add(toId);
  }
  return reachedIds;
}

/** Returns the stations that daytime trains and links do not join to the busiest one, both ways. */
function listDisconnectedStations({ stations, lines, transfers }: CompiledNetwork): Station[] {
  const ridePairs = lines
    .flatMap((line) => line.patterns)
    .flatMap(({ stationIds }) =>
      stationIds.slice(1).map((toId, index): StationPair => [stationIds[index], toId]),
    );
  const linkPairs = transfers.map((link): StationPair => [link.stationId, link.toStationId]);
  const pairs = [...ridePairs, ...linkPairs];
  const reversedPairs = pairs.map(([fromId, toId]): StationPair => [toId, fromId]);
  const hub = findMinimum(stations, (station) => -station.dailyDepartureCount);
  const idsFromHub = findReachableIds(hub.id, pairs);
  const idsToHub = findReachableIds(hub.id, reversedPairs);
  return stations.filter(({ id }) => !idsFromHub.has(id) || !idsToHub.has(id));
}

/** Throws when a correction names a station that the feed does not have. */
export function validateCorrections(corrections: Corrections, { stopsById }: NetworkFeed): void {
  for (const table of ['stationNames', 'stationLocalities'] as const) {
    const row = corrections[table].find(({ id }) => stopsById.get(id)?.kind !== 'station');
    if (row) throw new Error(`${table}.json: id "${row.id}" is not a station of stops.txt`);
  }
}

/** Throws unless every line runs and every station reaches every other, in the daytime. */
export function validateNetwork(network: CompiledNetwork): void {
  const { lines, metadata } = network;
  const idleLine = lines.find((line) => line.patterns.length === 0);
  if (idleLine) {
    throw new Error(`line ${idleLine.shortName} has no daytime trip on ${metadata.serviceDate}`);
  }

  const names = listDisconnectedStations(network).map((station) => station.name);
  if (names.length > 0) {
    throw new Error(`stations disconnected on ${metadata.serviceDate}: ${names.join(', ')}`);
  }
}

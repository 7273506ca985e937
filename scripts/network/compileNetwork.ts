import type { Edge, Line, NetworkMetadata, Station, Track, Transfer } from '@/models/transit';

import { buildBranches } from './buildBranches';
import { buildHops } from './buildHops';
import { buildPatterns, isDaytimeTrip } from './buildPatterns';
import { buildStations, type NetworkSources } from './buildStations';
import { buildTracks, selectTrackHops } from './buildTracks';
import { buildTransfers } from './buildTransfers';
import type { FeedLine } from './readNetworkFeed';

export interface CompiledNetwork {
  stations: Station[];
  lines: Line[];
  edges: Edge[];
  transfers: Transfer[];
  tracks: Track[];
  metadata: NetworkMetadata;
}

function buildLine(line: FeedLine, edges: Edge[], stationsById: Map<string, Station>): Line {
  const { id, shortName, mode, colorHex, textColorHex, trips, loopTerminusId } = line;
  const lineEdges = edges.filter((edge) => edge.lineId === id);
  // A lone rush-hour train can run past the signed terminus.
  const terminusIds = buildBranches(trips.filter(isDaytimeTrip), lineEdges, loopTerminusId).flatMap(
    (branch) => [branch[0], branch.at(-1)!],
  );
  return {
    id,
    shortName,
    mode,
    colorHex,
    textColorHex,
    stationSequence: buildBranches(trips, lineEdges, loopTerminusId),
    terminusNames: [...new Set(terminusIds)].map((stationId) => stationsById.get(stationId)!.name),
    patterns: buildPatterns(line),
  };
}

export function compileNetwork(sources: NetworkSources): CompiledNetwork {
  const { feed } = sources;
  const hops = feed.lines.flatMap((line) => buildHops(line, feed));
  const edges = hops.map((hop) => hop.edge);
  const trackHops = selectTrackHops(hops);
  const stations = buildStations(sources, trackHops);
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  return {
    stations,
    lines: feed.lines.map((line) => buildLine(line, edges, stationsById)),
    edges,
    transfers: buildTransfers(feed, stations),
    tracks: buildTracks(trackHops, stationsById),
    metadata: { serviceDate: feed.serviceDate },
  };
}

import type { Edge, Line, NetworkMetadata, Station, Track, Transfer } from '@/models/transit';

import { buildBranches, listTerminusIds } from './buildBranches';
import { buildEdge } from './buildEdge';
import { buildPatterns, isDaytimeTrip } from './buildPatterns';
import { buildStations, type NetworkSources } from './buildStations';
import { buildTrack } from './buildTrack';
import { buildTransfers } from './buildTransfers';
import { findRails, type Rail } from './findRails';
import { listHops } from './listHops';
import { findStationCenters } from './locateStations';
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
  const daytimeBranches = buildBranches(trips.filter(isDaytimeTrip), lineEdges, loopTerminusId);
  return {
    id,
    shortName,
    mode,
    colorHex,
    textColorHex,
    stationSequence: buildBranches(trips, lineEdges, loopTerminusId),
    terminusNames: listTerminusIds(daytimeBranches).map(
      (stationId) => stationsById.get(stationId)!.name,
    ),
    patterns: buildPatterns(line),
  };
}

export function compileNetwork(sources: NetworkSources): CompiledNetwork {
  const { feed } = sources;
  const rails: Rail[] = [];
  const edges: Edge[] = [];
  const tracks: Track[] = [];
  for (const line of feed.lines) {
    const hops = listHops(line.trips);
    const centersByStationId = findStationCenters(line, feed);
    const lineRails = findRails(hops, { centersByStationId, shapesById: feed.shapesById });
    rails.push(...lineRails);
    edges.push(...hops.map((hop) => buildEdge(hop, lineRails)));
    tracks.push(...lineRails.map((rail) => buildTrack(rail, lineRails)));
  }
  const stations = buildStations(sources, rails);
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  return {
    stations,
    lines: feed.lines.map((line) => buildLine(line, edges, stationsById)),
    edges,
    transfers: buildTransfers(feed, stations),
    tracks,
    metadata: { serviceDate: feed.serviceDate },
  };
}

import type { Coordinate } from '@/models/geo';
import type { Station, Track } from '@/models/transit';
import { computeDistanceMeters } from '@/services/geo/distance';
import { groupItems } from '@/utils/groupItems';

import type { Hop } from './buildHops';
import { roundCoordinate } from './buildStations';
import { measurePolyline, simplifyPolyline, subdividePolyline } from './polyline';

const SIMPLIFICATION_TOLERANCE_METERS = 3;
const BEND_SEGMENT_METERS = 20;
/** Length of the curve that absorbs one meter of distance between the rails and the station. */
const BEND_LENGTH_RATIO = 8;

/** Moves the start of `polyline` to `station` along a smooth curve, and keeps its end in place. */
function bendStartToStation(polyline: Coordinate[], station: Coordinate): Coordinate[] {
  const [start] = polyline;
  const distancesMeters = measurePolyline(polyline);
  const bendMeters = Math.min(
    distancesMeters.at(-1)!,
    BEND_SEGMENT_METERS + BEND_LENGTH_RATIO * computeDistanceMeters(start, station),
  );
  return polyline.map(({ lat, lon }, index) => {
    const weight = (1 + Math.cos(Math.PI * Math.min(1, distancesMeters[index] / bendMeters))) / 2;
    return {
      lat: lat + weight * (station.lat - start.lat),
      lon: lon + weight * (station.lon - start.lon),
    };
  });
}

function buildTrack({ edge, polyline }: Hop, stationsById: Map<string, Station>): Track {
  const { lineId, fromStationId, toStationId } = edge;
  let points = subdividePolyline(polyline, BEND_SEGMENT_METERS);
  for (const stationId of [fromStationId, toStationId]) {
    points = bendStartToStation(points, stationsById.get(stationId)!).reverse();
  }
  const coordinates = simplifyPolyline(points, SIMPLIFICATION_TOLERANCE_METERS);
  return { lineId, fromStationId, toStationId, coordinates: coordinates.map(roundCoordinate) };
}

function getLengthMeters(hop: Hop): number {
  return measurePolyline(hop.polyline).at(-1)!;
}

/** Returns one hop per line and pair of adjacent stations: the shorter of the two directions. */
export function selectTrackHops(hops: Hop[]): Hop[] {
  const hopGroups = groupItems(
    hops.filter(({ edge }) => edge.passedStationIds.length === 0),
    ({ edge }) => [edge.lineId, edge.fromStationId, edge.toStationId].sort().join(),
  );
  return [...hopGroups.values()].map(
    (group) => group.sort((left, right) => getLengthMeters(left) - getLengthMeters(right))[0],
  );
}

/** Returns simplified tracks that start and end exactly on their stations. */
export function buildTracks(trackHops: Hop[], stationsById: Map<string, Station>): Track[] {
  return trackHops.map((hop) => buildTrack(hop, stationsById));
}

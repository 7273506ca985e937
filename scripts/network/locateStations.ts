/** Station positions. The feed's own are the centers of areas that include bus stops. */
import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { groupItems } from '@/utils/groupItems';

import { computeMean } from '../common/numbers';
import type { Rail } from './findRails';
import { roundCoordinate } from './polyline';
import { listCalledStopIds, type FeedLine, type NetworkFeed } from './readNetworkFeed';

const MAX_CENTER_OFFSET_METERS = 100;

function computeCentroid(coordinates: Coordinate[]): Coordinate {
  return {
    lat: computeMean(coordinates.map(({ lat }) => lat)),
    lon: computeMean(coordinates.map(({ lon }) => lon)),
  };
}

/** Returns where a line calls: the feed's position, or its own platforms' when they are far. */
export function findStationCenters(
  line: FeedLine,
  { stopsById }: NetworkFeed,
): Map<string, Coordinate> {
  const platforms = listCalledStopIds(line.trips).map((stopId) => stopsById.get(stopId)!);
  return new Map(
    [...groupItems(platforms, (platform) => platform.stationId)].map(([stationId, group]) => {
      const station = stopsById.get(stationId)!;
      const centroid = computeCentroid(group);
      const isNear = computeDistanceMeters(station, centroid) <= MAX_CENTER_OFFSET_METERS;
      return [stationId, isNear ? station : centroid];
    }),
  );
}

/** Returns the middle of the ends of `rails` at a station. */
export function locateStationOnRails(stationId: string, rails: Rail[]): Coordinate {
  const railEnds = rails.flatMap(({ fromStationId, toStationId, polyline }) => {
    if (fromStationId === stationId) return polyline.slice(0, 1);
    return toStationId === stationId ? polyline.slice(-1) : [];
  });
  return roundCoordinate(computeCentroid(railEnds));
}

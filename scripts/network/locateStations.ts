/** Station positions. The feed's own are the centers of areas that include bus stops. */
import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { groupItems } from '@/utils/groupItems';

import { computeMean } from '../common/numbers';
import { getPercentile } from '../common/statistics';
import type { Rail } from './findRails';
import { roundCoordinate } from './polyline';
import { listCalledStopIds, type NetworkFeed } from './readNetworkFeed';

const MAX_CENTER_OFFSET_METERS = 100;

function computeCentroid(coordinates: Coordinate[]): Coordinate {
  return {
    lat: computeMean(coordinates.map(({ lat }) => lat)),
    lon: computeMean(coordinates.map(({ lon }) => lon)),
  };
}

/** Unlike the centroid, it ignores a lone distant platform, such as that of a main-line terminus. */
function computeMedian(coordinates: Coordinate[]): Coordinate {
  const [lat, lon] = (['lat', 'lon'] as const).map((axis) =>
    getPercentile(
      coordinates.map((coordinate) => coordinate[axis]),
      50,
    ),
  );
  return { lat, lon };
}

/** Returns the feed's position of each station, or the center of its platforms when they are far. */
export function findStationCenters({ lines, stopsById }: NetworkFeed): Map<string, Coordinate> {
  const stopIds = listCalledStopIds(lines.flatMap((line) => line.trips));
  const platforms = stopIds.map((stopId) => stopsById.get(stopId)!);
  return new Map(
    [...groupItems(platforms, (platform) => platform.stationId)].map(([stationId, group]) => {
      const station = stopsById.get(stationId)!;
      const offsetMeters = computeDistanceMeters(station, computeCentroid(group));
      return [stationId, offsetMeters <= MAX_CENTER_OFFSET_METERS ? station : computeMedian(group)];
    }),
  );
}

/** Returns the station's center moved onto the rails, or between those of an interchange. */
export function locateStationOnRails(stationId: string, rails: Rail[]): Coordinate {
  const railEnds = rails.flatMap(({ fromStationId, toStationId, polyline }) => {
    if (fromStationId === stationId) return polyline.slice(0, 1);
    return toStationId === stationId ? polyline.slice(-1) : [];
  });
  return roundCoordinate(computeCentroid(railEnds));
}

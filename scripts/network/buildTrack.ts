import type { Coordinate } from '@/models/geo';
import type { Track } from '@/models/transit';
import { computeDistanceMeters } from '@/services/geo/distance';

import type { Rail } from './findRails';
import { locateStationOnRails } from './locateStations';
import { measurePolyline, roundCoordinate, simplifyPolyline, subdividePolyline } from './polyline';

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

/** Returns the simplified rail, joined exactly to the line's other rails at both stations. */
export function buildTrack(rail: Rail, lineRails: Rail[]): Track {
  const { lineId, fromStationId, toStationId, polyline } = rail;
  let points = subdividePolyline(polyline, BEND_SEGMENT_METERS);
  for (const stationId of [fromStationId, toStationId]) {
    points = bendStartToStation(points, locateStationOnRails(stationId, lineRails)).reverse();
  }
  const coordinates = simplifyPolyline(points, SIMPLIFICATION_TOLERANCE_METERS);
  return { lineId, fromStationId, toStationId, coordinates: coordinates.map(roundCoordinate) };
}

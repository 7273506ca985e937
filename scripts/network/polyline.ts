/** Planar geometry on Web Mercator, whose scale is constant to 2% across the network. */
import simplify from 'simplify-js';

import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { projectCoordinate, unprojectPoint } from '@/services/geo/mercator';

/** The width of the zoom 0 tile at the latitude of Paris. */
const METERS_PER_WORLD_UNIT = 26_370_000;

export interface PolylinePosition {
  coordinate: Coordinate;
  /** A fractional index into the polyline: 2.5 is halfway between its points 2 and 3. */
  pointIndex: number;
  /** Distance from the located coordinate to the polyline. */
  offsetMeters: number;
}

function locateOnSegment(
  polyline: Coordinate[],
  startIndex: number,
  target: Coordinate,
): PolylinePosition {
  const [start, end, point] = [polyline[startIndex], polyline[startIndex + 1], target].map(
    projectCoordinate,
  );
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX ** 2 + deltaY ** 2));
  const nearestPoint = { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
  const coordinate = unprojectPoint(nearestPoint);
  return {
    coordinate,
    pointIndex: startIndex + fraction,
    offsetMeters: computeDistanceMeters(coordinate, target),
  };
}

/** Returns the position of `polyline` nearest to `target`. */
export function locateOnPolyline(polyline: Coordinate[], target: Coordinate): PolylinePosition {
  return polyline
    .slice(1)
    .map((_, startIndex) => locateOnSegment(polyline, startIndex, target))
    .reduce((nearest, other) => (other.offsetMeters < nearest.offsetMeters ? other : nearest));
}

export function slicePolyline(
  polyline: Coordinate[],
  start: PolylinePosition,
  end: PolylinePosition,
): Coordinate[] {
  const innerPoints = polyline.slice(Math.floor(start.pointIndex) + 1, Math.ceil(end.pointIndex));
  return [start.coordinate, ...innerPoints, end.coordinate];
}

/** Returns the distance along `polyline` from its start to each of its points. */
export function measurePolyline(polyline: Coordinate[]): number[] {
  let lengthMeters = 0;
  return polyline.map((point, index) => {
    if (index > 0) lengthMeters += computeDistanceMeters(polyline[index - 1], point);
    return lengthMeters;
  });
}

/** Inserts points until no segment is longer than `maxSegmentMeters`. */
export function subdividePolyline(polyline: Coordinate[], maxSegmentMeters: number): Coordinate[] {
  return polyline.flatMap((start, index) => {
    const end = polyline[index + 1];
    if (end === undefined) return [start];
    const partCount = Math.ceil(computeDistanceMeters(start, end) / maxSegmentMeters);
    return Array.from({ length: partCount }, (_, partIndex) => ({
      lat: start.lat + ((end.lat - start.lat) * partIndex) / partCount,
      lon: start.lon + ((end.lon - start.lon) * partIndex) / partCount,
    }));
  });
}

export function simplifyPolyline(polyline: Coordinate[], toleranceMeters: number): Coordinate[] {
  const tolerance = toleranceMeters / METERS_PER_WORLD_UNIT;
  return simplify(polyline.map(projectCoordinate), tolerance, true).map(unprojectPoint);
}

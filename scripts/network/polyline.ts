/** Planar geometry on Web Mercator, whose scale is constant to 2% across the network. */
import simplify from 'simplify-js';

import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { METERS_PER_WORLD_UNIT, projectCoordinate, unprojectPoint } from '@/services/geo/mercator';
import { computeDistance, findNearestFraction, interpolatePoint } from '@/services/geo/points';

import { roundToDecimals } from '../common/numbers';

export interface PolylinePosition {
  coordinate: Coordinate;
  /** A fractional index into the polyline: 2.5 is halfway between its points 2 and 3. */
  pointIndex: number;
  /** Distance from the located coordinate to the polyline. */
  offsetMeters: number;
}

/** Returns the position of `polyline` nearest to `target`. */
export function locateOnPolyline(polyline: Coordinate[], target: Coordinate): PolylinePosition {
  const points = polyline.map(projectCoordinate);
  const targetPoint = projectCoordinate(target);
  let nearest = { point: points[0], pointIndex: 0, distance: Infinity };
  points.slice(1).forEach((end, startIndex) => {
    const start = points[startIndex];
    const fraction = findNearestFraction([start, end], targetPoint);
    const point = interpolatePoint(start, end, fraction);
    const distance = computeDistance(targetPoint, point);
    if (distance < nearest.distance)
      nearest = { point, pointIndex: startIndex + fraction, distance };
  });
  return {
    coordinate: unprojectPoint(nearest.point),
    pointIndex: nearest.pointIndex,
    offsetMeters: nearest.distance * METERS_PER_WORLD_UNIT,
  };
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

export function computeLengthMeters(polyline: Coordinate[]): number {
  return measurePolyline(polyline).at(-1)!;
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

/** Returns the change of heading at `corner`: 0 straight on, 180 for a reversal. */
export function computeTurnDegrees(
  before: Coordinate,
  corner: Coordinate,
  after: Coordinate,
): number {
  const [first, second, third] = [before, corner, after].map(projectCoordinate);
  const turnRadians =
    Math.atan2(third.y - second.y, third.x - second.x) -
    Math.atan2(second.y - first.y, second.x - first.x);
  return (Math.acos(Math.cos(turnRadians)) * 180) / Math.PI;
}

export function simplifyPolyline(polyline: Coordinate[], toleranceMeters: number): Coordinate[] {
  const tolerance = toleranceMeters / METERS_PER_WORLD_UNIT;
  return simplify(polyline.map(projectCoordinate), tolerance, true).map(unprojectPoint);
}

/** Rounds to about one meter. */
export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: roundToDecimals(lat, 5), lon: roundToDecimals(lon, 5) };
}

import type { Coordinate } from '@/models/geo';
import type { Place } from '@/models/place';
import { computeDistanceMeters, PARIS_CENTER } from '@/services/geo/distance';
import { toPositionPlace } from '@/services/places/positionPlace';
import { findNearestStation } from '@/services/transit/nearestStation';
import type { NearbyStation } from '@/services/transit/stationIndex';
import { toStationPlace } from '@/services/transit/stations';

import type { LocationSource } from './LocationSource';

const FIX_TIMEOUT_MS = 15_000;
const PARIS_RADIUS_METERS = 30_000;
/** Within the error of a fix, the user is at the station. */
const AT_STATION_METERS = 25;
/** Beyond an hour's walk, the user will reach the station by other means. */
const MAX_WALK_METERS = 4800;

export interface LocationFix {
  position: Coordinate;
  nearest: NearbyStation;
}

export type LocationProblem =
  | { status: 'denied' | 'services_off' | 'unavailable' }
  | { status: 'outside_paris'; fix: LocationFix };

export type LocationResult = { status: 'located'; fix: LocationFix } | LocationProblem;

async function getPositionWithTimeout(source: LocationSource): Promise<Coordinate> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`no fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([source.getPosition(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Prompts for the permission if needed, then waits for one fix. Never rejects. */
export async function locateUser(source: LocationSource): Promise<LocationResult> {
  let position: Coordinate;
  try {
    // Checked first: with services off, iOS reports the permission as denied.
    if (!(await source.hasServicesEnabled())) return { status: 'services_off' };
    const isGranted = (await source.hasPermission()) || (await source.requestPermission());
    if (!isGranted) return { status: 'denied' };
    position = await getPositionWithTimeout(source);
  } catch {
    return { status: 'unavailable' };
  }
  const fix = { position, nearest: findNearestStation(position) };
  const isOutsideParis = computeDistanceMeters(position, PARIS_CENTER) > PARIS_RADIUS_METERS;
  return { status: isOutsideParis ? 'outside_paris' : 'located', fix };
}

/** True when a position can be read without a prompt. Never rejects. */
export async function canReadPosition(source: LocationSource): Promise<boolean> {
  try {
    return (await source.hasPermission()) && (await source.hasServicesEnabled());
  } catch {
    return false;
  }
}

export function isNearNetwork({ nearest }: LocationFix): boolean {
  return nearest.distanceMeters <= MAX_WALK_METERS;
}

/** Returns the position, named `label`, or the nearest station when no walk to it applies. */
export function toOriginPlace(fix: LocationFix, label: string): Place {
  const { position, nearest } = fix;
  if (nearest.distanceMeters <= AT_STATION_METERS || !isNearNetwork(fix)) {
    return toStationPlace(nearest.station);
  }
  return toPositionPlace(label, position);
}

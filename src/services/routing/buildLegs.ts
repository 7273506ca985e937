/** Turns a path of the graph into the legs that the rider sees. */
import type { Leg, TransferLeg, WalkLeg } from '@/models/route';
import { computeDistanceMeters, computeWalkMinutes } from '@/services/geo/distance';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

import { buildRideLeg } from './buildRideLeg';
import type { Arc, RoutingGraph } from './graph';

function roundToMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

/** Returns no leg for a distance of zero. */
export function buildWalkLegs(
  fromStationId: string | null,
  toStationId: string | null,
  distanceMeters: number,
  minutes = computeWalkMinutes(distanceMeters),
): WalkLeg[] {
  const wholeMeters = Math.round(distanceMeters);
  if (wholeMeters === 0) return [];
  return [
    {
      type: 'walk',
      lineId: null,
      fromStationId,
      toStationId,
      stops: 0,
      minutes,
      distanceMeters: wholeMeters,
    },
  ];
}

function buildTransferLeg(
  fromStationId: string,
  toStationId: string,
  walkSeconds: number,
  waitSeconds: number,
): TransferLeg {
  // The sum is rounded, not its two parts, so that their rounding errors do not add up.
  const minutes = roundToMinutes(walkSeconds + waitSeconds);
  const walkMinutes = roundToMinutes(walkSeconds);
  return {
    type: 'transfer',
    lineId: null,
    fromStationId,
    toStationId,
    stops: 0,
    minutes,
    walkMinutes,
    waitMinutes: minutes - walkMinutes,
  };
}

/** The wait for a ride is shown on the transfer before it, except the wait for the first one. */
export function buildPathLegs({ vertices }: RoutingGraph, arcs: Arc[]): Leg[] {
  const firstRideIndex = arcs.findIndex((arc) => arc.kind === 'ride');
  return arcs.flatMap(({ kind, fromIndex, toIndex, travelSeconds }, arcIndex): Leg[] => {
    const { stationId: fromId, lineId } = vertices[fromIndex];
    const toId = vertices[toIndex].stationId;
    switch (kind) {
      case 'access':
        return [];
      case 'ride':
        return [buildRideLeg(getLine(lineId!), fromId, toId, roundToMinutes(travelSeconds))];
      case 'transfer': {
        const nextRide = arcIndex > firstRideIndex ? arcs[arcIndex + 1] : undefined;
        return [buildTransferLeg(fromId, toId, travelSeconds, nextRide?.waitSeconds ?? 0)];
      }
      case 'walk': {
        const distanceMeters = computeDistanceMeters(getStation(fromId), getStation(toId));
        return buildWalkLegs(fromId, toId, distanceMeters, roundToMinutes(travelSeconds));
      }
    }
  });
}

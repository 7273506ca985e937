/** A route or one line along the diagram's own paths, independent of the camera. */
import type { PagePoint } from '@/models/diagram';
import type { Place } from '@/models/place';
import type { RideLeg, Route } from '@/models/route';
import type { Line, Station, Track } from '@/models/transit';
import { findPlaceStation } from '@/services/places/placeReference';
import { chainTracks } from '@/services/transit/chainTracks';
import { getLine, listBranchEndIds } from '@/services/transit/lines';
import { findNearestStation } from '@/services/transit/nearestStation';
import { getStation } from '@/services/transit/stations';
import { listLineTracks, listRideTracks } from '@/services/transit/tracks';

import { listDiagramTracks } from './diagramData';
import { getPagePoint } from './pageGeometry';

export interface DiagramPath {
  /** Null for a walk between two stations. */
  line: Line | null;
  points: PagePoint[];
}

/** A `key` stop is a terminus, a route's origin or a transfer. */
export type DiagramStop =
  | { stationId: string; role: 'key' | 'destination' }
  | { stationId: string; role: 'intermediate'; line: Line };

export interface DiagramHighlight {
  paths: DiagramPath[];
  /** Never empty. One per station, ends and transfers first. */
  stops: DiagramStop[];
}

/** Returns the station that stands for `place` on the diagram. */
export function getDiagramAnchor(place: Place): Station {
  return findPlaceStation(place) ?? findNearestStation(place).station;
}

/** `tracks` are consecutive and directed. */
function tracePath(line: Line, tracks: readonly Track[]): DiagramPath {
  const lineTracks = listDiagramTracks().filter((track) => track.lineId === line.id);
  const points = tracks.flatMap(({ fromStationId, toStationId }) =>
    lineTracks.flatMap((track) => {
      if (track.fromStationId === fromStationId && track.toStationId === toStationId)
        return track.points;
      const isReversed = track.fromStationId === toStationId && track.toStationId === fromStationId;
      return isReversed ? [...track.points].reverse() : [];
    }),
  );
  return { line, points };
}

export function toKeyStop(stationId: string): DiagramStop {
  return { stationId, role: 'key' };
}

/** The last of `keyStops` for a station gives its role. */
function listStops(
  keyStops: readonly DiagramStop[],
  rides: readonly Pick<RideLeg, 'lineId' | 'stationIds'>[],
): DiagramStop[] {
  const stopsById = new Map(keyStops.map((stop) => [stop.stationId, stop]));
  for (const { lineId, stationIds } of rides) {
    for (const stationId of stationIds.filter((id) => !stopsById.has(id))) {
      stopsById.set(stationId, { stationId, role: 'intermediate', line: getLine(lineId) });
    }
  }
  return [...stopsById.values()];
}

/** The diagram has no streets: a route made on foot joins the stations nearest to its ends. */
export function buildRouteHighlight({ legs, originPlace, destPlace }: Route): DiagramHighlight {
  const rides = legs.filter((leg) => leg.type === 'ride');
  const stationLegs = legs.flatMap(({ type, fromStationId, toStationId }) =>
    fromStationId === null || toStationId === null
      ? []
      : { type, stationIds: [fromStationId, toStationId] },
  );
  if (stationLegs.length === 0) {
    stationLegs.push({
      type: 'walk',
      stationIds: [originPlace, destPlace].map((place) => getDiagramAnchor(place).id),
    });
  }
  const walks = stationLegs
    .filter(({ type, stationIds }) => type !== 'ride' && stationIds[0] !== stationIds[1])
    .map(({ stationIds }) => ({
      line: null,
      points: stationIds.map((id) => getPagePoint(getStation(id))),
    }));
  const keyStops = stationLegs.flatMap(({ stationIds }) => stationIds.map(toKeyStop));
  const { stationId } = keyStops[keyStops.length - 1];
  return {
    paths: [
      ...walks,
      ...rides.map((ride) => tracePath(getLine(ride.lineId), listRideTracks(ride))),
    ],
    stops: listStops([...keyStops, { stationId, role: 'destination' }], rides),
  };
}

export function buildLineHighlight(lineId: string): DiagramHighlight {
  const line = getLine(lineId);
  const chains = chainTracks(listLineTracks(lineId));
  return {
    paths: chains.map((chain) => tracePath(line, chain)),
    stops: listStops(listBranchEndIds(line).map(toKeyStop), [
      { lineId, stationIds: line.stationSequence.flat() },
    ]),
  };
}

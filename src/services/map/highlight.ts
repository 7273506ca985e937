/** The geometry of a route or of one line, independent of the camera. */
import type { Coordinate } from '@/models/geo';
import type { MapOverlay } from '@/models/map';
import type { Place } from '@/models/place';
import type { RideLeg, Route } from '@/models/route';
import type { Line, Track } from '@/models/transit';
import { chainTracks } from '@/services/transit/chainTracks';
import { getLine, listBranchEndIds } from '@/services/transit/lines';
import { getStation, toStationPlace } from '@/services/transit/stations';
import { listLineTracks, listRideTracks } from '@/services/transit/tracks';

export interface HighlightPath {
  key: string;
  /** Null for a walk. */
  line: Line | null;
  coordinates: Coordinate[];
}

export interface HighlightStop {
  place: Place;
  /** On the track, which can be some way from the station's own coordinate. */
  coordinate: Coordinate;
  line: Line;
  role: 'end' | 'transfer' | 'intermediate';
}

export interface Highlight {
  paths: HighlightPath[];
  stops: HighlightStop[];
}

export function createWalkPath(from: Coordinate, to: Coordinate): HighlightPath {
  return {
    key: `walk/${from.lat},${from.lon}/${to.lat},${to.lon}`,
    line: null,
    coordinates: [from, to],
  };
}

function createTrackPath(line: Line, tracks: Track[]): HighlightPath {
  return {
    key: [line.id, tracks[0].fromStationId, ...tracks.map((track) => track.toStationId)].join('/'),
    line,
    coordinates: tracks.flatMap((track) => track.coordinates),
  };
}

/** Maps each station id on `tracks` to its position on them. */
function locateStations(tracks: readonly Track[]): Map<string, Coordinate> {
  return new Map(
    tracks.flatMap(({ fromStationId, toStationId, coordinates }) => [
      [fromStationId, coordinates[0]],
      [toStationId, coordinates[coordinates.length - 1]],
    ]),
  );
}

function listStops(
  line: Line,
  tracks: readonly Track[],
  getRole: (stationId: string) => HighlightStop['role'] | null,
): HighlightStop[] {
  return Array.from(locateStations(tracks)).flatMap(([stationId, coordinate]) => {
    const role = getRole(stationId);
    return role ? [{ place: toStationPlace(getStation(stationId)), coordinate, line, role }] : [];
  });
}

function buildRouteHighlight({ originPlace, destPlace, legs }: Route): Highlight {
  const rides = legs.filter((leg): leg is RideLeg => leg.type === 'ride');
  const highlight: Highlight = { paths: [], stops: [] };
  let position: Coordinate = originPlace;

  rides.forEach((ride, rideIndex) => {
    const line = getLine(ride.lineId);
    const tracks = listRideTracks(ride);
    const path = createTrackPath(line, tracks);
    if (ride !== legs[0]) highlight.paths.push(createWalkPath(position, path.coordinates[0]));
    highlight.paths.push(path);
    position = path.coordinates[path.coordinates.length - 1];

    highlight.stops.push(
      ...listStops(line, tracks, (stationId) => {
        if (stationId === ride.fromStationId) return rideIndex === 0 ? 'end' : 'transfer';
        if (stationId === ride.toStationId) return 'end';
        // An express passes the other stations without calling.
        return ride.stationIds.includes(stationId) ? 'intermediate' : null;
      }),
    );
  });

  if (legs.length > 0 && legs[legs.length - 1].type !== 'ride') {
    highlight.paths.push(createWalkPath(position, destPlace));
  }
  return highlight;
}

function buildLineHighlight(line: Line): Highlight {
  const tracks = listLineTracks(line.id);
  const terminusIds = listBranchEndIds(line);
  return {
    paths: chainTracks(tracks).map((chain) => createTrackPath(line, chain)),
    stops: listStops(line, tracks, (id) => (terminusIds.includes(id) ? 'end' : 'intermediate')),
  };
}

const highlightsByOverlay = new WeakMap<MapOverlay, Highlight>();

/** Returns null unless `overlay` is a route or a line. Computed once per `overlay` object. */
export function getHighlight(overlay: MapOverlay | null): Highlight | null {
  if (overlay?.type !== 'route' && overlay?.type !== 'line') return null;
  let highlight = highlightsByOverlay.get(overlay);
  if (!highlight) {
    highlight =
      overlay.type === 'route'
        ? buildRouteHighlight(overlay.route)
        : buildLineHighlight(getLine(overlay.lineId));
    highlightsByOverlay.set(overlay, highlight);
  }
  return highlight;
}

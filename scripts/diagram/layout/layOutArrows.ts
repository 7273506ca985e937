import type { DiagramTrack, PagePoint } from '@/models/diagram';
import { computeDistance } from '@/services/geo/points';
import { listEdges } from '@/services/transit/edges';

import { measureLine } from '../../common/measureLine';
import { computeAngle } from '../geometry/shapes';

export interface Arrow {
  lineId: string;
  point: PagePoint;
  angle: number;
}

/** From a station or another arrow. */
const MIN_ARROW_SPACING = 4.8;

/** Returns "line,from,to" for each track and direction that trains run on, express trains included. */
function listTraveledKeys(): string[] {
  return listEdges().flatMap(({ lineId, fromStationId, passedStationIds, toStationId }) => {
    const stationIds = [fromStationId, ...passedStationIds, toStationId];
    return stationIds
      .slice(1)
      .map((stationId, index) => [lineId, stationIds[index], stationId].join());
  });
}

/** Returns an arrow in the middle of each track that is traveled one way only, where it has room. */
export function layOutArrows(tracks: readonly DiagramTrack[]): Arrow[] {
  const traveledKeys = new Set(listTraveledKeys());
  const arrows: Arrow[] = [];
  for (const { lineId, fromStationId, toStationId, points } of tracks) {
    const isForward = traveledKeys.has([lineId, fromStationId, toStationId].join());
    if (isForward === traveledKeys.has([lineId, toStationId, fromStationId].join())) continue;
    const path = measureLine(isForward ? points : [...points].reverse());
    const [tail, point, tip] = [-1, 0, 1].map((offset) =>
      path.getPointAt(path.length / 2 + offset),
    );
    const neighbors = [points[0], points[points.length - 1], ...arrows.map((arrow) => arrow.point)];
    if (neighbors.every((neighbor) => computeDistance(neighbor, point) >= MIN_ARROW_SPACING)) {
      arrows.push({ lineId, point, angle: computeAngle(tail, tip) });
    }
  }
  return arrows;
}

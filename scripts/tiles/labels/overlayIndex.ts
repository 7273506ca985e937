import RBush from 'rbush';

import type { Coordinate } from '@/models/geo';
import { createCenteredBounds, type Bounds } from '@/services/geo/bounds';
import { getWorldSize, projectCoordinate } from '@/services/geo/mercator';
import { scalePoint, type Point } from '@/services/geo/points';

import { measureLine } from '../../common/measureLine';

/** What the app draws over the tiles. */
export interface Overlay {
  markers: readonly Coordinate[];
  tracks: readonly Coordinate[][];
}

export interface OverlayIndex {
  coveredAreas: RBush<Bounds>;
  /** Left and right of each marker, where the app prefers to draw its name. */
  nameAreas: RBush<Bounds>;
}

const MARKER_SIZE = 15;
const NAME_AREA_WIDTH = 130;
const TRACK_WIDTH = 4;

/** Indexes the area that `overlay` covers at `zoom`, in points, so that labels can avoid it. */
export function indexOverlay({ markers, tracks }: Overlay, zoom: number): OverlayIndex {
  const toPoint = (coordinate: Coordinate): Point =>
    scalePoint(projectCoordinate(coordinate), getWorldSize(zoom));
  const boxes = markers.map((marker) => createCenteredBounds(toPoint(marker), MARKER_SIZE));
  for (const track of tracks) {
    const line = measureLine(track.map(toPoint));
    for (let distance = TRACK_WIDTH; distance < line.length; distance += TRACK_WIDTH) {
      boxes.push(createCenteredBounds(line.getPointAt(distance), TRACK_WIDTH));
    }
  }
  const nameBoxes = markers.map((marker) =>
    createCenteredBounds(toPoint(marker), NAME_AREA_WIDTH, MARKER_SIZE),
  );
  return {
    coveredAreas: new RBush<Bounds>().load(boxes),
    nameAreas: new RBush<Bounds>().load(nameBoxes),
  };
}

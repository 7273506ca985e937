/** Selects the few buildings that the map draws. Drawing them all would double its size. */
import RBush from 'rbush';
import { computeBounds, type Bounds } from '@/services/geo/bounds';
import { METERS_PER_WORLD_UNIT } from '@/services/geo/mercator';
import type { Point } from '@/services/geo/points';
import { computeArea, isInsidePolygon } from '../common/polygons';

import { DETAIL_ZOOM, type VectorSource } from './VectorSource';

export interface Footprint extends Bounds {
  parts: Point[][];
  color: 'landmark' | 'building';
}

const LANDMARK_SUBCLASSES = [
  'attraction',
  'castle',
  'monument',
  'museum',
  'place_of_worship',
  'stadium',
  'theatre',
  'townhall',
];
const MIN_LANDMARK_SQUARE_METERS = 700;
/** Stations, terminals and halls are larger than this. */
const MIN_BUILDING_SQUARE_METERS = 6000;

/** Collects footprints over the whole source, so that one is the same on both sides of a seam. */
export function indexFootprints(source: VectorSource): RBush<Footprint> {
  const footprints: Footprint[] = [];
  for (const address of source.listTiles(DETAIL_ZOOM)) {
    const landmarkPoints = source
      .readFeatures(address, 'poi')
      .filter((poi) => LANDMARK_SUBCLASSES.includes(poi.subclassName))
      .map((poi) => poi.parts[0][0]);
    for (const { parts } of source.readFeatures(address, 'building')) {
      const squareMeters = computeArea(parts) * METERS_PER_WORLD_UNIT ** 2;
      if (squareMeters < MIN_LANDMARK_SQUARE_METERS) continue;
      // The outer ring alone is tested, since a palace's point is often in its courtyard.
      const isLandmark = landmarkPoints.some((point) => isInsidePolygon([parts[0]], point));
      if (isLandmark || squareMeters >= MIN_BUILDING_SQUARE_METERS) {
        const color = isLandmark ? 'landmark' : 'building';
        footprints.push({ ...computeBounds(parts.flat()), parts, color });
      }
    }
  }
  return new RBush<Footprint>().load(footprints);
}

import type { Place } from '@/models/place';
import type { PointOfInterest } from '@/models/poi';
import type { Station } from '@/models/transit';
import { findPoi } from '@/services/pois/pois';
import { findStation } from '@/services/transit/stations';

/** Undefined for another kind of place, and for a station that has left the bundled data. */
export function findPlaceStation({ kind, refId }: Place): Station | undefined {
  return kind === 'station' && refId !== null ? findStation(refId) : undefined;
}

/** Undefined for another kind of place, and for a point that has left the bundled data. */
export function findPlacePoi({ kind, refId }: Place): PointOfInterest | undefined {
  return kind === 'poi' && refId !== null ? findPoi(refId) : undefined;
}

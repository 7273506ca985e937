import type { Coordinate } from './geo';

export const POI_CATEGORIES = [
  'monument',
  'museum',
  'park',
  'district',
  'worship',
  'shopping',
  'market',
  'venue',
  'stadium',
  'transport',
  'airport',
  'day_trip',
] as const;

export type PoiCategory = (typeof POI_CATEGORIES)[number];

export interface PoiText {
  name: string;
  description: string;
}

/** `name` and `description` are English; `fr` holds the French ones. */
export interface PointOfInterest extends Coordinate, PoiText {
  id: string;
  category: PoiCategory;
  fr: PoiText;
  aliases: string[];
  /** Order of popularity, unique; 1 is the most requested. */
  rank: number;
  /** The arrondissement ("Paris 7e") or the town. */
  locality: string;
  nearestStationId: string;
}

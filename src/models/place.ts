import type { Coordinate } from './geo';

/** `position` is a bare coordinate, such as the device's location. It cannot be saved. */
export type PlaceKind = 'station' | 'poi' | 'address' | 'position';

/** Anything that can be shown on the map or be one end of a route. */
export interface Place extends Coordinate {
  kind: PlaceKind;
  /** The station or point of interest id. A stored id may be absent from the bundled data. */
  refId: string | null;
  label: string;
  /** The full postal address. Set for the `address` kind only. */
  addressText: string | null;
}

export interface SavedPlace extends Place {
  id: string;
  kind: Exclude<PlaceKind, 'position'>;
  nearestStationId: string;
  /** ISO 8601. */
  createdAt: string;
}

export interface RecentSearch extends Coordinate {
  id: string;
  query: string;
  label: string;
  addressText: string;
  /** ISO 8601. */
  searchedAt: string;
}

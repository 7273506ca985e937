/** A WGS 84 position, in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

import type { Coordinate } from '@/models/geo';

export interface AddressResult extends Coordinate {
  /** The full address: "10 Rue de Rivoli 75004 Paris". */
  label: string;
}

export interface AddressSearch {
  search(query: string): Promise<AddressResult[]>;
}

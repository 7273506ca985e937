import type { Coordinate } from '@/models/geo';

export interface AddressResult extends Coordinate {
  /** The full address: "10 Rue de Rivoli 75004 Paris". */
  label: string;
}

export interface AddressSearch {
  /**
   * Finds addresses in the Paris region, best match first. Rejects with a `NetworkError` when the
   * service cannot be reached, and with any other error when it fails. `signal` cancels the request.
   */
  search(query: string, signal?: AbortSignal): Promise<AddressResult[]>;
}

/** The request got no HTTP response. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

import { PARIS_CENTER } from '@/services/geo/distance';

import { type AddressResult, type AddressSearch, NetworkError } from './AddressSearch';
import { toAddressQuery } from './toAddressQuery';

const DEFAULT_ENDPOINT_URL = 'https://data.geopf.fr/geocodage/search';
const PARIS_REGION_DEPARTMENT_CODES = ['75', '77', '78', '91', '92', '93', '94', '95'];
const MAX_RESULT_COUNT = 10;

/** The fields read from a GeoJSON feature of the response, before validation. */
interface Feature {
  geometry?: { coordinates?: unknown[] };
  properties?: { label?: unknown; depcode?: unknown };
}

function buildQueryString(query: string): string {
  return new URLSearchParams({
    q: query,
    index: 'address',
    autocomplete: '1',
    limit: String(MAX_RESULT_COUNT),
    // The bias is a fixed point: the user's position never leaves the device.
    lat: String(PARIS_CENTER.lat),
    lon: String(PARIS_CENTER.lon),
    depcode: PARIS_REGION_DEPARTMENT_CODES.join(','),
  }).toString();
}

/** Returns null for a feature that is incomplete or outside the Paris region. */
function toAddressResult(feature: Feature | null): AddressResult | null {
  const { label, depcode } = feature?.properties ?? {};
  const [lon, lat] = feature?.geometry?.coordinates ?? [];
  if (typeof label !== 'string' || typeof lat !== 'number' || typeof lon !== 'number') return null;
  return PARIS_REGION_DEPARTMENT_CODES.includes(String(depcode)) ? { label, lat, lon } : null;
}

/** The client of the Base Adresse Nationale (BAN). `requestAddresses` adds the timeout. */
export function createBanAddressSearch(endpointUrl = DEFAULT_ENDPOINT_URL): AddressSearch {
  return {
    async search(text, signal) {
      const query = toAddressQuery(text);
      if (query === null) return [];

      const url = `${endpointUrl}?${buildQueryString(query)}`;
      const response = await fetch(url, { signal }).catch((cause: unknown) => {
        throw new NetworkError(`no response from ${endpointUrl}`, { cause });
      });
      if (!response.ok) throw new Error(`address service returned HTTP ${response.status}`);

      const body = (await response.json()) as { features?: unknown } | null;
      if (!Array.isArray(body?.features)) {
        throw new Error('address service response has no features array');
      }
      return body.features.map(toAddressResult).filter((result) => result !== null);
    },
  };
}

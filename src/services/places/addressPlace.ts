import type { Coordinate } from '@/models/geo';
import type { Place } from '@/models/place';

const STREET_THEN_POSTCODE = /^(.+?),? (\d{5} .+)$/;

/** Splits "10 Rue de Rivoli 75004 Paris" before the postcode. `town` is empty if there is none. */
export function splitAddress(addressText: string): { street: string; town: string } {
  const match = STREET_THEN_POSTCODE.exec(addressText);
  return match ? { street: match[1], town: match[2] } : { street: addressText, town: '' };
}

export function toAddressPlace(addressText: string, { lat, lon }: Coordinate): Place {
  return {
    kind: 'address',
    refId: null,
    label: splitAddress(addressText).street,
    addressText,
    lat,
    lon,
  };
}

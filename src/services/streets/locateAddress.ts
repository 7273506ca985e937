import { decode } from '@googlemaps/polyline-codec';

import type { Coordinate } from '@/models/geo';
import { computeDistanceMeters } from '@/services/geo/distance';
import { findMinimum } from '@/utils/findMinimum';

import type { StreetSection } from './streetIndex';

export interface StreetAddress extends Coordinate {
  houseNumber: string;
  postcode: string;
}

function decodeAddresses(sections: readonly StreetSection[]): StreetAddress[] {
  return sections.flatMap(([postcode, houseNumberList, positions]) => {
    const houseNumbers = houseNumberList.split(' ');
    return decode(positions).map((position, index) => ({
      lat: position[0],
      lon: position[1],
      houseNumber: houseNumbers[index],
      postcode,
    }));
  });
}

/** Returns the address of `houseNumber`, or else the one whose number is the nearest. */
export function findNearestNumber(
  sections: readonly StreetSection[],
  houseNumber: string,
): StreetAddress {
  const addresses = decodeAddresses(sections);
  const value = parseInt(houseNumber, 10);
  return (
    addresses.find((address) => address.houseNumber === houseNumber) ??
    findMinimum(addresses, (address) => Math.abs(parseInt(address.houseNumber, 10) - value))
  );
}

function computeMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/**
 * Returns the address nearest the center of the street's extent, so that the middle of a curved
 * street is still on it. A `postcode` that the street has restricts it to that part.
 */
export function findMiddleAddress(
  sections: readonly StreetSection[],
  postcode: string | null,
): StreetAddress {
  const section = sections.find(([sectionPostcode]) => sectionPostcode === postcode);
  const addresses = decodeAddresses(section ? [section] : sections);
  const center = {
    lat: computeMidrange(addresses.map(({ lat }) => lat)),
    lon: computeMidrange(addresses.map(({ lon }) => lon)),
  };
  return findMinimum(addresses, (address) => computeDistanceMeters(address, center));
}

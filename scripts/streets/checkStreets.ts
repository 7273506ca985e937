import { computeDistanceMeters } from '@/services/geo/distance';
import { formatHouseNumber } from '@/services/streets/houseNumber';
import { searchStreets } from '@/services/streets/searchStreets';

import type { CheckReport } from '../check/checkRoutes';
import { computePercentile } from '../common/numbers';
import { createSeededRandom, pickRandomItem } from '../common/seededRandom';
import { readAddresses } from './readAddresses';

const SAMPLE_SEED = 75;
const SAMPLE_SIZE = 2000;
const MAX_ERROR_METERS = 25;
const MIN_ACCURATE_FRACTION = 0.99;
const MAX_LISTED_MISS_COUNT = 10;

/** Types a sample of the published addresses into the search, and measures its first results. */
export async function checkStreets(addressesPath: string): Promise<CheckReport> {
  const addresses = await readAddresses(addressesPath);
  const random = createSeededRandom(SAMPLE_SEED);
  const errorsMeters: number[] = [];
  const misses: string[] = [];
  while (errorsMeters.length < SAMPLE_SIZE) {
    const address = pickRandomItem(addresses, random);
    const query = `${formatHouseNumber(address.houseNumber)} ${address.streetName}`;
    const [result] = await searchStreets(query);
    const errorMeters = result ? computeDistanceMeters(result, address) : Infinity;
    errorsMeters.push(errorMeters);
    if (errorMeters > MAX_ERROR_METERS)
      misses.push(`"${query}" gave ${result?.label ?? 'nothing'}`);
  }
  const accurateCount = SAMPLE_SIZE - misses.length;
  return {
    isPassed: accurateCount / SAMPLE_SIZE >= MIN_ACCURATE_FRACTION,
    lines: [
      `house numbers within ${MAX_ERROR_METERS} m: ${accurateCount} of ${SAMPLE_SIZE} (at least ${MIN_ACCURATE_FRACTION * 100}%)`,
      `position error at the 99th percentile: ${computePercentile(errorsMeters, 99).toFixed(1)} m`,
      ...misses.slice(0, MAX_LISTED_MISS_COUNT),
    ],
  };
}

/** The format of the bundled street index, shared by its build script and the search. */
import { createLazyGetter } from '@/utils/createLazyGetter';
import { yieldToEventLoop } from '@/utils/runInSlices';

/**
 * The addresses of a street that share a postcode. `houseNumbers` are separated by spaces and
 * carry the publisher's suffix ("12b"); `positions` is an encoded polyline in the same order.
 */
export type StreetSection = [postcode: string, houseNumbers: string, positions: string];

/** A keyword is a word of the name that is not a stop word. */
export type StreetRow = [name: string, keywordCount: number, sections: StreetSection[]];

/** A posting is `streetIndex * MAX_KEYWORD_COUNT + keywordIndex`. */
export type TermRow = [term: string, ...postings: number[]];

export interface StreetIndex {
  /** By decreasing number of addresses, which ranks matches of equal quality. */
  streets: StreetRow[];
  /** In code unit order, for binary search. */
  terms: TermRow[];
}

export const MAX_KEYWORD_COUNT = 16;

/** Evaluates each data file in a task of its own, on the first call only. */
export const loadStreetIndex = createLazyGetter(async (): Promise<StreetIndex> => {
  await yieldToEventLoop();
  const streets = require('@assets/data/streets.json') as StreetRow[];
  await yieldToEventLoop();
  const terms = require('@assets/data/streetTerms.json') as TermRow[];
  await yieldToEventLoop();
  return { streets, terms };
});

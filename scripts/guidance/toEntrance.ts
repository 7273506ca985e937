import type { Entrance } from '@/models/guidance';

import type { FeedStop } from '../gtfs/readStops';
import { roundCoordinate } from '../network/polyline';
import { cleanName } from '../network/readCorrections';
import type { GuidanceContent } from './readContent';

type NameRules = GuidanceContent['entranceNames'];

/** Spells out abbreviations, which visitors and screen readers do not know. */
function formatEntranceName(feedName: string, { hiddenNames, abbreviations }: NameRules): string {
  if (hiddenNames.includes(feedName)) return '';
  return feedName
    .replace(/(?<=\p{Ll}\.)(?=\p{L})/gu, ' ')
    .replace(/\p{L}+\.?/gu, (word) => {
      const isInitial = /^\p{Lu}\.$/u.test(word);
      return isInitial ? word : (abbreviations[word.toLowerCase()] ?? word);
    })
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** `stationId` differs from the stop's own for an entrance that two stations share. */
export function toEntrance(stop: FeedStop, stationId: string, nameRules: NameRules): Entrance {
  return {
    stationId,
    // The feed writes an absent number as an empty code or as 0.
    number: Number(stop.code) || null,
    name: formatEntranceName(cleanName(stop.name), nameRules),
    ...roundCoordinate(stop),
  };
}

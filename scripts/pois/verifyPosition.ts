import { computeDistanceMeters } from '@/services/geo/distance';
import { normalizeText } from '@/services/search/normalizeText';

import type { PoiEntry } from './readPoiEntries';
import type { SourceRecord } from './readSourceRecords';

const MIN_SOURCE_COUNT = 2;
const MAX_SOURCE_DISTANCE_METERS = 150;
const MAX_ENTRANCE_DISTANCE_METERS = 2000;

const STOP_WORDS = new Set('a au aux d de des du et l la le les of paris the'.split(' '));

function listKeywords(name: string): string[] {
  return normalizeText(name)
    .split(' ')
    .filter((word) => !STOP_WORDS.has(word));
}

/** A record confirms `entry` if it is near and has every keyword of one of the entry's names. */
function listConfirmingSources(entry: PoiEntry, records: SourceRecord[]): string[] {
  const keywordsByName = [entry.en.name, entry.fr.name, ...entry.aliases, ...entry.sourceNames]
    .map(listKeywords)
    .filter((keywords) => keywords.length > 0);
  const confirmingRecords = records
    .filter((record) => computeDistanceMeters(entry.position, record) <= MAX_SOURCE_DISTANCE_METERS)
    .filter((record) => {
      const recordKeywords = listKeywords(record.name);
      return keywordsByName.some((keywords) =>
        keywords.every((word) => recordKeywords.includes(word)),
      );
    });
  return [...new Set(confirmingRecords.map((record) => record.source))].sort();
}

/** Throws unless two sources confirm `entry.position`, or `entry.unconfirmedReason` says why not. */
export function verifyPosition(entry: PoiEntry, records: SourceRecord[]): void {
  const sources = listConfirmingSources(entry, records);
  const isConfirmed = sources.length >= MIN_SOURCE_COUNT;
  if (!isConfirmed && !entry.unconfirmedReason) {
    throw new Error(
      `position needs ${MIN_SOURCE_COUNT} sources within ${MAX_SOURCE_DISTANCE_METERS} m, ` +
        `found [${sources.join(', ')}]`,
    );
  }
  if (isConfirmed && entry.unconfirmedReason) {
    throw new Error(`unconfirmedReason is obsolete: [${sources.join(', ')}] confirm position`);
  }

  const entranceDistanceMeters = computeDistanceMeters(
    entry.position,
    entry.entrance ?? entry.position,
  );
  if (entranceDistanceMeters > MAX_ENTRANCE_DISTANCE_METERS) {
    throw new Error(
      `entrance must be within ${MAX_ENTRANCE_DISTANCE_METERS} m of position, ` +
        `received ${Math.round(entranceDistanceMeters)} m`,
    );
  }
}

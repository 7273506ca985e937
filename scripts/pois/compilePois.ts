import type { PointOfInterest } from '@/models/poi';
import { findNearestStation } from '@/services/transit/nearestStation';

import { findLocality, type Boundary } from '../network/findLocality';
import type { PoiEntry } from './readPoiEntries';
import type { SourceRecord } from './readSourceRecords';
import { verifyPosition } from './verifyPosition';

function toPointOfInterest(entry: PoiEntry, rank: number, boundaries: Boundary[]): PointOfInterest {
  const { id, category, en, fr, aliases } = entry;
  const { lat, lon } = entry.entrance ?? entry.position;
  const locality = entry.locality ?? findLocality(boundaries, { lat, lon })?.name;
  if (locality === undefined) throw new Error(`no boundary contains ${lat}, ${lon}: set locality`);
  const nearestStationId = findNearestStation({ lat, lon }).station.id;
  return { id, ...en, category, lat, lon, fr, aliases, rank, locality, nearestStationId };
}

/** `entries` are in rank order. The error lists every invalid entry, with its file and id. */
export function compilePois(
  entries: PoiEntry[],
  records: SourceRecord[],
  boundaries: Boundary[],
): PointOfInterest[] {
  const pois: PointOfInterest[] = [];
  const errorMessages: string[] = [];
  for (const [index, entry] of entries.entries()) {
    try {
      verifyPosition(entry, records);
      pois.push(toPointOfInterest(entry, index + 1, boundaries));
    } catch (error) {
      errorMessages.push(`${entry.filePath}: "${entry.id}": ${(error as Error).message}`);
    }
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
  return pois;
}

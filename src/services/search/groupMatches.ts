import FlatQueue from 'flatqueue';

import type { Language } from '@/models/language';
import type { Place } from '@/models/place';

import type { ResultGroupKind, SearchablePlace } from './placeEntries';
import type { ScoredValue } from './scoreName';

export interface ResultGroup {
  kind: ResultGroupKind;
  places: Place[];
}

/** Above the 75 stations of the longest line. */
const MAX_RESULT_COUNT = 80;

/** Groups the best matches by kind. Places are best first, and groups follow their best place. */
export function groupMatches(
  matches: ScoredValue<SearchablePlace>[],
  language: Language,
): ResultGroup[] {
  const queue = new FlatQueue<SearchablePlace>();
  for (const { value, score } of matches) queue.push(value, -score);

  const groups: ResultGroup[] = [];
  for (let count = 0; count < MAX_RESULT_COUNT; count++) {
    const next = queue.pop();
    if (!next) break;
    const place = next.getPlace(language);
    const group = groups.find(({ kind }) => kind === next.groupKind);
    if (group) group.places.push(place);
    else groups.push({ kind: next.groupKind, places: [place] });
  }
  return groups;
}

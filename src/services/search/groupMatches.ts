import FlatQueue from 'flatqueue';

import type { Language } from '@/models/language';
import type { Place } from '@/models/place';

import type { ResultGroupKind, SearchablePlace } from './placeEntries';
import type { SearchMatch } from './scoreName';

export interface ResultGroup {
  kind: ResultGroupKind;
  places: Place[];
}

const MAX_RESULT_COUNT = 60;

/** Groups the best matches by kind. Places are best first, and groups follow their best place. */
export function groupMatches(
  matches: SearchMatch<SearchablePlace>[],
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

import { useEffect, useState } from 'react';
import { searchStreets, type StreetResult } from '@/services/streets/searchStreets';

/** Searches the bundled Paris streets. Their index loads with the first `query` that is not null. */
export function useStreetSearch(query: string | null): StreetResult[] {
  const [streets, setStreets] = useState<StreetResult[]>([]);
  if (query === null && streets.length > 0) setStreets([]);

  useEffect(() => {
    if (query === null) return;
    let isCurrent = true;
    void searchStreets(query).then((results) => isCurrent && setStreets(results));
    return () => {
      isCurrent = false;
    };
  }, [query]);

  return streets;
}

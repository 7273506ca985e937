import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/contexts/AppContext';
import { type AddressOutcome, requestAddresses } from '@/services/geocoding/requestAddresses';
import { useConnectivityStore } from './useStores';

const DEBOUNCE_MS = 400;

export interface AddressSearchState {
  /** While loading, that of the previous query if the user is still typing the same text. */
  outcome: AddressOutcome | null;
  isLoading: boolean;
  retrySearch: () => void;
}

interface AddressRequest {
  query: string;
  retryCount: number;
}

/** Searches online after a pause in typing. `query` comes from `toAddressQuery`. */
export function useAddressSearch(query: string | null): AddressSearchState {
  const { addressSearch } = useServices();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState<{ request: AddressRequest; outcome: AddressOutcome }>();
  const request = useMemo(
    () => (isOnline && query !== null ? { query, retryCount } : null),
    [isOnline, query, retryCount],
  );

  useEffect(() => {
    if (request === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      const outcome = await requestAddresses(addressSearch, request.query, { signal });
      if (!signal.aborted) setResponse({ request, outcome });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [addressSearch, request]);

  const retrySearch = (): void => setRetryCount(retryCount + 1);
  if (request === null) {
    return { outcome: isOnline ? null : { status: 'offline' }, isLoading: false, retrySearch };
  }
  const isRelated =
    response !== undefined &&
    (request.query.startsWith(response.request.query) ||
      response.request.query.startsWith(request.query));
  return {
    outcome: isRelated ? response.outcome : null,
    isLoading: response?.request !== request,
    retrySearch,
  };
}

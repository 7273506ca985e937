import { type AddressResult, type AddressSearch, NetworkError } from './AddressSearch';

const DEFAULT_TIMEOUT_MS = 8000;

export type AddressOutcome =
  { status: 'found'; addresses: AddressResult[] } | { status: 'offline' | 'unavailable' };

interface AddressRequestOptions {
  /** Cancels the request, which then resolves as `unavailable`. */
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Runs one address search under a timeout. Never rejects: each failure is an outcome. */
export async function requestAddresses(
  addressSearch: AddressSearch,
  query: string,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: AddressRequestOptions = {},
): Promise<AddressOutcome> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const addresses = await new Promise<AddressResult[]>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new Error('request aborted')));
      addressSearch.search(query, controller.signal).then(resolve, reject);
    });
    return { status: 'found', addresses };
  } catch (error) {
    return { status: error instanceof NetworkError ? 'offline' : 'unavailable' };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

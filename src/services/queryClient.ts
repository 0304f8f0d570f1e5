import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** Starts the key of every query that reads ended sessions. A change to them invalidates it. */
export const HISTORY_QUERY_KEY = 'history';

/**
 * The data is discarded with its last observer, and never compared. A recording holds megabytes of
 * samples, and a report holds names, which can change once its screen has closed.
 */
export const UNCACHED_QUERY_OPTIONS = { gcTime: 0, structuralSharing: false };

export function createQueryClient(
  onError: (operation: string, error: unknown) => void,
): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => onError('query', error) }),
    mutationCache: new MutationCache({ onError: error => onError('action', error) }),
    defaultOptions: {
      // Reads are local: they work offline, and are stale only after invalidation.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

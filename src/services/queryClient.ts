import { QueryClient } from '@tanstack/react-query';

/** Starts the key of every query that reads ended sessions. A change to them invalidates it. */
export const HISTORY_QUERY_KEY = 'history';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local: they work offline, and are stale only after invalidation.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { SessionTotals } from '../../domain/results/sessionTotals';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import type { SessionRepository } from '../../services/storage/SessionRepository';
import { useStores } from '../useStores';

/** The ended sessions of `classId`, or of every class, newest first. A page is one index month. */
export function useSessionPages(classId?: string): UseInfiniteQueryResult<SessionTotals[]> {
  return useInfiniteQuery(getQueryOptions(useStores().repository, classId));
}

/** Keeps the newest page of every class cached, so that History opens without a loading state. */
export function usePreloadedSessions(): void {
  useInfiniteQuery({ ...getQueryOptions(useStores().repository), notifyOnChangeProps: [] });
}

function getQueryOptions(
  repository: SessionRepository,
  classId?: string,
): UseInfiniteQueryOptions<SessionTotals[], Error, SessionTotals[], QueryKey, number> {
  return {
    queryKey: [HISTORY_QUERY_KEY, 'pages', classId],
    async queryFn({ pageParam: monthIndex }): Promise<SessionTotals[]> {
      const month = repository.listMonths(classId)[monthIndex];
      return month === undefined ? [] : repository.readMonthTotals(month, classId);
    },
    initialPageParam: 0,
    getNextPageParam: (_, pages) =>
      pages.length < repository.listMonths(classId).length ? pages.length : undefined,
    select: ({ pages }) => pages.flat(),
  };
}

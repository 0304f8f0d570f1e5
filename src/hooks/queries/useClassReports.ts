import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { TermReport } from '../../domain/results/termReport';
import { HISTORY_QUERY_KEY, UNCACHED_QUERY_OPTIONS } from '../../services/queryClient';
import { readClassReports, type StudentReports } from '../../store/actions/reports';
import { useStores } from '../useStores';

/** The students of `report`. A page is one of its classes, since each needs that class's records. */
export function useClassReports(
  { classes, period }: TermReport,
  isEnabled: boolean,
): UseInfiniteQueryResult<StudentReports[]> {
  const stores = useStores();
  const classIds = classes.map(({ schoolClass }) => schoolClass.id);
  return useInfiniteQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [HISTORY_QUERY_KEY, 'classes', classIds, period],
    queryFn: ({ pageParam: classIndex }) => readClassReports(stores, period, classIds[classIndex]),
    initialPageParam: 0,
    getNextPageParam: (_, pages) => (pages.length < classIds.length ? pages.length : undefined),
    select: ({ pages }) => pages,
    enabled: isEnabled,
  });
}

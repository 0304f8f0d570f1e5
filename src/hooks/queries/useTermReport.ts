import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SelectedPeriod } from '../../domain/results/period';
import type { TermReport } from '../../domain/results/termReport';
import { HISTORY_QUERY_KEY, UNCACHED_QUERY_OPTIONS } from '../../services/queryClient';
import { readTermReport } from '../../store/actions/reports';
import { useStores } from '../useStores';

/** The report of `classId`, or of every class. */
export function useTermReport(
  period: SelectedPeriod,
  classId?: string,
): UseQueryResult<TermReport> {
  const stores = useStores();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [HISTORY_QUERY_KEY, 'term', classId, period],
    queryFn: () => readTermReport(stores, period, classId),
  });
}

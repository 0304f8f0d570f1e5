import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionTotals } from '../../domain/reports/sessionTotals';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { useStores } from '../useStores';

/** The totals of the class's newest ended session, or null if it has none. */
export function useLastSessionTotals(classId: string): UseQueryResult<SessionTotals | null> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'last', classId],
    async queryFn() {
      const [month] = repository.listMonths(classId);
      const [totals] = month === undefined ? [] : await repository.readMonthTotals(month, classId);
      return totals ?? null;
    },
  });
}

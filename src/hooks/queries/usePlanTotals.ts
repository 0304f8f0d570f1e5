import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionTotals } from '../../domain/results/sessionTotals';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { groupItems } from '../../utils/collections';
import { useStores } from '../useStores';

const MONTH_COUNT = 12;

/** The totals of each plan's sessions in the latest 12 months with sessions, by plan id. */
export function usePlanTotals(): UseQueryResult<Map<string | undefined, SessionTotals[]>> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'plans'],
    async queryFn() {
      const months = repository.listMonths().slice(0, MONTH_COUNT);
      const pages = await Promise.all(months.map(month => repository.readMonthTotals(month)));
      return groupItems(pages.flat(), totals => totals.plan?.id);
    },
  });
}

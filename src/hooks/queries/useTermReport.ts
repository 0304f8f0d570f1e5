import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SelectedPeriod } from '../../domain/results/period';
import type { TermReport } from '../../domain/results/termReport';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readTermReport } from '../../store/actions/reports';
import { useStores } from '../useStores';

/** A report holds names, which can change or be deleted once its screen has closed. */
export const REPORT_QUERY_OPTIONS = { gcTime: 0, structuralSharing: false };

/** The report of `classId`, or of every class. */
export function useTermReport(
  period: SelectedPeriod,
  classId?: string,
): UseQueryResult<TermReport> {
  const stores = useStores();
  return useQuery({
    ...REPORT_QUERY_OPTIONS,
    queryKey: [HISTORY_QUERY_KEY, 'term', classId, period],
    queryFn: () => readTermReport(stores, period, classId),
  });
}

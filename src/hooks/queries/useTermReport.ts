import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Period } from '../../domain/results/period';
import { createTermReport, type TermReport } from '../../domain/results/termReport';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readHistory } from '../../services/storage/readHistory';
import type { AppStores } from '../../store/AppStores';
import { useStores } from '../useStores';

/** The report of `classId`, or of every class. */
export function useTermReport(period: Period, classId?: string): UseQueryResult<TermReport> {
  const stores = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'term', classId, period],
    queryFn: () => readTermReport(stores, period, classId),
    // A report holds names, which can change or be deleted once its screen has closed.
    gcTime: 0,
    structuralSharing: false,
  });
}

export async function readTermReport(
  { repository, rosterStore }: AppStores,
  period: Period,
  classId?: string,
): Promise<TermReport> {
  const { sessions, records } = await readHistory(repository, { classId, period });
  const { classes, students } = rosterStore.getState();
  return createTermReport({ period, sessions, records, classes, students });
}

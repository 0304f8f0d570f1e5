import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Period } from '../../domain/reports/period';
import { createTermReport, type TermReport } from '../../domain/reports/termReport';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readLessons } from '../../services/storage/readLessons';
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
  const { lessons, sessions } = await readLessons(repository, { classId, period });
  const { classes, students } = rosterStore.getState();
  return createTermReport({ period, lessons, sessions, classes, students });
}

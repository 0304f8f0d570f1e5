import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Period } from '../../domain/results/period';
import { HISTORY_QUERY_KEY, UNCACHED_QUERY_OPTIONS } from '../../services/queryClient';
import { readStudentReport, type StudentReports } from '../../store/actions/reports';
import { useStores } from '../useStores';

/** Without `period`, the report has all of the student's sessions. */
export function useStudentReport(
  studentId: string,
  period?: Period,
): UseQueryResult<StudentReports> {
  const stores = useStores();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [HISTORY_QUERY_KEY, 'student', studentId, period],
    queryFn: () => readStudentReport(stores, studentId, period),
  });
}

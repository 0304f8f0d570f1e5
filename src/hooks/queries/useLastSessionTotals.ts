import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionTotals } from '../../domain/reports/sessionTotals';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readLastLesson } from '../../services/storage/readLessons';
import { useStores } from '../useStores';

export function useLastSessionTotals(classId: string): UseQueryResult<SessionTotals | null> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'last', classId],
    queryFn: () => readLastLesson(repository, classId),
  });
}

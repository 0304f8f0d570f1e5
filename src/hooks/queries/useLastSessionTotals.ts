import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionTotals } from '../../domain/results/sessionTotals';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readLastTotals } from '../../services/storage/readHistory';
import { useStores } from '../useStores';

export function useLastSessionTotals(classId: string): UseQueryResult<SessionTotals | null> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'last', classId],
    queryFn: () => readLastTotals(repository, classId),
  });
}

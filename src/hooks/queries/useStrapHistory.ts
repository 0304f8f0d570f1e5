import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getStrapHistory, type StrapHistory } from '../../domain/straps/nextGroup';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { readClassRecords } from '../../services/storage/readHistory';
import { useStores } from '../useStores';

export function useStrapHistory(classId: string): UseQueryResult<StrapHistory> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'straps', classId],
    queryFn: async () => getStrapHistory(await readClassRecords(repository, classId)),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionRef } from '../../domain/session/session';
import { HISTORY_QUERY_KEY, UNCACHED_QUERY_OPTIONS } from '../../services/queryClient';
import type { StoredRecording } from '../../services/storage/SessionRepository';
import { useStores } from '../useStores';

/** The interrupted session with its samples. */
export function useInterruptedRecording(ref: SessionRef): UseQueryResult<StoredRecording> {
  const { repository } = useStores();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [HISTORY_QUERY_KEY, 'interruptedRecording', ref.id],
    queryFn: () => repository.readRecording(ref),
  });
}

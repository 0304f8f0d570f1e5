import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionRef } from '../../domain/session/session';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import type { StoredRecording } from '../../services/storage/SessionRepository';
import { useStores } from '../useStores';

/** The interrupted session with its samples. */
export function useInterruptedRecording(ref: SessionRef): UseQueryResult<StoredRecording> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'interruptedRecording', ref.id],
    queryFn: () => repository.readRecording(ref),
    // A recording holds megabytes of samples: it is neither kept nor compared.
    gcTime: 0,
    structuralSharing: false,
  });
}

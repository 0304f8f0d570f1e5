import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Session, SessionRef } from '../../domain/session/session';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import type { StoredRecording } from '../../services/storage/SessionRepository';
import { useStores } from '../useStores';

/** A stored session with its samples. `state` keeps a running one out of an ended one's cache. */
export function useRecording(
  ref: SessionRef,
  state: Session['state'] = 'ended',
): UseQueryResult<StoredRecording> {
  const { repository } = useStores();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'recording', ref.id, state],
    queryFn: () => repository.readRecording(ref),
    // A recording holds megabytes of samples: it is neither kept nor compared.
    gcTime: 0,
    structuralSharing: false,
  });
}

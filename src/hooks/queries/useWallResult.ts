import { useQuery } from '@tanstack/react-query';
import { createWallResult } from '../../domain/results/wallResult';
import type { Session } from '../../domain/session/session';
import type { WallGoal } from '../../domain/session/wallBoard';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { useStores } from '../useStores';

/** The class total of `endedSession`. It follows corrections, and is null after a deletion. */
export function useWallResult(endedSession: Session): WallGoal | null {
  const { repository } = useStores();
  const { data } = useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'wallResult', endedSession.id],
    queryFn: async () => {
      const [session] = await repository.readSessions([endedSession]);
      return session ? createWallResult(session) : null;
    },
    initialData: () => createWallResult(endedSession),
  });
  return data;
}

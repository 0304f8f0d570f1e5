import { getPresentStrapIds } from '../../domain/session/sessionStraps';
import type { AppStores } from '../AppStores';
import { subscribeToStores } from '../subscribeToStores';

/** Has the radio read the straps of the running session's present students. */
export function syncRadioTarget({ radioStore, sessionStore }: AppStores): () => void {
  function selectTargetIds(): string[] {
    const { lifecycle } = sessionStore.getState();
    return lifecycle.status === 'running'
      ? [lifecycle.ref.id, ...getPresentStrapIds(lifecycle.session)]
      : [];
  }

  return subscribeToStores([sessionStore], selectTargetIds, ([sessionId, ...strapIds]) =>
    radioStore.getState().setSession(sessionId === undefined ? null : { sessionId, strapIds }),
  );
}

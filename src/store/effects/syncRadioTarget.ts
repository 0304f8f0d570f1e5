import { getPresentStrapIds } from '../../domain/session/sessionStraps';
import { listWornStrapIds } from '../../domain/straps/studentStraps';
import type { AppStores } from '../AppStores';
import { getStudentStraps, selectPreparation } from '../strapSelectors';
import { subscribeToStores } from '../subscribeToStores';

/**
 * Has the radio read the straps of the present students, during Get ready and the running session.
 * Both use one `sessionId`, so that the connections carry over.
 */
export function syncRadioTarget(stores: AppStores): () => void {
  const { preparationStore, radioStore, sessionStore, strapStore } = stores;

  function selectTargetIds(): string[] {
    const { lifecycle } = sessionStore.getState();
    if (lifecycle.status === 'running') {
      return [lifecycle.ref.id, ...getPresentStrapIds(lifecycle.session)];
    }
    const { openClassId } = preparationStore.getState();
    const preparation = selectPreparation(preparationStore.getState(), openClassId);
    return openClassId !== undefined && preparation
      ? [preparation.sessionId, ...listWornStrapIds(getStudentStraps(stores, openClassId))]
      : [];
  }

  return subscribeToStores(
    [preparationStore, sessionStore, strapStore],
    selectTargetIds,
    ([sessionId, ...strapIds]) =>
      radioStore.getState().setSession(sessionId === undefined ? null : { sessionId, strapIds }),
  );
}

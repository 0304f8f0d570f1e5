import type { AppStores } from '../AppStores';
import { selectLiveSession } from '../session/SessionLifecycle';
import { subscribeToStores } from '../subscribeToStores';

/** Sets `hidesNames` when a session starts, resumes or continues on the tablet's wall board. */
export function hideNamesOnWall({ displayStore, sessionStore }: AppStores): () => void {
  return subscribeToStores(
    [sessionStore],
    () => selectLiveSession(sessionStore.getState())?.board === 'wall',
    isOnWall => isOnWall && displayStore.setState({ hidesNames: true }),
  );
}

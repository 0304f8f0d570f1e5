import type { Session } from '../../domain/session/session';
import { MINUTE_MS } from '../../utils/time';
import type { AppStores } from '../AppStores';
import { subscribeToStores } from '../subscribeToStores';

const RESULT_DURATION_MS = 3 * MINUTE_MS;

/** Sets `resultSession` from the end of a session until the next one starts, or for `RESULT_DURATION_MS`. */
export function showSessionResult({ displayStore, sessionStore }: AppStores): () => void {
  let clearTimer: ReturnType<typeof setTimeout> | undefined;

  function selectEndedSession(): Session | null {
    const { lifecycle } = sessionStore.getState();
    return lifecycle.status === 'idle' ? (lifecycle.endedSession ?? null) : null;
  }

  function setResultSession(resultSession: Session | null): void {
    clearTimeout(clearTimer);
    displayStore.setState({ resultSession });
    if (resultSession) {
      clearTimer = setTimeout(() => setResultSession(null), RESULT_DURATION_MS);
    }
  }

  const unsubscribe = subscribeToStores([sessionStore], selectEndedSession, setResultSession);

  return () => {
    clearTimeout(clearTimer);
    unsubscribe();
  };
}

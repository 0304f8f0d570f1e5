import { useShallow } from 'zustand/react/shallow';
import type { SchoolClass } from '../domain/roster/schoolClass';
import type { LiveSession } from '../domain/session/liveSession';
import { selectActiveClassId, selectLiveSession } from '../store/session/SessionLifecycle';
import { useSchoolClass } from './useRoster';
import { useSessionStore, useStores } from './useStores';

/**
 * Selects from the running session, and renders only when the selection changes in a shallow
 * comparison. The caller must unmount when the session ends, as the session screens do.
 */
export function useLiveSession<Selection>(
  selector: (session: LiveSession) => Selection,
): Selection {
  return useSessionStore(
    useShallow(state => {
      const session = selectLiveSession(state);
      if (session === undefined) {
        throw new Error('useLiveSession requires a running session');
      }
      return selector(session);
    }),
  );
}

/** Returns a function that reads the running session, without subscribing to it. */
export function useSessionGetter(): () => LiveSession | undefined {
  const { sessionStore } = useStores();
  return () => selectLiveSession(sessionStore.getState());
}

/** Undefined while no session is running. */
export function useRunningClassId(): string | undefined {
  return useSessionStore(state => selectLiveSession(state)?.classId);
}

/** The class whose session is running or interrupted. */
export function useActiveClassId(): string | undefined {
  return useSessionStore(selectActiveClassId);
}

/** The class of the running session. */
export function useLiveClass(): SchoolClass {
  return useSchoolClass(useLiveSession(session => session.classId));
}

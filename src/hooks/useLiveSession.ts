import { useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { SchoolClass } from '../domain/roster/schoolClass';
import type { LiveSession } from '../domain/session/liveSession';
import { selectActiveClassId, selectLiveSession } from '../store/session/SessionLifecycle';
import { useSchoolClass } from './useRoster';
import { useSessionStore, useStores } from './useStores';

/**
 * Selects from the running session, and renders only when the selection changes in a shallow
 * comparison. The caller must mount during a session. A dialog can outlast the session while it
 * closes, and then keeps the last one.
 */
export function useLiveSession<Selection>(
  selector: (session: LiveSession) => Selection,
): Selection {
  const lastSession = useRef<LiveSession>(undefined);

  return useSessionStore(
    useShallow(state => {
      const session = selectLiveSession(state) ?? lastSession.current;
      lastSession.current = session;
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

/** Unlike a comparison with `useRunningClassId`, it does not render for another class's session. */
export function useIsClassRunning(classId: string): boolean {
  return useSessionStore(state => selectLiveSession(state)?.classId === classId);
}

/** The class whose session is running or interrupted. */
export function useActiveClassId(): string | undefined {
  return useSessionStore(selectActiveClassId);
}

/** The class of the running session. */
export function useLiveClass(): SchoolClass {
  return useSchoolClass(useLiveSession(session => session.classId));
}

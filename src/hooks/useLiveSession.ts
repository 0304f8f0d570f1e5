import { useShallow } from 'zustand/react/shallow';
import type { SchoolClass } from '../domain/roster/schoolClass';
import type { LiveSession } from '../domain/session/liveSession';
import { useSchoolClass } from './useRoster';
import { useSessionStore } from './useStores';

/**
 * Selects from the running session, and renders only when the selection changes in a shallow
 * comparison. The caller must unmount when the session ends, as the session screens do.
 */
export function useLiveSession<Selection>(
  selector: (session: LiveSession) => Selection,
): Selection {
  return useSessionStore(
    useShallow(({ session }) => {
      if (session === null) {
        throw new Error('useLiveSession requires a running session');
      }
      return selector(session);
    }),
  );
}

/** The class of the running session. */
export function useLiveClass(): SchoolClass {
  return useSchoolClass(useLiveSession(session => session.classId));
}

import type { LiveSession } from '../../domain/session/liveSession';
import type { Session, SessionRef } from '../../domain/session/session';
import type { SessionRunner } from './SessionRunner';

export type SessionLifecycle =
  /** `endedSession` is the one that has just ended, if there is one. */
  | { status: 'idle'; endedSession?: Session }
  /** The app was killed, or the session reached its time limit. It waits for Resume or End. */
  | { status: 'interrupted'; ref: SessionRef }
  /** `session` changes once a second, and on each command. */
  | { status: 'running'; ref: SessionRef; session: LiveSession; runner: SessionRunner }
  /** The end or the deletion is being saved. `session` is the last one that was published. */
  | { status: 'closing'; ref: SessionRef; session?: LiveSession; completion: Promise<void> };

interface LifecycleState {
  lifecycle: SessionLifecycle;
}

/** The session that the boards show. */
export function selectLiveSession({ lifecycle }: LifecycleState): LiveSession | undefined {
  return 'session' in lifecycle ? lifecycle.session : undefined;
}

/** The interrupted session, until it runs again or its end is saved. */
export function selectInterruptedRef(state: LifecycleState): SessionRef | undefined {
  const { lifecycle } = state;
  return lifecycle.status === 'idle' || selectLiveSession(state) ? undefined : lifecycle.ref;
}

/** The class whose session has not ended. It and its students cannot be deleted. */
export function selectActiveClassId({ lifecycle }: LifecycleState): string | undefined {
  return lifecycle.status === 'idle' ? undefined : lifecycle.ref.classId;
}

import type { LiveParticipant } from '../domain/session/liveSession';
import { findParticipant } from '../domain/session/session';
import { useLiveSession } from './useLiveSession';

/** Like `useLiveSession`, for one student. `nowMs` is the session time. */
export function useParticipant<Selection>(
  studentId: string,
  selector: (participant: LiveParticipant, nowMs: number) => Selection,
): Selection {
  return useLiveSession(session => {
    const participant = findParticipant(session, studentId);
    if (participant === undefined) {
      throw new Error(`studentId "${studentId}" is not in session "${session.id}"`);
    }
    return selector(participant, session.elapsedMs);
  });
}

import { useMemo } from 'react';
import type { Student } from '../domain/roster/student';
import { getStudentMvpaMs } from '../domain/session/goal';
import type { LiveParticipant, LiveSession } from '../domain/session/liveSession';
import { findParticipant } from '../domain/session/session';
import type { Strap } from '../domain/straps/strap';
import { MINUTE_MS } from '../utils/time';
import { useLiveSession } from './useLiveSession';
import { useRosterStore, useStrapStore } from './useStores';

/** Like `useLiveSession`, for one student. `nowMs` is the session time. */
export function useParticipant<Selection>(
  studentId: string,
  selector: (participant: LiveParticipant, nowMs: number, session: LiveSession) => Selection,
): Selection {
  return useLiveSession(session => {
    const participant = findParticipant(session, studentId);
    if (participant === undefined) {
      throw new Error(`studentId "${studentId}" is not in session "${session.id}"`);
    }
    return selector(participant, session.elapsedMs, session);
  });
}

export interface TargetProgress {
  /** Rounded down, so that a target is never shown as met early. */
  mvpaMinutes: number;
  targetMinutes: number;
}

export function useTargetProgress(studentId: string): TargetProgress {
  return useParticipant(studentId, (participant, _nowMs, session) => ({
    mvpaMinutes: Math.floor(getStudentMvpaMs(participant, session) / MINUTE_MS),
    targetMinutes: participant.targetMinutes,
  }));
}

/** The strap that the student wears in the running session, which can be a loan. */
export function useWornStrap(studentId: string): Strap | undefined {
  const strapId = useParticipant(studentId, participant => participant.strapId);
  const strap = useStrapStore(state => state.straps.find(({ id }) => id === strapId));
  return strapId === undefined ? undefined : (strap ?? { id: strapId });
}

/** The students of the running session, in the order in which they joined it. */
export function useParticipantStudents(): Student[] {
  const studentIds = useLiveSession(session =>
    session.participants.map(({ studentId }) => studentId),
  );
  const students = useRosterStore(state => state.students);

  return useMemo(
    () => studentIds.flatMap(studentId => students.find(({ id }) => id === studentId) ?? []),
    [studentIds, students],
  );
}

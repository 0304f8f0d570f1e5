import { getStrapIdByStudent } from '../straps/assignments';
import type { StrapAssignment } from '../straps/strap';
import { getPresentParticipants, type LiveSession } from './liveSession';
import { getExpiryMs, type SampleDraft } from './sample';
import { findParticipant } from './session';

/** Gives each participant their strap, from the class's `assignments` and the session's loans. */
export function assignSessionStraps(
  session: LiveSession,
  assignments: StrapAssignment[],
): LiveSession {
  const studentIds = session.participants.map(({ studentId }) => studentId);
  const strapIdByStudent = getStrapIdByStudent(studentIds, assignments, session.strapLoans);
  const participants = session.participants.map(participant => {
    const strapId = strapIdByStudent.get(participant.studentId);
    return { ...participant, strapId, hasStrap: strapId === undefined ? undefined : true };
  });
  return { ...session, participants };
}

/** The straps of the present students. */
export function getPresentStrapIds(session: LiveSession): string[] {
  return getPresentParticipants(session).flatMap(({ strapId }) => strapId ?? []);
}

/**
 * A student whose strap differs in `next` waits for the new strap instead of losing the old one.
 * Their rating, if they have one, continues.
 */
export function createStrapResets(session: LiveSession, next: LiveSession): SampleDraft[] {
  return session.participants.flatMap(({ studentId, strapId, progress }) => {
    const { lastSample, lastReading } = progress;
    if (!lastSample || !lastReading || findParticipant(next, studentId)?.strapId === strapId) {
      return [];
    }
    const { source, zone, bpm } = lastSample;
    const reset: SampleDraft = { studentId, source: 'reset', zone };
    const timeoutMs = getExpiryMs(lastSample) - session.elapsedMs;
    return source !== 'strap' && timeoutMs > 0
      ? [reset, { studentId, source, zone, bpm, timeoutMs }]
      : [reset];
  });
}

/** For two students who wear each other's straps: swaps their straps, readings and alerts. */
export function swapStraps(session: LiveSession, studentIds: [string, string]): LiveSession {
  const [first, second] = studentIds.map(studentId => findParticipant(session, studentId));
  if (first === undefined || second === undefined) {
    throw new Error(`studentIds "${studentIds.join()}" are not both in session "${session.id}"`);
  }
  const swapped = [
    { ...first, strapId: second.strapId, hasStrap: second.hasStrap, alerts: second.alerts },
    { ...second, strapId: first.strapId, hasStrap: first.hasStrap, alerts: first.alerts },
  ];
  const loans = swapped.flatMap(({ studentId, strapId }) =>
    strapId ? { studentId, strapId } : [],
  );
  return {
    ...session,
    participants: session.participants.map(
      participant =>
        swapped.find(({ studentId }) => studentId === participant.studentId) ?? participant,
    ),
    strapLoans: [...(session.strapLoans ?? []), ...loans],
    corrections: [...session.corrections, { type: 'swap', studentIds, untilMs: session.elapsedMs }],
  };
}

import { getStrapIdByStudent } from '../straps/assignments';
import type { StrapAssignment } from '../straps/strap';
import { getPresentParticipants, type LiveSession } from './liveSession';
import { getExpiryMs, type Sample, type SampleDraft } from './sample';
import { findParticipant, type Correction } from './session';

/** Gives each participant their strap, from the class's `assignments` and the session's loans. */
export function assignSessionStraps(
  session: LiveSession,
  assignments: StrapAssignment[],
): LiveSession {
  const studentIds = session.participants.map(({ studentId }) => studentId);
  const strapIdByStudent = getStrapIdByStudent(studentIds, assignments, session.strapLoans);
  const participants = session.participants.map(participant => {
    const strapId = strapIdByStudent.get(participant.studentId);
    const releasesStrap = participant.strapId !== undefined && participant.strapId !== strapId;
    return {
      ...participant,
      strapId,
      hasStrap: strapId === undefined ? undefined : true,
      strapReleasedAtMs: releasesStrap ? session.elapsedMs : participant.strapReleasedAtMs,
    };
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
    const reset: SampleDraft = { studentId, source: 'reset', zone: lastSample.zone };
    return [reset, ...continueHold(studentId, lastSample, session.elapsedMs)];
  });
}

/** Continues the ratings and pulse checks of `previous` that a strap change has ended since. */
export function createHoldContinuations(
  previous: LiveSession,
  session: LiveSession,
): SampleDraft[] {
  return previous.participants.flatMap(({ studentId, progress: { lastSample } }) => {
    const isReset = findParticipant(session, studentId)?.progress.lastSample?.source === 'reset';
    return isReset && lastSample ? continueHold(studentId, lastSample, session.elapsedMs) : [];
  });
}

/** For the Undo of the strap changes since `previous`, so that they limit no later swap. */
export function restoreReleaseTimes(previous: LiveSession, session: LiveSession): LiveSession {
  const participants = session.participants.map(participant => ({
    ...participant,
    strapReleasedAtMs: findParticipant(previous, participant.studentId)?.strapReleasedAtMs,
  }));
  return { ...session, participants };
}

/**
 * For two students who wear each other's straps: swaps their straps, readings and alerts. The
 * readings from before either of them gave up another strap stay.
 */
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
  const releaseTimesMs = [first, second].flatMap(
    ({ strapReleasedAtMs }) => strapReleasedAtMs ?? [],
  );
  const sinceMs = releaseTimesMs.length > 0 ? Math.max(...releaseTimesMs) : undefined;
  const swap: Correction = { type: 'swap', studentIds, sinceMs, untilMs: session.elapsedMs };
  return {
    ...session,
    participants: session.participants.map(
      participant =>
        swapped.find(({ studentId }) => studentId === participant.studentId) ?? participant,
    ),
    strapLoans: [...(session.strapLoans ?? []), ...loans],
    corrections: [...session.corrections, swap],
  };
}

/** The remainder of a rating or pulse check. Empty for a strap reading or an expired sample. */
function continueHold(studentId: string, sample: Sample, nowMs: number): SampleDraft[] {
  const { source, zone, bpm } = sample;
  const timeoutMs = getExpiryMs(sample) - nowMs;
  return source !== 'strap' && timeoutMs > 0 ? [{ studentId, source, zone, bpm, timeoutMs }] : [];
}

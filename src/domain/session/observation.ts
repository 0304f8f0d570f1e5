import { getFreshness } from './freshness';
import { getPresentParticipants, type LiveParticipant, type LiveSession } from './liveSession';
import type { Sample } from './sample';
import { getStudentStatus } from './studentStatus';

const RENEWAL_WINDOW_SECONDS = 60;

/** A sample that the teacher enters. It takes the session time at which it is recorded. */
export interface SampleDraft extends Omit<Sample, 't'> {
  studentId: string;
}

/** True for a present student with no strap reading in the last 30 s. */
export function canObserve({ isAbsent, progress }: LiveParticipant, nowMs: number): boolean {
  const { lastReadingMs } = progress;
  return !isAbsent && (lastReadingMs === null || getFreshness(nowMs - lastReadingMs) === 'lost');
}

export function getObservableStudentIds(session: LiveSession): string[] {
  return session.participants
    .filter(participant => canObserve(participant, session.elapsedMs))
    .map(participant => participant.studentId);
}

export function hasExpiringHold(session: LiveSession): boolean {
  return session.participants.some(participant => {
    const status = getStudentStatus(participant, session.elapsedMs);
    return status.kind === 'held' && status.remainingSeconds <= RENEWAL_WINDOW_SECONDS;
  });
}

/** One observation per active hold, at that hold's zone. */
export function createRenewals(session: LiveSession): SampleDraft[] {
  return getPresentParticipants(session).flatMap(participant => {
    const { kind, zone } = getStudentStatus(participant, session.elapsedMs);
    return kind === 'held' ? [{ studentId: participant.studentId, source: 'observed', zone }] : [];
  });
}

/** One sample per participant that ends their last sample, if they have one. */
export function createResets(participants: LiveParticipant[]): SampleDraft[] {
  return participants.flatMap(({ studentId, progress: { lastSample } }) =>
    lastSample ? [{ studentId, source: 'reset', zone: lastSample.zone }] : [],
  );
}

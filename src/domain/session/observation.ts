import { MINUTE_MS } from '../../utils/time';
import { isPresent } from './attendance';
import { getPresentParticipants, type LiveParticipant, type LiveSession } from './liveSession';
import { getExpiryMs, type SampleDraft } from './sample';
import { getStudentStatus } from './studentStatus';

const RENEWAL_WINDOW_MS = MINUTE_MS;

/** An expired hold stays renewable this long, so that a late tap keeps the individual ratings. */
const RENEWAL_GRACE_MS = 3 * MINUTE_MS;

interface Hold extends Pick<SampleDraft, 'studentId' | 'zone'> {
  /** Negative after the expiry. */
  remainingMs: number;
}

/** True for a present student with no active strap reading. */
export function canObserve(participant: LiveParticipant, nowMs: number): boolean {
  const { lastReading } = participant.progress;
  return isPresent(participant) && (lastReading === null || nowMs > getExpiryMs(lastReading));
}

/** Those of `selectedIds`, or of the class, who can be observed. */
export function getObservableStudentIds(session: LiveSession, selectedIds?: string[]): string[] {
  return session.participants
    .filter(participant => canObserve(participant, session.elapsedMs))
    .map(participant => participant.studentId)
    .filter(studentId => selectedIds?.includes(studentId) ?? true);
}

export function hasExpiringHold(session: LiveSession): boolean {
  return listHolds(session).some(
    hold => isRenewable(hold) && hold.remainingMs <= RENEWAL_WINDOW_MS,
  );
}

/** One observation per renewable hold, at that hold's zone. Time after an expiry stays unmeasured. */
export function createRenewals(session: LiveSession): SampleDraft[] {
  return listHolds(session)
    .filter(isRenewable)
    .map(({ studentId, zone }) => ({ studentId, source: 'observed', zone }));
}

/** The present students who are earning no time. */
export function countUnratedStudents(session: LiveSession): number {
  return getPresentParticipants(session).filter(
    participant => getStudentStatus(participant, session.elapsedMs).zone === undefined,
  ).length;
}

function listHolds(session: LiveSession): Hold[] {
  return getPresentParticipants(session).flatMap(({ studentId, progress: { lastSample } }) =>
    lastSample?.source === 'observed' || lastSample?.source === 'pulseCheck'
      ? {
          studentId,
          zone: lastSample.zone,
          remainingMs: getExpiryMs(lastSample) - session.elapsedMs,
        }
      : [],
  );
}

function isRenewable({ remainingMs }: Hold): boolean {
  return remainingMs > -RENEWAL_GRACE_MS;
}

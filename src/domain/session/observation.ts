import { MINUTE_MS } from '../../utils/time';
import { getFreshness } from './freshness';
import { getPresentParticipants, type LiveParticipant, type LiveSession } from './liveSession';
import { getExpiryMs, type Sample } from './sample';

const RENEWAL_WINDOW_MS = MINUTE_MS;

/** An expired hold stays renewable this long, so that a late tap keeps the individual ratings. */
const RENEWAL_GRACE_MS = 3 * MINUTE_MS;

interface RenewableHold extends Pick<SampleDraft, 'studentId' | 'zone'> {
  /** Negative after the expiry. */
  remainingMs: number;
}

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
  return listRenewableHolds(session).some(hold => hold.remainingMs <= RENEWAL_WINDOW_MS);
}

/** One observation per renewable hold, at that hold's zone. Time after an expiry stays unmeasured. */
export function createRenewals(session: LiveSession): SampleDraft[] {
  return listRenewableHolds(session).map(({ studentId, zone }) => ({
    studentId,
    source: 'observed',
    zone,
  }));
}

/** One sample per participant that ends their last sample, if they have one. */
export function createResets(participants: LiveParticipant[]): SampleDraft[] {
  return participants.flatMap(({ studentId, progress: { lastSample } }) =>
    lastSample ? [{ studentId, source: 'reset', zone: lastSample.zone }] : [],
  );
}

function listRenewableHolds(session: LiveSession): RenewableHold[] {
  return getPresentParticipants(session).flatMap(({ studentId, progress: { lastSample } }) => {
    if (lastSample?.source !== 'observed' && lastSample?.source !== 'pulseCheck') {
      return [];
    }
    const remainingMs = getExpiryMs(lastSample) - session.elapsedMs;
    return remainingMs > -RENEWAL_GRACE_MS ? { studentId, zone: lastSample.zone, remainingMs } : [];
  });
}

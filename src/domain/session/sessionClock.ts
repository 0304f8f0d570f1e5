import { HOUR_MS } from '../../utils/time';
import type { Session } from './session';

const RESUME_TIMEOUT_MS = 2 * HOUR_MS;

export type SessionClock = Pick<Session, 'startedAt' | 'elapsedMs' | 'clockCorrectionMs'>;

/** Follows the wall clock. When that moves back, session time continues from its last value. */
export function advanceClock(clock: SessionClock, epochMs: number): SessionClock {
  const wallElapsedMs = epochMs - Date.parse(clock.startedAt);
  const elapsedMs = Math.max(clock.elapsedMs, wallElapsedMs + clock.clockCorrectionMs);
  return { startedAt: clock.startedAt, elapsedMs, clockCorrectionMs: elapsedMs - wallElapsedMs };
}

export function canResume(session: SessionClock, epochMs: number): boolean {
  return advanceClock(session, epochMs).elapsedMs - session.elapsedMs <= RESUME_TIMEOUT_MS;
}

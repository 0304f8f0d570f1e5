import { HOUR_MS } from '../../utils/time';
import type { Session } from './session';

const RESUME_TIMEOUT_MS = 2 * HOUR_MS;

/** A session stops recording at this length. */
export const MAX_SESSION_MS = 8 * HOUR_MS;

export type SessionClock = Pick<Session, 'startedAt' | 'elapsedMs' | 'clockCorrectionMs'>;

export interface ClockReading {
  epochMs: number;
  /** The monotonic time since the previous reading. It omits the time that the device slept. */
  monotonicDeltaMs: number;
  /** True if the app was active since the previous reading, so the device has not slept. */
  wasActive: boolean;
}

/** Follows monotonic time while the app is active, and otherwise the wall clock, but only forward. */
export function advanceClock(clock: SessionClock, reading: ClockReading): SessionClock {
  const wallElapsedMs = reading.epochMs - Date.parse(clock.startedAt);
  const monotonicMs = clock.elapsedMs + reading.monotonicDeltaMs;
  const wallMs = reading.wasActive ? monotonicMs : wallElapsedMs + clock.clockCorrectionMs;
  const limitMs = Math.max(MAX_SESSION_MS, clock.elapsedMs);
  const elapsedMs = Math.min(Math.max(monotonicMs, wallMs), limitMs);
  return { startedAt: clock.startedAt, elapsedMs, clockCorrectionMs: elapsedMs - wallElapsedMs };
}

export function canResume(session: SessionClock, epochMs: number): boolean {
  const { elapsedMs } = advanceClock(session, { epochMs, monotonicDeltaMs: 0, wasActive: false });
  return elapsedMs < MAX_SESSION_MS && elapsedMs - session.elapsedMs <= RESUME_TIMEOUT_MS;
}

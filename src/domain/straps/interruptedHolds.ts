import type { LiveSession } from '../session/liveSession';
import { getExpiryMs, type SampleDraft } from '../session/sample';
import { findParticipant } from '../session/session';

/** Continues the ratings and pulse checks of `previous` that a strap change has ended since. */
export function createHoldContinuations(
  previous: LiveSession,
  session: LiveSession,
): SampleDraft[] {
  return previous.participants.flatMap(({ studentId, progress: { lastSample } }) => {
    const isReset = findParticipant(session, studentId)?.progress.lastSample?.source === 'reset';
    if (!isReset || lastSample === null || lastSample.source === 'strap') {
      return [];
    }
    const { source, zone, bpm } = lastSample;
    const timeoutMs = getExpiryMs(lastSample) - session.elapsedMs;
    return timeoutMs > 0 ? { studentId, source, zone, bpm, timeoutMs } : [];
  });
}

import type { Session, SessionRecording, SessionRef } from '../../domain/session/session';
import type { AppStores } from '../AppStores';

/** Applies a function of `domain/session/corrections.ts`, or `setEndTime`, to an ended session. */
export function correctSession(
  { repository }: AppStores,
  ref: SessionRef,
  correct: (recording: SessionRecording) => Session,
): Promise<void> {
  return repository.updateEndedSession(ref, recording => {
    const corrected = correct(recording);
    // Results from a part of the samples would lose the minutes of the unreadable ones.
    return recording.isIncomplete
      ? { ...corrected, results: recording.session.results }
      : corrected;
  });
}

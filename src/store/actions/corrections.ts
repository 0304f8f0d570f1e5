import type { Attendance } from '../../domain/session/attendance';
import { correctAttendance } from '../../domain/session/corrections';
import type { Session, SessionRecording, SessionRef } from '../../domain/session/session';
import type { AppStores } from '../AppStores';

/** A function of `domain/session/corrections.ts`, with its other arguments bound. */
export type SessionCorrector = (recording: SessionRecording) => Session;

/** Rejects for a session with unreadable samples, whose recomputed results would lose minutes. */
export function correctSession(
  { repository }: AppStores,
  ref: SessionRef,
  correct: SessionCorrector,
): Promise<void> {
  return repository.updateEndedSession(ref, recording => {
    if (recording.isIncomplete) {
      throw new Error(`session "${ref.id}" has unreadable samples`);
    }
    return correct(recording);
  });
}

/** Also corrects a session with unreadable samples. */
export function correctSessionAttendance(
  { repository }: AppStores,
  ref: SessionRef,
  studentId: string,
  attendance: Attendance,
): Promise<void> {
  return repository.updateEndedSession(ref, recording =>
    correctAttendance(recording, studentId, attendance),
  );
}

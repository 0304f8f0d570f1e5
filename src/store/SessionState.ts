import type { LiveSession, StudentAlert } from '../domain/session/liveSession';
import type { SampleDraft } from '../domain/session/observation';
import type { Board, SessionRef } from '../domain/session/session';
import type { Zone } from '../domain/zones';
import type { StoredRecording } from '../services/storage/SessionRepository';

export interface SessionState {
  /** The running session. It changes once a second, and on each action. */
  session: LiveSession | null;
  /** A session that was running when the app was killed, until it is resumed or ended. */
  interruptedRef: SessionRef | null;

  /** Has no effect while another session is running or interrupted, or for an empty class. */
  startSession(classId: string, board: Board): void;
  /** Ends the running session at session time `endMs`. If it rejects, the session continues. */
  endSession(endMs: number): Promise<void>;
  /** Deletes the running session. If it rejects, the session continues. */
  discardSession(): Promise<void>;
  /** Stops the running session without ending it. */
  suspendSession(): void;

  /** Of overlapping calls that resume, end or delete the interrupted session, the first wins. */
  resumeInterruptedSession(recording: StoredRecording): void;
  /** Ends the interrupted session at session time `endMs`. */
  endInterruptedSession(recording: StoredRecording, endMs: number): Promise<void>;
  deleteInterruptedSession(): Promise<void>;

  /** Brings `session` up to the current time and saves it. */
  flushSession(): void;
  addReading(strapId: string, bpm: number): void;
  addSamples(drafts: SampleDraft[]): void;
  /** Rates every student who can be observed, or only `studentId` if they can. */
  rateStudents(zone: Zone, studentId?: string): void;
  renewHolds(): void;
  setAbsent(studentId: string, isAbsent: boolean): void;
  acknowledgeAlerts(alerts: StudentAlert[]): void;
  skipSegment(segmentIndex: number): void;
  undoSkip(segmentIndex: number): void;
  setBoard(board: Board): void;
}

/** The class whose session is running or interrupted. It and its students cannot be deleted. */
export function selectActiveClassId(state: SessionState): string | undefined {
  return (state.session ?? state.interruptedRef)?.classId;
}

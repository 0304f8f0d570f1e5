import { downsampleReadings } from '../../domain/session/downsample';
import type { LiveSession } from '../../domain/session/liveSession';
import { appendSamples, type SamplesByStudent } from '../../domain/session/sample';
import { getSegmentIndex } from '../../domain/session/segments';
import { findParticipant, type Session } from '../../domain/session/session';
import type { SessionRepository, StoredRecording } from '../../services/storage/SessionRepository';

const SAVE_INTERVAL_MS = 10_000;

/** Holds the samples of a running session, and stores them in batches. */
export class SessionRecorder {
  private readonly savedSamples: SamplesByStudent = {};
  private unsavedSamples: SamplesByStudent = {};
  private savedSession: Session;
  private batchCount: number;
  private readonly isIncomplete: boolean;

  constructor(
    private readonly repository: SessionRepository,
    recording: StoredRecording,
  ) {
    appendSamples(this.savedSamples, recording.samples);
    this.savedSession = recording.session;
    this.batchCount = recording.sampleKeyCount;
    this.isIncomplete = recording.isIncomplete;
  }

  addSamples(samples: SamplesByStudent): void {
    appendSamples(this.unsavedSamples, samples);
  }

  /** Intervals are fixed in session time, so a late tick or a tap does not delay the next save. */
  isBatchDue(elapsedMs: number): boolean {
    return (
      Math.floor(elapsedMs / SAVE_INTERVAL_MS) >
      Math.floor(this.savedSession.elapsedMs / SAVE_INTERVAL_MS)
    );
  }

  hasSegmentChanged(session: Session): boolean {
    return getSegmentIndex(session) !== getSegmentIndex(this.savedSession);
  }

  saveBatch(session: LiveSession): void {
    const batch: SamplesByStudent = {};
    for (const [studentId, samples] of Object.entries(this.unsavedSamples)) {
      const [previousSample] = this.savedSamples[studentId]?.slice(-1) ?? [];
      const peakBpm = findParticipant(session, studentId)?.progress.peakBpm;
      batch[studentId] = downsampleReadings(samples, { previousSample, peakBpm });
    }
    this.batchCount = this.repository.saveRunningSession(session, batch, this.batchCount);
    this.savedSession = session;
    this.unsavedSamples = {};
    appendSamples(this.savedSamples, batch);
  }

  /** A copy, with the unsaved samples. */
  getRecording(session: Session): StoredRecording {
    const samples: SamplesByStudent = {};
    appendSamples(samples, this.savedSamples);
    appendSamples(samples, this.unsavedSamples);
    return { session, samples, sampleKeyCount: this.batchCount, isIncomplete: this.isIncomplete };
  }
}

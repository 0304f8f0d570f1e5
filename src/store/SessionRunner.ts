import type { AlertOptions } from '../domain/session/alertRules';
import { downsampleReadings } from '../domain/session/downsample';
import {
  advanceSession,
  createLiveSession,
  getPresentParticipants,
  type LiveSession,
} from '../domain/session/liveSession';
import { createResets, type SampleDraft } from '../domain/session/observation';
import {
  appendSamples,
  createStrapSamples,
  type SamplesByStudent,
  type StrapReading,
} from '../domain/session/sample';
import { advanceClock, type SessionClock } from '../domain/session/sessionClock';
import type { StrapAssignment } from '../domain/straps/strap';
import type { SessionRepository, StoredRecording } from '../services/storage/SessionRepository';
import { mapValues } from '../utils/collections';
import { SECOND_MS } from '../utils/time';

const SAVE_INTERVAL_MS = 10_000;

interface SessionRunnerOptions {
  repository: SessionRepository;
  getAlertOptions(): AlertOptions;
  onPublish(session: LiveSession): void;
}

/** Drives one running session: it buffers readings, publishes each second and saves each 10 s. */
export class SessionRunner {
  private session: LiveSession;
  private clock: SessionClock;
  private strapIdByStudent: Map<string, string>;
  private readingsByStrap: Record<string, StrapReading[]> = {};
  private unsavedSamples: SamplesByStudent = {};
  private tickTimer?: ReturnType<typeof setTimeout>;

  /** The runner takes ownership of `savedRecording`, and keeps it equal to what it has saved. */
  constructor(
    private readonly savedRecording: StoredRecording,
    assignments: StrapAssignment[],
    private readonly options: SessionRunnerOptions,
  ) {
    this.session = createLiveSession(savedRecording.session, savedRecording.samples);
    this.clock = savedRecording.session;
    this.strapIdByStudent = indexByStudent(assignments);
  }

  start(): void {
    this.tick();
    this.saveBatch();
  }

  /** Saves the buffered samples and returns the whole recording. `start` continues the session. */
  stop(): StoredRecording {
    clearTimeout(this.tickTimer);
    this.advanceToNow();
    this.saveBatch();
    return this.savedRecording;
  }

  /** The straps of the present students. */
  getStrapIds(): string[] {
    return getPresentParticipants(this.session).flatMap(
      ({ studentId }) => this.strapIdByStudent.get(studentId) ?? [],
    );
  }

  addReading(strapId: string, bpm: number): void {
    this.clock = advanceClock(this.clock, Date.now());
    (this.readingsByStrap[strapId] ??= []).push({ t: this.clock.elapsedMs, bpm });
    // Android stops timers in the background, where readings still arrive.
    if (this.isSaveDue()) {
      this.tick();
    }
  }

  /** Applies `update` at the current time, then publishes and saves the result at once. */
  updateSession(update: (session: LiveSession) => LiveSession): void {
    this.advanceToNow();
    this.session = update(this.session);
    this.saveAndPublish();
  }

  /** Records the drafts at the current time. Drafts for absent students are ignored. */
  addSamples(createDrafts: (session: LiveSession) => SampleDraft[]): void {
    this.advanceToNow();
    const { session } = this;
    const presentIds = getPresentParticipants(session).map(({ studentId }) => studentId);
    const samples: SamplesByStudent = {};
    for (const { studentId, ...fields } of createDrafts(session)) {
      if (presentIds.includes(studentId)) {
        samples[studentId] = [{ t: session.elapsedMs, ...fields }];
      }
    }
    this.applySamples(samples);
    this.saveAndPublish();
  }

  /** A student whose strap changes waits for the new strap instead of losing the old one. */
  setAssignments(assignments: StrapAssignment[]): void {
    const strapIdByStudent = indexByStudent(assignments);
    this.addSamples(session =>
      createResets(
        session.participants.filter(
          ({ studentId, progress }) =>
            progress.lastSample?.source === 'strap' &&
            strapIdByStudent.get(studentId) !== this.strapIdByStudent.get(studentId),
        ),
      ),
    );
    this.strapIdByStudent = strapIdByStudent;
  }

  private tick(): void {
    this.advanceToNow();
    if (this.isSaveDue()) {
      this.saveBatch();
    }
    // Aligned to whole seconds of session time, so that the timers on screen skip no second.
    const delayMs = SECOND_MS - (this.clock.elapsedMs % SECOND_MS);
    clearTimeout(this.tickTimer);
    this.tickTimer = setTimeout(() => this.tick(), delayMs);
    this.options.onPublish(this.session);
  }

  private advanceToNow(): void {
    this.clock = advanceClock(this.clock, Date.now());
    const samples: SamplesByStudent = {};
    for (const { studentId, maxHr } of getPresentParticipants(this.session)) {
      const strapId = this.strapIdByStudent.get(studentId);
      const readings = strapId === undefined ? undefined : this.readingsByStrap[strapId];
      if (readings) {
        samples[studentId] = createStrapSamples(readings, maxHr, this.session.thresholds);
      }
    }
    this.readingsByStrap = {};
    this.applySamples(samples);
  }

  private applySamples(samples: SamplesByStudent): void {
    const { elapsedMs, clockCorrectionMs } = this.clock;
    const advanced = advanceSession(
      this.session,
      samples,
      elapsedMs,
      this.options.getAlertOptions(),
    );
    this.session = { ...advanced, clockCorrectionMs };
    appendSamples(this.unsavedSamples, samples);
  }

  private isSaveDue(): boolean {
    return (
      getIntervalIndex(this.clock) > getIntervalIndex(this.savedRecording.session) ||
      this.session.segmentStartsMs !== this.savedRecording.session.segmentStartsMs
    );
  }

  private saveAndPublish(): void {
    this.saveBatch();
    this.options.onPublish(this.session);
  }

  private saveBatch(): void {
    const { savedRecording, session } = this;
    const batch = mapValues(this.unsavedSamples, downsampleReadings);
    this.unsavedSamples = {};
    savedRecording.sampleKeyCount = this.options.repository.saveRunningSession(
      session,
      batch,
      savedRecording.sampleKeyCount,
    );
    savedRecording.session = session;
    appendSamples(savedRecording.samples, batch);
  }
}

/** Intervals are fixed in session time, so a late tick or a tap does not delay the next save. */
function getIntervalIndex({ elapsedMs }: SessionClock): number {
  return Math.floor(elapsedMs / SAVE_INTERVAL_MS);
}

function indexByStudent(assignments: StrapAssignment[]): Map<string, string> {
  return new Map(assignments.map(({ studentId, strapId }) => [studentId, strapId]));
}

import type { AlertToggles } from '../../domain/session/alertRules';
import { getRotationTimeouts } from '../../domain/session/freshness';
import {
  advanceSession,
  createLiveSession,
  getPresentParticipants,
  type LiveSession,
} from '../../domain/session/liveSession';
import {
  createStrapSamples,
  type SampleDraft,
  type SamplesByStudent,
  type StrapReading,
} from '../../domain/session/sample';
import { MAX_SESSION_MS } from '../../domain/session/sessionClock';
import type { AppStateSource } from '../../services/appState/AppStateSource';
import type { SessionRepository, StoredRecording } from '../../services/storage/SessionRepository';
import { SECOND_MS } from '../../utils/time';
import { RunningClock } from './RunningClock';
import { SessionRecorder } from './SessionRecorder';

interface SessionRunnerOptions {
  appState: AppStateSource;
  repository: SessionRepository;
  getAlertToggles(): AlertToggles;
  onPublish(session: LiveSession): void;
  /** Called instead of the next tick once the session has reached `MAX_SESSION_MS`. */
  onTimeLimit(): void;
}

/** Drives one running session: it buffers readings, publishes each second and saves each 10 s. */
export class SessionRunner {
  private session: LiveSession;
  private readonly clock: RunningClock;
  private readonly recorder: SessionRecorder;
  private readingsByStrap: Record<string, StrapReading[]> = {};
  private tickTimer?: ReturnType<typeof setTimeout>;

  constructor(
    recording: StoredRecording,
    private readonly options: SessionRunnerOptions,
  ) {
    this.session = createLiveSession(recording);
    this.clock = new RunningClock(recording.session, options.appState);
    this.recorder = new SessionRecorder(options.repository, recording);
  }

  /** Applies `prepareSession` at the current time, and starts the ticks. */
  start(prepareSession: (session: LiveSession) => LiveSession): void {
    this.updateSession(prepareSession);
    this.scheduleTick();
  }

  /** Saves the buffered samples and returns the whole recording. */
  stop(): StoredRecording {
    clearTimeout(this.tickTimer);
    this.recorder.saveBatch(this.advanceToNow());
    return this.getRecording();
  }

  getRecording(): StoredRecording {
    return this.recorder.getRecording(this.session);
  }

  /** `rotationSeconds` is the time between the strap's turns, or null if it takes none. */
  addReading(strapId: string, bpm: number, rotationSeconds: number | null): void {
    const t = this.clock.readClock().elapsedMs;
    const reading =
      rotationSeconds === null ? { t, bpm } : { t, bpm, ...getRotationTimeouts(rotationSeconds) };
    (this.readingsByStrap[strapId] ??= []).push(reading);
    // Timers can stop in the background, where readings still arrive.
    if (this.recorder.isBatchDue(t)) {
      this.tick();
    }
  }

  /** Brings the session up to the current time, without publishing it. */
  advanceToNow(): LiveSession {
    const { elapsedMs, clockCorrectionMs } = this.clock.readClock();
    const samples: SamplesByStudent = {};
    for (const { studentId, strapId, maxHr } of getPresentParticipants(this.session)) {
      const readings = strapId === undefined ? undefined : this.readingsByStrap[strapId];
      if (readings) {
        samples[studentId] = createStrapSamples(readings, maxHr, this.session.thresholds);
      }
    }
    this.readingsByStrap = {};
    this.session = { ...this.session, clockCorrectionMs };
    this.applySamples(samples, elapsedMs);
    return this.session;
  }

  /** Records `drafts` and applies `update` at the current time, then publishes and saves at once. */
  updateSession(update: (session: LiveSession) => LiveSession, drafts: SampleDraft[] = []): void {
    const { elapsedMs } = this.advanceToNow();
    const samples: SamplesByStudent = {};
    for (const { studentId, ...fields } of drafts) {
      (samples[studentId] ??= []).push({ t: elapsedMs, ...fields });
    }
    this.applySamples(samples, elapsedMs);
    this.session = update(this.session);
    this.recorder.saveBatch(this.session);
    this.options.onPublish(this.session);
  }

  private tick(): void {
    const session = this.advanceToNow();
    if (session.elapsedMs >= MAX_SESSION_MS) {
      this.options.onTimeLimit();
      return;
    }
    this.scheduleTick();
    if (this.recorder.isBatchDue(session.elapsedMs) || this.recorder.hasSegmentChanged(session)) {
      this.recorder.saveBatch(session);
    }
    this.options.onPublish(session);
  }

  /** Aligned to whole seconds of session time, so that the timers on screen skip no second. */
  private scheduleTick(): void {
    clearTimeout(this.tickTimer);
    this.tickTimer = setTimeout(
      () => this.tick(),
      SECOND_MS - (this.session.elapsedMs % SECOND_MS),
    );
  }

  private applySamples(samples: SamplesByStudent, elapsedMs: number): void {
    this.session = advanceSession(this.session, samples, elapsedMs, this.options.getAlertToggles());
    this.recorder.addSamples(samples);
  }
}

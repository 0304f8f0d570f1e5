import { getSessionTotals, type SessionTotals } from '../../domain/results/sessionTotals';
import type { SessionRecording } from '../../domain/session/endSession';
import { appendSamples, type SamplesByStudent } from '../../domain/session/sample';
import {
  getSessionRef,
  sessionRefSchema,
  type Session,
  type SessionRef,
} from '../../domain/session/session';
import { TaskQueue } from '../../utils/TaskQueue';
import type { Database } from './Database';
import { decodeSamples, encodedSamplesSchema, encodeSamples, splitSamples } from './sampleCodec';
import type { IndexPage, SessionIndex } from './SessionIndex';
import {
  getClassPrefix,
  getMonth,
  getRecordKey,
  getSampleKey,
  getSamplePrefix,
  getSessionPrefix,
  isRecordKey,
  RUNNING_SESSION_KEY,
} from './sessionKeys';
import { readValidSessions, recordSchema, type SessionRecord } from './sessionRecord';
import { UnreadableValueError } from './storageErrors';

export interface StoredRecording extends SessionRecording {
  sampleKeyCount: number;
  /** True when a sample key was unreadable. Its samples are missing from `samples`. */
  isIncomplete: boolean;
}

/** Stores sessions, their samples and their index. Each change commits in one transaction. */
export class SessionRepository {
  /** Serializes the changes that read an index page and then write it. */
  private readonly queue = new TaskQueue();

  constructor(
    private readonly database: Database,
    private readonly index: SessionIndex,
    private readonly onHistoryChange: () => void,
  ) {}

  /** The months ("2027-01", UTC) with ended sessions of `classId`, or of any class. Newest first. */
  listMonths(classId?: string): string[] {
    return this.index.listMonths(classId);
  }

  /** Newest first. */
  async readMonthTotals(month: string, classId?: string): Promise<SessionTotals[]> {
    const { entries } = await this.index.readPage(month);
    return entries.filter(entry => classId === undefined || entry.classId === classId);
  }

  async readRunningRef(): Promise<SessionRef | null> {
    const ref = await this.database.readOrRebuild(
      RUNNING_SESSION_KEY,
      sessionRefSchema.nullable(),
      () => this.findRunningRef(),
    );
    return ref ?? null;
  }

  /** Reads no samples. Unreadable sessions are omitted. */
  readSessions(refs: SessionRef[]): Promise<Session[]> {
    return readValidSessions(this.database, refs.map(getRecordKey));
  }

  async readRecording(ref: SessionRef): Promise<StoredRecording> {
    const { session, sampleKeyCount } = await this.readRecord(ref);
    const keys = Array.from({ length: sampleKeyCount }, (_, index) => getSampleKey(session, index));
    const parts = await this.database.readValidValues(keys, encodedSamplesSchema);
    const samples: SamplesByStudent = {};
    parts.forEach(part => appendSamples(samples, decodeSamples(part)));
    return { session, samples, sampleKeyCount, isIncomplete: parts.length < sampleKeyCount };
  }

  /** Appends `batch` after the `batchCount` stored ones, and returns the new count. */
  saveRunningSession(session: Session, batch: SamplesByStudent, batchCount: number): number {
    const hasSamples = Object.keys(batch).length > 0;
    if (hasSamples) {
      this.database.writeValue(getSampleKey(session, batchCount), encodeSamples(batch));
    }
    const sampleKeyCount = hasSamples ? batchCount + 1 : batchCount;
    this.writeRecord({ session, sampleKeyCount });
    this.database.writeValue(RUNNING_SESSION_KEY, getSessionRef(session));
    return sampleKeyCount;
  }

  /** `keepsBatches` preserves unreadable batches until the session is deleted. */
  saveEndedSession({ session, samples }: SessionRecording, keepsBatches = false): Promise<void> {
    return this.changeHistory(async () => {
      const page = await this.index.readPage(getMonth(session.startedAt));
      const parts = splitSamples(samples);
      const staleKeys = await this.listSampleKeysFrom(session, parts.length);
      // One transaction per part bounds its size. No record refers to the parts until the commit.
      for (const [index, part] of parts.entries()) {
        this.database.writeValue(getSampleKey(session, index), encodeSamples(part));
        await this.database.buffer.flush();
      }
      this.writeIndexedRecord({ session, sampleKeyCount: parts.length }, page);
      this.database.writeValue(RUNNING_SESSION_KEY, null);
      // As a prefix, "samples/2" also matches "samples/20", which is stale too.
      staleKeys.forEach(key => this.database.buffer.removeByPrefix(key));
      if (!keepsBatches) {
        this.database.buffer.removeByPrefix(getSamplePrefix(session, 'running'));
      }
    });
  }

  updateEndedSession(ref: SessionRef, update: (session: Session) => Session): Promise<void> {
    return this.changeHistory(async () => {
      const record = await this.readRecord(ref);
      const page = await this.index.readPage(getMonth(ref.startedAt));
      this.writeIndexedRecord({ ...record, session: update(record.session) }, page);
    });
  }

  /** Also deletes a session whose record is unreadable. */
  deleteSession(ref: SessionRef): Promise<void> {
    return this.changeHistory(async () => {
      const runningRef = await this.readRunningRef();
      const page = await this.index.readPage(getMonth(ref.startedAt));
      this.index.writePage({ ...page, entries: page.entries.filter(({ id }) => id !== ref.id) });
      this.database.buffer.removeByPrefix(getSessionPrefix(ref));
      if (runningRef?.id === ref.id) {
        this.database.writeValue(RUNNING_SESSION_KEY, null);
      }
    });
  }

  /** The writes of `beforeCommit` join the transaction. If it throws, no session is deleted. */
  deleteClassSessions(classId: string, beforeCommit?: () => void): Promise<void> {
    return this.changeHistory(async () => {
      const pages = await this.index.readPages(this.index.listMonths(classId));
      beforeCommit?.();
      pages.forEach(page => {
        const entries = page.entries.filter(entry => entry.classId !== classId);
        this.index.writePage({ ...page, entries });
      });
      this.database.buffer.removeByPrefix(getClassPrefix(classId));
    });
  }

  private async changeHistory(change: () => Promise<void>): Promise<void> {
    await this.queue.runTask(change);
    this.onHistoryChange();
  }

  /** The index holds every ended session, so only the other records can be running. */
  private async findRunningRef(): Promise<SessionRef | null> {
    const pages = await this.index.readPages(this.index.listMonths());
    const endedKeys = new Set(pages.flatMap(page => page.entries.map(getRecordKey)));
    const keys = await this.database.buffer.getAllKeys();
    const candidateKeys = keys.filter(key => isRecordKey(key) && !endedKeys.has(key));
    const sessions = await readValidSessions(this.database, candidateKeys);
    const runningSession = sessions.find(session => session.state === 'running');
    return runningSession ? getSessionRef(runningSession) : null;
  }

  /** Finds the parts that a killed `saveEndedSession` stored for a later end time. */
  private async listSampleKeysFrom(session: Session, firstIndex: number): Promise<string[]> {
    const key = getSampleKey(session, firstIndex);
    if (!(await this.database.hasValue(key))) {
      return [];
    }
    return [key, ...(await this.listSampleKeysFrom(session, firstIndex + 1))];
  }

  private async readRecord(ref: SessionRef): Promise<SessionRecord> {
    const record = await this.database.readValue(getRecordKey(ref), recordSchema);
    if (record === undefined) {
      throw new UnreadableValueError(getRecordKey(ref));
    }
    return record;
  }

  private writeRecord(record: SessionRecord): void {
    // Parsing strips the fields that a live session derives from its samples.
    this.database.writeValue(getRecordKey(record.session), recordSchema.parse(record));
  }

  private writeIndexedRecord(record: SessionRecord, page: IndexPage): void {
    const otherEntries = page.entries.filter(entry => entry.id !== record.session.id);
    this.writeRecord(record);
    this.index.writePage({ ...page, entries: [getSessionTotals(record.session), ...otherEntries] });
  }
}

import { getSessionTotals, type SessionTotals } from '../../domain/results/sessionTotals';
import { appendSamples, type SamplesByStudent } from '../../domain/session/sample';
import {
  getSessionRef,
  type Session,
  type SessionRecording,
  type SessionRef,
} from '../../domain/session/session';
import { TaskQueue } from '../../utils/TaskQueue';
import type { Database } from './Database';
import { decodeSamples, encodeSamples, splitSamples } from './sampleCodec';
import type { IndexPage, SessionIndex } from './SessionIndex';
import { UnreadableValueError } from './storageErrors';
import {
  getClassPrefix,
  getMonth,
  getRecordKey,
  getSampleKey,
  getSamplePrefix,
  getSessionPrefix,
  KEYS,
  selectRecordKeys,
  type SessionRecord,
} from './storageKeys';
import type { Transaction } from './Transaction';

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
    return (
      (await this.database.readOrRebuild(KEYS.runningSession, () => this.findRunningRef())) ?? null
    );
  }

  /** Reads no samples. Unreadable sessions are omitted. */
  async readSessions(refs: SessionRef[]): Promise<Session[]> {
    const records = await this.database.readValidValues(refs.map(getRecordKey));
    return records.map(record => record.session);
  }

  async readRecording(ref: SessionRef): Promise<StoredRecording> {
    const { session, sampleKeyCount } = await this.readRecord(ref);
    const keys = Array.from({ length: sampleKeyCount }, (_, index) => getSampleKey(session, index));
    const parts = await this.database.readValidValues(keys);
    const samples: SamplesByStudent = {};
    parts.forEach(part => appendSamples(samples, decodeSamples(part)));
    return { session, samples, sampleKeyCount, isIncomplete: parts.length < sampleKeyCount };
  }

  /** Appends `batch` after the `batchCount` stored ones, and returns the new count. */
  saveRunningSession(session: Session, batch: SamplesByStudent, batchCount: number): number {
    const hasSamples = Object.keys(batch).length > 0;
    const sampleKeyCount = hasSamples ? batchCount + 1 : batchCount;
    // A running session is never rolled back, and its next record refers to this batch.
    this.database.runIndependentTransaction(transaction => {
      if (hasSamples) {
        transaction.writeValue(getSampleKey(session, batchCount), encodeSamples(batch));
      }
      transaction.writeValue(getRecordKey(session), { session, sampleKeyCount });
      transaction.writeValue(KEYS.runningSession, getSessionRef(session));
    });
    return sampleKeyCount;
  }

  /** `keepsBatches` preserves unreadable batches until the session is deleted. */
  saveEndedSession({ session, samples }: SessionRecording, keepsBatches = false): Promise<void> {
    return this.changeHistory(async () => {
      const page = await this.index.readPage(getMonth(session.startedAt));
      const parts = splitSamples(samples);
      const staleKeyNames = await this.listSampleKeysFrom(session, parts.length);
      // One transaction per part bounds its size. No record refers to the parts until the commit.
      for (const [index, part] of parts.entries()) {
        this.database.runTransaction(transaction =>
          transaction.writeValue(getSampleKey(session, index), encodeSamples(part)),
        );
        await this.database.flush();
      }
      this.database.runTransaction(transaction => {
        this.writeIndexedRecord(transaction, { session, sampleKeyCount: parts.length }, page);
        transaction.writeValue(KEYS.runningSession, null);
        // As a prefix, "samples/2" also matches "samples/20", which is stale too.
        staleKeyNames.forEach(name => transaction.removeObsoleteKeys(name));
        if (!keepsBatches) {
          transaction.removeObsoleteKeys(getSamplePrefix(session, 'running'));
        }
      });
    });
  }

  /** Replaces the record with the result of `update`. The samples never change. */
  updateEndedSession(
    ref: SessionRef,
    update: (recording: StoredRecording) => Session,
  ): Promise<void> {
    return this.changeHistory(async () => {
      const recording = await this.readRecording(ref);
      const page = await this.index.readPage(getMonth(ref.startedAt));
      const record = { session: update(recording), sampleKeyCount: recording.sampleKeyCount };
      this.database.runTransaction(transaction =>
        this.writeIndexedRecord(transaction, record, page),
      );
    });
  }

  /** Also deletes a session whose record is unreadable. */
  deleteSession(ref: SessionRef): Promise<void> {
    return this.changeHistory(async () => {
      const runningRef = await this.readRunningRef();
      const page = await this.index.readPage(getMonth(ref.startedAt));
      const entries = page.entries.filter(({ id }) => id !== ref.id);
      this.database.runTransaction(transaction => {
        this.index.writePage(transaction, { ...page, entries });
        transaction.deleteKeys(getSessionPrefix(ref));
        if (runningRef?.id === ref.id) {
          transaction.writeValue(KEYS.runningSession, null);
        }
      });
    });
  }

  /** The writes of `beforeCommit` join the transaction. If it throws, no session is deleted. */
  deleteClassSessions(classId: string, beforeCommit: () => void): Promise<void> {
    return this.changeHistory(async () => {
      const pages = await this.index.readPages(this.index.listMonths(classId));
      this.database.runTransaction(transaction => {
        beforeCommit();
        pages.forEach(page => {
          const entries = page.entries.filter(entry => entry.classId !== classId);
          this.index.writePage(transaction, { ...page, entries });
        });
        transaction.deleteKeys(getClassPrefix(classId));
      });
    });
  }

  private async changeHistory(change: () => Promise<void>): Promise<void> {
    await this.queue.runTask(change);
    this.onHistoryChange();
  }

  /** The index holds every ended session, so only the other records can be running. */
  private async findRunningRef(): Promise<SessionRef | null> {
    const pages = await this.index.readPages(this.index.listMonths());
    const endedNames = new Set(
      pages.flatMap(page => page.entries.map(ref => getRecordKey(ref).name)),
    );
    const keyNames = await this.database.listKeyNames();
    const candidateKeys = selectRecordKeys(keyNames.filter(name => !endedNames.has(name)));
    const records = await this.database.readValidValues(candidateKeys);
    const runningRecord = records.find(({ session }) => session.state === 'running');
    return runningRecord ? getSessionRef(runningRecord.session) : null;
  }

  /** Finds the further parts that a killed `saveEndedSession` stored. */
  private async listSampleKeysFrom(session: Session, firstIndex: number): Promise<string[]> {
    const key = getSampleKey(session, firstIndex);
    if (!(await this.database.hasValue(key))) {
      return [];
    }
    return [key.name, ...(await this.listSampleKeysFrom(session, firstIndex + 1))];
  }

  private async readRecord(ref: SessionRef): Promise<SessionRecord> {
    const key = getRecordKey(ref);
    const record = await this.database.readValue(key);
    if (record === undefined) {
      throw new UnreadableValueError(key.name);
    }
    return record;
  }

  private writeIndexedRecord(
    transaction: Transaction,
    record: SessionRecord,
    page: IndexPage,
  ): void {
    const otherEntries = page.entries.filter(entry => entry.id !== record.session.id);
    const entries = [getSessionTotals(record.session), ...otherEntries];
    transaction.writeValue(getRecordKey(record.session), record);
    this.index.writePage(transaction, { ...page, entries });
  }
}

import { getSessionRef, type SessionRef } from '../../domain/session/session';
import type { TaskContext } from '../../types/TaskContext';
import { throwIfAborted } from '../../utils/taskContext';
import type { Database } from '../storage/Database';
import type { SessionRepository } from '../storage/SessionRepository';
import { serializeValue } from '../storage/StorageKey';
import { getIndexPageKey, getRecordKey, getSampleKey, KEYS } from '../storage/storageKeys';
import type { EntryWriter } from './EntryWriter';

/** A value of a session that is unreadable on this device. Without `record`, the samples go too. */
export interface Omission {
  ref: SessionRef;
  value: 'record' | 'samples';
}

interface SessionSource {
  database: Database;
  repository: SessionRepository;
}

/**
 * Copies every ended session and the index, one session at a time. A session with an unreadable
 * record keeps its index entry, so History shows the same totals after a restore.
 */
export async function copySessions(
  { database, repository }: SessionSource,
  writer: EntryWriter,
  { signal, onProgress }: TaskContext,
): Promise<Omission[]> {
  const omissions: Omission[] = [];
  const classIdsByMonth: Record<string, string[]> = {};
  const months = repository.listMonths();
  for (const [monthIndex, month] of months.entries()) {
    const entries = await repository.readMonthTotals(month);
    for (const [index, entry] of entries.entries()) {
      throwIfAborted(signal);
      onProgress((monthIndex + index / entries.length) / months.length);
      const value = await copySession(database, writer, entry);
      if (value !== null) {
        omissions.push({ ref: getSessionRef(entry), value });
      }
    }
    const pageKey = getIndexPageKey(month);
    await writer.addValues(new Map([[pageKey.name, serializeValue(pageKey, entries)]]));
    classIdsByMonth[month] = [...new Set(entries.map(({ classId }) => classId))];
  }
  const monthsJson = serializeValue(KEYS.sessionMonths, classIdsByMonth);
  await writer.addValues(new Map([[KEYS.sessionMonths.name, monthsJson]]));
  return omissions;
}

/** Resolves to the value that it omitted, or to null. */
async function copySession(
  database: Database,
  writer: EntryWriter,
  ref: SessionRef,
): Promise<Omission['value'] | null> {
  const recordKey = getRecordKey(ref);
  const [record] = await database.readValidValues([recordKey]);
  if (record === undefined) {
    return 'record';
  }
  await writer.addValues(new Map([[recordKey.name, JSON.stringify(record)]]));
  const { session, sampleKeyCount } = record;
  const sampleKeys = Array.from({ length: sampleKeyCount }, (_, index) =>
    getSampleKey(session, index),
  );
  // Their schema would take most of a backup's time, and every later read applies it anyway.
  const samples = await database.readWellFormedJson(sampleKeys.map(({ name }) => name));
  await writer.addValues(samples);
  return samples.size < sampleKeyCount ? 'samples' : null;
}

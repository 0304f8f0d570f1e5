import * as z from 'zod';
import { backupStatusSchema } from '../../domain/backup/backupStatus';
import { entitlementSchema } from '../../domain/entitlement';
import { planSchema } from '../../domain/plans/plan';
import { sessionTotalsSchema, type SessionTotals } from '../../domain/results/sessionTotals';
import { termSchema } from '../../domain/results/term';
import { schoolClassSchema } from '../../domain/roster/schoolClass';
import { studentSchema } from '../../domain/roster/student';
import {
  sessionRefSchema,
  sessionSchema,
  type Session,
  type SessionRef,
} from '../../domain/session/session';
import { settingsSchema } from '../../domain/settings';
import { storedPreparationSchema } from '../../domain/straps/preparation';
import { strapAssignmentSchema, strapSchema } from '../../domain/straps/strap';
import { encodedSamplesSchema, type EncodedSamples } from './sampleCodec';
import { defineKey, defineListKey, type StorageKey } from './StorageKey';

// The registry of stored keys. A change to a key or a schema is a format change: see docs/storage.md.

const errorEntrySchema = z.object({
  loggedAt: z.iso.datetime(),
  operation: z.string(),
  /** The error's name, then those of its causes. */
  errorTypes: z.array(z.string()),
  stackFrame: z.string().optional(),
  key: z.string().optional(),
  schemaPath: z.string().optional(),
});
export type ErrorEntry = z.infer<typeof errorEntrySchema>;

export const KEYS = {
  schemaVersion: defineKey('schemaVersion', z.int().positive()),
  classes: defineKey('classes', z.array(schoolClassSchema)),
  students: defineListKey('students', studentSchema),
  straps: defineKey('straps', z.array(strapSchema)),
  assignments: defineListKey('assignments', strapAssignmentSchema),
  plans: defineKey('plans', z.array(planSchema)),
  terms: defineKey('terms', z.array(termSchema)),
  settings: defineKey('settings', settingsSchema),
  backupStatus: defineKey('backupStatus', backupStatusSchema),
  entitlement: defineKey('entitlement', entitlementSchema.nullable()),
  /** By class id. */
  preparations: defineKey('preparations', z.record(z.string(), storedPreparationSchema)),
  runningSession: defineKey('runningSession', sessionRefSchema.nullable()),
  /** Maps the month of each index page to the ids of the classes on that page. */
  sessionMonths: defineKey('sessionMonths', z.record(z.string(), z.array(z.string()))),
  /** The prefixes of an unfinished removal, so that the next start-up can finish it. */
  pendingRemovals: defineKey('pendingRemovals', z.array(z.string().regex(/^sessions\/[^/]+\//))),
  errorLog: defineKey('errorLog', z.array(errorEntrySchema)),
  /** The id of the dataset that the last restore created. */
  activeDataset: defineKey('activeDataset', z.string()),
  /** Present from the start of a restore until the unused dataset is removed. */
  hasInactiveDatasets: defineKey('hasInactiveDatasets', z.literal(true)),
};

export const INDEX_PAGE_PREFIX = 'sessionIndex/';

const indexPageSchema = z.compile(z.array(sessionTotalsSchema));

/** Compiled, because a year's report validates over 1,000 records. */
const recordSchema = z.compile(
  z.object({ session: sessionSchema, sampleKeyCount: z.int().nonnegative() }),
);
export type SessionRecord = z.infer<typeof recordSchema>;

export function getIndexPageKey(month: string): StorageKey<SessionTotals[]> {
  return defineKey(INDEX_PAGE_PREFIX + month, indexPageSchema);
}

export function getRecordKey(ref: SessionRef): StorageKey<SessionRecord> {
  return defineKey(`${getSessionPrefix(ref)}record`, recordSchema);
}

/** The record keys among `keyNames`, of `month` or of every month. */
export function selectRecordKeys(keyNames: string[], month?: string): StorageKey<SessionRecord>[] {
  return keyNames
    .filter(
      name => name.endsWith('/record') && (month === undefined || name.includes(`/${month}/`)),
    )
    .map(name => defineKey(name, recordSchema));
}

export function getSampleKey(session: Session, index: number): StorageKey<EncodedSamples> {
  return defineKey(`${getSamplePrefix(session, session.state)}${index}`, encodedSamplesSchema);
}

/** "2027-01", in UTC so that a change of time zone moves no key. */
export function getMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

export function getClassPrefix(classId: string): string {
  return `sessions/${classId}/`;
}

export function getSessionPrefix({ id, classId, startedAt }: SessionRef): string {
  return `${getClassPrefix(classId)}${getMonth(startedAt)}/${id}/`;
}

/** A running session has one key per batch. An ended one has a few merged keys. */
export function getSamplePrefix(ref: SessionRef, state: Session['state']): string {
  return `${getSessionPrefix(ref)}${state === 'running' ? 'batches' : 'samples'}/`;
}

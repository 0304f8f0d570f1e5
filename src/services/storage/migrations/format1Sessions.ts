import * as z from 'zod';
import { getSessionTotals, type SessionTotals } from '../../../domain/results/sessionTotals';
import { splitIntoChunks } from '../../../utils/collections';
import { getSum } from '../../../utils/math';
import { MINUTE_MS } from '../../../utils/time';
import type { KeyValueStorage } from '../KeyValueStorage';
import { defineKey, readValidValue, tryParseValue, type StorageKey } from '../StorageKey';
import { INDEX_PAGE_PREFIX, selectRecordKeys, type SessionRecord } from '../storageKeys';
import type { ProgressListener } from './Migration';

/** At up to 25 KB per record, one write stays below 1 MB. */
const RECORDS_PER_WRITE = 40;

// Each format 1 schema has only the fields that the migration reads. The others pass through.

const format1RecordSchema = z.compile(
  z.looseObject({
    session: z.looseObject({
      state: z.string(),
      elapsedMs: z.number(),
      segments: z.array(z.looseObject({ minutes: z.number() })),
      segmentStartsMs: z.array(z.number()),
      participants: z.array(z.looseObject({})),
    }),
  }),
);
type Format1Record = z.infer<typeof format1RecordSchema>;

const format1TotalsSchema = z.looseObject({
  id: z.string(),
  durationSeconds: z.number(),
  presentCount: z.number(),
  secondsInZone: z.array(z.number()),
  mvpaSeconds: z.number(),
});
type Format1Totals = z.infer<typeof format1TotalsSchema>;

const FORMAT_1_DEFAULT_SESSION_MINUTES = 40;
const FORMAT_1_MIN_COVERAGE = 0.8;

/** Converts each session record in place, then computes the index pages from the records. */
export async function migrateSessions(
  storage: KeyValueStorage,
  keyNames: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const totalsById = new Map<string, SessionTotals>();
  const keyChunks = splitIntoChunks(selectRecordKeys(keyNames), RECORDS_PER_WRITE);
  for (const [index, keys] of keyChunks.entries()) {
    onProgress(index / keyChunks.length);
    for (const { session } of await migrateRecords(storage, keys)) {
      totalsById.set(session.id, getSessionTotals(session));
    }
  }
  for (const name of keyNames.filter(keyName => keyName.startsWith(INDEX_PAGE_PREFIX))) {
    const entries = await readValidValue(storage, defineKey(name, z.array(format1TotalsSchema)));
    if (entries) {
      const page = entries.map(entry => totalsById.get(entry.id) ?? estimateTotals(entry));
      await storage.setMany({ [name]: JSON.stringify(page) });
    }
  }
}

/** Resolves to the readable records, including those that an earlier attempt converted. */
async function migrateRecords(
  storage: KeyValueStorage,
  keys: StorageKey<SessionRecord>[],
): Promise<SessionRecord[]> {
  const storedValues = await storage.getMany(keys.map(key => key.name));
  const convertedValues: Record<string, string> = {};
  const records = keys.flatMap(key => {
    const json = storedValues[key.name];
    const format1Record = tryParseValue(defineKey(key.name, format1RecordSchema), json);
    const record = format1Record && key.schema.safeParse(convertRecord(format1Record)).data;
    if (record) {
      convertedValues[key.name] = JSON.stringify(record);
    }
    return record ?? tryParseValue(key, json) ?? [];
  });
  await storage.setMany(convertedValues);
  return records;
}

function convertRecord({ session, ...fields }: Format1Record): unknown {
  const plannedMinutes = getSum(session.segments.map(({ minutes }) => minutes));
  const sessionMinutes =
    session.state === 'ended'
      ? session.elapsedMs / MINUTE_MS
      : plannedMinutes || FORMAT_1_DEFAULT_SESSION_MINUTES;
  const targetMinutes = Math.round((sessionMinutes / 2) * 100) / 100;
  return {
    ...fields,
    session: {
      ...session,
      segmentRuns: session.segmentStartsMs.map((startMs, segmentIndex) => ({
        segmentIndex,
        startMs,
      })),
      participants: session.participants.map(participant => ({ ...participant, targetMinutes })),
      corrections: [],
    },
  };
}

/** For an unreadable record. The class counts as measured if format 1 gave it a verdict. */
function estimateTotals(totals: Format1Totals): unknown {
  const ownSeconds = totals.presentCount * totals.durationSeconds;
  const isMeasured = getSum(totals.secondsInZone) / ownSeconds >= FORMAT_1_MIN_COVERAGE;
  return {
    ...totals,
    ownSeconds,
    measuredCount: isMeasured ? totals.presentCount : 0,
    measuredMvpaSeconds: isMeasured ? totals.mvpaSeconds : 0,
  };
}

import * as z from 'zod';
import { sessionSchema, type Session } from '../../domain/session/session';
import type { Database } from './Database';

/** Compiled, because a year's report validates over 1,000 records. */
export const recordSchema = z.compile(
  z.object({
    session: sessionSchema,
    sampleKeyCount: z.int().nonnegative(),
  }),
);
export type SessionRecord = z.infer<typeof recordSchema>;

/** Missing and unreadable records are omitted. */
export async function readValidSessions(
  database: Database,
  recordKeys: string[],
): Promise<Session[]> {
  const records = await database.readValidValues(recordKeys, recordSchema);
  return records.map(record => record.session);
}

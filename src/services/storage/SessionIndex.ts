import * as z from 'zod';
import {
  getSessionTotals,
  sessionTotalsSchema,
  type SessionTotals,
} from '../../domain/reports/sessionTotals';
import { sessionSchema } from '../../domain/session/session';
import type { Database } from './Database';
import { isRecordKeyInMonth } from './sessionKeys';
import { UnreadableValueError } from './storageErrors';

const MONTHS_KEY = 'sessionMonths';

/** Maps each month that has ended sessions to the ids of their classes. */
const classIdsByMonthSchema = z.record(z.string(), z.array(z.string()));
const entriesSchema = z.array(sessionTotalsSchema);

export interface IndexPage {
  month: string;
  /** Newest first. */
  entries: SessionTotals[];
  /** True when the stored page is unreadable, and `entries` came from the session records. */
  isRebuilt: boolean;
}

/** The totals of ended sessions, one page per month, so that listing reads no session record. */
export class SessionIndex {
  private constructor(
    private readonly database: Database,
    private readonly classIdsByMonth: Record<string, string[]>,
  ) {}

  static async open(database: Database): Promise<SessionIndex> {
    const classIdsByMonth = await database.readValue(MONTHS_KEY, classIdsByMonthSchema);
    return new SessionIndex(database, classIdsByMonth ?? {});
  }

  /** The months with sessions of `classId`, or of any class. Newest first. */
  listMonths(classId?: string): string[] {
    return Object.entries(this.classIdsByMonth)
      .filter(([, classIds]) => classId === undefined || classIds.includes(classId))
      .map(([month]) => month)
      .sort()
      .reverse();
  }

  async readPage(month: string): Promise<IndexPage> {
    try {
      const entries = await this.database.readValue(getPageKey(month), entriesSchema);
      return { month, entries: entries ?? [], isRebuilt: false };
    } catch (error) {
      if (error instanceof UnreadableValueError) {
        return this.rebuildPage(month);
      }
      throw error;
    }
  }

  writePage({ month, entries, isRebuilt }: IndexPage): void {
    // An unreadable value is never overwritten.
    if (!isRebuilt) {
      this.database.writeValue(getPageKey(month), sortNewestFirst(entries));
    }
    if (entries.length > 0) {
      this.classIdsByMonth[month] = [...new Set(entries.map(entry => entry.classId))];
    } else {
      delete this.classIdsByMonth[month];
    }
    this.database.writeValue(MONTHS_KEY, this.classIdsByMonth);
  }

  private async rebuildPage(month: string): Promise<IndexPage> {
    const keys = await this.database.buffer.getAllKeys();
    const recordKeys = keys.filter(key => isRecordKeyInMonth(key, month));
    const sessions = await this.database.readValidValues(recordKeys, sessionSchema);
    const entries = sessions.filter(session => session.state === 'ended').map(getSessionTotals);
    return { month, entries: sortNewestFirst(entries), isRebuilt: true };
  }
}

function getPageKey(month: string): string {
  return `sessionIndex/${month}`;
}

function sortNewestFirst(entries: SessionTotals[]): SessionTotals[] {
  return [...entries].sort(
    (left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt),
  );
}

import * as z from 'zod';
import {
  getSessionTotals,
  sessionTotalsSchema,
  type SessionTotals,
} from '../../domain/results/sessionTotals';
import type { Database } from './Database';
import { isRecordKeyInMonth } from './sessionKeys';
import { readValidSessions } from './sessionRecord';

const MONTHS_KEY = 'sessionMonths';
const PAGE_PREFIX = 'sessionIndex/';

/** Maps the month of each page to the ids of the classes on that page. */
const classIdsByMonthSchema = z.record(z.string(), z.array(z.string()));
type ClassIdsByMonth = z.infer<typeof classIdsByMonthSchema>;

const entriesSchema = z.array(sessionTotalsSchema);

export interface IndexPage {
  month: string;
  /** Newest first. */
  entries: SessionTotals[];
}

/** The totals of ended sessions, one page per month, so that listing reads no session record. */
export class SessionIndex {
  private classIdsByMonth: ClassIdsByMonth = {};

  private constructor(private readonly database: Database) {}

  static async open(database: Database): Promise<SessionIndex> {
    const index = new SessionIndex(database);
    const classIdsByMonth = await database.readOrRebuild(MONTHS_KEY, classIdsByMonthSchema, () =>
      index.rebuildMonths(),
    );
    index.classIdsByMonth = classIdsByMonth ?? {};
    return index;
  }

  /** The months with sessions of `classId`, or of any class. Newest first. */
  listMonths(classId?: string): string[] {
    return Object.entries(this.classIdsByMonth)
      .filter(([, classIds]) => classIds.some(id => classId === undefined || id === classId))
      .map(([month]) => month)
      .sort()
      .reverse();
  }

  async readPage(month: string): Promise<IndexPage> {
    const entries = await this.database.readOrRebuild(PAGE_PREFIX + month, entriesSchema, () =>
      this.rebuildEntries(month),
    );
    return { month, entries: entries ?? [] };
  }

  readPages(months: string[]): Promise<IndexPage[]> {
    return Promise.all(months.map(month => this.readPage(month)));
  }

  writePage({ month, entries }: IndexPage): void {
    this.classIdsByMonth[month] = getClassIds(entries);
    this.database.writeValue(PAGE_PREFIX + month, sortNewestFirst(entries));
    this.database.writeValue(MONTHS_KEY, this.classIdsByMonth);
  }

  private async rebuildMonths(): Promise<ClassIdsByMonth> {
    const keys = await this.database.buffer.getAllKeys();
    const pageKeys = keys.filter(key => key.startsWith(PAGE_PREFIX));
    const pages = await this.readPages(pageKeys.map(key => key.slice(PAGE_PREFIX.length)));
    return Object.fromEntries(pages.map(({ month, entries }) => [month, getClassIds(entries)]));
  }

  private async rebuildEntries(month: string): Promise<SessionTotals[]> {
    const keys = await this.database.buffer.getAllKeys();
    const recordKeys = keys.filter(key => isRecordKeyInMonth(key, month));
    const sessions = await readValidSessions(this.database, recordKeys);
    const endedSessions = sessions.filter(session => session.state === 'ended');
    return sortNewestFirst(endedSessions.map(getSessionTotals));
  }
}

function getClassIds(entries: SessionTotals[]): string[] {
  return [...new Set(entries.map(entry => entry.classId))];
}

function sortNewestFirst(entries: SessionTotals[]): SessionTotals[] {
  return [...entries].sort(
    (left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt),
  );
}

import { getSessionTotals, type SessionTotals } from '../../domain/results/sessionTotals';
import type { Database } from './Database';
import { getIndexPageKey, INDEX_PAGE_PREFIX, KEYS, selectRecordKeys } from './storageKeys';
import type { Transaction } from './Transaction';

type ClassIdsByMonth = Record<string, string[]>;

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
    index.classIdsByMonth =
      (await database.readOrRebuild(KEYS.sessionMonths, () => index.rebuildMonths())) ?? {};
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
    const entries = await this.database.readOrRebuild(getIndexPageKey(month), () =>
      this.rebuildEntries(month),
    );
    return { month, entries: entries ?? [] };
  }

  readPages(months: string[]): Promise<IndexPage[]> {
    return Promise.all(months.map(month => this.readPage(month)));
  }

  writePage(transaction: Transaction, { month, entries }: IndexPage): void {
    const previous = this.classIdsByMonth;
    this.classIdsByMonth = { ...previous, [month]: getClassIds(entries) };
    transaction.addRollback(() => {
      this.classIdsByMonth = previous;
    });
    transaction.writeValue(getIndexPageKey(month), sortNewestFirst(entries));
    transaction.writeValue(KEYS.sessionMonths, this.classIdsByMonth);
  }

  private async rebuildMonths(): Promise<ClassIdsByMonth> {
    const keyNames = await this.database.listKeyNames();
    const pageNames = keyNames.filter(name => name.startsWith(INDEX_PAGE_PREFIX));
    const pages = await this.readPages(pageNames.map(name => name.slice(INDEX_PAGE_PREFIX.length)));
    return Object.fromEntries(pages.map(({ month, entries }) => [month, getClassIds(entries)]));
  }

  private async rebuildEntries(month: string): Promise<SessionTotals[]> {
    const keys = selectRecordKeys(await this.database.listKeyNames(), month);
    const records = await this.database.readValidValues(keys);
    const endedRecords = records.filter(({ session }) => session.state === 'ended');
    return sortNewestFirst(endedRecords.map(({ session }) => getSessionTotals(session)));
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

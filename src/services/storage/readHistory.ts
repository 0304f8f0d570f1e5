import { filterByPeriod, getPeriodEndMs, type Period } from '../../domain/results/period';
import type { SessionTotals } from '../../domain/results/sessionTotals';
import { listStudentSessions, type StudentSession } from '../../domain/results/studentSessions';
import type { Session } from '../../domain/session/session';
import type { SessionRepository } from './SessionRepository';
import { getMonth } from './storageKeys';

/** An undefined field selects everything. */
interface HistoryFilter {
  classIds?: string[];
  period?: Period;
}

interface StudentFilter extends HistoryFilter {
  studentId?: string;
}

interface StoredStudentSessions {
  /** Oldest first. */
  sessions: StudentSession[];
  /** The sessions whose records are unreadable. */
  unreadableIds: string[];
}

/** Oldest first. Reads no record, and no index page outside `period`. */
export async function readSessionTotals(
  repository: SessionRepository,
  filter: HistoryFilter,
): Promise<SessionTotals[]> {
  return (await readMonths(repository, filter)).flat();
}

/** The readable records of a class, oldest first. Reads no samples. */
export async function readClassRecords(
  repository: SessionRepository,
  classId: string,
): Promise<Session[]> {
  const records: Session[] = [];
  for (const monthTotals of await readMonths(repository, { classIds: [classId] })) {
    records.push(...(await repository.readSessions(monthTotals)));
  }
  return records;
}

/** Reads records, but no samples. The UI can respond between two months. */
export async function readStudentSessions(
  repository: SessionRepository,
  { studentId, ...filter }: StudentFilter,
): Promise<StoredStudentSessions> {
  const sessions: StudentSession[] = [];
  const unreadableIds: string[] = [];
  for (const monthTotals of await readMonths(repository, filter)) {
    const records = await repository.readSessions(monthTotals);
    const recordsById = new Map(records.map(record => [record.id, record]));
    for (const totals of monthTotals) {
      const record = recordsById.get(totals.id);
      if (record) {
        const results = record.results.filter(
          result => studentId === undefined || result.studentId === studentId,
        );
        sessions.push(...listStudentSessions({ ...record, results }, totals));
      } else {
        unreadableIds.push(totals.id);
      }
    }
  }
  return { sessions, unreadableIds };
}

/** The totals of the class's newest ended session, or null if it has none. */
export async function readLastTotals(
  repository: SessionRepository,
  classId: string,
): Promise<SessionTotals | null> {
  const [month] = repository.listMonths(classId);
  const [totals] = month === undefined ? [] : await repository.readMonthTotals(month, classId);
  return totals ?? null;
}

/** One list per index page. Pages and their entries are oldest first. */
function readMonths(
  repository: SessionRepository,
  { classIds, period }: HistoryFilter,
): Promise<SessionTotals[][]> {
  const classMonths = classIds?.flatMap(classId => repository.listMonths(classId));
  const months = [...new Set(classMonths ?? repository.listMonths())]
    .filter(month => period === undefined || overlapsPeriod(month, period))
    .sort();
  return Promise.all(
    months.map(async month => {
      const entries = (await repository.readMonthTotals(month))
        .filter(({ classId }) => classIds?.includes(classId) ?? true)
        .reverse();
      return period ? filterByPeriod(entries, period) : entries;
    }),
  );
}

function overlapsPeriod(month: string, period: Period): boolean {
  const firstMonth = getMonth(new Date(period.firstDay).toISOString());
  const lastMonth = getMonth(new Date(getPeriodEndMs(period)).toISOString());
  return month >= firstMonth && month <= lastMonth;
}

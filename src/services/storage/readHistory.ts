import { getPeriodEndMs, isInPeriod, type Period } from '../../domain/results/period';
import type { SessionTotals } from '../../domain/results/sessionTotals';
import type { Session } from '../../domain/session/session';
import type { SessionRepository } from './SessionRepository';
import { getMonth } from './storageKeys';

interface HistoryFilter {
  classId?: string;
  period?: Period;
}

interface StoredHistory {
  /** From the index. Oldest first. */
  sessions: SessionTotals[];
  /** The readable records of `sessions`, in the same order. */
  records: Session[];
}

/** Reads no samples and no month outside `period`. The UI can respond between two months. */
export async function readHistory(
  repository: SessionRepository,
  { classId, period }: HistoryFilter,
): Promise<StoredHistory> {
  const months = repository
    .listMonths(classId)
    .filter(month => period === undefined || overlapsPeriod(month, period));
  const sessions: SessionTotals[] = [];
  const records: Session[] = [];
  for (const month of months) {
    const monthSessions = (await repository.readMonthTotals(month, classId)).filter(
      ({ startedAt }) => period === undefined || isInPeriod(startedAt, period),
    );
    sessions.push(...monthSessions);
    records.push(...(await repository.readSessions(monthSessions)));
  }
  return { sessions: sessions.reverse(), records: records.reverse() };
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

function overlapsPeriod(month: string, period: Period): boolean {
  const firstMonth = getMonth(new Date(period.firstDay).toISOString());
  const lastMonth = getMonth(new Date(getPeriodEndMs(period)).toISOString());
  return month >= firstMonth && month <= lastMonth;
}

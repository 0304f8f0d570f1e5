import { getPeriodEndMs, isInPeriod, type Period } from '../../domain/reports/period';
import type { SessionTotals } from '../../domain/reports/sessionTotals';
import type { Session } from '../../domain/session/session';
import { getMonth } from './sessionKeys';
import type { SessionRepository } from './SessionRepository';

interface LessonFilter {
  classId?: string;
  period?: Period;
}

interface StoredLessons {
  /** From the index. Oldest first. */
  lessons: SessionTotals[];
  /** The readable records of `lessons`, in the same order. */
  sessions: Session[];
}

/** Reads no samples and no month outside `period`. The UI can respond between two months. */
export async function readLessons(
  repository: SessionRepository,
  { classId, period }: LessonFilter,
): Promise<StoredLessons> {
  const months = repository
    .listMonths(classId)
    .filter(month => period === undefined || overlapsPeriod(month, period));
  const lessons: SessionTotals[] = [];
  const sessions: Session[] = [];
  for (const month of months) {
    const monthLessons = (await repository.readMonthTotals(month, classId)).filter(
      ({ startedAt }) => period === undefined || isInPeriod(startedAt, period),
    );
    lessons.push(...monthLessons);
    sessions.push(...(await repository.readSessions(monthLessons)));
  }
  return { lessons: lessons.reverse(), sessions: sessions.reverse() };
}

/** The totals of the class's newest ended session, or null if it has none. */
export async function readLastLesson(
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

import type { SessionRepository } from './SessionRepository';
import { getMonth } from './storageKeys';

interface CountOptions {
  /** An ISO date. Only sessions that started after it count. */
  startedAfter?: string;
  /** No further month is read once the count has reached it. */
  sufficientCount?: number;
}

/** Counts ended sessions from the index alone. */
export async function countSessions(
  repository: SessionRepository,
  { startedAfter = '', sufficientCount = Infinity }: CountOptions = {},
): Promise<number> {
  let sessionCount = 0;
  for (const month of repository.listMonths()) {
    if (month < getMonth(startedAfter) || sessionCount >= sufficientCount) {
      break;
    }
    const entries = await repository.readMonthTotals(month);
    sessionCount += entries.filter(({ startedAt }) => startedAt > startedAfter).length;
  }
  return sessionCount;
}

import { getMonthStart } from '../../utils/calendar';
import { groupItems } from '../../utils/collections';
import { getSum } from '../../utils/math';
import { getZoneValue, mapZones, type ZoneValues } from '../zones';
import { getMvpaShare, getVerdict, type SessionTotals, type Verdict } from './sessionTotals';

/** The totals of several sessions, of classes or of one student. */
export interface TermTotals {
  sessionCount: number;
  /** Present students, summed over the sessions. For one student, the sessions attended. */
  presentCount: number;
  /** Present students × session length. */
  availableSeconds: number;
  secondsInZone: ZoneValues<number>;
  mvpaSeconds: number;
  /** Per present student and session. */
  meanMvpaSeconds: number;
  mvpaShare: number | null;
  coverage: number;
}

/** Sums time before dividing, so a long session or a large class has more weight. */
export function getTermTotals(sessions: SessionTotals[]): TermTotals {
  const presentCount = getSum(sessions.map(session => session.presentCount));
  const mvpaSeconds = getSum(sessions.map(session => session.mvpaSeconds));
  const secondsInZone = mapZones(zone =>
    getSum(sessions.map(session => getZoneValue(session.secondsInZone, zone))),
  );
  const availableSeconds = getSum(
    sessions.map(session => session.presentCount * session.durationSeconds),
  );
  return {
    sessionCount: sessions.length,
    presentCount,
    availableSeconds,
    secondsInZone,
    mvpaSeconds,
    meanMvpaSeconds: presentCount > 0 ? mvpaSeconds / presentCount : 0,
    mvpaShare: getMvpaShare({ secondsInZone, mvpaSeconds }),
    coverage: availableSeconds > 0 ? getSum(secondsInZone) / availableSeconds : 0,
  };
}

export function countVerdicts(sessions: SessionTotals[], verdict: Verdict): number {
  return sessions.filter(session => getVerdict(session) === verdict).length;
}

/** `month` is the start of a month in the device's time zone. The order of `sessions` is kept. */
export function groupSessionsByMonth(
  sessions: SessionTotals[],
): { month: number; sessions: SessionTotals[] }[] {
  const sessionsByMonth = groupItems(sessions, session => getMonthStart(session.startedAt));
  return [...sessionsByMonth].map(([month, monthSessions]) => ({ month, sessions: monthSessions }));
}

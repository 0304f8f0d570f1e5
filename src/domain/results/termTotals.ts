import { getMonthStart } from '../../utils/calendar';
import { groupItems } from '../../utils/collections';
import { getSum } from '../../utils/math';
import { getZoneValue, mapZones } from '../zones';
import {
  getMvpaShare,
  getVerdict,
  sumGroupTimes,
  type ResultTotals,
  type SessionTotals,
  type Verdict,
} from './sessionTotals';

/** The sessions that followed one plan. `name` is undefined for those without a plan. */
export interface PlanGroup {
  id: string;
  name?: string;
  sessions: SessionTotals[];
}

/** Sums time before any division, so a long session or a large class has more weight. */
export function getTermTotals(sessions: SessionTotals[]): ResultTotals {
  const sumValues = (getValue: (session: SessionTotals) => number): number =>
    getSum(sessions.map(getValue));
  return {
    presentCount: sumValues(session => session.presentCount),
    ownSeconds: sumValues(session => session.ownSeconds),
    secondsInZone: mapZones(zone =>
      sumValues(session => getZoneValue(session.secondsInZone, zone)),
    ),
    mvpaSeconds: sumValues(session => session.mvpaSeconds),
    measuredCount: sumValues(session => session.measuredCount),
    measuredMvpaSeconds: sumValues(session => session.measuredMvpaSeconds),
    strapped: sumGroupTimes(sessions.flatMap(session => session.strapped ?? [])),
    rated: sumGroupTimes(sessions.flatMap(session => session.rated ?? [])),
  };
}

/** The session length behind `getMeanMvpaSeconds`: the mean over the measured students. */
export function getMeanDurationSeconds(
  sessions: Pick<SessionTotals, 'durationSeconds' | 'measuredCount'>[],
): number {
  const measuredCount = getSum(sessions.map(session => session.measuredCount));
  const seconds = getSum(sessions.map(session => session.measuredCount * session.durationSeconds));
  return measuredCount > 0 ? seconds / measuredCount : 0;
}

export function countVerdicts(sessions: SessionTotals[]): Record<Verdict, number> {
  const counts = { reached: 0, below: 0, insufficientData: 0 };
  sessions.forEach(session => {
    counts[getVerdict(session)] += 1;
  });
  return counts;
}

/** `month` is the start of a month in the device's time zone. The order of `sessions` is kept. */
export function groupSessionsByMonth(
  sessions: SessionTotals[],
): { month: number; sessions: SessionTotals[] }[] {
  const sessionsByMonth = groupItems(sessions, session => getMonthStart(session.startedAt));
  return [...sessionsByMonth].map(([month, monthSessions]) => ({ month, sessions: monthSessions }));
}

/** The highest MVPA share first. `sessions` are oldest first, so a plan has its latest name. */
export function groupSessionsByPlan(sessions: SessionTotals[]): PlanGroup[] {
  const sessionsByPlanId = groupItems(sessions, session => session.plan?.id ?? 'none');
  return [...sessionsByPlanId]
    .map(([id, planSessions]) => ({
      id,
      name: planSessions[planSessions.length - 1]?.plan?.name,
      sessions: planSessions,
      mvpaShare: getMvpaShare(getTermTotals(planSessions)) ?? -1,
    }))
    .sort((left, right) => right.mvpaShare - left.mvpaShare);
}

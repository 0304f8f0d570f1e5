import { getPlannedMinutes, type Plan, type Segment } from '../../../domain/plans/plan';
import { getMvpaShare, type SessionTotals } from '../../../domain/results/sessionTotals';
import { getTermTotals } from '../../../domain/results/termTotals';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { formatCount, formatPercent } from '../../../utils/format';

/** "Circuits · 40 min" */
export function getPlanTitle(plan: Plan | undefined): string {
  return plan ? `${plan.name} · ${formatPlanLength(plan)}` : 'No plan';
}

/** "40 min · 68% MVPA in 6 lessons" */
export function describePlanResults(plan: Plan, sessions: SessionTotals[] = []): string {
  const mvpaShare = getMvpaShare(getTermTotals(sessions));
  return mvpaShare === null
    ? formatPlanLength(plan)
    : `${formatPlanLength(plan)} · ${formatPercent(mvpaShare)} MVPA in ${formatCount(sessions.length, 'lesson')}`;
}

/** "Used by 7A, 7B and 8C" */
export function describePlanUsers(users: SchoolClass[]): string {
  const names = users.map(({ name }) => name);
  const lastName = names.pop();
  if (lastName === undefined) {
    return 'Not used by any class';
  }
  return `Used by ${names.length > 0 ? `${names.join(', ')} and ` : ''}${lastName}`;
}

/** "8 min", or "8 rounds of 60 s go, 30 s recover" */
export function describeSegmentLength(segment: Segment): string {
  if ('minutes' in segment) {
    return `${segment.minutes} min`;
  }
  const { goSeconds, recoverSeconds, roundCount } = segment.intervals;
  return `${formatCount(roundCount, 'round')} of ${goSeconds} s go, ${recoverSeconds} s recover`;
}

export function formatPlanLength({ segments }: Plan): string {
  return segments.length > 0 ? `${getPlannedMinutes(segments)} min` : 'no segments';
}

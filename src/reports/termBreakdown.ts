import type { SessionTotals } from '../domain/results/sessionTotals';
import type { TermReport } from '../domain/results/termReport';
import { groupSessionsByMonth, groupSessionsByPlan } from '../domain/results/termTotals';
import type { Formatters } from '../utils/formatters';
import { getPlanLabel } from './termText';

export interface BreakdownRow {
  label: string;
  sessions: SessionTotals[];
}

export interface Breakdown {
  unit: 'Class' | 'Lesson' | 'Month' | 'Plan';
  rows: BreakdownRow[];
}

/**
 * Divides all sessions among at most `maxRowCount` rows: by class, or for a single class by session
 * if they fit and by month otherwise.
 */
export function getBreakdown(
  { classes, sessions }: TermReport,
  maxRowCount: number,
  { formatDate, formatMonth, formatTime }: Formatters,
): Breakdown {
  if (classes.length > 1) {
    const rows = classes.map(item => ({ label: item.schoolClass.name, sessions: item.sessions }));
    return { unit: 'Class', rows: limitRows(rows, maxRowCount, 'other classes') };
  }
  if (sessions.length <= maxRowCount) {
    const rows = sessions.map(session => ({
      label: `${formatDate(session.startedAt)}, ${formatTime(session.startedAt)}`,
      sessions: [session],
    }));
    return { unit: 'Lesson', rows };
  }
  const rows = groupSessionsByMonth(sessions).map(group => ({
    label: formatMonth(group.month),
    sessions: group.sessions,
  }));
  return { unit: 'Month', rows: limitRows(rows, maxRowCount, 'later months') };
}

/** Has no rows unless a session followed a plan. */
export function getPlanBreakdown({ sessions }: TermReport, maxRowCount: number): Breakdown {
  const groups = sessions.some(({ plan }) => plan) ? groupSessionsByPlan(sessions) : [];
  const rows = groups.map(group => ({ label: getPlanLabel(group), sessions: group.sessions }));
  return { unit: 'Plan', rows: limitRows(rows, maxRowCount, 'other plans') };
}

/** Merges the rows that exceed `maxRowCount` into the last one. */
function limitRows(rows: BreakdownRow[], maxRowCount: number, mergedNoun: string): BreakdownRow[] {
  if (rows.length <= maxRowCount) {
    return rows;
  }
  const mergedRows = rows.slice(maxRowCount - 1);
  return [
    ...rows.slice(0, maxRowCount - 1),
    {
      label: `${mergedRows.length} ${mergedNoun}`,
      sessions: mergedRows.flatMap(row => row.sessions),
    },
  ];
}

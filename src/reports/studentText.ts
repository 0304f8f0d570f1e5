import type { StudentSession } from '../domain/results/studentSessions';
import { getTermTotals } from '../domain/results/termTotals';
import type { Stat } from '../types/Stat';
import type { Formatters } from '../utils/formatters';
import { formatAbsences, getMeanMvpaStat, getShareStat } from './termText';

/** The headline figures of one student's `sessions`. */
export function getStudentStats(sessions: StudentSession[], formatters: Formatters): Stat[] {
  const totals = getTermTotals(sessions);
  const bestSeconds = Math.max(...sessions.map(session => session.mvpaSeconds));
  return [
    getMeanMvpaStat(totals, 'MVPA on average', formatters),
    getShareStat(totals),
    {
      value: `${formatters.formatMinutes(totals.mvpaSeconds)} min`,
      caption: 'MVPA in total',
      note: `Best: ${formatters.formatMinutes(bestSeconds)} min`,
    },
    {
      value: `${totals.presentCount} of ${totals.sessionCount}`,
      caption: 'lessons attended',
      note: formatAbsences([totals]),
    },
  ];
}

import { groupItems } from '../../utils/collections';
import { isArchived, type SchoolClass } from '../roster/schoolClass';
import { filterByPeriod, getPreviousPeriod, type SelectedPeriod } from './period';
import type { SessionTotals } from './sessionTotals';

export type TermRowType = 'student' | 'session' | 'plan';

export interface TermClass {
  schoolClass: SchoolClass;
  sessions: SessionTotals[];
}

/** The class figures of a period. They come from the index, and include no student's own. */
export interface TermReport {
  period: SelectedPeriod;
  /** Oldest first. */
  sessions: SessionTotals[];
  /** The sessions of `getPreviousPeriod(period)`. */
  previousSessions: SessionTotals[];
  /** The classes that had a session in `period`. Archived ones are last. */
  classes: TermClass[];
}

/** `allSessions` are oldest first, and cover `period` and the one before it. */
export function createTermReport(
  period: SelectedPeriod,
  allSessions: SessionTotals[],
  classes: SchoolClass[],
): TermReport {
  const sessions = filterByPeriod(allSessions, period);
  const sessionsByClassId = groupItems(sessions, session => session.classId);
  return {
    period,
    sessions,
    previousSessions: filterByPeriod(allSessions, getPreviousPeriod(period)),
    classes: sortArchivedLast(classes).flatMap(schoolClass => {
      const classSessions = sessionsByClassId.get(schoolClass.id);
      return classSessions ? { schoolClass, sessions: classSessions } : [];
    }),
  };
}

export function sortArchivedLast(classes: SchoolClass[]): SchoolClass[] {
  return [
    ...classes.filter(schoolClass => !isArchived(schoolClass)),
    ...classes.filter(isArchived),
  ];
}

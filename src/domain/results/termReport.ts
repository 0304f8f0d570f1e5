import { groupItems } from '../../utils/collections';
import { getRoster } from '../roster/roster';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import type { MeasurementSource } from '../session/sample';
import type { Session } from '../session/session';
import { createPeriod, type Period } from './period';
import { REMOVED_STUDENT_NAME } from './sessionReport';
import { listSources, type SessionTotals } from './sessionTotals';
import { listStudentSessions } from './studentSessions';
import { getTermTotals, type TermTotals } from './termTotals';

export type TermRowType = 'student' | 'session';

export interface TermInput {
  period: Period;
  /** Oldest first. */
  sessions: SessionTotals[];
  /** The readable records of `sessions`, in the same order. */
  records: Session[];
  classes: SchoolClass[];
  students: Student[];
}

export interface TermStudent extends TermTotals {
  studentId: string;
  displayName: string;
  isRemoved: boolean;
  sources: MeasurementSource[];
}

export interface TermClass {
  schoolClass: SchoolClass;
  sessions: SessionTotals[];
  /** In alphabetical order, then the removed students. */
  students: TermStudent[];
}

interface SchemeUsage extends Pick<Session, 'thresholds' | 'mvpaFromZone'> {
  sessionCount: number;
  period: Period;
}

export interface TermReport {
  period: Period;
  /** Oldest first. */
  sessions: SessionTotals[];
  /** The classes that had a session in `period`. */
  classes: TermClass[];
  schemeUsages: SchemeUsage[];
  /** Sessions that are in the class totals, but not in the students' totals. */
  unreadableCount: number;
}

export function createTermReport(input: TermInput): TermReport {
  const { period, sessions, records, students } = input;
  const classes = input.classes.map(schoolClass => ({
    schoolClass,
    sessions: sessions.filter(({ classId }) => classId === schoolClass.id),
    students: listTermStudents(
      records.filter(({ classId }) => classId === schoolClass.id),
      getRoster(students, schoolClass.id),
    ),
  }));
  return {
    period,
    sessions,
    classes: classes.filter(termClass => termClass.sessions.length > 0),
    schemeUsages: listSchemeUsages(records),
    unreadableCount: sessions.length - records.length,
  };
}

function listTermStudents(records: Session[], roster: Student[]): TermStudent[] {
  const sessionsById = groupItems(
    records.flatMap(listStudentSessions),
    session => session.studentId,
  );
  const namesById = new Map(roster.map(student => [student.id, student.displayName]));
  const studentIds = new Set([...namesById.keys(), ...sessionsById.keys()]);
  return [...studentIds]
    .map(studentId => {
      const sessions = sessionsById.get(studentId) ?? [];
      return {
        ...getTermTotals(sessions),
        studentId,
        displayName: namesById.get(studentId) ?? REMOVED_STUDENT_NAME,
        isRemoved: !namesById.has(studentId),
        sources: listSources(sessions),
      };
    })
    .filter(student => student.sessionCount > 0);
}

function listSchemeUsages(records: Session[]): SchemeUsage[] {
  const usagesByKey = new Map<string, SchemeUsage>();
  records.forEach(({ thresholds, mvpaFromZone, startedAt }) => {
    const key = [...thresholds, mvpaFromZone].join();
    const usage = usagesByKey.get(key);
    usagesByKey.set(key, {
      thresholds,
      mvpaFromZone,
      sessionCount: (usage?.sessionCount ?? 0) + 1,
      period: createPeriod(usage?.period.firstDay ?? startedAt, startedAt),
    });
  });
  return [...usagesByKey.values()];
}

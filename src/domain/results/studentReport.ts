import { groupItems } from '../../utils/collections';
import { sortByName } from '../roster/roster';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import type { NameOrder } from '../settings';
import { REMOVED_STUDENT_NAME } from './sessionReport';
import { sumResults, type ResultTotals } from './sessionTotals';
import { isCounted, type StudentSession } from './studentSessions';

export interface Grade {
  /** The sessions that count for or against the student. */
  countedCount: number;
  metCount: number;
  /** The counted sessions that were on a strap. */
  strapCount: number;
}

/** One student's figures over a period, in every class that they were in. */
export interface StudentReport {
  studentId: string;
  /** Undefined once the student has been deleted. */
  student?: Student;
  displayName: string;
  /** The classes of `sessions`, in order of their first session. */
  classes: SchoolClass[];
  /** Oldest first, and never empty. */
  sessions: StudentSession[];
  totals: ResultTotals;
  grade: Grade;
  attendedCount: number;
}

export interface ReportRoster {
  classes: SchoolClass[];
  students: Student[];
  nameOrder: NameOrder;
}

/** One report per student in `sessions`, which are oldest first. Deleted students are last. */
export function createStudentReports(
  sessions: StudentSession[],
  { classes, students, nameOrder }: ReportRoster,
): StudentReport[] {
  const sessionsById = groupItems(sessions, ({ result }) => result.studentId);
  const knownStudents = students.filter(({ id }) => sessionsById.has(id));
  const studentsById = new Map(
    sortByName(knownStudents, nameOrder).map(student => [student.id, student]),
  );
  return [...new Set([...studentsById.keys(), ...sessionsById.keys()])].map(studentId => {
    const student = studentsById.get(studentId);
    const ownSessions = sessionsById.get(studentId) ?? [];
    const classIds = new Set(ownSessions.map(({ session }) => session.classId));
    return {
      studentId,
      student,
      displayName: student?.displayName ?? REMOVED_STUDENT_NAME,
      classes: [...classIds].flatMap(classId => classes.filter(({ id }) => id === classId)),
      sessions: ownSessions,
      totals: sumResults(ownSessions.map(({ result }) => result)),
      grade: getGrade(ownSessions),
      attendedCount: ownSessions.filter(({ outcome }) => outcome !== 'absent').length,
    };
  });
}

/** True for a student who is in the class now, or had one of the report's sessions in it. */
export function isClassMember({ student, classes }: StudentReport, classId: string): boolean {
  return student?.classId === classId || classes.some(({ id }) => id === classId);
}

/** Undefined only while a deleted class's sessions are still being read. */
export function getLatestClass({ classes }: StudentReport): SchoolClass | undefined {
  return classes[classes.length - 1];
}

/** In the order of `classes`, and in the order of `reports` within each class. */
export function sortByClass(reports: StudentReport[], classes: SchoolClass[]): StudentReport[] {
  const reportsByClassId = groupItems(reports, report => getLatestClass(report)?.id);
  return classes.flatMap(({ id }) => reportsByClassId.get(id) ?? []);
}

function getGrade(sessions: StudentSession[]): Grade {
  const countedSessions = sessions.filter(isCounted);
  return {
    countedCount: countedSessions.length,
    metCount: countedSessions.filter(({ outcome }) => outcome === 'met').length,
    strapCount: countedSessions.filter(({ result }) => result.isOnStrap).length,
  };
}

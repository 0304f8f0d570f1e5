import { sortByName } from '../roster/roster';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { listActiveCorrections } from '../session/corrections';
import type { Correction, Session } from '../session/session';
import type { NameOrder } from '../settings';
import type { ZoneValues } from '../zones';
import { getSessionTotals, type SessionTotals } from './sessionTotals';
import { listStudentResults, type StudentResult } from './studentResult';

export interface StudentRow extends StudentResult, Pick<Student, 'displayName' | 'initials'> {
  isRemoved: boolean;
  /** The types of the corrections that changed the student's strap readings. */
  correctionTypes: Correction['type'][];
}

/** The figures of the summary, the CSV and the PDF of an ended session. They need no samples. */
export interface SessionReport {
  session: Session;
  className: string;
  zoneNames: ZoneValues<string>;
  totals: SessionTotals;
  /** In alphabetical order, with removed students last. */
  rows: StudentRow[];
}

export const REMOVED_STUDENT_NAME = 'Removed student';

/** `students` are those of every class, since a participant may have moved to another one. */
export function createSessionReport(
  session: Session,
  schoolClass: SchoolClass,
  students: Student[],
  nameOrder: NameOrder = 'firstName',
): SessionReport {
  const results = listStudentResults(session);
  const resultsById = new Map(results.map(result => [result.studentId, result]));
  const roster = sortByName(
    students.filter(({ id }) => resultsById.has(id)),
    nameOrder,
  );
  const namedRows = roster.flatMap(student => {
    const result = resultsById.get(student.id);
    return result ? createStudentRow(session, result, student) : [];
  });
  const removedRows = results
    .filter(({ studentId }) => !roster.some(({ id }) => id === studentId))
    .map(result => createStudentRow(session, result));
  return {
    session,
    className: schoolClass.name,
    zoneNames: schoolClass.zoneNames,
    totals: getSessionTotals(session),
    rows: [...namedRows, ...removedRows],
  };
}

export function findStudentRow({ rows }: SessionReport, studentId: string): StudentRow | undefined {
  return rows.find(row => row.studentId === studentId);
}

/** False for a student whose minutes are blank in a report, because unmeasured time is not zero. */
export function hasMinutes({ measuredSeconds }: StudentResult): boolean {
  return measuredSeconds > 0;
}

function createStudentRow(session: Session, result: StudentResult, student?: Student): StudentRow {
  const corrections = listActiveCorrections(session).filter(({ studentIds }) =>
    studentIds.includes(result.studentId),
  );
  return {
    ...result,
    displayName: student?.displayName ?? REMOVED_STUDENT_NAME,
    initials: student?.initials ?? '?',
    isRemoved: student === undefined,
    correctionTypes: [...new Set(corrections.map(({ type }) => type))],
  };
}

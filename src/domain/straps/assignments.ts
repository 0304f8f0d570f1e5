import type { Student } from '../roster/student';
import type { Strap, StrapAssignment } from './strap';

export interface StrapPair {
  strap: Strap;
  student: Student;
}

/** Replaces the student's previous strap, and takes the strap from anyone in `classmateIds`. */
export function addAssignment(
  assignments: StrapAssignment[],
  added: StrapAssignment,
  classmateIds: string[],
): StrapAssignment[] {
  const isReplaced = ({ strapId, studentId }: StrapAssignment): boolean =>
    studentId === added.studentId ||
    (strapId === added.strapId && classmateIds.includes(studentId));
  return [...assignments.filter(assignment => !isReplaced(assignment)), added];
}

/** The strap of each of `studentIds`, who are classmates, once `loans` override `assignments`. */
export function getStrapIdByStudent(
  studentIds: string[],
  assignments: StrapAssignment[],
  loans: StrapAssignment[] = [],
): Map<string, string> {
  const effectiveAssignments = loans.reduce(
    (result, loan) => addAssignment(result, loan, studentIds),
    assignments.filter(({ studentId }) => studentIds.includes(studentId)),
  );
  return new Map(effectiveAssignments.map(({ studentId, strapId }) => [studentId, strapId]));
}

/** Maps a strap's identifier to the student of `roster` who wears it. */
export function getWearersByStrapId(
  assignments: StrapAssignment[],
  roster: Student[],
): Map<string, Student> {
  const wearers = new Map<string, Student>();
  for (const { strapId, studentId } of assignments) {
    const student = roster.find(({ id }) => id === studentId);
    if (student) {
      wearers.set(strapId, student);
    }
  }
  return wearers;
}

/** Pairs the straps that nobody in `roster` wears with the students without one, both in order. */
export function pairInRosterOrder(
  straps: Strap[],
  roster: Student[],
  assignments: StrapAssignment[],
): StrapPair[] {
  const wearersByStrapId = getWearersByStrapId(assignments, roster);
  const wearers = new Set(wearersByStrapId.values());
  const freeStraps = straps.filter(strap => !wearersByStrapId.has(strap.id));
  return roster
    .filter(student => !wearers.has(student))
    .flatMap((student, index) => {
      const strap = freeStraps[index];
      return strap ? [{ strap, student }] : [];
    });
}

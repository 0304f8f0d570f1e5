import type { Student } from '../roster/student';
import type { Strap, StrapAssignment } from './strap';

export interface StrapPair {
  strap: Strap;
  student: Student;
}

export function createAssignment({ strap, student }: StrapPair): StrapAssignment {
  return { strapId: strap.id, studentId: student.id };
}

export function hasAssignment(
  assignments: StrapAssignment[],
  { strapId, studentId }: StrapAssignment,
): boolean {
  return assignments.some(other => other.strapId === strapId && other.studentId === studentId);
}

/** Replaces the student's previous strap, and takes the strap from anyone in `classmateIds`. */
export function addAssignment(
  assignments: StrapAssignment[],
  added: StrapAssignment,
  classmateIds: string[],
): StrapAssignment[] {
  if (hasAssignment(assignments, added)) {
    return assignments;
  }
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
  const isInClass = ({ studentId }: StrapAssignment): boolean => studentIds.includes(studentId);
  const effectiveAssignments = loans
    .filter(isInClass)
    .reduce(
      (result, loan) => addAssignment(result, loan, studentIds),
      assignments.filter(isInClass),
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

/**
 * Pairs the straps that nobody in `roster` wears with the students without one, both in order. The
 * straps of `nearbyStrapIds` go first, and a student's own strap goes to nobody else.
 */
export function pairInRosterOrder(
  straps: Strap[],
  roster: Student[],
  assignments: StrapAssignment[],
  nearbyStrapIds: string[],
): StrapPair[] {
  const wearersByStrapId = getWearersByStrapId(assignments, roster);
  const wearers = new Set(wearersByStrapId.values());
  const freeStraps = straps.filter(
    ({ id }) => !wearersByStrapId.has(id) && findOwnerId(assignments, id) === undefined,
  );
  const isNearby = ({ id }: Strap): boolean => nearbyStrapIds.includes(id);
  return pairInOrder(
    [...freeStraps.filter(isNearby), ...freeStraps.filter(strap => !isNearby(strap))],
    roster.filter(student => !wearers.has(student)),
  );
}

/** The surplus of the longer list stays unpaired. */
export function pairInOrder(straps: Strap[], students: Student[]): StrapPair[] {
  return students.flatMap((student, index) => {
    const strap = straps[index];
    return strap ? [{ strap, student }] : [];
  });
}

/** The student, of any class, whose own strap this is. */
export function findOwnerId(assignments: StrapAssignment[], strapId: string): string | undefined {
  return assignments.find(other => other.isOwn && other.strapId === strapId)?.studentId;
}

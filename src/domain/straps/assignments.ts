import type { Student } from '../roster/student';
import type { StrapAssignment } from './strap';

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

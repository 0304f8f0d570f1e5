import { formatCount } from '../../utils/format';
import { getComparisonKey } from '../../utils/text';
import { getWearersByStrapId } from '../straps/assignments';
import type { StrapAssignment } from '../straps/strap';
import { getUniqueName } from './displayName';
import type { SchoolClass } from './schoolClass';
import { findByExternalId, MAX_STUDENTS_PER_CLASS, type Student } from './student';

export interface MovedStudent {
  student: Student;
  /** The name in the destination. It has a suffix if a student there has the same name. */
  displayName: string;
  /** True if a student in the destination wears the same strap, and keeps it. */
  losesStrap: boolean;
}

/** Why `students` cannot join `destinationRoster`, in the teacher's words. */
export function getMoveError(
  students: Student[],
  destination: SchoolClass,
  destinationRoster: Student[],
): string | undefined {
  const freeCount = MAX_STUDENTS_PER_CLASS - destinationRoster.length;
  if (students.length > freeCount) {
    const capacity =
      freeCount > 0 ? `has room for ${formatCount(freeCount, 'more student')}` : 'is full';
    return `${destination.name} ${capacity}. A class can have up to ${MAX_STUDENTS_PER_CLASS}.`;
  }
  const [duplicate] = students.flatMap(
    ({ externalId }) => findByExternalId(destinationRoster, externalId) ?? [],
  );
  return (
    duplicate &&
    `${duplicate.displayName} in ${destination.name} also has student ID ${duplicate.externalId}. Change that ID or delete that student first.`
  );
}

/** The students of `destinationRoster` keep their names and straps. */
export function planMove(
  students: Student[],
  destinationRoster: Student[],
  assignments: StrapAssignment[],
): MovedStudent[] {
  const destinationKeys = destinationRoster.map(({ displayName }) => getComparisonKey(displayName));
  const usedNames = [...destinationRoster, ...students].map(({ displayName }) => displayName);
  const wearersByStrapId = getWearersByStrapId(assignments, destinationRoster);
  return students.map(student => {
    const displayName = destinationKeys.includes(getComparisonKey(student.displayName))
      ? getUniqueName(student.displayName, usedNames)
      : student.displayName;
    usedNames.push(displayName);
    const losesStrap = assignments.some(
      ({ studentId, strapId }) => studentId === student.id && wearersByStrapId.has(strapId),
    );
    return { student, displayName, losesStrap };
  });
}

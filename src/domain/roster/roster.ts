import { compareText } from '../../utils/text';
import { getUniqueName } from './displayName';
import { deriveInitials } from './initials';
import type { Student, StudentDraft } from './student';

/** The students of one class, in alphabetical order. */
export function getRoster(students: Student[], classId: string): Student[] {
  return students
    .filter(student => student.classId === classId)
    .sort((left, right) => compareText(left.displayName, right.displayName));
}

/** Gives `draft` a name and initials that differ from those of its classmates in `students`. */
export function createStudent(
  { id, classId }: Pick<Student, 'id' | 'classId'>,
  draft: StudentDraft,
  students: Student[],
): Student {
  const classmates = students.filter(student => student.classId === classId && student.id !== id);
  const existingNames = classmates.map(student => student.displayName);
  const existingInitials = classmates.map(student => student.initials);
  const displayName = getUniqueName(draft.displayName, existingNames);
  const initials = draft.initials || deriveInitials(displayName, existingInitials);
  return { id, classId, displayName, initials, age: draft.age, maxHrOverride: draft.maxHrOverride };
}

import { compareText } from '../../utils/text';
import type { NameOrder } from '../settings';
import { getNameWords, getUniqueName } from './displayName';
import { deriveInitials, repairInitials } from './initials';
import type { Student, StudentChanges, StudentDraft } from './student';

type NamedStudent = Pick<Student, 'displayName' | 'firstName' | 'lastName'>;

/** The students of one class, in alphabetical order. */
export function getRoster(
  students: Student[],
  classId: string,
  nameOrder: NameOrder = 'firstName',
): Student[] {
  const classmates = students.filter(student => student.classId === classId);
  return sortByName(classmates, nameOrder);
}

/** Every class that the student has been in. The current one is last. */
export function listClassIds({ formerClassIds = [], classId }: Student): string[] {
  return [...formerClassIds, classId];
}

export function sortByName<Item extends NamedStudent>(items: Item[], nameOrder: NameOrder): Item[] {
  const compareLastNames = (left: Item, right: Item): number =>
    nameOrder === 'lastName' ? compareText(splitName(left).lastName, splitName(right).lastName) : 0;
  return [...items].sort(
    (left, right) =>
      compareLastNames(left, right) || compareText(left.displayName, right.displayName),
  );
}

/** The imported names or, without them, `displayName` split at a comma or before its last word. */
export function splitName({ displayName, firstName, lastName }: NamedStudent): {
  firstName: string;
  lastName: string;
} {
  if (firstName !== undefined && lastName !== undefined) {
    return { firstName, lastName };
  }
  const words = getNameWords(displayName);
  const [beforeComma = '', afterComma] = words.join(' ').split(/, ?/);
  if (afterComma) {
    return { firstName: afterComma, lastName: beforeComma };
  }
  const lastWord = words.length > 1 ? words.pop() : undefined;
  return lastWord === undefined
    ? { firstName: displayName, lastName: '' }
    : { firstName: words.join(' '), lastName: lastWord };
}

/** Gives `draft` a name and initials that differ from those of its classmates in `students`. */
export function createStudent(
  { id, classId }: Pick<Student, 'id' | 'classId'>,
  draft: StudentDraft,
  students: Student[],
): Student {
  const classmates = students.filter(student => student.classId === classId && student.id !== id);
  const existingNames = classmates.map(student => student.displayName);
  const displayName = getUniqueName(draft.displayName, existingNames);
  return {
    ...draft,
    id,
    classId,
    displayName,
    initials: draft.initials || deriveInitials(displayName, classmates),
    hasTypedInitials: draft.initials ? true : undefined,
  };
}

/** A rename discards the imported first and last name, unless `changes` has new ones. */
export function changeStudent(
  student: Student,
  changes: StudentChanges,
  students: Student[],
): Student {
  const { displayName = student.displayName } = changes;
  const isRenamed = displayName !== student.displayName;
  const draft = {
    ...student,
    ...(isRenamed && { firstName: undefined, lastName: undefined }),
    ...(changes.classId && {
      formerClassIds: listClassIds(student).filter(id => id !== changes.classId),
    }),
    initials: student.hasTypedInitials ? student.initials : undefined,
    ...changes,
  };
  const changed = createStudent(draft, draft, students);
  const keepsInitials =
    !isRenamed &&
    changed.classId === student.classId &&
    !student.hasTypedInitials &&
    !changed.hasTypedInitials;
  return keepsInitials ? { ...changed, initials: student.initials } : changed;
}

/** Returns `students` in the same order, with `repairInitials` applied to one class. */
export function repairClassInitials(students: Student[], classId: string): Student[] {
  const roster = repairInitials(students.filter(student => student.classId === classId));
  const repairedById = new Map(roster.map(student => [student.id, student]));
  return students.map(student => repairedById.get(student.id) ?? student);
}

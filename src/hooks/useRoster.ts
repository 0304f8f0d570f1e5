import { useMemo } from 'react';
import { getRoster } from '../domain/roster/roster';
import type { SchoolClass } from '../domain/roster/schoolClass';
import type { Student } from '../domain/roster/student';
import { useRosterStore } from './useStores';

/** The caller must unmount when the class is deleted. */
export function useSchoolClass(classId: string): SchoolClass {
  const schoolClass = useRosterStore(state => state.classes.find(({ id }) => id === classId));
  if (schoolClass === undefined) {
    throw new Error(`classId "${classId}" matches no class`);
  }
  return schoolClass;
}

/** The students of one class, in alphabetical order. An undefined `classId` has none. */
export function useRoster(classId: string | undefined): Student[] {
  const students = useRosterStore(state => state.students);
  return useMemo(
    () => (classId === undefined ? [] : getRoster(students, classId)),
    [students, classId],
  );
}

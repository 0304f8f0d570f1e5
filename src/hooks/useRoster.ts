import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getRoster } from '../domain/roster/roster';
import { isArchived, type SchoolClass } from '../domain/roster/schoolClass';
import type { Student } from '../domain/roster/student';
import { useRosterStore, useSettingsStore } from './useStores';

/** The caller must unmount when the class is deleted. */
export function useSchoolClass(classId: string): SchoolClass {
  const schoolClass = useRosterStore(state => state.classes.find(({ id }) => id === classId));
  if (schoolClass === undefined) {
    throw new Error(`classId "${classId}" matches no class`);
  }
  return schoolClass;
}

/** The classes that are not archived, in alphabetical order. */
export function useActiveClasses(): SchoolClass[] {
  return useRosterStore(
    useShallow(state => state.classes.filter(schoolClass => !isArchived(schoolClass))),
  );
}

/** The students of one class, in alphabetical order. An undefined `classId` has none. */
export function useRoster(classId: string | undefined): Student[] {
  const students = useRosterStore(state => state.students);
  const nameOrder = useSettingsStore(state => state.settings.nameOrder);
  return useMemo(
    () => (classId === undefined ? [] : getRoster(students, classId, nameOrder)),
    [students, classId, nameOrder],
  );
}

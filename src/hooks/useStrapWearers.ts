import { useMemo } from 'react';
import type { Student } from '../domain/roster/student';
import { getWearersByStrapId } from '../domain/straps/assignments';
import { getStrapTitle, type Strap } from '../domain/straps/strap';
import { useRoster } from './useRoster';
import { useNoticeStore, useStrapStore } from './useStores';

interface StrapWearers {
  roster: Student[];
  wearersByStrapId: Map<string, Student>;
  /** Shows a toast if a classmate of `student` loses the strap. */
  setWearer(strap: Strap, student: Student): void;
}

/** The strap assignments of one class. An undefined `classId` has no students. */
export function useStrapWearers(classId: string | undefined): StrapWearers {
  const roster = useRoster(classId);
  const assignments = useStrapStore(state => state.assignments);
  const assignStrap = useStrapStore(state => state.assignStrap);
  const showToast = useNoticeStore(state => state.showToast);
  const wearersByStrapId = useMemo(
    () => getWearersByStrapId(assignments, roster),
    [assignments, roster],
  );

  function setWearer(strap: Strap, student: Student): void {
    const previousWearer = wearersByStrapId.get(strap.id);
    assignStrap(strap, student);
    if (previousWearer && previousWearer.id !== student.id) {
      showToast(
        `${student.displayName} now wears ${getStrapTitle(strap)}. ${previousWearer.displayName} has no strap.`,
      );
    }
  }

  return { roster, wearersByStrapId, setWearer };
}

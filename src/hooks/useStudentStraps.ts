import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { StrapAssignment } from '../domain/straps/strap';
import { listStudentStraps, type StudentStrap } from '../domain/straps/studentStraps';
import {
  getAttendanceByStudent,
  getLoans,
  selectClassSession,
  selectPreparation,
} from '../store/strapSelectors';
import { useRoster } from './useRoster';
import { usePreparationStore, useSessionStore, useStrapStore } from './useStores';

/** The loans of the class's running session, or else of its next one today. */
export function useStrapLoans(classId: string | undefined): StrapAssignment[] {
  const preparation = usePreparationStore(state => selectPreparation(state, classId));
  return useSessionStore(state => getLoans(selectClassSession(state, classId), preparation));
}

/** Who has which strap today, in roster order. An undefined `classId` has no students. */
export function useStudentStraps(classId: string | undefined): StudentStrap[] {
  const roster = useRoster(classId);
  const inventory = useStrapStore(state => state);
  const strapLoans = useStrapLoans(classId);
  const preparation = usePreparationStore(state => selectPreparation(state, classId));
  const attendanceByStudent = useSessionStore(
    useShallow(state => getAttendanceByStudent(selectClassSession(state, classId), preparation)),
  );
  return useMemo(
    () => listStudentStraps(roster, inventory, { attendanceByStudent, strapLoans }),
    [roster, inventory, attendanceByStudent, strapLoans],
  );
}

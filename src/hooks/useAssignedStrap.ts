import { useMemo } from 'react';
import { getStrapIdByStudent } from '../domain/straps/assignments';
import type { Strap } from '../domain/straps/strap';
import { useRosterStore, useStrapStore } from './useStores';
import { useStrapLoans } from './useStudentStraps';

/** The strap that the student has today: a borrowed one, or their assigned one unless it is lent. */
export function useAssignedStrap(studentId: string): Strap | undefined {
  const classId = useRosterStore(
    state => state.students.find(({ id }) => id === studentId)?.classId,
  );
  const inventory = useStrapStore(state => state);
  const loans = useStrapLoans(classId);
  return useMemo(() => {
    const studentIds = [studentId, ...loans.map(loan => loan.studentId)];
    const strapId = getStrapIdByStudent(studentIds, inventory.assignments, loans).get(studentId);
    return inventory.straps.find(({ id }) => id === strapId);
  }, [inventory, loans, studentId]);
}

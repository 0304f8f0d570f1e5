import { getStrapIdByStudent } from '../domain/straps/assignments';
import type { Strap } from '../domain/straps/strap';
import { useRosterStore, useStrapStore } from './useStores';
import { useStrapLoans } from './useStudentStraps';

/** The strap that the student has today: a borrowed one, or their assigned one unless it is lent. */
export function useAssignedStrap(studentId: string): Strap | undefined {
  const students = useRosterStore(state => state.students);
  const { straps, assignments } = useStrapStore(state => state);
  const classId = students.find(({ id }) => id === studentId)?.classId;
  const loans = useStrapLoans(classId);
  const classmateIds = students.filter(student => student.classId === classId).map(({ id }) => id);
  const ownAssignments = assignments.filter(assignment => assignment.studentId === studentId);
  const strapId = getStrapIdByStudent(classmateIds, ownAssignments, loans).get(studentId);
  return straps.find(({ id }) => id === strapId);
}

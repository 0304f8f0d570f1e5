import type { Student } from '../roster/student';
import type { Attendance } from '../session/attendance';
import { findOwnerId, getStrapIdByStudent, type StrapPair } from './assignments';
import type { Strap, StrapAssignment, StrapInventory } from './strap';

/** What applies to a class for one session: the running one, or else the next one today. */
export interface SessionOverrides {
  /** A student without an entry is present. */
  attendanceByStudent: Record<string, Attendance>;
  strapLoans: StrapAssignment[];
}

export interface StudentStrap {
  student: Student;
  attendance: Attendance;
  /** The strap that the student has today. A loan makes it differ from `assignedStrap`. */
  strap?: Strap;
  assignedStrap?: Strap;
  /** True if `assignedStrap` is the student's own. */
  isOwn: boolean;
}

/** One entry per student, in the order of `roster`. */
export function listStudentStraps(
  roster: Student[],
  { straps, assignments }: StrapInventory,
  { attendanceByStudent, strapLoans }: SessionOverrides,
): StudentStrap[] {
  const studentIds = roster.map(student => student.id);
  const strapIdByStudent = getStrapIdByStudent(studentIds, assignments, strapLoans);
  return roster.map(student => {
    const assignment = assignments.find(({ studentId }) => studentId === student.id);
    return {
      student,
      attendance: attendanceByStudent[student.id] ?? 'present',
      strap: straps.find(({ id }) => id === strapIdByStudent.get(student.id)),
      assignedStrap: straps.find(({ id }) => id === assignment?.strapId),
      isOwn: assignment?.isOwn ?? false,
    };
  });
}

/** The straps of the present students. */
export function listWornStrapIds(entries: StudentStrap[]): string[] {
  return entries.flatMap(({ attendance, strap }) =>
    attendance === 'present' && strap ? strap.id : [],
  );
}

export function findStudentStrap(
  entries: StudentStrap[],
  studentId: string,
): StudentStrap | undefined {
  return entries.find(({ student }) => student.id === studentId);
}

export function findWearer(entries: StudentStrap[], strapId: string): StudentStrap | undefined {
  return entries.find(({ strap }) => strap?.id === strapId);
}

/** The strap's wearer or, while that student wears a borrowed one, the student it is assigned to. */
export function findHolder(entries: StudentStrap[], strapId: string): StudentStrap | undefined {
  return findWearer(entries, strapId) ?? findAssignee(entries, strapId);
}

function findAssignee(entries: StudentStrap[], strapId: string): StudentStrap | undefined {
  return entries.find(({ assignedStrap }) => assignedStrap?.id === strapId);
}

/** True if the student has borrowed a strap, or lent theirs. */
export function hasLoan({ strap, assignedStrap }: StudentStrap): boolean {
  return strap !== assignedStrap;
}

/** True if the strap must return to another student: its owner, or a classmate who is not taking part. */
export function requiresLoan(
  { strap, student }: StrapPair,
  entries: StudentStrap[],
  assignments: StrapAssignment[],
): boolean {
  const assignee = findAssignee(entries, strap.id);
  if (assignee?.student.id === student.id) {
    return false;
  }
  const isAssigneeAway = assignee !== undefined && assignee.attendance !== 'present';
  return isAssigneeAway || findOwnerId(assignments, strap.id) !== undefined;
}

import { MAX_GOAL_MINUTES } from '../../../domain/roster/classForm';
import { formatCount } from '../../../utils/format';

/** "30 students · 26 with straps · 4 observed" */
export function describeRoster(studentCount: number, strapCount: number): string {
  if (studentCount === 0) {
    return 'Add students to start a lesson';
  }
  const students = formatCount(studentCount, 'student');
  if (strapCount === 0) {
    return `${students} · no straps assigned`;
  }
  const straps = strapCount === 1 ? '1 with a strap' : `${strapCount} with straps`;
  return strapCount === studentCount
    ? `${students} · ${straps}`
    : `${students} · ${straps} · ${studentCount - strapCount} observed`;
}

/** What `goalMinutes` asks of one student: "20 minutes each: half of 40 minutes". */
export function describeGoal(
  goalMinutes: number,
  studentCount: number,
  sessionMinutes: number,
): string {
  if (studentCount === 0) {
    return 'Active minutes of all students, added together';
  }
  const minutesEach = goalMinutes / studentCount;
  if (minutesEach < 1) {
    return 'Under a minute each';
  }
  const rounded = formatCount(Math.round(minutesEach), 'minute');
  const perStudentText = Number.isInteger(minutesEach)
    ? `${rounded} each`
    : `About ${rounded} each`;
  if (Math.round(minutesEach * 2) === sessionMinutes) {
    return `${perStudentText}: half of ${formatCount(sessionMinutes, 'minute')}`;
  }
  return goalMinutes === MAX_GOAL_MINUTES ? `${perStudentText}: the highest goal` : perStudentText;
}

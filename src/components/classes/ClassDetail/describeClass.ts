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

export function describeGoal(targetMinutes: number, isFixed: boolean): string {
  const minutes = formatCount(Math.round(targetMinutes * 10) / 10, 'minute');
  return isFixed
    ? `A fixed total. Each student aims for ${minutes}.`
    : `${minutes} each. A lesson adds up the students who have a strap or a rating.`;
}

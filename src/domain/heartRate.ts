import type { Student } from './roster/student';
import type { HrFormula, Settings } from './settings';

const MIN_VALID_BPM = 30;
const MAX_VALID_BPM = 240;

/** A strap reading outside this range counts as no reading. Unworn straps send 0. */
export function isValidBpm(bpm: number): boolean {
  return bpm >= MIN_VALID_BPM && bpm <= MAX_VALID_BPM;
}

/** Rounds half up to an integer. */
export function estimateMaxHr(age: number, hrFormula: HrFormula): number {
  // 208 − 0.7 × age is computed in tenths, because 0.7 has no exact binary form.
  return hrFormula === 'tanaka' ? Math.round((2080 - 7 * age) / 10) : 220 - age;
}

export function getMaxHr(
  student: Pick<Student, 'age' | 'maxHrOverride'>,
  settings: Pick<Settings, 'hrFormula' | 'defaultMaxHr'>,
): number {
  if (student.maxHrOverride !== undefined) {
    return student.maxHrOverride;
  }
  return student.age === undefined
    ? settings.defaultMaxHr
    : estimateMaxHr(student.age, settings.hrFormula);
}

import { createNameDetector } from '../roster/nameDetector';
import type { Student } from '../roster/student';
import type { Strap } from './strap';

const NUMBERED_LABEL_PATTERN = /^(\p{L}).*?(\d{1,3})$/u;

/**
 * The text that may be projected for each labelled strap, by strap id. A label with the name of one
 * of `students` in it has none, or only its first letter and number: with a Sam Green in the
 * school, "Green 07" becomes "G 07".
 */
export function getWallLabels(straps: Strap[], students: Student[]): Map<string, string> {
  const containsName = createNameDetector(students);
  const wallLabels = new Map<string, string>();
  for (const { id, label = '' } of straps) {
    const text = containsName(label)
      ? NUMBERED_LABEL_PATTERN.exec(label)?.slice(1).join(' ')
      : label;
    if (text) {
      wallLabels.set(id, text);
    }
  }
  return wallLabels;
}

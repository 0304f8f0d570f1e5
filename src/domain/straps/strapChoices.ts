import type { Student } from '../roster/student';
import { findOwnerId } from './assignments';
import { sortStraps, type Strap, type StrapInventory } from './strap';
import { findWearer, type StudentStrap } from './studentStraps';

/** In the order in which the straps are offered. */
const AVAILABILITIES = ['current', 'lendable', 'free', 'worn', 'owned'] as const;

export interface StrapChoice {
  strap: Strap;
  /** A `lendable` strap's wearer is not taking part. An `owned` one is another student's own. */
  availability: (typeof AVAILABILITIES)[number];
  wearer?: StudentStrap;
}

/** The known straps, as choices for `student`. `entries` are those of the student's class. */
export function listStrapChoices(
  student: Student,
  entries: StudentStrap[],
  { straps, assignments }: StrapInventory,
): StrapChoice[] {
  function getAvailability(strap: Strap, wearer?: StudentStrap): StrapChoice['availability'] {
    if (wearer?.student.id === student.id) {
      return 'current';
    }
    const ownerId = findOwnerId(assignments, strap.id);
    if (ownerId !== undefined && ownerId !== student.id) {
      return 'owned';
    }
    if (wearer === undefined) {
      return 'free';
    }
    return wearer.attendance === 'present' ? 'worn' : 'lendable';
  }

  const choices = sortStraps(straps).map(strap => {
    const wearer = findWearer(entries, strap.id);
    return { strap, wearer, availability: getAvailability(strap, wearer) };
  });
  return AVAILABILITIES.flatMap(value =>
    choices.filter(({ availability }) => availability === value),
  );
}

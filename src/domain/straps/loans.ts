import { hasAssignment } from './assignments';
import { relinkAssignments } from './relink';
import type { StrapAssignment, StrapInventory } from './strap';

/** Ends each loan whose strap or student is in `assignments`. */
export function removeLoans(
  loans: StrapAssignment[],
  assignments: StrapAssignment[],
): StrapAssignment[] {
  return loans.filter(loan =>
    assignments.every(
      ({ studentId, strapId }) => studentId !== loan.studentId && strapId !== loan.strapId,
    ),
  );
}

/**
 * The loans among `studentIds` once `previousAssignments` have become those of `inventory`. A new
 * assignment in the class ends a loan. A re-link does not.
 */
export function getRemainingLoans(
  loans: StrapAssignment[],
  studentIds: string[],
  previousAssignments: StrapAssignment[],
  { straps, assignments }: StrapInventory,
): StrapAssignment[] {
  const previous = relinkAssignments(previousAssignments, straps);
  const added = assignments.filter(
    assignment => studentIds.includes(assignment.studentId) && !hasAssignment(previous, assignment),
  );
  const knownLoans = relinkAssignments(loans, straps).filter(({ strapId }) =>
    straps.some(strap => strap.id === strapId),
  );
  return removeLoans(knownLoans, added);
}

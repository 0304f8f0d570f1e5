import type { Strap, StrapAssignment, StrapInventory } from './strap';

/** Moves the label and the assignments of `previousId` to the identifier of `replacement`. */
export function relinkStrap(
  inventory: StrapInventory,
  previousId: string,
  { id, name, hasSharedName }: Strap,
): StrapInventory {
  const straps = inventory.straps
    .filter(strap => strap.id !== id)
    .map(strap =>
      strap.id === previousId ? { ...strap, id, name, hasSharedName, previousId } : strap,
    );
  return { straps, assignments: relinkAssignments(inventory.assignments, straps) };
}

/** Updates the `strapId` of assignments or loans that were made before a re-link in `straps`. */
export function relinkAssignments(
  assignments: StrapAssignment[],
  straps: Strap[],
): StrapAssignment[] {
  const currentIds = new Set(straps.map(strap => strap.id));
  return assignments.map(assignment => {
    const relinked = currentIds.has(assignment.strapId)
      ? undefined
      : straps.find(strap => strap.previousId === assignment.strapId);
    return relinked ? { ...assignment, strapId: relinked.id } : assignment;
  });
}

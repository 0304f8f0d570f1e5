import * as z from 'zod';
import { compareText } from '../../utils/text';
import { createTextSchema } from '../fieldSchemas';

const ID_SUFFIX_LENGTH = 5;

export const labelFieldSchema = createTextSchema('Label', 20);

export const strapSchema = z.object({
  /** The platform's device identifier. */
  id: z.string(),
  /** The advertised name. */
  name: z.string().optional(),
  /** True once another strap has had the same `name`, which then identifies neither. */
  hasSharedName: z.boolean().optional(),
  label: z.string().optional(),
  /** The `id` before the latest re-link. */
  previousId: z.string().optional(),
  lastSeenAt: z.iso.datetime().optional(),
});
export type Strap = z.infer<typeof strapSchema>;

export const strapAssignmentSchema = z.object({
  strapId: z.string(),
  studentId: z.string(),
  /** The student's own strap is never passed to another group. */
  isOwn: z.boolean().optional(),
});
export type StrapAssignment = z.infer<typeof strapAssignmentSchema>;

/** The straps that the teacher has labelled or assigned, and who wears them. */
export interface StrapInventory {
  straps: Strap[];
  assignments: StrapAssignment[];
}

export function getStrapTitle({ id, name, hasSharedName, label }: Strap): string {
  const idSuffix = id.slice(-ID_SUFFIX_LENGTH);
  if (name === undefined) {
    return label ?? `Strap ${idSuffix}`;
  }
  return label ?? (hasSharedName ? `${name} (${idSuffix})` : name);
}

/** Sets `hasSharedName` where two of `straps` have one name. Unchanged straps keep their identity. */
export function markSharedNames(straps: Strap[]): Strap[] {
  const isNameShared = ({ id, name }: Strap): boolean =>
    name !== undefined && straps.some(other => other.id !== id && other.name === name);
  return straps.map(strap =>
    !strap.hasSharedName && isNameShared(strap) ? { ...strap, hasSharedName: true } : strap,
  );
}

/** A strap is unused while it has neither a label nor an assignment in any class. */
export function isUnused(strap: Strap, assignments: StrapAssignment[]): boolean {
  return !hasLabel(strap) && assignments.every(({ strapId }) => strapId !== strap.id);
}

export function findAssignedStrap(inventory: StrapInventory, studentId: string): Strap | undefined {
  const assignment = inventory.assignments.find(candidate => candidate.studentId === studentId);
  return assignment && inventory.straps.find(strap => strap.id === assignment.strapId);
}

/** Labelled straps by label, then the others by advertised name. */
export function sortStraps(straps: Strap[]): Strap[] {
  return [...straps].sort(
    (left, right) =>
      Number(hasLabel(right)) - Number(hasLabel(left)) ||
      compareText(getStrapTitle(left), getStrapTitle(right)),
  );
}

export function hasLabel(strap: Strap): boolean {
  return strap.label !== undefined;
}

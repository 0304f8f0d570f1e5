import * as z from 'zod';
import { compareText } from '../../utils/text';
import { createTextSchema } from '../fieldSchemas';

export const labelFieldSchema = createTextSchema('Label', 20);

export const strapSchema = z.object({
  /** The platform's device identifier. */
  id: z.string(),
  /** The advertised name. */
  name: z.string().optional(),
  label: z.string().optional(),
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

export function getStrapTitle(strap: Strap): string {
  return strap.label ?? strap.name ?? `Strap ${strap.id.slice(-5)}`;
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

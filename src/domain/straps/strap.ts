import * as z from 'zod';
import { createTextSchema } from '../fieldSchemas';

export const strapSchema = z.object({
  /** The platform's device identifier. */
  id: z.string(),
  /** The advertised name. */
  name: z.string().optional(),
  label: createTextSchema('Label', 20).optional(),
  lastSeenAt: z.iso.datetime().optional(),
});
export type Strap = z.infer<typeof strapSchema>;

export const strapAssignmentSchema = z.object({ strapId: z.string(), studentId: z.string() });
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

/** Replaces the student's previous strap, and takes the strap from anyone in `classmateIds`. */
export function addAssignment(
  assignments: StrapAssignment[],
  added: StrapAssignment,
  classmateIds: string[],
): StrapAssignment[] {
  const isReplaced = ({ strapId, studentId }: StrapAssignment): boolean =>
    studentId === added.studentId ||
    (strapId === added.strapId && classmateIds.includes(studentId));
  return [...assignments.filter(assignment => !isReplaced(assignment)), added];
}

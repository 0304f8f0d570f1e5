import * as z from 'zod';
import { mapZones, type ZoneValues } from '../zones';

export const DEFAULT_ZONE_NAMES: ZoneValues<string> = ['Rest', 'Easy', 'Steady', 'Push', 'Max'];

export const schoolClassSchema = z.object({
  id: z.string(),
  name: z.string(),
  zoneNames: z.tuple(mapZones(() => z.string())),
  /** The fixed class goal. Without it, the goal is the sum of the students' targets. */
  mvpaGoalMinutes: z.number().positive().optional(),
  /** The target of each student who has none of their own. */
  targetMinutes: z.number().positive().optional(),
  planId: z.string().optional(),
  /** When true, the wall board shows only the goal and the donut. */
  hidesInitials: z.boolean(),
  createdAt: z.iso.datetime(),
  archivedAt: z.iso.datetime().optional(),
});
export type SchoolClass = z.infer<typeof schoolClassSchema>;

export function createSchoolClass(
  fields: Pick<SchoolClass, 'id' | 'name' | 'createdAt'>,
): SchoolClass {
  return { ...fields, zoneNames: DEFAULT_ZONE_NAMES, hidesInitials: false };
}

export function isArchived({ archivedAt }: SchoolClass): boolean {
  return archivedAt !== undefined;
}

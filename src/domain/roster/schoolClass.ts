import * as z from 'zod';
import { getComparisonKey, truncateMiddle } from '../../utils/text';
import { mapZones, type ZoneValues } from '../zones';

export const MAX_CLASS_NAME_LENGTH = 60;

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

export function findClassByName(classes: SchoolClass[], name: string): SchoolClass | undefined {
  return classes.find(other => getComparisonKey(other.name) === getComparisonKey(name));
}

/** Frees `name` for another class: an archived "7B" in `classes` becomes "7B 2026–27". */
export function releaseClassName(classes: SchoolClass[], name: string): SchoolClass[] {
  const archivedClass = findClassByName(classes.filter(isArchived), name);
  return classes.map(schoolClass =>
    schoolClass === archivedClass
      ? { ...schoolClass, name: getDatedName(schoolClass, classes) }
      : schoolClass,
  );
}

function getDatedName(schoolClass: SchoolClass, classes: SchoolClass[], ordinal = 1): string {
  const suffix = ` ${formatActiveYears(schoolClass)}${ordinal > 1 ? ` (${ordinal})` : ''}`;
  const name = truncateMiddle(schoolClass.name, MAX_CLASS_NAME_LENGTH - suffix.length) + suffix;
  return findClassByName(classes, name) ? getDatedName(schoolClass, classes, ordinal + 1) : name;
}

/** Uses the class's own dates, because the first month of a school year depends on the country. */
function formatActiveYears({ createdAt, archivedAt = createdAt }: SchoolClass): string {
  const firstYear = new Date(createdAt).getFullYear();
  const lastYear = new Date(archivedAt).getFullYear();
  return lastYear > firstYear ? `${firstYear}–${String(lastYear).slice(-2)}` : String(firstYear);
}

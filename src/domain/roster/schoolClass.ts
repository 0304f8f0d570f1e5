import * as z from 'zod';
import { clampNumber, getSum } from '../../utils/math';
import { getComparisonKey } from '../../utils/text';
import { createIntegerSchema, createTextInputSchema, createTextSchema } from '../fieldSchemas';
import { mapZones, type ZoneValues } from '../zones';

export const DEFAULT_ZONE_NAMES: ZoneValues<string> = ['Rest', 'Easy', 'Steady', 'Push', 'Max'];
export const MAX_SEGMENT_COUNT = 12;
export const MAX_GOAL_MINUTES = 600;
const DEFAULT_GOAL_MINUTES = 30;
const DEFAULT_SESSION_MINUTES = 40;

export const segmentSchema = z.object({
  id: z.string(),
  name: createTextSchema('Segment name', 30),
  minutes: createIntegerSchema('Minutes', 1, 60),
});
export type Segment = z.infer<typeof segmentSchema>;

export const zoneNameSchema = createTextSchema('Zone name', 12);

const zoneNamesSchema = z.tuple(mapZones(() => zoneNameSchema)).superRefine((names, context) => {
  const keys = names.map(getComparisonKey);
  keys.forEach((key, index) => {
    if (keys.indexOf(key) < index) {
      context.addIssue({ code: 'custom', path: [index], message: 'Another zone has this name' });
    }
  });
});

export const schoolClassSchema = z.object({
  id: z.string(),
  name: createTextSchema('Class name', 60),
  zoneNames: zoneNamesSchema,
  mvpaGoalMinutes: createIntegerSchema('The goal', 1, MAX_GOAL_MINUTES),
  segments: z.array(segmentSchema).max(MAX_SEGMENT_COUNT),
  /** When true, the wall board shows only the goal and the donut. */
  hidesInitials: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type SchoolClass = z.infer<typeof schoolClassSchema>;

/** Validates a typed class name. Filters and reports identify a class by name, so it is unique. */
export function createClassNameSchema(otherClasses: SchoolClass[]): z.ZodType<string, string> {
  const usedKeys = otherClasses.map(({ name }) => getComparisonKey(name));
  return createTextInputSchema(schoolClassSchema.shape.name).refine(
    name => !usedKeys.includes(getComparisonKey(name)),
    'Another class has this name',
  );
}

export function createSchoolClass(
  fields: Pick<SchoolClass, 'id' | 'name' | 'createdAt'>,
): SchoolClass {
  return {
    ...fields,
    zoneNames: DEFAULT_ZONE_NAMES,
    mvpaGoalMinutes: DEFAULT_GOAL_MINUTES,
    segments: [],
    hidesInitials: false,
  };
}

export function getPlannedMinutes(segments: Segment[]): number {
  return getSum(segments.map(segment => segment.minutes));
}

/** The planned minutes, or a typical session's for a class without a plan. */
export function getSessionMinutes(segments: Segment[]): number {
  return segments.length > 0 ? getPlannedMinutes(segments) : DEFAULT_SESSION_MINUTES;
}

/** No `lowEffort` alert is raised during such a segment. */
export function isRestSegment(segment: Segment): boolean {
  return getComparisonKey(segment.name) === 'rest';
}

/** The class total when every student spends half of the session in MVPA. */
export function suggestGoalMinutes(studentCount: number, segments: Segment[]): number {
  const sessionMinutes = getSessionMinutes(segments);
  return clampNumber(Math.round((studentCount * sessionMinutes) / 2), 1, MAX_GOAL_MINUTES);
}

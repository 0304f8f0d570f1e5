import { getSum } from '../../utils/math';
import { MINUTE_MS } from '../../utils/time';
import { createIntegerSchema } from '../fieldSchemas';
import { DEFAULT_SESSION_MS, getPlannedMs, type Segment } from '../plans/plan';
import type { SchoolClass } from './schoolClass';

/** The guideline for PE: half of the session in MVPA. */
export const MVPA_GUIDELINE_SHARE = 0.5;

const MIN_GOAL_MINUTES = 30;

export const targetFieldSchema = createIntegerSchema('The target', 1, 120).optional();

/** The target of a student who has none of their own. */
export function getClassTargetMinutes(
  { targetMinutes }: Pick<SchoolClass, 'targetMinutes'>,
  segments: Segment[],
): number {
  const sessionMs = segments.length > 0 ? getPlannedMs(segments) : DEFAULT_SESSION_MS;
  return targetMinutes ?? (sessionMs * MVPA_GUIDELINE_SHARE) / MINUTE_MS;
}

/** The class goal that the students' targets add up to. */
export function sumTargets(targetsMinutes: number[]): number {
  return Math.max(Math.round(getSum(targetsMinutes)), MIN_GOAL_MINUTES);
}

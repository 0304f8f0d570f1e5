import * as z from 'zod';
import { getComparisonKey } from '../../utils/text';
import { MINUTE_MS } from '../../utils/time';
import {
  createIntegerInputSchema,
  createIntegerSchema,
  createTextInputSchema,
  createTextSchema,
} from '../fieldSchemas';
import { ZONES, type Zone } from '../zones';
import {
  getRoundDurationMs,
  listTargetZones,
  zoneTargetSchema,
  type Plan,
  type Segment,
  type ZoneTarget,
} from './plan';

const MAX_SEGMENT_MINUTES = 60;

/** Longer than a class name, from which the name of its first plan is derived. */
const MAX_PLAN_NAME_LENGTH = 70;

const segmentBaseFormSchema = z.object({
  name: createTextInputSchema(createTextSchema('Segment name', 30)),
  target: zoneTargetSchema.nullable().transform(target => target ?? undefined),
});

export const timedFormSchema = segmentBaseFormSchema.extend({
  minutes: createIntegerInputSchema(createIntegerSchema('Minutes', 1, MAX_SEGMENT_MINUTES)),
});

export const intervalsFormSchema = segmentBaseFormSchema.extend({
  intervals: z
    .object({
      goSeconds: createIntegerInputSchema(createIntegerSchema('Go', 5, 600)),
      recoverSeconds: createIntegerInputSchema(createIntegerSchema('Recover', 5, 600)),
      roundCount: createIntegerInputSchema(createIntegerSchema('Rounds', 1, 30)),
    })
    .superRefine((intervals, context) => {
      const maxRoundCount = Math.floor(
        (MAX_SEGMENT_MINUTES * MINUTE_MS) / getRoundDurationMs(intervals),
      );
      if (context.issues.length === 0 && intervals.roundCount > maxRoundCount) {
        const message = `Up to ${maxRoundCount} of these rounds fit in ${MAX_SEGMENT_MINUTES} minutes`;
        context.addIssue({ code: 'custom', path: ['roundCount'], message });
      }
    }),
});

/** Validates a typed plan name. Reports identify a plan by name, so it is unique. */
export function createPlanNameSchema(otherPlans: Plan[]): z.ZodType<string, string> {
  return createTextInputSchema(createTextSchema('Plan name', MAX_PLAN_NAME_LENGTH)).refine(
    name => !isNameUsed(name, otherPlans),
    'Another plan has this name',
  );
}

/** Returns `name`, with the lowest free number if a plan has it. */
export function getUniquePlanName(name: string, plans: Plan[]): string {
  let candidate = name;
  for (let suffixNumber = 2; isNameUsed(candidate, plans); suffixNumber += 1) {
    candidate = `${name} ${suffixNumber}`;
  }
  return candidate;
}

/** A zone outside `target` extends it, one at its end leaves it, and one inside replaces it. */
export function toggleTargetZone(target: ZoneTarget | null, zone: Zone): ZoneTarget | null {
  const zones = target ? listTargetZones(target) : [];
  const isEnd = zone === target?.minZone || zone === target?.maxZone;
  if (zones.includes(zone) && !isEnd) {
    return { minZone: zone, maxZone: zone };
  }
  const [minZone, ...higherZones] = ZONES.filter(other =>
    other === zone ? !isEnd : zones.includes(other),
  );
  return minZone === undefined ? null : { minZone, maxZone: higherZones.pop() ?? minZone };
}

/** Returns `segments` with `segment`, one of its elements, at `targetIndex`. */
export function moveSegment(segments: Segment[], segment: Segment, targetIndex: number): Segment[] {
  const others = segments.filter(({ id }) => id !== segment.id);
  return [...others.slice(0, targetIndex), segment, ...others.slice(targetIndex)];
}

function isNameUsed(name: string, plans: Plan[]): boolean {
  return plans.some(plan => getComparisonKey(plan.name) === getComparisonKey(name));
}

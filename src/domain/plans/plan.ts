import * as z from 'zod';
import { getSum } from '../../utils/math';
import { getComparisonKey } from '../../utils/text';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { ZONES, zoneSchema, type Zone } from '../zones';

export const MAX_SEGMENT_COUNT = 12;

/** The assumed length of a session without a plan. */
export const DEFAULT_SESSION_MS = 40 * MINUTE_MS;

/** Both zones are inclusive. */
export const zoneTargetSchema = z.object({ minZone: zoneSchema, maxZone: zoneSchema });
export type ZoneTarget = z.infer<typeof zoneTargetSchema>;

const intervalsSchema = z.object({
  goSeconds: z.number().positive(),
  recoverSeconds: z.number().positive(),
  roundCount: z.int().positive(),
});
export type Intervals = z.infer<typeof intervalsSchema>;

const segmentBaseSchema = z.object({
  id: z.string(),
  name: z.string(),
  target: zoneTargetSchema.optional(),
});

export const segmentSchema = z.union([
  segmentBaseSchema.extend({ minutes: z.number().positive() }),
  segmentBaseSchema.extend({ intervals: intervalsSchema }),
]);
export type Segment = z.infer<typeof segmentSchema>;

export const planSchema = z.object({
  id: z.string(),
  name: z.string(),
  segments: z.array(segmentSchema),
});
export type Plan = z.infer<typeof planSchema>;

export function listTargetZones({ minZone, maxZone }: ZoneTarget): Zone[] {
  return ZONES.filter(zone => zone >= minZone && zone <= maxZone);
}

export function getRoundDurationMs({ goSeconds, recoverSeconds }: Intervals): number {
  return (goSeconds + recoverSeconds) * SECOND_MS;
}

export function getSegmentDurationMs(segment: Segment): number {
  return 'intervals' in segment
    ? getRoundDurationMs(segment.intervals) * segment.intervals.roundCount
    : segment.minutes * MINUTE_MS;
}

/** 0 without segments. */
export function getPlannedMs(segments: Segment[]): number {
  return getSum(segments.map(getSegmentDurationMs));
}

/** Rounded up to whole minutes, for display. */
export function getPlannedMinutes(segments: Segment[]): number {
  return Math.ceil(getPlannedMs(segments) / MINUTE_MS);
}

/** No `lowEffort` alert is raised during such a segment. */
export function isRestSegment({ name, target }: Segment): boolean {
  return target?.minZone === 1 || getComparisonKey(name) === 'rest';
}

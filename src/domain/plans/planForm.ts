import * as z from 'zod';
import { createIntegerInputSchema, createTextInputSchema } from '../fieldSchemas';
import { segmentSchema, type Segment } from '../roster/schoolClass';

export const segmentFormSchema = z.object({
  name: createTextInputSchema(segmentSchema.shape.name),
  minutes: createIntegerInputSchema(segmentSchema.shape.minutes),
});
export type SegmentDraft = z.output<typeof segmentFormSchema>;

/** Returns `segments` with `segment`, one of its elements, at `targetIndex`. */
export function moveSegment(segments: Segment[], segment: Segment, targetIndex: number): Segment[] {
  const others = segments.filter(({ id }) => id !== segment.id);
  return [...others.slice(0, targetIndex), segment, ...others.slice(targetIndex)];
}

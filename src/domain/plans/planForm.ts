import * as z from 'zod';
import {
  createIntegerInputSchema,
  createIntegerSchema,
  createTextInputSchema,
  createTextSchema,
} from '../fieldSchemas';
import type { Segment } from './plan';

export const segmentFormSchema = z.object({
  name: createTextInputSchema(createTextSchema('Segment name', 30)),
  minutes: createIntegerInputSchema(createIntegerSchema('Minutes', 1, 60)),
});
export type SegmentDraft = z.output<typeof segmentFormSchema>;

/** Returns `segments` with `segment`, one of its elements, at `targetIndex`. */
export function moveSegment(segments: Segment[], segment: Segment, targetIndex: number): Segment[] {
  const others = segments.filter(({ id }) => id !== segment.id);
  return [...others.slice(0, targetIndex), segment, ...others.slice(targetIndex)];
}

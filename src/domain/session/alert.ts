import * as z from 'zod';

/** Most urgent first. */
export const alertTypeSchema = z.enum(['sustainedMax', 'signalLost', 'lowEffort']);
export type AlertType = z.infer<typeof alertTypeSchema>;

/** Each time is session time in ms. */
export const alertSchema = z.object({
  type: alertTypeSchema,
  /** When the condition was first met. It identifies the episode. */
  raisedAt: z.number(),
  /** The latest time of the episode in its zone. A `signalLost` alert has none. */
  lastInZoneAt: z.number().optional(),
  acknowledged: z.boolean(),
  acknowledgedAt: z.number().optional(),
});
export type Alert = z.infer<typeof alertSchema>;

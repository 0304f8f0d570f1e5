import * as z from 'zod';

/** Most urgent first. */
export const alertTypeSchema = z.enum(['sustainedMax', 'signalLost', 'lowEffort']);
export type AlertType = z.infer<typeof alertTypeSchema>;

export const alertSchema = z.object({
  type: alertTypeSchema,
  /** Session time in ms at which the condition was met. It identifies the episode. */
  raisedAt: z.number(),
  acknowledged: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

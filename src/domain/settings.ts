import * as z from 'zod';
import { createIntegerSchema } from './fieldSchemas';
import { alertTypeSchema } from './session/alert';

export const maxHrSchema = createIntegerSchema('Max HR', 140, 230);

export const thresholdSchema = createIntegerSchema('The threshold', 1, 99);

export const thresholdsSchema = z
  .tuple([thresholdSchema, thresholdSchema, thresholdSchema, thresholdSchema])
  .superRefine((thresholds, context) => {
    thresholds.forEach((threshold, index) => {
      const previous = thresholds[index - 1];
      if (previous !== undefined && threshold <= previous) {
        context.addIssue({ code: 'custom', path: [index], message: `Must be above ${previous}%` });
      }
    });
  });

export const settingsSchema = z.object({
  /** `tanaka` is 208 − 0.7 × age, and `fox` is 220 − age. */
  hrFormula: z.enum(['tanaka', 'fox']),
  defaultMaxHr: maxHrSchema,
  thresholds: thresholdsSchema,
  mvpaFromZone: z.literal([2, 3, 4, 5]),
  alertsEnabled: z.record(alertTypeSchema, z.boolean()),
  themePreference: z.enum(['system', 'light', 'dark']),
});
export type Settings = z.infer<typeof settingsSchema>;
export type HrFormula = Settings['hrFormula'];

export const DEFAULT_SETTINGS: Settings = {
  hrFormula: 'tanaka',
  defaultMaxHr: 200,
  thresholds: [50, 60, 70, 85],
  mvpaFromZone: 3,
  alertsEnabled: { sustainedMax: true, signalLost: true, lowEffort: true },
  themePreference: 'system',
};

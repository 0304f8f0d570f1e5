import * as z from 'zod';
import { createIntegerSchema } from './fieldSchemas';
import { alertTypeSchema } from './session/alert';

export const settingsSchema = z.object({
  /** `tanaka` is 208 − 0.7 × age, and `fox` is 220 − age. */
  hrFormula: z.enum(['tanaka', 'fox']),
  defaultMaxHr: z.number().positive(),
  thresholds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  mvpaFromZone: z.literal([2, 3, 4, 5]),
  alertsEnabled: z.record(alertTypeSchema, z.boolean()),
  themePreference: z.enum(['system', 'light', 'dark']),
  /** Tones at each change of segment or interval phase. */
  playsTones: z.boolean(),
  /** What an external display shows. `undecided` mirrors, and offers the choice. */
  displayMode: z.enum(['undecided', 'wall', 'mirror']),
  nameOrder: z.enum(['firstName', 'lastName']),
  schoolName: z.string().optional(),
  teacherName: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type HrFormula = Settings['hrFormula'];
export type NameOrder = Settings['nameOrder'];

export const DEFAULT_SETTINGS: Settings = {
  hrFormula: 'tanaka',
  defaultMaxHr: 200,
  thresholds: [50, 60, 70, 85],
  mvpaFromZone: 3,
  alertsEnabled: { sustainedMax: true, signalLost: true, lowEffort: true },
  themePreference: 'system',
  playsTones: true,
  displayMode: 'undecided',
  nameOrder: 'firstName',
};

export const maxHrFieldSchema = createIntegerSchema('Max HR', 140, 230);

export const thresholdFieldSchema = createIntegerSchema('The threshold', 1, 99);

export const thresholdFieldsSchema = z
  .tuple([thresholdFieldSchema, thresholdFieldSchema, thresholdFieldSchema, thresholdFieldSchema])
  .superRefine((thresholds, context) => {
    thresholds.forEach((threshold, index) => {
      const previous = thresholds[index - 1];
      if (previous !== undefined && threshold <= previous) {
        context.addIssue({ code: 'custom', path: [index], message: `Must be above ${previous}%` });
      }
    });
  });

import * as z from 'zod';
import { strapAssignmentSchema } from './strap';

/** What a class's next session starts with, if it starts on `date`. */
export const storedPreparationSchema = z.object({
  /** In the device's time zone. */
  date: z.iso.date(),
  attendanceByStudent: z.record(z.string(), z.enum(['present', 'sittingOut', 'absent'])),
  strapLoans: z.array(strapAssignmentSchema),
  /** The students who had a strap before the first Next group. */
  previousGroupIds: z.array(z.string()).optional(),
});

export type StoredPreparation = z.infer<typeof storedPreparationSchema>;

export interface Preparation extends StoredPreparation {
  /** It is not stored, so that no two sessions can start with the same one. */
  sessionId: string;
}

import * as z from 'zod';
import { createIntegerSchema, createTextSchema } from '../fieldSchemas';
import { maxHrSchema } from '../settings';

export const MAX_STUDENTS_PER_CLASS = 60;
export const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_INITIALS_LENGTH = 3;

export const studentSchema = z.object({
  id: z.string(),
  classId: z.string(),
  displayName: createTextSchema('Name', MAX_DISPLAY_NAME_LENGTH),
  initials: createTextSchema('Initials', MAX_INITIALS_LENGTH),
  age: createIntegerSchema('Age', 5, 19).optional(),
  maxHrOverride: maxHrSchema.optional(),
});
export type Student = z.infer<typeof studentSchema>;

/** What the teacher enters. Missing or blank `initials` are derived from `displayName`. */
export interface StudentDraft extends Pick<Student, 'displayName' | 'age' | 'maxHrOverride'> {
  initials?: string;
}

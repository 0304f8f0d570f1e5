import * as z from 'zod';
import { createIntegerSchema, createTextSchema } from '../fieldSchemas';

export const MAX_STUDENTS_PER_CLASS = 60;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_EXTERNAL_ID_LENGTH = 40;
export const MIN_AGE = 5;
export const MAX_AGE = 19;

export const studentSchema = z.object({
  id: z.string(),
  classId: z.string(),
  /** The classes that the student has left. Reports look for the student's sessions in these too. */
  formerClassIds: z.array(z.string()).optional(),
  displayName: z.string(),
  initials: z.string(),
  /** Typed initials stay. Derived ones follow the names in the class. */
  hasTypedInitials: z.boolean().optional(),
  age: z.number().optional(),
  maxHrOverride: z.number().positive().optional(),
  /** The student ID in the school's own system. It is text, so that leading zeros stay. */
  externalId: z.string().optional(),
  /** Only an import with separate name columns supplies these two. */
  firstName: z.string().optional(),
  lastName: z.string().optional(),
  /** MVPA minutes per session. It overrides the class's. */
  targetMinutes: z.number().positive().optional(),
  isHiddenOnWall: z.boolean().optional(),
});
export type Student = z.infer<typeof studentSchema>;

/** What the teacher enters. Missing or blank `initials` are derived from `displayName`. */
export interface StudentDraft extends Omit<
  Student,
  'id' | 'classId' | 'initials' | 'hasTypedInitials'
> {
  initials?: string;
}

export type StudentChanges = Partial<StudentDraft & Pick<Student, 'classId'>>;

export const nameFieldSchema = createTextSchema('Name', MAX_DISPLAY_NAME_LENGTH);
export const initialsFieldSchema = createTextSchema('Initials', 3);
export const ageFieldSchema = createIntegerSchema('Age', MIN_AGE, MAX_AGE).optional();
export const externalIdFieldSchema = createTextSchema('Student ID', MAX_EXTERNAL_ID_LENGTH);

/** An unknown age stays unknown, and `MAX_AGE` is not exceeded. */
export function incrementAge(age: number | undefined): number | undefined {
  return age === undefined ? undefined : Math.min(age + 1, MAX_AGE);
}

/** Ignores leading zeros, which a spreadsheet drops when it saves an export again. */
export function getExternalIdKey(externalId: string): string {
  return externalId.toLowerCase().replace(/^0+(?=.)/, '');
}

export function findByExternalId<Item extends Pick<Student, 'externalId'>>(
  students: Item[],
  externalId: string | undefined,
): Item | undefined {
  const key = externalId && getExternalIdKey(externalId);
  return students.find(
    student => student.externalId && getExternalIdKey(student.externalId) === key,
  );
}

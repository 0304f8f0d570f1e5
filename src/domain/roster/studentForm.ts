import * as z from 'zod';
import { normalizeText } from '../../utils/text';
import { createIntegerInputSchema, createTextInputSchema } from '../fieldSchemas';
import { getUniqueName } from './displayName';
import { deriveInitials } from './initials';
import { studentSchema, type Student } from './student';

/** Matches "Mia Chen, 12", which is the format of a pasted list. */
const TRAILING_AGE = /, ?\d{1,2}$/;

export const studentFormSchema = z.object({
  displayName: createTextInputSchema(studentSchema.shape.displayName).refine(
    name => !TRAILING_AGE.test(name),
    'Put the age in the Age field',
  ),
  initials: z
    .string()
    .transform(text => normalizeText(text) || undefined)
    .pipe(studentSchema.shape.initials.optional()),
  age: createIntegerInputSchema(studentSchema.shape.age),
  maxHrOverride: createIntegerInputSchema(studentSchema.shape.maxHrOverride),
});
export type StudentFormInput = z.input<typeof studentFormSchema>;
export type StudentFormOutput = z.output<typeof studentFormSchema>;

export const BLANK_STUDENT_INPUT: StudentFormInput = {
  displayName: '',
  initials: '',
  age: '',
  maxHrOverride: '',
};

/** What saving a form would derive from its typed name and initials. */
export interface IdentityPreview {
  /** The name with its suffix, if a classmate has the typed name. */
  suffixedName?: string;
  /** The initials that a blank initials field gives. Blank while the name is blank. */
  derivedInitials: string;
  classmateWithSameInitials?: Student;
}

/** Derived initials are left blank, so that they follow a change of name. */
export function getStudentInput(student: Student, classmates: Student[]): StudentFormInput {
  const { derivedInitials } = getIdentityPreview(student, classmates);
  return {
    displayName: student.displayName,
    initials: student.initials === derivedInitials ? '' : student.initials,
    age: String(student.age ?? ''),
    maxHrOverride: String(student.maxHrOverride ?? ''),
  };
}

export function getIdentityPreview(
  input: Pick<StudentFormInput, 'displayName' | 'initials'>,
  classmates: Student[],
): IdentityPreview {
  const typedName = normalizeText(input.displayName);
  if (typedName === '') {
    return { derivedInitials: '' };
  }
  const existingNames = classmates.map(classmate => classmate.displayName);
  const existingInitials = classmates.map(classmate => classmate.initials);
  const uniqueName = getUniqueName(typedName, existingNames);
  const derivedInitials = deriveInitials(uniqueName, existingInitials);
  const initials = normalizeText(input.initials) || derivedInitials;
  return {
    suffixedName: uniqueName === typedName ? undefined : uniqueName,
    derivedInitials,
    classmateWithSameInitials: classmates.find(classmate => classmate.initials === initials),
  };
}

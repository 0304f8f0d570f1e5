import * as z from 'zod';
import { normalizeText } from '../../utils/text';
import { createIntegerInputSchema, createTextInputSchema } from '../fieldSchemas';
import { maxHrFieldSchema } from '../settings';
import { getUniqueName } from './displayName';
import { deriveInitials } from './initials';
import { ageFieldSchema, initialsFieldSchema, nameFieldSchema, type Student } from './student';

/** Matches "Mia Chen, 12", which is the format of a pasted list. */
const TRAILING_AGE = /, ?\d{1,2}$/;

export const studentFormSchema = z.object({
  displayName: createTextInputSchema(nameFieldSchema).refine(
    name => !TRAILING_AGE.test(name),
    'Put the age in the Age field',
  ),
  initials: z
    .string()
    .transform(text => normalizeText(text) || undefined)
    .pipe(initialsFieldSchema.optional()),
  age: createIntegerInputSchema(ageFieldSchema),
  maxHrOverride: createIntegerInputSchema(maxHrFieldSchema.optional()),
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
export function getStudentInput(student: Student): StudentFormInput {
  return {
    displayName: student.displayName,
    initials: student.hasTypedInitials ? student.initials : '',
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
  const uniqueName = getUniqueName(typedName, existingNames);
  const derivedInitials = deriveInitials(uniqueName, classmates);
  const initials = normalizeText(input.initials) || derivedInitials;
  return {
    suffixedName: uniqueName === typedName ? undefined : uniqueName,
    derivedInitials,
    classmateWithSameInitials: classmates.find(classmate => classmate.initials === initials),
  };
}

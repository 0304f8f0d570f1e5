import * as z from 'zod';
import { normalizeText } from '../../utils/text';
import { createIntegerInputSchema, createTextInputSchema } from '../fieldSchemas';
import { maxHrFieldSchema } from '../settings';
import { getUniqueName } from './displayName';
import { deriveInitials, isWholeName } from './initials';
import {
  ageFieldSchema,
  externalIdFieldSchema,
  findByExternalId,
  initialsFieldSchema,
  nameFieldSchema,
  type Student,
} from './student';
import { targetFieldSchema } from './target';

/** Matches "Mia Chen, 12", which is the format of a pasted list. */
const TRAILING_AGE = /, ?\d{1,2}$/;

export const ageInputSchema = createIntegerInputSchema(ageFieldSchema);

const studentFormSchema = z.object({
  displayName: createTextInputSchema(nameFieldSchema).refine(
    name => !TRAILING_AGE.test(name),
    'Put the age in the Age field',
  ),
  initials: createOptionalInputSchema(initialsFieldSchema),
  age: ageInputSchema,
  maxHrOverride: createIntegerInputSchema(maxHrFieldSchema.optional()),
  externalId: createOptionalInputSchema(externalIdFieldSchema),
  targetMinutes: createIntegerInputSchema(targetFieldSchema),
  isHiddenOnWall: z.boolean().transform(isHidden => isHidden || undefined),
});
export type StudentFormInput = z.input<typeof studentFormSchema>;
export type StudentFormOutput = z.output<typeof studentFormSchema>;

/** The fields that a pasted row has. */
export const rowFormSchema = studentFormSchema.pick({
  displayName: true,
  age: true,
  externalId: true,
});

export const BLANK_STUDENT_INPUT: StudentFormInput = {
  displayName: '',
  initials: '',
  age: '',
  maxHrOverride: '',
  externalId: '',
  targetMinutes: '',
  isHiddenOnWall: false,
};

export function createStudentFormSchema(
  classmates: Student[],
): z.ZodType<StudentFormOutput, StudentFormInput> {
  return studentFormSchema.superRefine(({ displayName, initials, externalId }, context) => {
    if (initials !== undefined && isWholeName(initials, displayName)) {
      const message = "Initials can't be the whole name";
      context.addIssue({ code: 'custom', path: ['initials'], message });
    }
    const classmate = findByExternalId(classmates, externalId);
    if (classmate) {
      const message = `${classmate.displayName} has this ID`;
      context.addIssue({ code: 'custom', path: ['externalId'], message });
    }
  });
}

/** Blank text is `undefined`. */
function createOptionalInputSchema(schema: z.ZodString): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform(text => normalizeText(text) || undefined)
    .pipe(schema.optional());
}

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
    externalId: student.externalId ?? '',
    targetMinutes: String(student.targetMinutes ?? ''),
    isHiddenOnWall: student.isHiddenOnWall ?? false,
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

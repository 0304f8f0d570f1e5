import { getComparisonKey } from '../../../utils/text';
import { createIntegerInputSchema } from '../../fieldSchemas';
import { studentSchema, type Student } from '../student';
import { quoteValue, type ParseFailure } from './failure';
import { reorderName, validateName } from './name';

/** The unvalidated values of one line. A missing value is ''. */
export interface RawFields {
  name: string;
  age: string;
}

export type StudentFields = Pick<Student, 'displayName' | 'age'>;

const ageInputSchema = createIntegerInputSchema(studentSchema.shape.age);

/** Captures the number in "age 12", "12 yrs", "12 years old" and a spreadsheet's "12.00". */
const FORMATTED_AGE = /^(?:aged?:? ?)?(\d+)(?:[.,]0{1,2})? ?(?:years?|yrs?|y\/?o?)?(?: old)?\.?$/i;

const NUMBERED_NAME = /^(.+ )(\d+)$/;

/** Validates one line's values. `existingKeys` holds the comparison keys of the names so far. */
export function parseFields(
  fields: RawFields,
  existingKeys: ReadonlySet<string>,
): StudentFields | ParseFailure {
  const displayName = reorderName(fields.name);
  if (typeof displayName !== 'string') {
    return displayName;
  }
  const failure = validateName(displayName) ?? validateNameNumber(displayName, existingKeys);
  if (failure) {
    return failure;
  }
  const age = ageInputSchema.safeParse(fields.age.replace(FORMATTED_AGE, '$1'));
  if (!age.success) {
    return { error: `${age.error.issues[0]?.message}, not ${quoteValue(fields.age)}.` };
  }
  return age.data === undefined ? { displayName } : { displayName, age: age.data };
}

/** Rejects "Ana Ruiz 12" as a missing comma, and accepts "Student 12" after "Student 1". */
function validateNameNumber(
  name: string,
  existingKeys: ReadonlySet<string>,
): ParseFailure | undefined {
  const [, prefix, digits] = NUMBERED_NAME.exec(getComparisonKey(name)) ?? [];
  if (digits === undefined || !ageInputSchema.safeParse(digits).success) {
    return undefined;
  }
  const isInSeries = Array.from(existingKeys).some(key => NUMBERED_NAME.exec(key)?.[1] === prefix);
  return isInSeries
    ? undefined
    : { error: `${quoteValue(name)} ends in a number. If it is the age, put a comma before it.` };
}

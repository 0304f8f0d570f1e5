import { getComparisonKey } from '../../../utils/text';
import { createIntegerInputSchema } from '../../fieldSchemas';
import { ageFieldSchema, MAX_STUDENTS_PER_CLASS, type Student } from '../student';
import { quoteValue, type ParseFailure } from './failure';
import { reorderName, validateName } from './name';

/** The unvalidated values of one line. A missing value is ''. */
export interface RawFields {
  name: string;
  age: string;
}

export type StudentFields = Pick<Student, 'displayName' | 'age'>;

const ageInputSchema = createIntegerInputSchema(ageFieldSchema);

/** Captures the number in "age 12", "12 yrs", "12 years old" and a spreadsheet's "12.00". */
const FORMATTED_AGE = /^(?:aged?:? ?)?(\d+)(?:[.,]0{1,2})? ?(?:years?|yrs?|y\/?o?)?(?: old)?\.?$/i;

const NUMBERED_NAME = /^(.+ )(\d+)$/;

/** A duplicate's suffix, as in "Ana Ruiz 2", that is too low to be an age. */
const MAX_UNAMBIGUOUS_SUFFIX = 4;

const SINGLE_QUOTED_NAME = /^['‘](.+)['’]$/;

/** The period that ends a list item. Those of "Ana R." and "Leo Park Jr." do not match. */
const FINAL_PERIOD = /(\p{Ll}{3})\.$/u;

/** Validates one line's values. `existingKeys` holds the comparison keys of the names so far. */
export function parseFields(
  fields: RawFields,
  existingKeys: ReadonlySet<string>,
): StudentFields | ParseFailure {
  const displayName = reorderName(
    fields.name.replace(SINGLE_QUOTED_NAME, '$1').replace(FINAL_PERIOD, '$1'),
  );
  if (typeof displayName !== 'string') {
    return displayName;
  }
  const failure =
    validateName(displayName) ?? validateNameNumber(displayName, fields.age !== '', existingKeys);
  if (failure) {
    return failure;
  }
  const age = ageInputSchema.safeParse(fields.age.replace(FORMATTED_AGE, '$1'));
  if (!age.success) {
    return { error: `${age.error.issues[0]?.message}, not ${quoteValue(fields.age)}.` };
  }
  return age.data === undefined ? { displayName } : { displayName, age: age.data };
}

/** Rejects an age or an ID after a name, and accepts "Student 12" after "Student 1". */
function validateNameNumber(
  name: string,
  hasAge: boolean,
  existingKeys: ReadonlySet<string>,
): ParseFailure | undefined {
  const [, prefix, digits] = NUMBERED_NAME.exec(getComparisonKey(name)) ?? [];
  const maxSuffix = hasAge ? MAX_STUDENTS_PER_CLASS : MAX_UNAMBIGUOUS_SUFFIX;
  if (digits === undefined || Number(digits) <= maxSuffix) {
    return undefined;
  }
  const isInSeries = Array.from(existingKeys).some(key => NUMBERED_NAME.exec(key)?.[1] === prefix);
  return isInSeries
    ? undefined
    : { error: `${quoteValue(name)} ends in a number. Remove it, or put a comma before an age.` };
}

import * as z from 'zod';
import { getComparisonKey, normalizeText } from '../../utils/text';
import { createTextSchema } from '../fieldSchemas';
import type { Term } from './term';

export const reportHeadingFormSchema = z.object({
  schoolName: createOptionalTextSchema('School', 60),
  teacherName: createOptionalTextSchema('Teacher', 40),
});

/** The period filter identifies a term by name, so it is unique. */
export function createTermNameSchema(otherTerms: Term[]): z.ZodType<string | undefined, string> {
  const usedKeys = otherTerms.map(({ name }) => getComparisonKey(name));
  return createOptionalTextSchema('Term name', 30).refine(
    name => name === undefined || !usedKeys.includes(getComparisonKey(name)),
    'Another term has this name',
  );
}

/** Blank text is `undefined`. */
function createOptionalTextSchema(
  label: string,
  maxLength: number,
): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform(text => normalizeText(text) || undefined)
    .pipe(createTextSchema(label, maxLength).optional());
}

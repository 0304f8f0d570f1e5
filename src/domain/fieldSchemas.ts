import * as z from 'zod';
import { normalizeText } from '../utils/text';

/** `label` starts the message that the teacher sees. */
export function createIntegerSchema(label: string, min: number, max: number): z.ZodNumber {
  return z.int(`${label} must be a whole number from ${min} to ${max}`).min(min).max(max);
}

/** `label` starts the message that the teacher sees. `maxLength` counts code points. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .min(1, `${label} can't be blank`)
    .refine(
      text => Array.from(text).length <= maxLength,
      `${label} can have up to ${maxLength} characters`,
    );
}

/** Normalizes a form field's text, then validates it with `schema`. */
export function createTextInputSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output, string> {
  return z.string().transform(normalizeText).pipe(schema);
}

/** Converts a form field's text to an integer, then validates it. Blank text is `undefined`. */
export function createIntegerInputSchema<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, string> {
  return z.string().transform<unknown>(parseIntegerText).pipe(schema);
}

function parseIntegerText(text: string): number | undefined {
  // NFKC converts the full-width digits of East Asian keyboards.
  const digits = normalizeText(text).normalize('NFKC');
  if (digits === '') {
    return undefined;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

import * as z from 'zod';
import { getComparisonKey } from '../../utils/text';
import { createTextInputSchema } from '../fieldSchemas';
import { labelFieldSchema, type Strap } from './strap';

const FINAL_NUMBER_PATTERN = /\d{1,6}$/;

/** Validates a typed label. Blank text gives undefined, which removes the label. */
export function createLabelSchema(otherStraps: Strap[]): z.ZodType<string | undefined, string> {
  const uniqueLabelSchema = createUniqueLabelSchema(otherStraps);
  return createTextInputSchema(
    z
      .string()
      .transform(text => (text === '' ? undefined : text))
      .pipe(uniqueLabelSchema.optional()),
  );
}

/** Converts a typed first label to a series of `count` labels that none of `straps` has. */
export function createLabelSeriesSchema(
  straps: Strap[],
  count: number,
): z.ZodType<string[], string> {
  return createTextInputSchema(createUniqueLabelSchema(straps))
    .transform(firstLabel => createLabelSeries(firstLabel, count, straps))
    .refine(
      labels => labels.every(label => labelFieldSchema.safeParse(label).success),
      'Shorten the label to leave room for its number',
    );
}

/**
 * Counts up from the number that ends `firstLabel`, or from an appended "01". Keeps leading zeros,
 * and skips the labels that `straps` have.
 */
export function createLabelSeries(firstLabel: string, count: number, straps: Strap[]): string[] {
  const usedKeys = getLabelKeys(straps);
  const labels: string[] = [];
  let label = FINAL_NUMBER_PATTERN.test(firstLabel) ? firstLabel : `${firstLabel} 01`;
  while (labels.length < count) {
    if (!usedKeys.has(getComparisonKey(label))) {
      labels.push(label);
    }
    label = incrementLabel(label);
  }
  return labels;
}

/** The next free label in the series of the last numbered strap in `straps`. */
export function suggestLabel(straps: Strap[]): string | undefined {
  const lastLabel = listLabels(straps)
    .filter(label => FINAL_NUMBER_PATTERN.test(label))
    .pop();
  return lastLabel === undefined ? undefined : createLabelSeries(lastLabel, 1, straps)[0];
}

function createUniqueLabelSchema(straps: Strap[]): z.ZodString {
  const usedKeys = getLabelKeys(straps);
  return labelFieldSchema.refine(
    label => !usedKeys.has(getComparisonKey(label)),
    'Another strap has this label',
  );
}

function incrementLabel(label: string): string {
  return label.replace(FINAL_NUMBER_PATTERN, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

function getLabelKeys(straps: Strap[]): Set<string> {
  return new Set(listLabels(straps).map(getComparisonKey));
}

function listLabels(straps: Strap[]): string[] {
  return straps.flatMap(strap => strap.label ?? []);
}

import * as z from 'zod';
import { getComparisonKey } from '../../utils/text';
import { createIntegerSchema, createTextInputSchema, createTextSchema } from '../fieldSchemas';
import { mapZones } from '../zones';
import {
  findClassByName,
  isArchived,
  MAX_CLASS_NAME_LENGTH,
  type SchoolClass,
} from './schoolClass';

export const MAX_GOAL_MINUTES = 600;

export const goalFieldSchema = createIntegerSchema('The goal', 1, MAX_GOAL_MINUTES);

export const zoneNameFieldsSchema = z
  .tuple(mapZones(() => createTextInputSchema(createTextSchema('Zone name', 12))))
  .superRefine((names, context) => {
    const keys = names.map(getComparisonKey);
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index) {
        context.addIssue({ code: 'custom', path: [index], message: 'Another zone has this name' });
      }
    });
  });

/** Reports identify a class by name, so it is unique. `releaseClassName` frees an archived one's. */
export function createClassNameSchema(otherClasses: SchoolClass[]): z.ZodType<string, string> {
  const activeClasses = otherClasses.filter(schoolClass => !isArchived(schoolClass));
  return createTextInputSchema(createTextSchema('Class name', MAX_CLASS_NAME_LENGTH)).refine(
    name => !findClassByName(activeClasses, name),
    'Another class has this name',
  );
}

import * as z from 'zod';
import { getComparisonKey } from '../../utils/text';
import { createIntegerSchema, createTextInputSchema, createTextSchema } from '../fieldSchemas';
import { mapZones } from '../zones';
import { isArchived, type SchoolClass } from './schoolClass';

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

/** Validates a typed class name. Filters and reports identify a class by name, so it is unique. */
export function createClassNameSchema(otherClasses: SchoolClass[]): z.ZodType<string, string> {
  return createTextInputSchema(createTextSchema('Class name', 60)).superRefine((name, context) => {
    const other = otherClasses.find(
      schoolClass => getComparisonKey(schoolClass.name) === getComparisonKey(name),
    );
    if (other) {
      context.addIssue(
        isArchived(other)
          ? 'An archived class has this name. Rename that class, or choose another name.'
          : 'Another class has this name',
      );
    }
  });
}

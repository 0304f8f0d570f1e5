import * as z from 'zod';
import { listInitialsCandidates, repairInitials } from '../../../domain/roster/initials';
import { groupItems, mapValues } from '../../../utils/collections';
import type { KeyValueStorage } from '../KeyValueStorage';
import {
  defineKey,
  defineListKey,
  getChunkKey,
  getCollection,
  readValidValue,
} from '../StorageKey';

// Each format 1 schema has only the fields that the migration reads. The others pass through.

const classSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  mvpaGoalMinutes: z.number(),
  segments: z.array(z.object({ id: z.string(), name: z.string(), minutes: z.number() })),
});
type Format1Class = z.infer<typeof classSchema>;

const format1StudentSchema = z.looseObject({
  id: z.string(),
  classId: z.string(),
  displayName: z.string(),
  initials: z.string(),
});

const CLASSES_KEY = defineKey('classes', z.array(classSchema));
const STUDENTS_KEY = defineListKey('students', format1StudentSchema);
const SETTINGS_KEY = defineKey('settings', z.looseObject({ hrFormula: z.string() }));

const FORMAT_1_DEFAULT_GOAL_MINUTES = 30;
const ADDED_SETTINGS = { playsTones: true, displayMode: 'undecided', nameOrder: 'firstName' };

/** Resolves to the format 2 entries of the classes, plans, students and settings. */
export async function convertCollections(
  storage: KeyValueStorage,
  keyNames: string[],
): Promise<Record<string, string>> {
  const classes = await readValidValue(storage, CLASSES_KEY);
  const settings = await readValidValue(storage, SETTINGS_KEY);
  const values: Record<string, unknown> = {
    ...(classes && convertClasses(classes)),
    ...(settings && { settings: { ...settings, ...ADDED_SETTINGS } }),
    ...(await convertStudents(storage, keyNames)),
  };
  return mapValues(values, value => JSON.stringify(value));
}

/** Each class keeps a plan of its own, with the class's id, so that editing it changes no other. */
function convertClasses(classes: Format1Class[]): Record<'classes' | 'plans', unknown> {
  return {
    classes: classes.map(({ segments, mvpaGoalMinutes, ...fields }) => ({
      ...fields,
      planId: segments.length > 0 ? fields.id : undefined,
      mvpaGoalMinutes:
        mvpaGoalMinutes === FORMAT_1_DEFAULT_GOAL_MINUTES ? undefined : mvpaGoalMinutes,
    })),
    plans: classes
      .filter(({ segments }) => segments.length > 0)
      .map(({ id, name, segments }) => ({ id, name: `${name} plan`, segments })),
  };
}

/** Format 1 did not mark typed initials. Those that it could have derived count as derived. */
async function convertStudents(
  storage: KeyValueStorage,
  keyNames: string[],
): Promise<Record<string, unknown>> {
  const keys = keyNames
    .filter(name => getCollection(name) === STUDENTS_KEY.name)
    .map((_, index) => getChunkKey(STUDENTS_KEY, index));
  const chunks = await Promise.all(keys.map(key => readValidValue(storage, key)));
  const students = chunks
    .flatMap(chunk => chunk ?? [])
    .map(student => {
      const isDerived = listInitialsCandidates(student.displayName).includes(student.initials);
      return { ...student, hasTypedInitials: isDerived ? undefined : true };
    });
  const rosters = [...groupItems(students, student => student.classId).values()];
  const studentsById = new Map(
    rosters.flatMap(repairInitials).map(student => [student.id, student]),
  );
  return Object.fromEntries(
    keys.flatMap(({ name }, index) => {
      const chunk = chunks[index];
      return chunk ? [[name, chunk.map(({ id }) => studentsById.get(id))]] : [];
    }),
  );
}

import { getComparisonKey } from '../../../utils/text';
import { getUniqueNameByKeys } from '../displayName';
import { areRolesComplete, type ColumnRole } from '../paste/columns';
import type { RowFields } from '../paste/fields';
import type { Table } from '../paste/table';
import {
  findByExternalId,
  getExternalIdKey,
  MAX_AGE,
  MAX_EXTERNAL_ID_LENGTH,
  MAX_STUDENTS_PER_CLASS,
  MIN_AGE,
  type Student,
  type StudentDraft,
} from '../student';
import { getEditedRows, type EditedRow, type RowEdit } from './editRows';
import {
  getBaseNameKey,
  matchStudents,
  type Classmate,
  type StudentMatches,
} from './matchStudents';

export interface ImportChoices {
  /** Replaces the detected roles. */
  roles?: ColumnRole[];
  editsByKey?: Record<string, RowEdit>;
  /** For each student of the list who has no age. */
  defaultAge?: number;
}

/** Each `reason` is in the teacher's words. Only a `flagged` row counts as "to fix". */
export type RowOutcome =
  | { status: 'new'; draft: StudentDraft }
  | { status: 'updated'; studentId: string; changes: Pick<Student, 'age' | 'externalId'> }
  | { status: 'existing'; studentId: string }
  | { status: 'excluded'; reason: string }
  | { status: 'flagged'; reason: string; field?: keyof RowFields }
  | { status: 'pending' };

export type ImportRow = EditedRow & RowOutcome;

export interface ImportPlan extends Pick<StudentMatches, 'missingStudents'> {
  roles: ColumnRole[];
  rows: ImportRow[];
}

/** The class as it is after the rows so far. */
interface ClassState {
  roster: Classmate[];
  studentCount: number;
  nameKeys: Set<string>;
  pastedIdKeys: Set<string>;
  defaultAge?: number;
}

/** A duplicate's suffix, as in "Ana Ruiz 2", is too low to be an age. */
const POSSIBLE_AGE_SUFFIX = / 0*(?:[5-9]|[1-9]\d+)$/;

/** Decides what importing `table` into the class of `roster` does with each row. */
export function planImport(
  table: Table,
  roster: Classmate[],
  choices: ImportChoices = {},
): ImportPlan {
  const { editsByKey = {}, defaultAge } = choices;
  const roles = choices.roles ?? table.columns.map(column => column.detectedRole);
  const editedRows = getEditedRows(table, roles, editsByKey);
  if (!areRolesComplete(roles)) {
    return {
      roles,
      rows: editedRows.map(row => ({ ...row, status: 'pending' })),
      missingStudents: [],
    };
  }
  const studentRows = editedRows.filter(row => row.isIncluded || !row.exclusion);
  const { studentByRow, missingStudents } = matchStudents(studentRows, roster);
  const state: ClassState = {
    roster,
    studentCount: roster.length,
    nameKeys: new Set(roster.map(({ displayName }) => getComparisonKey(displayName))),
    pastedIdKeys: new Set(),
    defaultAge,
  };
  const rows = editedRows.map(row => {
    const outcome = getOutcome(row, studentByRow.get(row), state);
    if (outcome.status !== 'excluded' && row.fields.externalId !== '') {
      state.pastedIdKeys.add(getExternalIdKey(row.fields.externalId));
    }
    if (outcome.status === 'new') {
      state.nameKeys.add(getComparisonKey(outcome.draft.displayName));
      state.studentCount += 1;
    }
    return { ...row, ...outcome };
  });
  return { roles, rows, missingStudents };
}

function getOutcome(row: EditedRow, student: Classmate | undefined, state: ClassState): RowOutcome {
  const { fields, isIncluded, isNamesake } = row;
  const isRepeatedId = state.pastedIdKeys.has(getExternalIdKey(fields.externalId));
  const exclusion = row.exclusion ?? (isRepeatedId ? 'Repeated ID' : undefined);
  if (!(isIncluded ?? exclusion === undefined)) {
    return { status: 'excluded', reason: exclusion ?? 'Left out' };
  }
  const idOwner = findByExternalId(state.roster, fields.externalId);
  const errors: [keyof RowFields, string | false | undefined][] = [
    ['displayName', !student && getNameError(row, state)],
    ['age', getAgeError(fields.age)],
    ['externalId', fields.externalId.length > MAX_EXTERNAL_ID_LENGTH && 'ID is too long'],
    ['externalId', !student && !isRepeatedId && idOwner && `${idOwner.displayName} has this ID`],
  ];
  const [field, reason] = errors.find(([, error]) => error) ?? [];
  if (reason) {
    return { status: 'flagged', reason, field };
  }
  const age = fields.age === '' ? state.defaultAge : Number(fields.age);
  // No two students of a class have the same ID.
  const externalId = isRepeatedId || idOwner ? undefined : fields.externalId || undefined;
  if (student && !isNamesake) {
    return getUpdate(student, age, externalId);
  }
  if (state.studentCount >= MAX_STUDENTS_PER_CLASS) {
    return { status: 'flagged', reason: `A class has up to ${MAX_STUDENTS_PER_CLASS} students` };
  }
  const { firstName, lastName } = fields;
  const displayName = getUniqueNameByKeys(fields.displayName, state.nameKeys);
  return { status: 'new', draft: { displayName, firstName, lastName, age, externalId } };
}

/** Fills in what `student` lacks, and overwrites nothing. */
function getUpdate(student: Classmate, age?: number, externalId?: string): RowOutcome {
  const changes = {
    ...(student.age === undefined && age !== undefined && { age }),
    ...(student.externalId === undefined && externalId !== undefined && { externalId }),
  };
  return Object.keys(changes).length > 0
    ? { status: 'updated', studentId: student.id, changes }
    : { status: 'existing', studentId: student.id };
}

/** Rejects "Ana Ruiz 12", and accepts "Runner 12" after "Runner 1". */
function getNameError(
  { fields, isNameTyped }: EditedRow,
  { nameKeys }: ClassState,
): string | undefined {
  if (fields.nameError || isNameTyped || !POSSIBLE_AGE_SUFFIX.test(fields.displayName)) {
    return fields.nameError;
  }
  const prefix = `${getBaseNameKey(fields.displayName)} `;
  const isInSeries = [...nameKeys].some(key => key.replace(/\d+$/, '') === prefix);
  return isInSeries ? undefined : 'Number in the name';
}

function getAgeError(age: string): string | undefined {
  if (age !== '' && !(Number(age) >= MIN_AGE && Number(age) <= MAX_AGE)) {
    return `Age must be ${MIN_AGE} to ${MAX_AGE}`;
  }
  return /^\d*$/.test(age) ? undefined : 'Age must be a whole number';
}

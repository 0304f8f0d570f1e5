import {
  isBlankRow,
  isRejectedRow,
  type PulseEntry,
  type PulseRow,
} from '../../../domain/session/pulseCheck';
import type { Session } from '../../../domain/session/session';
import type { Zone } from '../../../domain/zones';

const BLANK_ENTRY: PulseEntry = { kind: 'blank' };
/** The first two digits of 100 to 229 bpm, which a teacher may type instead of a count. */
const MIN_BPM_PREFIX = 10;
const MAX_BPM_PREFIX = 22;

export interface PulseForm {
  rows: PulseRow[];
  selectedIndex: number;
  /** The digits that the next digit extends. When empty, that digit replaces the selected entry. */
  pendingDigits: string;
  /** True just after a first digit, when a low count is still incomplete. */
  expectsDigit: boolean;
  /** The rows that have an entry. The most recently edited one is last. */
  enteredIndexes: number[];
}

export type PulseFormAction =
  | { type: 'typeDigit'; digit: string }
  | { type: 'stopExpectingDigit' }
  | { type: 'deleteDigit' }
  | { type: 'signalZone'; zone: Zone }
  | { type: 'selectRow'; index: number }
  | { type: 'selectNextRow' }
  | { type: 'replaceStudents'; students: Omit<PulseRow, 'entry'>[] };

/** One row per student. It is blank unless `entries` has one for them. */
export function createPulseForm(
  students: Omit<PulseRow, 'entry'>[],
  entries: Session['pulseEntries'] = {},
): PulseForm {
  const rows = students.map(student => ({
    ...student,
    entry: entries[student.studentId] ?? BLANK_ENTRY,
  }));
  return {
    rows,
    selectedIndex: listPendingIndexes(rows)[0] ?? 0,
    pendingDigits: '',
    expectsDigit: false,
    enteredIndexes: rows.flatMap((row, index) => (isBlankRow(row) ? [] : index)),
  };
}

/** The `entries` from which `createPulseForm` restores `rows`. Undefined when every row is blank. */
export function getPulseEntries(rows: PulseRow[]): Session['pulseEntries'] {
  const enteredRows = rows.filter(row => !isBlankRow(row));
  return enteredRows.length > 0
    ? Object.fromEntries(enteredRows.map(row => [row.studentId, row.entry]))
    : undefined;
}

export function reducePulseForm(form: PulseForm, action: PulseFormAction): PulseForm {
  switch (action.type) {
    case 'typeDigit':
      return typeDigit(form, action.digit);
    case 'stopExpectingDigit':
      return { ...form, expectsDigit: false };
    case 'deleteDigit':
      return deleteDigit(form);
    case 'signalZone':
      return completeEntry(setEntry(form, { kind: 'signal', zone: action.zone }));
    case 'replaceStudents':
      return createPulseForm(action.students, getPulseEntries(form.rows));
    case 'selectRow':
      return selectRow(form, action.index);
    case 'selectNextRow':
      return selectRow(
        form,
        findNextPendingIndex(form) ?? (form.selectedIndex + 1) % form.rows.length,
      );
  }
}

export function getSelectedRow({ rows, selectedIndex }: PulseForm): PulseRow {
  const row = rows[selectedIndex];
  if (row === undefined) {
    throw new RangeError(`selectedIndex ${selectedIndex} is outside rows.length ${rows.length}`);
  }
  return row;
}

/** True after two digits that could start a bpm. A third one must not reach the next student. */
export function isAwaitingNext({ pendingDigits }: PulseForm): boolean {
  const count = Number(pendingDigits);
  return count >= MIN_BPM_PREFIX && count <= MAX_BPM_PREFIX;
}

function typeDigit(form: PulseForm, digit: string): PulseForm {
  if (isRejectedRow(getSelectedRow(form))) {
    return form;
  }
  const typedForm = setDigits(form, form.pendingDigits + digit);
  // A first digit of 7, 8 or 9 also waits. Otherwise "70" would give the next student a 0.
  return typedForm.expectsDigit || isAwaitingNext(typedForm) ? typedForm : completeEntry(typedForm);
}

/**
 * On a blank row it selects the row entered last. It clears all of a rejected count, because the
 * first two digits of a bpm would pass as a count.
 */
function deleteDigit(form: PulseForm): PulseForm {
  const row = getSelectedRow(form);
  const { entry } = row;
  if (entry.kind === 'blank') {
    const [lastIndex = form.selectedIndex] = form.enteredIndexes.slice(-1);
    return selectRow(form, lastIndex);
  }
  return setDigits(
    form,
    entry.kind === 'count' && !isRejectedRow(row) ? entry.digits.slice(0, -1) : '',
  );
}

/** Selects the next pending row. A rejected row or a full form keeps the selection. */
function completeEntry(form: PulseForm): PulseForm {
  const nextIndex = isRejectedRow(getSelectedRow(form)) ? undefined : findNextPendingIndex(form);
  return selectRow(form, nextIndex ?? form.selectedIndex);
}

/** Wraps around, and never returns the selected row. */
function findNextPendingIndex({ rows, selectedIndex }: PulseForm): number | undefined {
  const pendingIndexes = listPendingIndexes(rows).filter(index => index !== selectedIndex);
  return pendingIndexes.find(index => index > selectedIndex) ?? pendingIndexes[0];
}

/** The blank rows without a strap reading or, once those are entered, the other blank rows. */
function listPendingIndexes(rows: PulseRow[]): number[] {
  const blankIndexes = rows.flatMap((row, index) => (isBlankRow(row) ? index : []));
  const unmeasuredIndexes = blankIndexes.filter(index => !rows[index]?.hasStrapReading);
  return unmeasuredIndexes.length > 0 ? unmeasuredIndexes : blankIndexes;
}

function selectRow(form: PulseForm, selectedIndex: number): PulseForm {
  return { ...form, selectedIndex, pendingDigits: '', expectsDigit: false };
}

function setDigits(form: PulseForm, digits: string): PulseForm {
  const entry: PulseEntry = digits === '' ? BLANK_ENTRY : { kind: 'count', digits };
  return { ...setEntry(form, entry), pendingDigits: digits, expectsDigit: digits.length === 1 };
}

function setEntry(form: PulseForm, entry: PulseEntry): PulseForm {
  const { rows, selectedIndex } = form;
  const otherIndexes = form.enteredIndexes.filter(index => index !== selectedIndex);
  return {
    ...form,
    rows: rows.map((row, index) => (index === selectedIndex ? { ...row, entry } : row)),
    enteredIndexes: entry.kind === 'blank' ? otherIndexes : [...otherIndexes, selectedIndex],
  };
}

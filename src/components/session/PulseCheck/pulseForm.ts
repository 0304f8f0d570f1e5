import {
  isBlankRow,
  isRejectedRow,
  type PulseEntry,
  type PulseRow,
} from '../../../domain/session/pulseCheck';
import type { Zone } from '../../../domain/zones';

const MAX_DIGIT_COUNT = 2;
const BLANK_ENTRY: PulseEntry = { kind: 'blank' };

export interface PulseForm {
  rows: PulseRow[];
  selectedIndex: number;
  /** The digits that the next digit extends. When empty, that digit replaces the selected entry. */
  pendingDigits: string;
}

export type PulseFormAction =
  | { type: 'typeDigit'; digit: string }
  | { type: 'deleteDigit' }
  | { type: 'signalZone'; zone: Zone }
  | { type: 'selectRow'; index: number }
  | { type: 'selectNextRow' };

/** One blank row per student. */
export function createPulseForm(students: Omit<PulseRow, 'entry'>[]): PulseForm {
  const rows = students.map(student => ({ ...student, entry: BLANK_ENTRY }));
  return { rows, selectedIndex: listPendingIndexes(rows)[0] ?? 0, pendingDigits: '' };
}

export function reducePulseForm(form: PulseForm, action: PulseFormAction): PulseForm {
  switch (action.type) {
    case 'typeDigit':
      return typeDigit(form, action.digit);
    case 'deleteDigit':
      return deleteDigit(form);
    case 'signalZone':
      return completeEntry(setEntry(form, { kind: 'signal', zone: action.zone }));
    case 'selectRow':
      return selectRow(form, action.index);
    case 'selectNextRow':
      return selectRow(form, (form.selectedIndex + 1) % form.rows.length);
  }
}

export function getSelectedRow({ rows, selectedIndex }: PulseForm): PulseRow {
  const row = rows[selectedIndex];
  if (row === undefined) {
    throw new RangeError(`selectedIndex ${selectedIndex} is outside rows.length ${rows.length}`);
  }
  return row;
}

function typeDigit(form: PulseForm, digit: string): PulseForm {
  const digits = form.pendingDigits + digit;
  const typedForm = setDigits(form, digits);
  // A first digit of 7, 8 or 9 also waits. Otherwise "70" would give the next student a 0.
  return digits.length < MAX_DIGIT_COUNT ? typedForm : completeEntry(typedForm);
}

/** On a blank row it selects the previous row, which a mistyped count has just left. */
function deleteDigit(form: PulseForm): PulseForm {
  const { entry } = getSelectedRow(form);
  if (entry.kind === 'blank') {
    return selectRow(form, Math.max(form.selectedIndex - 1, 0));
  }
  return setDigits(form, entry.kind === 'count' ? entry.digits.slice(0, -1) : '');
}

/** Selects the next pending row, wrapping around. A rejected row or a full form keeps the selection. */
function completeEntry(form: PulseForm): PulseForm {
  const { rows, selectedIndex } = form;
  if (isRejectedRow(getSelectedRow(form))) {
    return selectRow(form, selectedIndex);
  }
  const pendingIndexes = listPendingIndexes(rows);
  const nextIndex = pendingIndexes.find(index => index > selectedIndex) ?? pendingIndexes[0];
  return selectRow(form, nextIndex ?? selectedIndex);
}

/** The blank rows without a strap reading or, once those are entered, the other blank rows. */
function listPendingIndexes(rows: PulseRow[]): number[] {
  const blankIndexes = rows.flatMap((row, index) => (isBlankRow(row) ? index : []));
  const unmeasuredIndexes = blankIndexes.filter(index => !rows[index]?.hasStrapReading);
  return unmeasuredIndexes.length > 0 ? unmeasuredIndexes : blankIndexes;
}

function selectRow(form: PulseForm, selectedIndex: number): PulseForm {
  return { ...form, selectedIndex, pendingDigits: '' };
}

function setDigits(form: PulseForm, digits: string): PulseForm {
  const entry: PulseEntry = digits === '' ? BLANK_ENTRY : { kind: 'count', digits };
  return { ...setEntry(form, entry), pendingDigits: digits };
}

function setEntry(form: PulseForm, entry: PulseEntry): PulseForm {
  const { rows, selectedIndex } = form;
  return {
    ...form,
    rows: rows.map((row, index) => (index === selectedIndex ? { ...row, entry } : row)),
  };
}

import type { ImportRow } from '../../../domain/roster/import/planImport';
import type { ColumnRole } from '../../../domain/roster/paste/columns';
import type { RowFields } from '../../../domain/roster/paste/fields';
import { formatCount } from '../../../utils/format';

export type ImportCounts = Record<
  'newCount' | 'updatedCount' | 'flaggedCount' | 'pendingCount',
  number
>;

export const ROLE_LABELS: Record<ColumnRole, string> = {
  fullName: 'Full name',
  lastFirst: 'Last, First',
  firstName: 'First name',
  lastName: 'Last name',
  age: 'Age',
  externalId: 'Student ID',
  ignored: 'Ignore',
  unknown: 'Choose',
};

export function countRows(rows: ImportRow[]): ImportCounts {
  const countStatus = (status: ImportRow['status']): number =>
    rows.filter(row => row.status === status).length;
  return {
    newCount: countStatus('new'),
    updatedCount: countStatus('updated'),
    flaggedCount: countStatus('flagged'),
    pendingCount: countStatus('pending'),
  };
}

/** "7B · 4 new, 1 updated, 1 to fix" */
export function describeCounts(
  { newCount, updatedCount, flaggedCount }: ImportCounts,
  className: string,
): string {
  const parts = [
    newCount && `${newCount} new`,
    updatedCount && `${updatedCount} updated`,
    flaggedCount && `${flaggedCount} to fix`,
  ].filter(Boolean);
  return parts.length > 0 ? `${className} · ${parts.join(', ')}` : `Add students to ${className}`;
}

export function getImportLabel({ newCount, updatedCount }: ImportCounts): string {
  if (newCount > 0) {
    return `Import ${formatCount(newCount, 'student')}`;
  }
  return updatedCount > 0 ? `Update ${formatCount(updatedCount, 'student')}` : 'Import';
}

export function describeImport({ newCount, updatedCount, flaggedCount }: ImportCounts): string {
  const sentences = [
    newCount && `Added ${formatCount(newCount, 'student')}`,
    updatedCount && `Updated ${formatCount(updatedCount, 'student')}`,
    flaggedCount && `${formatCount(flaggedCount, 'line')} left to fix`,
  ].filter(Boolean);
  return sentences.join('. ') + (sentences.length > 1 ? '.' : '');
}

/** Blank while the row waits for the columns. */
export function describeOutcome(row: ImportRow, className: string): string {
  switch (row.status) {
    case 'new':
      return row.draft.displayName === row.fields.displayName ? 'New' : 'New, numbered';
    case 'updated':
      return `Adds ${[row.changes.age && 'age', row.changes.externalId && 'ID'].filter(Boolean).join(' and ')}`;
    case 'existing':
      return `Already in ${className}`;
    case 'pending':
      return '';
    default:
      return row.reason;
  }
}

/** The name, age and ID that importing `row` saves or, if it saves none, that it has. */
export function getShownFields(row: ImportRow): RowFields {
  const savedAge =
    (row.status === 'new' && row.draft.age) || (row.status === 'updated' && row.changes.age);
  return {
    ...row.fields,
    displayName: row.status === 'new' ? row.draft.displayName : row.fields.displayName,
    age: savedAge ? String(savedAge) : row.fields.age,
  };
}

export function describeRow(row: ImportRow, className: string): string {
  const { displayName, age, externalId } = getShownFields(row);
  if (row.status === 'new') {
    const details = [displayName, age && `age ${age}`, externalId && `ID ${externalId}`];
    return `Line ${row.lineNumber}, ready: ${details.filter(Boolean).join(', ')}`;
  }
  return row.status === 'flagged'
    ? `Line ${row.lineNumber}, to fix: ${getRowText(row)}. ${row.reason}`
    : `Line ${row.lineNumber}: ${getRowText(row)}. ${describeOutcome(row, className)}`;
}

const MAX_ROW_TEXT_LENGTH = 120;

/** The start of the pasted line. A whole line can be too long to lay out. */
export function getRowText({ text }: ImportRow): string {
  return text.slice(0, MAX_ROW_TEXT_LENGTH).trim().replace(/\t+/g, ' · ');
}

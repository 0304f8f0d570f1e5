import type { ColumnRole } from '../paste/columns';
import { getExclusion } from '../paste/exclusions';
import { readFields, type RowFields } from '../paste/fields';
import type { Table, TableRow } from '../paste/table';

/** The teacher's changes to one row. A corrected name is saved as it is typed. */
export interface RowEdit extends Partial<Pick<RowFields, 'displayName' | 'age' | 'externalId'>> {
  /** The row's checkbox, once the teacher has changed it. */
  isIncluded?: boolean;
  /** True if the row is another student than the one in the class whom it matches. */
  isNamesake?: boolean;
  /** The student whom an earlier import of this row has added. */
  studentId?: string;
}

export interface EditedRow
  extends TableRow, Pick<RowEdit, 'isIncluded' | 'isNamesake' | 'studentId'> {
  /** Stays the same while other lines of the text are added, changed or removed. */
  key: string;
  fields: RowFields;
  isNameTyped: boolean;
}

/** Reads each row of `table` by `roles`, and applies the edit that has its key. */
export function getEditedRows(
  table: Table,
  roles: ColumnRole[],
  editsByKey: Record<string, RowEdit>,
): EditedRow[] {
  const countsByText = new Map<string, number>();
  return table.rows.map(row => {
    const occurrence = (countsByText.get(row.text) ?? 0) + 1;
    countsByText.set(row.text, occurrence);
    const key = `${occurrence}:${row.text}`;
    const pasted = readFields(row, table.columns, roles);
    const {
      displayName,
      age = pasted.age,
      externalId = pasted.externalId,
      ...flags
    } = editsByKey[key] ?? {};
    const isNameTyped = displayName !== undefined;
    const fields = { ...(isNameTyped ? { displayName } : pasted), age, externalId };
    const exclusion = getExclusion(row, pasted, table, roles);
    return { ...row, ...flags, key, fields, isNameTyped, exclusion };
  });
}

import { useMemo, useRef, useState } from 'react';
import type { RowEdit } from '../../../domain/roster/import/editRows';
import {
  planImport,
  type ImportPlan,
  type ImportRow,
} from '../../../domain/roster/import/planImport';
import { setColumnRole, type ColumnRole } from '../../../domain/roster/paste/columns';
import { parseTable, type PastedTable } from '../../../domain/roster/paste/parseTable';
import { ageInputSchema } from '../../../domain/roster/studentForm';
import { useAction } from '../../../hooks/mutations/useAction';
import { useRoster } from '../../../hooks/useRoster';
import { useNoticeStore } from '../../../hooks/useStores';
import { importRoster } from '../../../store/actions/importRoster';
import { countRows, describeImport, type ImportCounts } from './describeImport';

export interface RosterImport {
  text: string;
  table: PastedTable;
  /** Without the rows whose students an earlier import of this text has added. */
  plan: ImportPlan;
  counts: ImportCounts;
  defaultAgeText: string;
  defaultAgeError?: string;
  setText(text: string): void;
  setDefaultAgeText(text: string): void;
  setRole(columnIndex: number, role: ColumnRole): void;
  editRow(key: string, edit: RowEdit): void;
  importRows(): void;
}

export function useRosterImport(classId: string): RosterImport {
  const roster = useRoster(classId);
  const runImport = useAction(importRoster);
  const showToast = useNoticeStore(state => state.showToast);
  const [text, setText] = useState('');
  const [defaultAgeText, setDefaultAgeText] = useState('');
  const [rolesByLayout, setRolesByLayout] = useState<Record<string, ColumnRole[]>>({});
  const [editsByKey, setEditsByKey] = useState<Record<string, RowEdit>>({});

  const table = useMemo(() => parseTable(text), [text]);
  // The chosen roles outlast a change to a line, but do not apply to another table.
  const layoutKey = table.columns
    .map(({ heading, detectedRole }) => heading || detectedRole)
    .join();
  const roles = rolesByLayout[layoutKey];
  const { data: defaultAge, error } = ageInputSchema.safeParse(defaultAgeText);
  const plan = useMemo(() => {
    const { rows, ...summary } = planImport(table, roster, { roles, editsByKey, defaultAge });
    const isImported = (row: ImportRow): boolean =>
      row.status === 'existing' && editsByKey[row.key]?.studentId !== undefined;
    return { ...summary, rows: rows.filter(row => !isImported(row)) };
  }, [defaultAge, editsByKey, roles, roster, table]);
  const counts = countRows(plan.rows);
  // `plan` changes only with the next render, which a second tap can precede.
  const importedPlan = useRef<ImportPlan>(null);

  function editRow(key: string, edit: RowEdit): void {
    setEditsByKey(edits => ({ ...edits, [key]: { ...edits[key], ...edit } }));
  }

  function importRows(): void {
    if (importedPlan.current !== plan) {
      importedPlan.current = plan;
      const students = runImport(classId, plan.rows);
      plan.rows
        .filter(row => row.status === 'new')
        .forEach(({ key }, index) =>
          editRow(key, { studentId: students[index]?.id, isNamesake: false }),
        );
      showToast(describeImport(counts));
    }
  }

  return {
    text,
    table,
    plan,
    counts,
    defaultAgeText,
    defaultAgeError: error?.issues[0]?.message,
    setText,
    setDefaultAgeText,
    setRole: (columnIndex, role) =>
      setRolesByLayout({ [layoutKey]: setColumnRole(plan.roles, columnIndex, role) }),
    editRow,
    importRows,
  };
}

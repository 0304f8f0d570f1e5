import { useMemo, useRef, useState } from 'react';
import {
  getRosterPreview,
  isValidRow,
  type FlaggedRosterRow,
  type RosterPreview,
  type ValidRosterRow,
} from '../../../domain/roster/parseRoster';
import { removeImportedLines } from '../../../domain/roster/removeImportedLines';
import type { Student } from '../../../domain/roster/student';
import { useRoster } from '../../../hooks/useRoster';
import { useNoticeStore, useRosterStore } from '../../../hooks/useStores';
import { formatCount } from '../../../utils/format';
import { getComparisonKey } from '../../../utils/text';

export interface ImportPreview extends Omit<RosterPreview, 'rows'> {
  validRows: ValidRosterRow[];
  flaggedRows: FlaggedRosterRow[];
  /** The valid rows whose pasted name is already in the class. */
  existingRows: ValidRosterRow[];
}

interface RosterImport {
  text: string;
  editText(text: string): void;
  preview: ImportPreview;
  /** Adds the valid rows to the class, and leaves the flagged lines in `text`. */
  importValidRows(): void;
  removeExistingRows(): void;
}

export function useRosterImport(classId: string): RosterImport {
  const roster = useRoster(classId);
  const addStudents = useRosterStore(state => state.addStudents);
  const showToast = useNoticeStore(state => state.showToast);
  const hideToast = useNoticeStore(state => state.hideToast);
  const [text, setText] = useState('');
  const preview = useMemo(() => getImportPreview(text, roster), [text, roster]);
  // `preview` changes only with the next render, which a second tap can precede.
  const importedPreview = useRef<ImportPreview>(null);

  function editText(editedText: string): void {
    // On a phone, the previous import's toast covers the Import button.
    hideToast();
    setText(editedText);
  }

  function importValidRows(): void {
    if (importedPreview.current !== preview) {
      importedPreview.current = preview;
      addStudents(classId, preview.validRows);
      setText(removeImportedLines(text, preview.validRows));
      showToast(describeImport(preview));
    }
  }

  function removeExistingRows(): void {
    editText(removeImportedLines(text, preview.existingRows));
  }

  return { text, editText, preview, importValidRows, removeExistingRows };
}

function getImportPreview(text: string, roster: Student[]): ImportPreview {
  const existingNames = roster.map(student => student.displayName);
  const { rows, ...summary } = getRosterPreview(text, existingNames);
  const existingKeys = new Set(existingNames.map(getComparisonKey));
  const validRows = rows.filter(isValidRow);
  return {
    ...summary,
    validRows,
    existingRows: validRows.filter(row =>
      existingKeys.has(getComparisonKey(row.duplicateName ?? '')),
    ),
    flaggedRows: rows.filter(row => 'error' in row),
  };
}

function describeImport({ validRows, flaggedRows }: ImportPreview): string {
  const added = `Added ${formatCount(validRows.length, 'student')}`;
  return flaggedRows.length === 0
    ? added
    : `${added}. ${formatCount(flaggedRows.length, 'line')} left to fix.`;
}

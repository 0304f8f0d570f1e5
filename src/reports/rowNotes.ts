import { hasMinutes, type StudentRow } from '../domain/results/sessionReport';
import { CORRECTION_LABELS } from './sessionText';

/** A qualification of one student's minutes. The PDF prints it as a footnote. */
export interface RowNote {
  label: string;
  footnoteMark: string;
  footnoteText: string;
  appliesTo(row: StudentRow): boolean;
}

const ROW_NOTES: RowNote[] = [
  {
    label: 'Partly measured',
    footnoteMark: '*',
    footnoteText: 'Partly measured, and not in the average.',
    appliesTo: row => !row.isMeasured,
  },
  {
    label: 'Sitting out',
    footnoteMark: '§',
    footnoteText: 'Sat out or left early.',
    appliesTo: row => row.attendance === 'sittingOut',
  },
  {
    label: CORRECTION_LABELS.swap,
    footnoteMark: '†',
    footnoteText: "Corrected: strap readings swapped with a classmate's.",
    appliesTo: row => row.correctionTypes.includes('swap'),
  },
  {
    label: CORRECTION_LABELS.exclusion,
    footnoteMark: '‡',
    footnoteText: 'Corrected: strap readings set aside.',
    appliesTo: row => row.correctionTypes.includes('exclusion'),
  },
];

/** The notes that apply to the minutes of any of `rows`. */
export function listRowNotes(rows: StudentRow[]): RowNote[] {
  return ROW_NOTES.filter(note => rows.some(row => hasMinutes(row) && note.appliesTo(row)));
}

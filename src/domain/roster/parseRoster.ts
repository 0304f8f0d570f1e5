import { planImport, type ImportRow } from './import/planImport';
import type { Line } from './paste/lines';
import { MAX_PARSED_LINE_COUNT, parseTable } from './paste/parseTable';
import type { StudentDraft } from './student';

export interface ValidRosterRow extends StudentDraft {
  lineNumber: number;
}

export interface RejectedRosterRow extends Line {
  /** Why the row adds no student, in the teacher's words. */
  error: string;
}

export type RosterRow = ValidRosterRow | RejectedRosterRow;

export function isValidRow(row: RosterRow): row is ValidRosterRow {
  return !('error' in row);
}

/**
 * What importing `text` does with the detected columns. Returns one row per line, except blank,
 * title and header lines. Refused text is one row.
 */
export function parseRoster(text: string, existingNames: string[]): RosterRow[] {
  const table = parseTable(text);
  if (table.error !== undefined) {
    return [{ lineNumber: 1, text: '', error: table.error }];
  }
  const roster = existingNames.map((displayName, index) => ({ id: String(index), displayName }));
  const error = `Only the first ${MAX_PARSED_LINE_COUNT} lines are read`;
  return [
    ...planImport(table, roster).rows.map(createRosterRow),
    ...table.unparsedLines.map(line => ({ ...line, error })),
  ];
}

function createRosterRow(row: ImportRow): RosterRow {
  const { lineNumber, text } = row;
  switch (row.status) {
    case 'new':
      return { lineNumber, ...row.draft };
    case 'pending':
      return { lineNumber, text, error: 'Choose the columns' };
    case 'existing':
    case 'updated':
      return { lineNumber, text, error: 'Already in this class' };
    default:
      return { lineNumber, text, error: row.reason };
  }
}

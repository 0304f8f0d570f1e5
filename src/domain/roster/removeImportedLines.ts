import type { ValidRosterRow } from './parseRoster';
import { splitLines } from './paste/lines';

/** Keeps the header lines of `text` too, because they define the columns of its flagged lines. */
export function removeImportedLines(text: string, importedRows: ValidRosterRow[]): string {
  const importedLineNumbers = new Set(importedRows.map(row => row.lineNumber));
  return splitLines(text)
    .filter(line => !importedLineNumbers.has(line.lineNumber))
    .map(line => line.text)
    .join('\n');
}

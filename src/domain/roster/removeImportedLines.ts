import { MAX_PARSED_LINE_COUNT, type ValidRosterRow } from './parseRoster';
import { splitLines } from './paste/lines';
import { detectListFormat, removeListNumber } from './paste/listLine';
import { analyzeLine } from './paste/studentLine';

/** Keeps the header lines of `text` too, because they define the columns of its flagged lines. */
export function removeImportedLines(text: string, importedRows: ValidRosterRow[]): string {
  const importedLineNumbers = new Set(importedRows.map(row => row.lineNumber));
  const lines = splitLines(text);
  const parsedLines = lines.slice(0, MAX_PARSED_LINE_COUNT).map(analyzeLine);
  const hasHeader = parsedLines.some(line => line.header);
  const format = detectListFormat(parsedLines.map(line => line.normalizedText));
  return (
    lines
      .filter(line => !importedLineNumbers.has(line.lineNumber))
      // Without its first line, a numbered list is no longer detected as one.
      .map(line => (hasHeader ? line.text : removeListNumber(line.text, format)))
      .join('\n')
  );
}

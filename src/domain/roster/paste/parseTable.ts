import { findHeader } from './header';
import { readHeaderTable } from './headerTable';
import { normalizeLines, splitLines, type Line } from './lines';
import { readPlainList } from './plainList';
import type { Table } from './table';

const MAX_TEXT_LENGTH = 100_000;

/** Enough for 60 students with a row for each of 8 courses. More would delay each keystroke. */
export const MAX_PARSED_LINE_COUNT = 500;

export interface PastedTable extends Table {
  /** The title lines above the header. They have no row. */
  skippedLineCount: number;
  /** The lines after `MAX_PARSED_LINE_COUNT`. */
  unparsedLines: Line[];
  /** The reason for refusing the whole text. `rows` is then empty. */
  error?: string;
}

export function parseTable(text: string): PastedTable {
  if (text.length > MAX_TEXT_LENGTH) {
    const error = 'This list has more than 100,000 characters. Paste one class at a time.';
    return { ...parseTable(''), error };
  }
  const allLines = splitLines(text);
  const lines = normalizeLines(allLines.slice(0, MAX_PARSED_LINE_COUNT));
  const header = findHeader(lines);
  const table = header ? readHeaderTable(lines, header) : readPlainList(lines);
  const countTitles = (items: Line[]): number =>
    items.filter(({ lineNumber }) => header && lineNumber < header.lineNumber).length;
  return {
    ...table,
    skippedLineCount: countTitles(lines) - countTitles(table.rows),
    unparsedLines: allLines.slice(MAX_PARSED_LINE_COUNT),
  };
}

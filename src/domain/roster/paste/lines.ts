export interface Line {
  /** Starts at 1 and counts blank lines. */
  lineNumber: number;
  text: string;
}

/** Word pastes a manual line break as a vertical tab. */
const LINE_ENDS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Excludes a line's first cell and a ditto mark, whose quote would merge the following lines. */
const CLOSED_QUOTED_CELLS = /[\t;,](?!"[\t;,\n])(?:"[^"]*")+(?=[\t;,\n]|$)/g;

/** Marks a line break inside a cell. It cannot occur in text whose `LINE_ENDS` are replaced. */
const CELL_LINE_BREAK = '\r';

/** An empty spreadsheet row still has separators, and sometimes quotes. */
const CONTENT_CHARACTER = /[^\s;,"\p{Cc}\p{Cf}]/u;

/** Excel's separator declaration, such as "sep=;". */
const SEPARATOR_DECLARATION = /^\uFEFF?sep=.(?=\n)/;

/** Returns the lines that have content. A quoted cell with line breaks stays in its first line. */
export function splitLines(text: string): Line[] {
  const records = text
    .replace(LINE_ENDS, '\n')
    .replace(SEPARATOR_DECLARATION, '')
    .replace(CLOSED_QUOTED_CELLS, cell => cell.replace(/\n/g, CELL_LINE_BREAK))
    .split('\n');

  const lines: Line[] = [];
  let lineNumber = 1;
  for (const record of records) {
    const physicalLines = record.split(CELL_LINE_BREAK);
    if (CONTENT_CHARACTER.test(record)) {
      lines.push({ lineNumber, text: physicalLines.join(' ') });
    }
    lineNumber += physicalLines.length;
  }
  return lines;
}

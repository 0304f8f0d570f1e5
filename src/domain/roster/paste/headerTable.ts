import type { ColumnRole } from './columns';
import { EXPLICIT_NAME_HEADING, isTableHeader, parseHeader, type Header } from './header';
import { isNameHeading, isWholeNameHeading } from './headings';
import { splitCells, type Line } from './lines';
import { isCategoryValue } from './name';
import { createListRow, readPlainList } from './plainList';
import { createTable, type Column, type Table, type TableRow } from './table';
import { AGE_VALUE } from './values';

/** "José Diaz, 13", as a teacher types it below a pasted table. */
const NAME_AND_AGE = /^[^,"\d]+, \d+$/;

const REVERSED_ROLES: Partial<Record<ColumnRole, ColumnRole>> = {
  fullName: 'lastFirst',
  firstName: 'lastName',
  lastName: 'firstName',
};

/** Reads the lines below `header`, and those above it that a spreadsheet's sorting moved there. */
export function readHeaderTable(lines: Line[], header: Header): Table {
  const ageIndex = header.headings.indexOf('age');
  const rows: TableRow[] = [];
  let currentHeader = header;
  lines.forEach((line, index) => {
    const row = readRow(line, currentHeader);
    if (line.lineNumber < header.lineNumber) {
      if (AGE_VALUE.test(row.cells[ageIndex] ?? '')) {
        rows.push({ ...row, exclusion: 'Above the header' });
      }
      return;
    }
    // Exports repeat the header on each page, and a second pasted table brings its own.
    const ownHeader = line.text === header.text ? header : parseLaterHeader(line, lines[index + 1]);
    if (ownHeader) {
      currentHeader = ownHeader;
    } else {
      rows.push(currentHeader === header ? row : reorderCells(row, currentHeader, header));
    }
  });
  const markedRows = markTypedRows(rows, header);
  if (isTableHeader(header) && markedRows.some(row => !row.listCells)) {
    return createTable(markedRows, header.cells);
  }
  // A heading such as "Surname Forename" defines no columns, but gives the order of the names.
  const table = readPlainList(rows);
  const isReversed =
    header.headings[0] === 'lastFirst' && table.columns[0]?.detectedRole !== 'lastName';
  return isReversed ? { ...table, columns: table.columns.map(reverseRole) } : table;
}

function reverseRole(column: Column): Column {
  return { ...column, detectedRole: REVERSED_ROLES[column.detectedRole] ?? column.detectedRole };
}

function parseLaterHeader(line: Line, nextLine: Line | undefined): Header | undefined {
  const header =
    !/\d/.test(line.text) && EXPLICIT_NAME_HEADING.test(line.text) && parseHeader(line, nextLine);
  return header && isTableHeader(header) ? header : undefined;
}

/** Joins an unquoted "Ruiz, Ana" that its comma has split over two cells. */
function readRow(line: Line, { text, separator, headings }: Header): TableRow {
  if (separator === ' ') {
    return readSpacedRow(line, headings.length - 1);
  }
  const cells = splitCells(line.text, separator);
  const nameIndex = headings.findIndex(isWholeNameHeading);
  const name = `${cells[nameIndex]}, ${cells[nameIndex + 1]}`;
  const isSplit = cells.length > headings.length || (!text.includes(', ') && /,\S/.test(line.text));
  if (isSplit && /, \p{L}/u.test(name) && line.text.includes(name)) {
    cells.splice(nameIndex, 2, name);
  }
  return { ...line, cells };
}

/** Takes `valueCount` words from the end of `line`, unless one of them could be part of the name. */
function readSpacedRow(line: Line, valueCount: number): TableRow {
  const words = line.text.split(/(?<!Year|Grade)\s/);
  const values = words.slice(-valueCount);
  const name = words.slice(0, -valueCount).join(' ');
  const isValue = (word: string): boolean =>
    /^[^,;]*[\d@]/.test(word) || (name.includes(' ') && isCategoryValue(word));
  if (name && values.every(isValue)) {
    return { ...line, cells: [name, ...values] };
  }
  // A cell beyond the last column flags the row.
  const cells = [line.text, ...Array<string>(valueCount).fill(''), ...values];
  return { ...line, cells: words.length > 2 ? cells : [line.text] };
}

function reorderCells(row: TableRow, source: Header, target: Header): TableRow {
  const cells = target.headings.map(
    heading => (heading && row.cells[source.headings.indexOf(heading)]) ?? '',
  );
  const hasSameNames = source.headings.every(
    heading => !isNameHeading(heading) || target.headings.includes(heading),
  );
  return { ...row, cells: hasSameNames ? cells : cells.map(() => '') };
}

function markTypedRows(rows: TableRow[], header: Header): TableRow[] {
  const secondCells = rows.filter(row => !NAME_AND_AGE.test(row.text)).map(row => row.cells[1]);
  // A number that the other rows have in that column is their grade, and not an age.
  const isTyped = ({ text, cells }: TableRow): boolean =>
    NAME_AND_AGE.test(text) &&
    (secondCells.length > 0 ? !secondCells.includes(cells[1]) : header.cells.length > 2);
  return rows.map(row => (row.cells.length === 1 || isTyped(row) ? createListRow(row) : row));
}

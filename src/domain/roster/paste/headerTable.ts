import { EXPLICIT_NAME_HEADING, isTableHeader, parseHeader, type Header } from './header';
import { isNameHeading, isWholeNameHeading } from './headings';
import { splitCells, type Line } from './lines';
import { createListRow, readPlainList } from './plainList';
import { createTable, type Table, type TableRow } from './table';
import { AGE_VALUE, cleanCell } from './values';

/** "José Diaz, 13", as a teacher types it below a pasted table. */
const NAME_AND_AGE = /^[^,"\d]+, \d+$/;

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
  return isTableHeader(header) && markedRows.some(row => !row.listCells)
    ? createTable(markedRows, header.separator, header.cells)
    : readHeadedList(rows, header);
}

/** A heading such as "Surname Forename" defines no columns, but gives the order of the names. */
function readHeadedList(lines: Line[], { headings }: Header): Table {
  const table = readPlainList(lines);
  const [nameColumn] = table.columns;
  if (headings[0] === 'lastFirst' && nameColumn?.detectedRole === 'fullName') {
    nameColumn.detectedRole = 'lastFirst';
  }
  return table;
}

function parseLaterHeader(line: Line, nextLine: Line | undefined): Header | undefined {
  const header =
    !/\d/.test(line.text) && EXPLICIT_NAME_HEADING.test(line.text) && parseHeader(line, nextLine);
  return header && isTableHeader(header) ? header : undefined;
}

/** Joins an unquoted "Ruiz, Ana" that its comma has split over two cells. */
function readRow(line: Line, { text, separator, headings }: Header): TableRow {
  const cells = splitCells(line.text, separator).map(cleanCell);
  const nameIndex = headings.findIndex(isWholeNameHeading);
  const name = `${cells[nameIndex]}, ${cells[nameIndex + 1]}`;
  const isSplit = cells.length > headings.length || (!text.includes(', ') && /,\S/.test(line.text));
  if (isSplit && /, \p{L}/u.test(name) && line.text.includes(name)) {
    cells.splice(nameIndex, 2, name);
  }
  return { ...line, cells };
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

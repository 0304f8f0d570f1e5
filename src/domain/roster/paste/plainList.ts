import { getWholeNameRole } from './detectRoles';
import { isLabel } from './exclusions';
import { isNameHeading, parseHeading } from './headings';
import { detectSeparator, removeListMarker, splitCells, type Line } from './lines';
import { hasDoubleSurnames, isCategoryValue, isSingleName, readWholeName } from './name';
import { createColumn, createTable, type Table, type TableRow } from './table';
import { AGE_VALUE, isMostly } from './values';
import { getValueType } from './valueType';

const NAME_SPACE_AGE = /^(\D*[^\d,\s:–-]) ?(?:[:–-] ?| \(?)(\d\d?(?: [yaj]\p{L}{2,4})?)\)?$/iu;
const NAME_SPACE_WORD = /^(\S+ .*[^,]) (\p{L}+)(?=, \d+$|$)/u;
const NUMERIC_CELL = /^(?:aged?:? ?)?[-+]?\d/i;

/** With fewer full names below it, a one-word first line is as likely a name as a heading. */
const MIN_FULL_NAME_COUNT = 3;

/** Reads lines without a known header: a list of names and ages, or columns. */
export function readPlainList(markedLines: Line[]): Table {
  const markedRows = splitRows(markedLines);
  const [header, ...records] = markedRows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  if (header && isUnknownHeader(header, records)) {
    return createTable(markHeadings(markedRows, header), header.cells);
  }
  const unmarkedLines = markedLines.map(line => ({ ...line, text: removeListMarker(line.text) }));
  const isCommaSeparated = detectSeparator(unmarkedLines) === ',';
  const lines = isCommaSeparated ? separateLastWords(separateAges(unmarkedLines)) : unmarkedLines;
  const rows = lines.map(line => ({ ...line, cells: splitNameAndAge(line) }));
  const studentRows = rows.filter(({ cells: [name] }) => !isLabel(name));
  if (!isCommaSeparated || hasCommaColumns(studentRows)) {
    return createTable(alignAges(splitRows(lines)));
  }
  const names = studentRows.map(({ cells: [name] }) => name);
  const nameColumn = createColumn(names, getWholeNameRole(names));
  const hasTitle =
    rows.length > MIN_FULL_NAME_COUNT &&
    rows.every(({ text, cells: [name] }, index) =>
      index === 0 ? /^[\p{Lu}\p{Ll}]+$/u.test(text) : !isSingleName(name),
    );
  return {
    columns: rows.some(row => row.cells[1]) ? [nameColumn, createColumn([], 'age')] : [nameColumn],
    rows: hasTitle ? markHeadings(rows, rows[0]) : rows,
  };
}

export function createListRow(line: Line): TableRow {
  return { ...line, cells: [], listCells: splitNameAndAge(line) };
}

function splitRows(lines: Line[]): TableRow[] {
  const separator = detectSeparator(lines);
  return lines.map(line => {
    const cells = splitCells(line.text, separator);
    return cells.length > 1 ? { ...line, cells } : createListRow(line);
  });
}

function splitNameAndAge({ text }: Line): [string, string] {
  const record = text.replace(/;$/, '').replace(/[\t;](?= ?\d+$)/, ',');
  const cells = splitCells(record, ',').filter(Boolean);
  const [lastCell = ''] = cells.slice(-1);
  return record.includes(',') && NUMERIC_CELL.test(lastCell)
    ? [cells.slice(0, -1).join(', '), lastCell]
    : [cells.join(', '), ''];
}

/** Adds the comma to a list of "Ana Ruiz 12". In "Runner 11, Runner 12" the numbers are no ages. */
function separateAges(lines: Line[]): Line[] {
  const names = new Set(lines.flatMap(({ text }) => NAME_SPACE_AGE.exec(text)?.[1] ?? []));
  return names.size > 1 && names.size * 2 > lines.length ? addCommas(lines, NAME_SPACE_AGE) : lines;
}

/** Adds the comma to a list of "Ana Ruiz Red", whose last words repeat too often for surnames. */
function separateLastWords(lines: Line[]): Line[] {
  const words = lines.flatMap(({ text }) => NAME_SPACE_WORD.exec(text)?.[2] ?? []);
  const distinctLineCount = new Set(lines.map(({ text }) => text)).size;
  const isRepetitive = new Set(words).size * 3 <= Math.min(words.length, distinctLineCount);
  return isRepetitive && words.length * 2 > lines.length
    ? addCommas(lines, NAME_SPACE_WORD)
    : lines;
}

function addCommas(lines: Line[], pattern: RegExp): Line[] {
  return lines.map(line => ({ ...line, text: line.text.replace(pattern, '$1, $2') }));
}

/** True if the commas in the name cells of `rows` separate something other than "Last, First". */
function hasCommaColumns(rows: TableRow[]): boolean {
  const names = rows.flatMap(({ cells: [name = ''] }) => (name.includes(',') ? name : []));
  const firstNames = names.map(name => name.split(', ')[1] ?? name);
  const hasRepeatedText = getValueType(firstNames) === 'text' && getValueType(names) !== 'text';
  const isLastNameFirst = hasDoubleSurnames(names);
  const columnRows = rows.filter(({ text, cells: [name = ''] }) => {
    const isName = readWholeName(name, isLastNameFirst).lastName && !/[\d@]/.test(name);
    return name.includes(',') && !text.includes(isName ? name : `"${name}"`);
  });
  return hasRepeatedText || columnRows.length * 2 > rows.length;
}

/** Moves the final number of a short row into the last column, if that column has the ages. */
function alignAges(rows: TableRow[]): TableRow[] {
  const lastIndex = Math.max(...rows.map(({ cells }) => cells.length)) - 1;
  const lastColumn = rows.map(({ cells }) => cells[lastIndex] ?? '');
  const hasAges = isMostly(lastColumn, AGE_VALUE);
  return rows.map(row => {
    const [lastCell = ''] = row.cells.slice(-1);
    const padding = Array<string>(lastIndex + 1 - row.cells.length).fill('');
    return hasAges && AGE_VALUE.test(lastCell)
      ? { ...row, cells: [...row.cells.slice(0, -1), ...padding, lastCell] }
      : row;
  });
}

/** A header has no number, and has a known heading, text above numbers, or a word above names. */
function isUnknownHeader({ text, cells }: TableRow, otherRows: TableRow[]): boolean {
  const isHeading = (cell: string, index: number): boolean => {
    const values = otherRows.map(row => row.cells[index] ?? '');
    const isAboveNames =
      values.length > 1 && cells.every(isSingleName) && !values.some(isSingleName);
    const heading = parseHeading(cell);
    const isKnown = heading !== undefined && !isNameHeading(heading);
    return isKnown || (/^\D+$/.test(cell) && (isMostly(values, /[\d@]/) || isAboveNames));
  };
  const hasValue =
    /, |@/.test(text) || cells.some(cell => NUMERIC_CELL.test(cell) || isCategoryValue(cell));
  return !hasValue && cells.some(isHeading);
}

function markHeadings(rows: TableRow[], lastHeading: TableRow | undefined): TableRow[] {
  const lastIndex = rows.findIndex(row => row === lastHeading);
  const exclusion = 'Looks like a heading';
  return rows.map((row, index) => (index <= lastIndex ? { ...row, exclusion } : row));
}

import { isGenerationalSuffix } from '../displayName';
import type { ColumnRole } from './columns';
import { isNameHeading, parseHeading } from './headings';
import { detectSeparator, removeListMarker, splitCells, type Line, type Separator } from './lines';
import { isCapitalizedLastName, isCategoryValue, isSingleName } from './name';
import { createTable, type Table, type TableRow } from './table';
import { AGE_VALUE, cleanCell, isMostly } from './values';
import { getValueType } from './valueType';

const NAME_SPACE_AGE = /^(\D*[^\d,\s:–-]) ?(?:[:–-] ?| \(?)(\d\d?)\)?$/;
const NUMERIC_CELL = /^(?:aged?:? ?)?[-+]?\d/i;

/** With fewer full names below it, a one-word first line is as likely a name as a heading. */
const MIN_FULL_NAME_COUNT = 3;

/** Reads lines without a known header: a list of names and ages, or columns. */
export function readPlainList(markedLines: Line[]): Table {
  const separator = detectSeparator(markedLines);
  const markedRows = markedLines.map(line => createRow(line, separator));
  const [firstRow, ...otherRows] = markedRows.filter(
    ({ cells }) => cells.filter(Boolean).length > 1,
  );
  if (firstRow && isUnknownHeader(firstRow, otherRows)) {
    const rows = markedRows.map(row =>
      row.lineNumber > firstRow.lineNumber ? row : markHeading(row),
    );
    return createTable(rows, separator, firstRow.cells);
  }
  const lines = markedLines.map(line => ({ ...line, text: removeListMarker(line.text) }));
  const cellSeparator = detectSeparator(lines);
  const nameList = cellSeparator === ',' ? readNameList(separateAges(lines)) : undefined;
  return (
    nameList ??
    createTable(alignAges(lines.map(line => createRow(line, cellSeparator))), cellSeparator)
  );
}

export function createListRow(line: Line): TableRow {
  return { ...line, cells: [], listCells: splitNameAndAge(line) };
}

function createRow(line: Line, separator: Separator): TableRow {
  const cells = splitCells(line.text, separator).map(cleanCell);
  return cells.length > 1 ? { ...line, cells } : createListRow(line);
}

function splitNameAndAge({ text }: Line): [string, string] {
  const record = text.replace(/;$/, '').replace(/[\t;](?= ?\d+$)/, ',');
  const cells = splitCells(record, ',').map(cleanCell).filter(Boolean);
  const [lastCell = ''] = cells.slice(-1);
  return record.includes(',') && NUMERIC_CELL.test(lastCell)
    ? [cells.slice(0, -1).join(', '), lastCell]
    : [cells.join(', '), ''];
}

/** Adds the comma to a list of "Ana Ruiz 12". In "Runner 11, Runner 12" the numbers are no ages. */
function separateAges(lines: Line[]): Line[] {
  const names = new Set(lines.flatMap(({ text }) => NAME_SPACE_AGE.exec(text)?.[1] ?? []));
  return names.size > 1 && names.size * 2 > lines.length
    ? lines.map(line => ({ ...line, text: line.text.replace(NAME_SPACE_AGE, '$1, $2') }))
    : lines;
}

/** Returns undefined if the commas of `lines` separate more than "Last, First" and an age. */
function readNameList(lines: Line[]): Table | undefined {
  const rows: TableRow[] = lines.map(line => ({ ...line, cells: splitNameAndAge(line) }));
  const names = rows.map(({ cells: [name = ''] }) => name);
  const commaNames = names.filter(name => name.includes(','));
  const reversedCount = rows.filter(isReversedName).length;
  const hasRepeatedText =
    getValueType(commaNames.map(name => name.split(', ')[1] ?? name)) === 'text';
  const hasRepeatedLines = getValueType(commaNames) === 'text';
  if (
    (commaNames.length - reversedCount) * 2 > rows.length ||
    (hasRepeatedText && !hasRepeatedLines)
  ) {
    return undefined;
  }
  const hasCommas = isMostly(names, /,/) && reversedCount * 2 >= rows.length;
  const roles: ColumnRole[] = [
    hasCommas || isMostly(names, isCapitalizedLastName) ? 'lastFirst' : 'fullName',
  ];
  if (rows.some(({ cells }) => cells[1])) {
    roles.push('age');
  }
  const hasHeading =
    names.length > MIN_FULL_NAME_COUNT &&
    /^[\p{Lu}\p{Ll}]+$/u.test(lines[0]?.text ?? '') &&
    !names.slice(1).some(isSingleName);
  return {
    columns: roles.map(detectedRole => ({
      heading: '',
      detectedRole,
      hasCommas,
      hasUserRoles: false,
    })),
    rows: rows.map((row, index) => (hasHeading && index === 0 ? markHeading(row) : row)),
  };
}

/** "Ruiz, Ana", or any name with a comma in quotes. */
function isReversedName({ text, cells: [name = ''] }: TableRow): boolean {
  const [lastName = '', ...firstNames] = name
    .split(', ')
    .filter(part => !isGenerationalSuffix(part));
  const isSimple =
    firstNames.length === 1 &&
    isSingleName(lastName) &&
    !/[\d@]/.test(name) &&
    !firstNames.some(isCategoryValue);
  return name.includes(',') && text.includes(isSimple ? name : `"${name}"`);
}

/** Moves the final number of a short row into the last column, if that column has the ages. */
function alignAges(rows: TableRow[]): TableRow[] {
  const lastIndex = Math.max(...rows.map(({ cells }) => cells.length)) - 1;
  const hasAges = isMostly(
    rows.map(({ cells }) => cells[lastIndex] ?? ''),
    AGE_VALUE,
  );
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

function markHeading(row: TableRow): TableRow {
  return { ...row, exclusion: 'Looks like a heading' };
}

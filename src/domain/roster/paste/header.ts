import { detectSeparator, splitCells, type Separator } from './cells';
import { getColumnType, isNameColumn, type ColumnType } from './headings';

export interface Header {
  separator: Separator;
  hasSpaceAfterComma: boolean;
  /** One entry per cell, `undefined` for an unknown heading. */
  columnTypes: (ColumnType | undefined)[];
  /** The cells that are not blank. */
  headings: string[];
  /** A name heading that occurs twice, as in a table with two students per row. */
  repeatedHeading?: string;
}

const EXPLICIT_NAME_HEADING = /name/i;
const SURNAME_LIKE_HEADING = /^(?:naam|nom|nome|player)$/i;
const NUMBER = /^\d+$/;

/** Returns the header that the normalized line `text` defines, or `undefined` for another line. */
export function parseHeader(text: string): Header | undefined {
  const separator = detectSeparator(text);
  const cells = splitCells(text, separator);
  if ('error' in cells) {
    return undefined;
  }
  const columnTypes = getColumnTypes(cells);
  const headings = cells.filter(cell => cell !== '');
  if (!columnTypes.some(isNameColumn) || !isUnambiguousHeader(headings)) {
    return undefined;
  }
  const repeatedHeading = cells.find(
    (cell, index) => isNameColumn(columnTypes[index]) && cells.indexOf(cell) < index,
  );
  const hasSpaceAfterComma = text.includes(', ');
  return { separator, hasSpaceAfterComma, columnTypes, headings, repeatedHeading };
}

/** A single heading such as "Students" defines no columns, so a plain list follows it. */
export function isTableHeader(header: Header): boolean {
  return header.headings.length > 1;
}

/** A single heading such as "Students" can also be a divider or a name, with students above it. */
export function canFollowTitle(header: Header): boolean {
  return isTableHeader(header) || EXPLICIT_NAME_HEADING.test(header.headings[0] ?? '');
}

/** Decides whether `header`, found below the first line, defines the columns from there on. */
export function canReplaceHeader(header: Header, currentHeader: Header | undefined): boolean {
  if (!canFollowTitle(header)) {
    return false;
  }
  if (currentHeader === undefined || !isTableHeader(currentHeader)) {
    return true;
  }
  // A table row can hold a heading as a value, such as "Student" in a role column.
  const nameIndex = currentHeader.columnTypes.findIndex(isNameColumn);
  return header.columnTypes[nameIndex] !== undefined || header.headings.some(isExplicitNameHeading);
}

/** Beside "Student Name", a "Student" column holds an ID. */
function getColumnTypes(cells: string[]): (ColumnType | undefined)[] {
  const types = cells.map(getColumnType);
  const nameIndex = cells.findIndex(
    (cell, index) => types[index] === 'name' && isExplicitNameHeading(cell),
  );
  return types.map((type, index) => (type === 'name' && index < nameIndex ? 'other' : type));
}

function isExplicitNameHeading(cell: string): boolean {
  return EXPLICIT_NAME_HEADING.test(cell) && isNameColumn(getColumnType(cell));
}

/** One match can be a coincidence: "Last" is also a surname, and "Students, 28" is a total. */
function isUnambiguousHeader(headings: string[]): boolean {
  if (headings.filter(getColumnType).length > 1 || headings.some(isExplicitNameHeading)) {
    return true;
  }
  const [firstHeading = '', secondHeading] = headings;
  const canBeValues =
    secondHeading !== undefined &&
    (SURNAME_LIKE_HEADING.test(firstHeading) || NUMBER.test(secondHeading));
  return getColumnType(firstHeading) === 'name' && !canBeValues;
}

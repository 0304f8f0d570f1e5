import { isNameHeading, isWholeNameHeading, parseHeading, type Heading } from './headings';
import { detectSeparator, splitCells, type Line, type Separator } from './lines';

export interface Header extends Line {
  /** A space if the text has lost its columns, as a PDF's can. */
  separator: Separator | ' ';
  cells: string[];
  headings: (Heading | undefined)[];
}

const MAX_TITLE_LINE_COUNT = 30;
const MAX_HEADING_WORD_COUNT = 4;

/** Name headings that are never a value. "Student" can be a role, and "Last" a surname. */
export const EXPLICIT_NAME_HEADING = /name|naam|nom|apellido/i;

/** Prefers a table's header to a single heading, which can be its title. */
export function findHeader(lines: Line[]): Header | undefined {
  let singleHeading: Header | undefined;
  for (const [index, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    const header = parseHeader(line, lines[index + 1]);
    if (header && isTableHeader(header)) {
      return header;
    }
    // "Students" can also divide a list, with names above it.
    singleHeading ??= index === 0 || EXPLICIT_NAME_HEADING.test(line.text) ? header : undefined;
  }
  return singleHeading;
}

export function isTableHeader({ cells }: Header): boolean {
  return cells.filter(Boolean).length > 1;
}

/** Returns undefined unless `line` names a name column, and that is no coincidence. */
export function parseHeader(line: Line, nextLine: Line | undefined): Header | undefined {
  const separator = detectSeparator([line]);
  const spacedCells = /[\t;|]|,\S/.test(nextLine?.text ?? '')
    ? undefined
    : splitSpacedHeader(line.text);
  const cells = spacedCells ?? splitCells(line.text, separator);
  const headings = cells.map(parseHeading);
  const nameIndex = headings.findIndex(isNameHeading);
  const [nameCell = '', nextCell = ''] = cells.slice(nameIndex);
  // "Students, 28" is a total, "Player, Gary" a name, and a repeated "Student" a role.
  const isValue =
    /^\d+$/.test(nextCell) || splitCells(nextLine?.text ?? '', separator)[nameIndex] === nameCell;
  const isOnlyHeading = headings.filter(Boolean).length === 1;
  const isPlausible = !isOnlyHeading || (isWholeNameHeading(headings[0]) && !/, /.test(line.text));
  const isHeader = EXPLICIT_NAME_HEADING.test(nameCell) || (isPlausible && !isValue);
  // "Name:" before "7B PE" labels a title.
  const isLabel = isOnlyHeading && nameCell.endsWith(':') && /[^:]$/.test(nextCell);
  return nameIndex >= 0 && isHeader && !isLabel
    ? { ...line, separator: spacedCells ? ' ' : separator, cells, headings }
    : undefined;
}

/** Splits "Student Name Grade Gender". Returns undefined unless each part is a known heading. */
function splitSpacedHeader(text: string): string[] | undefined {
  const words = text.replace(/^(?:#|N[or]?[.°º]?) /i, '').split(' ');
  const nameLengths = words
    .slice(0, MAX_HEADING_WORD_COUNT)
    .map((_, index) =>
      isWholeNameHeading(parseHeading(words.slice(0, index + 1).join(' '))) ? index + 1 : 0,
    );
  const nameLength = Math.max(...nameLengths);
  const cells = [words.slice(0, nameLength).join(' '), ...words.slice(nameLength)];
  const isHeader = cells.every(cell => /^[\p{L} ]+$/u.test(cell) && parseHeading(cell));
  return isHeader && !isNameHeading(parseHeading(text)) ? cells : undefined;
}

import { getComparisonKey } from '../../../utils/text';
import { splitCells } from './cells';
import { quoteValue, type ParseFailure } from './failure';
import type { RawFields } from './fields';
import type { Header } from './header';
import { isNameColumn, type ColumnType } from './headings';
import { validateNameParts } from './name';
import { removeListMarker } from './normalize';

/** Reads the normalized line `text` by the columns of `header`. */
export function readTableLine(text: string, header: Header): RawFields | ParseFailure {
  const cells = splitCells(text, header.separator);
  if ('error' in cells) {
    return cells;
  }
  if (header.repeatedHeading !== undefined) {
    const value = quoteValue(header.repeatedHeading);
    return { error: `The header row has two ${value} columns. Paste one of them at a time.` };
  }
  const splitName = findSplitName(text, cells, header);
  if (splitName !== undefined) {
    const value = quoteValue(splitName);
    return { error: `${value} fills two columns. If it is one name, put it in quotation marks.` };
  }
  const extraCell = cells.slice(header.columnTypes.length).find(cell => cell !== '');
  if (extraCell !== undefined) {
    const value = quoteValue(extraCell);
    return { error: `This line has more columns than the header row, so ${value} has no heading.` };
  }
  const getCell = (type: ColumnType): string =>
    cells.find((cell, index) => cell !== '' && header.columnTypes[index] === type) ?? '';
  const getName = (type: ColumnType): string => removeListMarker(getCell(type));
  return {
    name: combineNames(getName('name'), getName('firstName'), getName('lastName')),
    age: getCell('age'),
  };
}

/** Finds an unquoted "Ruiz, Ana" in a table whose own commas have no space after them. */
function findSplitName(text: string, cells: string[], header: Header): string | undefined {
  const nameIndex = header.columnTypes.indexOf('name');
  const nextType = header.columnTypes[nameIndex + 1];
  if (header.hasSpaceAfterComma || nameIndex < 0 || isNameColumn(nextType)) {
    return undefined;
  }
  const [lastName = '', firstName = ''] = cells.slice(nameIndex);
  const name = `${lastName}, ${firstName}`;
  const isSplit =
    !lastName.includes(' ') && text.includes(name) && !validateNameParts([lastName, firstName]);
  return isSplit ? name : undefined;
}

function combineNames(name: string, firstName: string, lastName: string): string {
  const hasBothParts = firstName !== '' && lastName !== '';
  const part = firstName || lastName;
  if (part === '' || (!hasBothParts && containsWords(name, part))) {
    return name;
  }
  // "Name" holds the first name beside "Surname", and the last name beside "First name".
  return removeCommas(`${firstName || name} ${lastName || name}`);
}

function containsWords(name: string, words: string): boolean {
  return ` ${getComparisonKey(removeCommas(name))} `.includes(` ${getComparisonKey(words)} `);
}

function removeCommas(text: string): string {
  return text.replace(/[ ,]+/g, ' ').trim();
}

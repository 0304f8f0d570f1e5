import { getComparisonKey } from '../../../utils/text';
import { removeListMarker, splitCells } from './cells';
import { quoteValue, type ParseFailure } from './failure';
import type { RawFields } from './fields';
import type { ColumnType, Header } from './header';

/** Reads the normalized line `text` by the columns of `header`. */
export function readTableLine(text: string, header: Header): RawFields | ParseFailure {
  const cells = splitCells(text, header.separator);
  if ('error' in cells) {
    return cells;
  }
  const extraCell = cells.slice(header.columnTypes.length).find(cell => cell !== '');
  if (extraCell !== undefined) {
    const value = quoteValue(extraCell);
    return { error: `This line has more columns than the header row, so ${value} has no heading.` };
  }
  const getCell = (type: ColumnType): string => cells[header.columnTypes.indexOf(type)] ?? '';
  const getName = (type: ColumnType): string => removeListMarker(getCell(type));
  return {
    name: combineNames(getName('name'), getName('firstName'), getName('lastName')),
    age: getCell('age'),
  };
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

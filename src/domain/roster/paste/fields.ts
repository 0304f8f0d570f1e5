import { isNameRole, type ColumnRole } from './columns';
import { removeListMarker } from './lines';
import {
  canBeFullName,
  joinNameParts,
  readReversedName,
  readWholeName,
  type PastedName,
} from './name';
import type { Column, TableRow } from './table';
import { AGE_VALUE } from './values';

/** The values of one row. `age` and `externalId` are not validated, and blank if missing. */
export interface RowFields extends PastedName {
  age: string;
  externalId: string;
}

/** In a name column, these placeholders could be names. */
const MISSING_NUMBER = /^(?:na|nan|none|unknown)$/i;

/** A long ID that a spreadsheet has rounded, and the decimals that it adds to a short one. */
const NUMBER_FORMATTING = /^[\d.,]+E\+\d+$|\.00?$/i;

/** Depends on no other row, so correcting one row cannot change another. */
export function readFields(row: TableRow, columns: Column[], roles: ColumnRole[]): RowFields {
  if (row.listCells) {
    const [name, age] = row.listCells;
    return { ...readWholeName(removeListMarker(name), false), age: readAge(age), externalId: '' };
  }
  const getCells = (role: ColumnRole): string[] =>
    row.cells
      .filter((cell, index) => cell !== '' && roles[index] === role)
      .map(cell => (isNameRole(role) ? removeListMarker(cell) : cell));
  const [externalId = ''] = getCells('externalId');
  const name = readName(getCells, columns[roles.indexOf('lastFirst')]);
  return {
    ...name,
    nameError:
      name.nameError ?? (fitsColumns(row, columns, roles) ? undefined : "Doesn't fit the columns"),
    age: readAge(getCells('age')[0]),
    externalId: externalId.replace(MISSING_NUMBER, '').replace(NUMBER_FORMATTING, ''),
  };
}

function fitsColumns({ text, cells }: TableRow, columns: Column[], roles: ColumnRole[]): boolean {
  const getCell = (role: ColumnRole): string => cells[roles.indexOf(role)] ?? '';
  const { heading, detectedRole } = columns[roles.indexOf('firstName')] ?? {};
  const isGuessed = !heading && detectedRole === 'firstName' && /\p{Ll}/u.test(getCell('lastName'));
  // A full name in the first-name column would take the next cell as its last name.
  const isShifted =
    (isGuessed || cells.length < columns.length) && canBeFullName(getCell('firstName'));
  // "Mia,Chen" among full names can be in either order.
  const isJoined = getCell('fullName').includes(',') && !text.includes(getCell('fullName'));
  return !isShifted && !isJoined && !cells.slice(columns.length).some(Boolean);
}

function readName(
  getCells: (role: ColumnRole) => string[],
  lastFirstColumn: Column | undefined,
): PastedName {
  const [wholeName] = [...getCells('fullName'), ...getCells('lastFirst')];
  if (wholeName === undefined) {
    return joinNameParts(getCells('firstName'), getCells('lastName'));
  }
  return lastFirstColumn?.hasCommas === false
    ? readReversedName(wholeName)
    : readWholeName(wholeName, lastFirstColumn !== undefined);
}

function readAge(cell = ''): string {
  return cell.replace(MISSING_NUMBER, '').replace(AGE_VALUE, '$1');
}

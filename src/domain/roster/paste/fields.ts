import type { ColumnRole } from './columns';
import { removeListMarker } from './lines';
import { joinNameParts, readReversedName, readWholeName, type PastedName } from './name';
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
    row.cells.filter((cell, index) => cell !== '' && roles[index] === role);
  const [externalId = ''] = getCells('externalId');
  const hasExtraCell = row.cells.slice(columns.length).some(Boolean);
  // A whole name in the first-name column has moved the next cell into the last name.
  const isShifted = row.cells.length < columns.length && getCells('firstName').join().includes(' ');
  return {
    ...readName(role => getCells(role).map(removeListMarker), columns[roles.indexOf('lastFirst')]),
    ...((hasExtraCell || isShifted) && { nameError: "Doesn't fit the columns" }),
    age: readAge(getCells('age')[0]),
    externalId: externalId.replace(MISSING_NUMBER, '').replace(NUMBER_FORMATTING, ''),
  };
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

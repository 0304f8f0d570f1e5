import Papa from 'papaparse';
import { formatMinutes } from '../utils/format';

/**
 * A string is text, and null is a blank cell. `seconds` are written as minutes with one decimal.
 * An `identifier` keeps its leading zeros in a spreadsheet.
 */
export type CsvCell = string | number | null | { seconds: number } | { identifier: string };

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const FORMULA_START = /^[=+\-@\t\r]/;
/** Covers the separators of every region, since the file can be opened in another one. */
const QUOTED_TEXT = /^'|[,;\t]/;
/** It stays unquoted, because a spreadsheet can be set to read every quoted cell as text. */
const DECIMAL_COMMA_NUMBER = /^\d+,\d+$/;
/** A spreadsheet converts such text to a number or a date: "007", "12E3", "3-11". */
const CONVERTIBLE_TEXT = /^\d[\d.,:/eE-]*$/;
/** A spreadsheet shows 12 or more digits in scientific notation. */
const LOSSLESS_INTEGER = /^[1-9]\d{0,10}$/;

/** With a decimal comma, cells are separated by semicolons, as spreadsheets there expect. */
export function formatCsv(rows: CsvCell[][], decimalSeparator = '.'): string {
  const textRows = rows.map(row => row.map(cell => formatCell(cell, decimalSeparator)));
  const text = Papa.unparse(textRows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: LINE_END,
    quotes: (cell: string) => QUOTED_TEXT.test(cell) && !DECIMAL_COMMA_NUMBER.test(cell),
  });
  return BYTE_ORDER_MARK + text + LINE_END;
}

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    return escapeFormula(cell);
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  return 'seconds' in cell
    ? formatMinutes(cell.seconds, decimalSeparator)
    : formatIdentifier(cell.identifier);
}

function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Quotes alone do not stop the conversion. A string constant, `="007"`, does. */
function formatIdentifier(identifier: string): string {
  const isLossy = CONVERTIBLE_TEXT.test(identifier) && !LOSSLESS_INTEGER.test(identifier);
  return isLossy ? `="${identifier}"` : escapeFormula(identifier);
}

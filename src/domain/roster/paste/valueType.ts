import { isCategoryValue, isSingleName } from './name';
import { AGE_VALUE, isMostly } from './values';

/** A `code` cannot be part of a name. `text` could be, but is too sparse or repetitive to tell. */
export type ValueType = 'metadata' | 'identifier' | 'number' | 'code' | 'text' | 'word' | 'words';

const EMAIL_OR_DATE = /@|^\d+[/.-]\w+[/.-]\d|^(?:19|20)\d\d$/;

/** "7B", "S71" or "aruiz27", but not "Runner 2". */
export const CODE_VALUE = /^(?!\p{Lu}\p{Ll}{2}).*\d| \d+\D|[@_]/u;

/** A column with more distinct values than this holds no teams or houses. */
const MAX_GROUP_COUNT = 8;

/** A team in the plural ("Lions", but not "Carlos"), or a teacher. */
const GROUP_NAME = /[^aiouáéíóú]s$|^M(?:rs?|s|iss)\b/;

const MIN_FILLED_SHARE = 0.8;
const MIN_REPETITION_ROW_COUNT = 4;

/** Classifies a column by most of its cells, so that one odd row does not change the result. */
export function getValueType(cells: string[]): ValueType {
  const values = cells.filter(Boolean);
  const isRowNumber = values.slice(0, 2).every((value, index) => Number(value) === index + 1);
  const isSparse = values.length < cells.length * MIN_FILLED_SHARE;
  const isRepetitive = new Set(values).size * 2 <= values.length;
  if (isRowNumber || isMostly(values, EMAIL_OR_DATE)) {
    return 'metadata';
  }
  if (isMostly(values, AGE_VALUE)) {
    return 'number';
  }
  if (isMostly(values, CODE_VALUE) || values.every(isCategoryValue)) {
    return isMostly(values, /^[a-z]*\d{4,}$/i) && !isRepetitive ? 'identifier' : 'code';
  }
  const hasWords = isMostly(values, value => !isSingleName(value));
  if (isSparse || (isRepetitive && (hasWords || values.length >= MIN_REPETITION_ROW_COUNT))) {
    return 'text';
  }
  return hasWords ? 'words' : 'word';
}

/** True if `cells` show that they are no first names, by their repetition or their words. */
export function hasGroupValues(cells: string[]): boolean {
  const isRepetitive = new Set(cells).size <= Math.min(MAX_GROUP_COUNT, (cells.length * 3) / 4);
  return isRepetitive || isMostly(cells, cell => GROUP_NAME.test(cell) || isCategoryValue(cell));
}

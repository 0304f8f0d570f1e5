import { detectSeparator, splitCells, type Separator } from './cells';
import { createTwoStudentsFailure, quoteValue, type ParseFailure } from './failure';
import type { RawFields } from './fields';
import { validateNameParts } from './name';
import { removeListMarker } from './normalize';

/** What the unambiguous lines of a list show about its ambiguous lines. */
export interface ListFormat {
  /** A line starts with 1, so "12, Ana Ruiz" starts with a list number and not with an age. */
  isNumbered: boolean;
  /** A line reads like "Park, Leo", so "García López, Ana María" is one student and not two. */
  isLastNameFirst: boolean;
  /** Most lines have text after a full name and a tab, such as a team or a second student. */
  hasExtraColumn: boolean;
}

/** From the first to the last character that is neither a space nor a separator. */
const LINE_CONTENT = /[^\s;,](?:.*[^\s;,])?/;
const LEADING_NUMBER = /^\d{1,3}[\s;,]+/;
const LEADING_ONE = /^0*1[\s;,]/;
const ONE_WORD_LAST_NAME = /^[^\s\d,]+, ?\p{L}/u;
const NUMERIC_CELL = /^(?:aged?:? ?)?[-+]?\p{Nd}/iu;
const BRACKETED_EMAIL_ADDRESSES = / ?<[^\s<>@]+@[^\s<>]+>/g;
const FULL_NAME_BEFORE_TEXT = /^[^\t ]+ [^\t]+\t+[^\t\d]/;

/** Fewer lines can be students who have two given names. */
const MIN_EXTRA_COLUMN_LINE_COUNT = 3;
const MIN_EXTRA_COLUMN_LINE_SHARE = 0.75;

/** `texts` are normalized lines. */
export function detectListFormat(texts: string[]): ListFormat {
  const contents = texts.map(getLineContent);
  const records = contents.map(content => content.replace(LEADING_NUMBER, ''));
  const extraColumnLineCount = records.filter(record => FULL_NAME_BEFORE_TEXT.test(record)).length;
  return {
    isNumbered: contents.some(content => LEADING_ONE.test(content)),
    isLastNameFirst: records.some(record => ONE_WORD_LAST_NAME.test(record)),
    hasExtraColumn:
      extraColumnLineCount >= MIN_EXTRA_COLUMN_LINE_COUNT &&
      extraColumnLineCount >= MIN_EXTRA_COLUMN_LINE_SHARE * records.length,
  };
}

export function removeListNumber(text: string, format: ListFormat): string {
  return format.isNumbered ? text.replace(LEADING_NUMBER, '') : text;
}

/** Reads the normalized line `text` of a list that has no header. */
export function readListLine(text: string, format: ListFormat): RawFields | ParseFailure {
  const record = removeListNumber(getLineContent(text), format);
  const separator = detectSeparator(record);
  const cells = splitCells(record, separator);
  if ('error' in cells) {
    return cells;
  }

  const values = cells.filter(cell => cell !== '');
  const lastValue = values[values.length - 1] ?? '';
  const age = values.length > 1 && NUMERIC_CELL.test(lastValue) ? lastValue : '';
  const parts = age === '' ? values : values.slice(0, -1);
  const name = parts.join(separator === '\t' ? ' ' : ', ');
  const failure =
    parts.length > 1
      ? (validateNameParts(parts) ?? detectAmbiguity(parts, separator, format))
      : undefined;
  return failure ?? { name, age };
}

/** Rejects valid name `parts` that the rest of the list does not show to be one student. */
function detectAmbiguity(
  parts: string[],
  separator: Separator,
  format: ListFormat,
): ParseFailure | undefined {
  const [firstPart = '', secondPart = ''] = parts;
  if (separator === '\t' && format.hasExtraColumn && firstPart.includes(' ')) {
    const value = quoteValue(secondPart);
    return {
      error: `${value} follows a full name. Put one student on a line, or add a header row.`,
    };
  }
  if (separator !== '\t' && !format.isLastNameFirst && parts.every(part => part.includes(' '))) {
    return createTwoStudentsFailure(parts.join(', '));
  }
  return undefined;
}

function getLineContent(text: string): string {
  return removeListMarker(LINE_CONTENT.exec(text)?.[0] ?? '').replace(
    BRACKETED_EMAIL_ADDRESSES,
    '',
  );
}

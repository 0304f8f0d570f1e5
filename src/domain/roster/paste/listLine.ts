import { detectSeparator, removeListMarker, splitCells } from './cells';
import { quoteValue, type ParseFailure } from './failure';
import type { RawFields } from './fields';
import { validateNameParts } from './name';

/** What the unambiguous lines of a list show about its ambiguous lines. */
export interface ListFormat {
  /** A line starts with 1, so "12, Ana Ruiz" starts with a list number and not with an age. */
  isNumbered: boolean;
  /** A line reads like "Park, Leo", so "García López, Ana María" is one student and not two. */
  isLastNameFirst: boolean;
}

/** From the first to the last character that is neither a space nor a separator. */
const LINE_CONTENT = /[^\s;,](?:.*[^\s;,])?/;
const LEADING_NUMBER = /^\d{1,3}[\s;,]+/;
const LEADING_ONE = /^0*1[\s;,]/;
const ONE_WORD_LAST_NAME = /^[^\s\d,]+, ?\p{L}/u;
const NUMERIC_CELL = /^(?:aged?:? ?)?[-+]?\p{Nd}/iu;

/** `texts` are normalized lines. */
export function detectListFormat(texts: string[]): ListFormat {
  const contents = texts.map(getLineContent);
  return {
    isNumbered: contents.some(content => LEADING_ONE.test(content)),
    isLastNameFirst: contents.some(content =>
      ONE_WORD_LAST_NAME.test(content.replace(LEADING_NUMBER, '')),
    ),
  };
}

/** Reads the normalized line `text` of a list that has no header. */
export function readListLine(text: string, format: ListFormat): RawFields | ParseFailure {
  const content = getLineContent(text);
  const record = format.isNumbered ? content.replace(LEADING_NUMBER, '') : content;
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
  if (parts.length < 2) {
    return { name, age };
  }

  const failure = validateNameParts(parts);
  if (failure) {
    return failure;
  }
  if (separator !== '\t' && !format.isLastNameFirst && parts.every(part => part.includes(' '))) {
    const value = quoteValue(name);
    return { error: `${value} could be one student or two. Put one on a line, first name first.` };
  }
  return { name, age };
}

function getLineContent(text: string): string {
  return removeListMarker(LINE_CONTENT.exec(text)?.[0] ?? '');
}

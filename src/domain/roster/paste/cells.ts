import Papa from 'papaparse';
import { normalizeText } from '../../../utils/text';
import { quoteValue, type ParseFailure } from './failure';

/** In order of precedence: a spreadsheet pastes "Ruiz, Ana" between tabs without quotes. */
const SEPARATORS = ['\t', ';', ','] as const;
export type Separator = (typeof SEPARATORS)[number];

const QUOTED_TEXT = /"[^"]*"/g;

export function detectSeparator(text: string): Separator {
  const unquotedText = text.replace(QUOTED_TEXT, '');
  return SEPARATORS.find(separator => unquotedText.includes(separator)) ?? ',';
}

/** Splits one normalized line, so that an unclosed quote cannot affect the next line. */
export function splitCells(text: string, separator: Separator): string[] | ParseFailure {
  // Papa Parse recognizes an opening quote only directly after the delimiter.
  const record = text.split(`${separator} "`).join(`${separator}"`);
  const { data, errors } = Papa.parse<string[]>(record, { delimiter: separator, newline: '\n' });
  if (errors.length > 0) {
    return { error: `${quoteValue(text)} has a quotation mark that is missing or out of place.` };
  }
  return (data[0] ?? []).map(cell => cell && normalizeText(cell));
}

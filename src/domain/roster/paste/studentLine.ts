import { createTwoStudentsFailure, quoteValue, type ParseFailure } from './failure';
import { parseFields, type RawFields, type StudentFields } from './fields';
import { isTableHeader, parseHeader, type Header } from './header';
import type { Line } from './lines';
import { readListLine, type ListFormat } from './listLine';
import { HEADING_CAUSE } from './name';
import { normalizeLine } from './normalize';
import { readTableLine } from './tableLine';

/** Bounds the work per line. A school system's widest export stays below it. */
const MAX_LINE_LENGTH = 5_000;

/** Two full names with a wide gap, as a two-column PDF page is copied. Normalizing removes it. */
const SPACE_ALIGNED_NAMES = /[^\s.,)] [^\s,]+ {3,}[^\s\d]+ [^\s\d]/;

export interface AnalyzedLine extends Line {
  /** Empty if `text` exceeds `MAX_LINE_LENGTH`. */
  normalizedText: string;
  /** Set if the line can be read as a header. */
  header?: Header;
}

export interface ParserState {
  header?: Header;
  listFormat: ListFormat;
  /** The comparison keys of the existing names and of the accepted rows. */
  existingKeys: Set<string>;
}

export function analyzeLine(line: Line): AnalyzedLine {
  const normalizedText = line.text.length > MAX_LINE_LENGTH ? '' : normalizeLine(line.text);
  return { ...line, normalizedText, header: parseHeader(normalizedText) };
}

export function parseStudentLine(
  line: AnalyzedLine,
  state: ParserState,
): StudentFields | ParseFailure {
  const fields = readFields(line, state);
  if ('error' in fields) {
    return fields;
  }
  return fields.name === ''
    ? { error: `The name is missing in ${quoteValue(line.text.trim())}.` }
    : parseFields(fields, state.existingKeys);
}

function readFields(
  { text, normalizedText, header: ownHeader }: AnalyzedLine,
  { header, listFormat }: ParserState,
): RawFields | ParseFailure {
  if (text.length > MAX_LINE_LENGTH) {
    return { error: 'This line is too long. Put one student on each line.' };
  }
  if (ownHeader && !isTableHeader(ownHeader)) {
    return { error: `${quoteValue(normalizedText)} ${HEADING_CAUSE}` };
  }
  if (header && isTableRow(normalizedText, header)) {
    return readTableLine(normalizedText, header);
  }
  return SPACE_ALIGNED_NAMES.test(text)
    ? createTwoStudentsFailure(normalizedText)
    : readListLine(normalizedText, listFormat);
}

/** A student who is typed below a pasted table does not have the table's separator. */
function isTableRow(text: string, header: Header): boolean {
  return (
    isTableHeader(header) && (text.includes(header.separator) || header.columnTypes[0] !== 'name')
  );
}

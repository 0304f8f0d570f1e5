import { getComparisonKey } from '../../utils/text';
import { getUniqueNameByKeys } from './displayName';
import { normalizeLine } from './paste/cells';
import { quoteValue, type ParseFailure } from './paste/failure';
import { parseFields, type StudentFields } from './paste/fields';
import { isTableHeader, parseHeader, type Header } from './paste/header';
import { splitLines, type Line } from './paste/lines';
import { detectListFormat, readListLine, type ListFormat } from './paste/listLine';
import { readTableLine } from './paste/tableLine';
import { MAX_STUDENTS_PER_CLASS } from './student';

export const MAX_ROSTER_TEXT_LENGTH = 100_000;

/** The first header and the list format are detected in this many lines. */
const DETECTION_LINE_COUNT = 100;

export interface ValidRosterRow extends StudentFields {
  lineNumber: number;
}

export interface FlaggedRosterRow extends Line, ParseFailure {}

export type RosterRow = ValidRosterRow | FlaggedRosterRow;

export interface RosterPreview {
  rows: RosterRow[];
  /** The number of lines with content above the first header. They have no row. */
  skippedLineCount: number;
  /** The reason for refusing the whole text. `rows` is then empty. */
  error?: string;
}

interface ParserState {
  header?: Header;
  listFormat: ListFormat;
  /** The comparison keys of the existing names and of the accepted rows. */
  existingKeys: Set<string>;
}

export function isValidRow(row: RosterRow): row is ValidRosterRow {
  return !('error' in row);
}

/** Returns one row per line, except blank, title and header lines. Refused text is one row. */
export function parseRoster(text: string, existingNames: string[]): RosterRow[] {
  const { rows, error } = getRosterPreview(text, existingNames);
  return error === undefined ? rows : [{ lineNumber: 1, text: '', error }];
}

/** Returns the rows of `parseRoster`, with what a preview reports about the text as a whole. */
export function getRosterPreview(text: string, existingNames: string[]): RosterPreview {
  if (text.length > MAX_ROSTER_TEXT_LENGTH) {
    const limit = MAX_ROSTER_TEXT_LENGTH.toLocaleString('en-US');
    const error = `This list has more than ${limit} characters. Paste one class at a time.`;
    return { rows: [], skippedLineCount: 0, error };
  }
  const lines = splitLines(text);
  const headerIndex = getDetectionSample(lines).findIndex(lineText => parseHeader(lineText));
  const skippedLineCount = Math.max(headerIndex, 0);
  return { rows: parseLines(lines.slice(skippedLineCount), existingNames), skippedLineCount };
}

function getDetectionSample(lines: Line[]): string[] {
  return lines.slice(0, DETECTION_LINE_COUNT).map(line => normalizeLine(line.text));
}

function parseLines(lines: Line[], existingNames: string[]): RosterRow[] {
  const state: ParserState = {
    listFormat: detectListFormat(getDetectionSample(lines)),
    existingKeys: new Set(existingNames.map(getComparisonKey)),
  };
  const rows: RosterRow[] = [];
  let studentCount = existingNames.length;

  for (const { lineNumber, text } of lines) {
    // Parsing the rest of a whole school's list would delay each keystroke and import nothing.
    if (studentCount >= MAX_STUDENTS_PER_CLASS && rows.length >= DETECTION_LINE_COUNT) {
      rows.push({ lineNumber, text, error: getClassFullError(text) });
      continue;
    }
    const normalizedText = normalizeLine(text);
    // Exports repeat the header on each page, and a second pasted table brings its own.
    const header = parseHeader(normalizedText, state.header);
    if (header) {
      state.header = header;
      continue;
    }
    const student = parseStudent(normalizedText, state);
    if ('error' in student) {
      rows.push({ lineNumber, text, error: student.error });
    } else if (studentCount >= MAX_STUDENTS_PER_CLASS) {
      rows.push({ lineNumber, text, error: getClassFullError(student.displayName) });
    } else {
      const displayName = getUniqueNameByKeys(student.displayName, state.existingKeys);
      state.existingKeys.add(getComparisonKey(displayName));
      studentCount += 1;
      rows.push({ lineNumber, ...student, displayName });
    }
  }
  return rows;
}

function parseStudent(text: string, state: ParserState): StudentFields | ParseFailure {
  const fields = isTableHeader(state.header)
    ? readTableLine(text, state.header)
    : readListLine(text, state.listFormat);
  if ('error' in fields) {
    return fields;
  }
  return fields.name === ''
    ? { error: `The name is missing in ${quoteValue(text.trim())}.` }
    : parseFields(fields, state.existingKeys);
}

function getClassFullError(value: string): string {
  return `No room for ${quoteValue(value)}. A class can have up to ${MAX_STUDENTS_PER_CLASS} students.`;
}

import { getComparisonKey } from '../../utils/text';
import { getUniqueNameByKeys } from './displayName';
import { quoteValue, type ParseFailure } from './paste/failure';
import type { StudentFields } from './paste/fields';
import { canFollowTitle, canReplaceHeader } from './paste/header';
import { splitLines, type Line } from './paste/lines';
import { detectListFormat } from './paste/listLine';
import {
  analyzeLine,
  parseStudentLine,
  type AnalyzedLine,
  type ParserState,
} from './paste/studentLine';
import { MAX_STUDENTS_PER_CLASS } from './student';

const MAX_ROSTER_TEXT_LENGTH = 100_000;

/** Parsing the rest of a whole school's list would delay each keystroke and import nothing. */
export const MAX_PARSED_LINE_COUNT = 200;

const CLASS_FULL_ERROR = `No room in this class. A class can have up to ${MAX_STUDENTS_PER_CLASS} students.`;
const LINE_COUNT_ERROR = `Only the first ${MAX_PARSED_LINE_COUNT} lines are read. Paste one class of up to ${MAX_STUDENTS_PER_CLASS} students.`;

export interface ValidRosterRow extends StudentFields {
  lineNumber: number;
  /** The pasted name, if it was taken and `displayName` therefore has a suffix. */
  duplicateName?: string;
}

export interface FlaggedRosterRow extends Line, ParseFailure {}

export type RosterRow = ValidRosterRow | FlaggedRosterRow;

export interface RosterPreview {
  rows: RosterRow[];
  /** The number of title lines above the first header. They have no row. */
  skippedLineCount: number;
  /** The reason for refusing the whole text. `rows` is then empty. */
  error?: string;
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
  const allLines = splitLines(text);
  const lines = allLines.slice(0, MAX_PARSED_LINE_COUNT).map(analyzeLine);
  const state: ParserState = {
    listFormat: detectListFormat(lines.map(line => line.normalizedText)),
    existingKeys: new Set(existingNames.map(getComparisonKey)),
  };
  const headerIndex = lines.findIndex(({ header }) => header && canFollowTitle(header));
  const startIndex = Math.max(headerIndex, 0);

  const rowsAboveHeader = lines
    .slice(0, startIndex)
    .filter(line => 'age' in parseStudentLine(line, state))
    .map(line => flagLine(line, getAboveHeaderError(line)));
  const parsedRows = parseLines(lines.slice(startIndex), state, existingNames.length);
  const unparsedRows = allLines
    .slice(MAX_PARSED_LINE_COUNT)
    .map(line => flagLine(line, LINE_COUNT_ERROR));
  return {
    rows: [...rowsAboveHeader, ...parsedRows, ...unparsedRows],
    skippedLineCount: startIndex - rowsAboveHeader.length,
  };
}

function parseLines(lines: AnalyzedLine[], state: ParserState, existingCount: number): RosterRow[] {
  const rows: RosterRow[] = [];
  let studentCount = existingCount;

  for (const line of lines) {
    // Exports repeat the header on each page, and a second pasted table brings its own.
    if (line.header && (line === lines[0] || canReplaceHeader(line.header, state.header))) {
      state.header = line.header;
      continue;
    }
    const student = parseStudentLine(line, state);
    if ('error' in student) {
      rows.push(flagLine(line, student.error));
    } else if (studentCount >= MAX_STUDENTS_PER_CLASS) {
      rows.push(flagLine(line, CLASS_FULL_ERROR));
    } else {
      const displayName = getUniqueNameByKeys(student.displayName, state.existingKeys);
      state.existingKeys.add(getComparisonKey(displayName));
      studentCount += 1;
      const duplicateName = displayName === student.displayName ? undefined : student.displayName;
      rows.push({ lineNumber: line.lineNumber, ...student, displayName, duplicateName });
    }
  }
  return rows;
}

function flagLine({ lineNumber, text }: Line, error: string): FlaggedRosterRow {
  return { lineNumber, text, error };
}

/** Sorting a spreadsheet together with its header row moves students above it. */
function getAboveHeaderError({ normalizedText }: AnalyzedLine): string {
  return `${quoteValue(normalizedText)} is above the header row. Move the header to the top.`;
}

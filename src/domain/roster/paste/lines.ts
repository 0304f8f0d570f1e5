import Papa from 'papaparse';
import { normalizeText } from '../../../utils/text';
import { cleanCell, isMostly } from './values';

export interface Line {
  /** Starts at 1 and counts blank lines. */
  lineNumber: number;
  text: string;
}

/** In order of precedence: a spreadsheet pastes "Ruiz, Ana" between tabs without quotes. */
const SEPARATORS = ['\t', '|', ';', ','] as const;
export type Separator = (typeof SEPARATORS)[number];

const MAX_COLUMN_COUNT = 200;

/** Word pastes a manual line break as a vertical tab. */
const LINE_ENDS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Excludes a ditto mark and an unclosed first cell, whose quote would merge the following lines. */
const CLOSED_QUOTED_CELLS = /(?:^"[^"\t;,]*"|[\t;,](?!"[\t;,\n])(?:"[^"]*")+)(?=[\t;,]|$)/gm;

/** Marks a line break inside a cell. It cannot occur in text whose `LINE_ENDS` are replaced. */
const CELL_LINE_BREAK = '\r';

/** An empty spreadsheet row, a ruled line or Excel's separator declaration. */
const BLANK_LINE = /^[\s;,|"=_:\p{Cc}\p{Cf}-]*(?:sep=.)?$/u;

/** Kangxi radicals, ligatures and Arabic presentation forms from PDFs, and full-width ASCII. */
const COMPATIBILITY_CHARACTERS = /[\u2F00-\u2FD5\uFB00-\uFDF9\uFE70-\uFEFC\uFF01-\uFF5E]+/g;

/** Both ranges start at a multiple of 16, so the last hexadecimal digit is the value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** The emoji selector, Markdown's bold marker and the address of an email recipient. */
const DECORATIONS = /\uFE0F|\*\*| ?<[^\s<>@]+@[^\s<>]+>/g;

/** The gap between two full names on a two-column page, but not that after "First name". */
const WIDE_GAP = /([^\s.,)] [^\s,]+)(?<![Nn]ame|NAME) {3,}(?=[^\s\d,;|]+ [^\s\d])/;

/** The gap before a note that too few lines have to make a column. A dash there flags the name. */
const NOTE_GAP = /^([^\s\d]{2,} \p{L}+)(?<![Nn]ame|NAME) {3,}(?=\p{L})/u;

/** Removed in this order from the start of a line. */
const LIST_MARKERS = [
  /^>[>\s]*/,
  /^(?:[•◦‣⁃∙·●○■□▪▫◆❖►➢➤→✓✔☐☑]|[-–—*+](?!\d))\s*/,
  /^\[[ xX]?\]\s*/,
  // Word pastes a bullet as a private-use character, or as its Latin-1 equivalent and a tab.
  /^(?:[\uF000-\uF0FF]|[ov§Øü]\t)\s*/,
  /^(?:\(?\d{1,3} ?[-–.):、]-?|#\d{1,3}\.?)(?!\d)\s*|^\d{1,2} (?=\p{Lu})/u,
  // Moodle copies an avatar's initials with the name: "ARAna Ruiz".
  /^(\p{Lu})(\p{Lu})(?=\1\p{Ll}.* \2)/u,
  // "A. Ruiz" starts with an initial, so an upper-case letter needs ")", or a tab and a full name.
  /^(?:\(?(?:[A-Za-z]|[ivx]+)\)\s*|(?:[a-z]|[ivx]+)\.\s+(?=\p{Lu})|[A-Z]\.\t(?=\S+ ))/u,
];

/** Returns the lines that have content. A quoted cell with line breaks stays in its first line. */
export function splitLines(text: string): Line[] {
  return text
    .replace(LINE_ENDS, '\n')
    .replace(CLOSED_QUOTED_CELLS, cell => cell.replace(/\n/g, CELL_LINE_BREAK))
    .split('\n')
    .map(record => record.split(CELL_LINE_BREAK))
    .flatMap(parts => parts.map((_, index) => (index === 0 ? parts.join(' ') : '')))
    .map((record, index) => ({ lineNumber: index + 1, text: record }))
    .filter(line => !BLANK_LINE.test(line.text));
}

/** Text from a PDF has runs of spaces between its columns. They become tabs. */
export function normalizeLines(lines: Line[]): Line[] {
  const texts = lines.map(({ text }) => text);
  const isAligned = isMostly(texts, /\S {2,}\S/) && !isMostly(texts, /[\t;|]|,\S|, +\d/);
  return lines.map(line => normalizeLine(line, isAligned));
}

/** Normalizes the text between tabs, and converts quotes, separators and digits to ASCII. */
function normalizeLine(line: Line, isAligned: boolean): Line {
  const text = line.text
    .replace(COMPATIBILITY_CHARACTERS, characters => characters.normalize('NFKC'))
    .replace(DECORATIONS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(WIDE_GAP, '$1 / ')
    .replace(/([^\s,]) {2,}(?=\S)/g, isAligned ? '$1\t' : '$&')
    .replace(NOTE_GAP, '$1 - ')
    .replace(/[^\t]+/g, normalizeText)
    .replace(/[“”„]/g, '"')
    .replace(/،|、(?= ?\d)/g, ',')
    .replace(/؛/g, ';');
  return { ...line, text };
}

export function removeListMarker(text: string): string {
  return LIST_MARKERS.reduce((remainder, marker) => remainder.replace(marker, ''), text);
}

/** A separator in quotes does not count, nor does the semicolon that ends a list item. */
export function detectSeparator(lines: Line[]): Separator {
  const texts = lines.map(({ text }) => text.replace(/"[^"]*"|;$/g, ''));
  return SEPARATORS.find(separator => texts.some(text => text.includes(separator))) ?? ',';
}

/** Splits one normalized line. A misplaced quote stays in its cell. */
export function splitCells(text: string, separator: Separator): string[] {
  // Papa Parse recognizes an opening quote only directly after the delimiter.
  const record = text.split(`${separator} "`).join(`${separator}"`);
  const { data, errors } = Papa.parse<string[]>(record, { delimiter: separator });
  const cells = errors.length === 0 ? data.flat() : text.split(separator);
  return cells.slice(0, MAX_COLUMN_COUNT).map(cell => cleanCell(cell.trim()));
}

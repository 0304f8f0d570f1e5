import { normalizeText } from '../../../utils/text';

/** Kangxi radicals, ligatures and Arabic presentation forms from PDFs, and full-width ASCII. */
const COMPATIBILITY_CHARACTERS = /[\u2F00-\u2FD5\uFB00-\uFDF9\uFE70-\uFEFC\uFF01-\uFF5E]+/g;

/** Direction marks that `normalizeText` keeps, the emoji selector and Markdown's bold marker. */
const FORMATTING_MARKS = /[\u061C\u2066-\u2069]|\uFE0F|\*\*/g;

/** Both ranges start at a multiple of 16, so the last hexadecimal digit is the value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Removed in this order from the start of a line. */
const LIST_MARKERS = [
  // The quote prefix of an email reply.
  /^>[>\s]*/,
  /^(?:[•◦‣⁃∙·●○■□▪▫◆❖►➢➤→✓✔☐☑]|[-–—*+](?!\d))\s*/,
  /^\[[ xX]?\]\s*/,
  // Word pastes a bullet as a private-use character, or as its Latin-1 equivalent and a tab.
  /^(?:[\uF000-\uF0FF]|[ov§Øü]\t)\s*/,
  /^(?:\(?\d{1,3} ?[-–.):、]|#\d{1,3}\.?)(?!\d)\s*/,
  // "A. Ruiz" starts with an initial, so an upper-case letter needs ")", or a tab and a full name.
  /^(?:\(?(?:[A-Za-z]|[ivx]+)\)\s*|(?:[a-z]|[ivx]+)\.\s+(?=\p{Lu})|[A-Z]\.\t(?=\S+ ))/u,
];

/** Normalizes the text between tabs, and converts quotes, separators and digits to ASCII. */
export function normalizeLine(text: string): string {
  return text
    .replace(COMPATIBILITY_CHARACTERS, characters => characters.normalize('NFKC'))
    .replace(FORMATTING_MARKS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[^\t]+/g, normalizeText)
    .replace(/[“”„]/g, '"')
    .replace(/،|、(?= ?\d)/g, ',')
    .replace(/؛/g, ';');
}

export function removeListMarker(text: string): string {
  return LIST_MARKERS.reduce((remainder, marker) => remainder.replace(marker, ''), text);
}

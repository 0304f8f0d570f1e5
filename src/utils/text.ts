/** Control characters, zero-width spaces and direction marks. A joiner inside a word is kept. */
const INVISIBLE_CHARACTERS =
  /[\p{Cc}\u00AD\u061C\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]|^\p{Cf}+$/gu;

/** With the Hangul fillers and the blank Braille pattern, which are drawn as spaces. */
const SPACES = /[\s\u115F\u1160\u2800\u3164\uFFA0]+/;

const APOSTROPHES = /[‘’‛ʼʻ′´`]/g;
const HYPHENS = /[\u2010-\u2015\u2212]/g;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Returns `text` in NFC, trimmed, with single spaces and without invisible characters. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .split(SPACES)
    .map(word => word.replace(INVISIBLE_CHARACTERS, ''))
    .filter(word => word !== '')
    .join(' ');
}

/** Ignores letter case, spacing, Unicode form and the style of an apostrophe or a hyphen. */
export function getComparisonKey(text: string): string {
  return normalizeText(text)
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .normalize('NFKC')
    .toLowerCase();
}

/** Keeps both ends, since long names often differ only at the end. `maxLength` counts code points. */
export function truncateMiddle(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) {
    return text;
  }
  const tailLength = Math.floor((maxLength - 1) / 2);
  const head = codePoints.slice(0, maxLength - 1 - tailLength).join('');
  return `${head.trimEnd()}…${codePoints.slice(-tailLength).join('').trimStart()}`;
}

/** Alphabetical order, with "Blue 2" before "Blue 10". */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}

/** Control characters, zero-width spaces, direction marks and the BOM. Joiners are kept. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Returns `text` in NFC, trimmed, with single spaces and without invisible characters. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .split(/\s+/)
    .map(word => word.replace(INVISIBLE_CHARACTERS, ''))
    .filter(word => word !== '')
    .join(' ');
}

/** Two texts that differ only in letter case, spacing or Unicode form have the same key. */
export function getComparisonKey(text: string): string {
  return normalizeText(text).normalize('NFKC').toLowerCase();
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

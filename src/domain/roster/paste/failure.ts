export interface ParseFailure {
  /** A sentence for the teacher that names the cause and the value. */
  error: string;
}

const MAX_QUOTED_LENGTH = 50;

/** Quotes `value` for an error sentence, truncated to `MAX_QUOTED_LENGTH` code points. */
export function quoteValue(value: string): string {
  const codePoints = Array.from(value);
  return codePoints.length > MAX_QUOTED_LENGTH
    ? `“${codePoints.slice(0, MAX_QUOTED_LENGTH).join('')}…”`
    : `“${value}”`;
}

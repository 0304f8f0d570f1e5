export interface ParseFailure {
  /** A sentence for the teacher that names the cause and the value. */
  error: string;
}

const MAX_QUOTED_LENGTH = 50;

/** Quotes `value` for an error sentence, truncated to `MAX_QUOTED_LENGTH` code points. */
export function quoteValue(value: string): string {
  // A code point has at most two code units, so the rest of a long value is never needed.
  const codePoints = Array.from(value.slice(0, 2 * MAX_QUOTED_LENGTH + 1));
  return codePoints.length > MAX_QUOTED_LENGTH
    ? `“${codePoints.slice(0, MAX_QUOTED_LENGTH).join('')}…”`
    : `“${value}”`;
}

export function createTwoStudentsFailure(value: string): ParseFailure {
  const advice = 'Put one on each line, or add a header row.';
  return { error: `${quoteValue(value)} could be one student or two. ${advice}` };
}

import { isGenerationalSuffix } from '../displayName';
import { nameFieldSchema } from '../student';
import { quoteValue, type ParseFailure } from './failure';

const LETTER = /\p{L}/u;

/** Any character but letters, digits, joiners and the punctuation of names in any script. */
const INVALID_CHARACTER = /[^\p{L}\p{M}\p{Nd}\p{Pd}\p{Cf} .'‘’´`"()·・‧׳״་፡]/u;

export const HEADING_CAUSE = 'looks like a heading or a total, not a student.';
const SENTENCE_CAUSE = 'looks like part of a message, not a student.';

/** Text that passes `nameFieldSchema` and is still no name. The first match gives the cause. */
const INVALID_NAME_RULES = [
  { pattern: /\S@\S/, cause: 'has an email address. Keep only the name.' },
  {
    // The replacement character, and UTF-8 that was decoded as Windows-1252.
    pattern: /\uFFFD|[a-z]Ã|[ÂÃÄÅ][\u00A1-\u00BF]|â€/,
    cause: 'has a letter that was damaged in copying. Type the name again.',
  },
  { pattern: /^[^"]*"[^"]*$/, cause: 'has only one quotation mark. Remove it.' },
  { pattern: /\|/, cause: 'has “|” between its columns. Write it like “Ana Ruiz, 12”.' },
  {
    pattern: /(?:^| )(?:students|pupils|roster|class|school|report|attendance|education)(?: |$)/i,
    cause: HEADING_CAUSE,
  },
  {
    pattern: /\b(?:first|last|student|parent|guardian|teacher) name\b|\bname\W+(?:age|grade)\b/i,
    cause: HEADING_CAUSE,
  },
  { pattern: /^(?:(?:grand )?total|average|teachers?|boys|girls)$/i, cause: HEADING_CAUSE },
  {
    pattern: /^(?:period|grade|year|form|room|team|group)(?: \d| [a-z]$|$)|^(?:page|total) \d/i,
    cause: HEADING_CAUSE,
  },
  {
    pattern: /^(?:hi|hello|dear|good morning|thank you|cheers)(?: |$)|\b(?:thanks|regards)\b/i,
    cause: SENTENCE_CAUSE,
  },
  { pattern: / (?:is|are|by|for|from|of|with|you) /, cause: SENTENCE_CAUSE },
  { pattern: / (?:and|[&/+•·]) |、/, cause: 'looks like two students. Put one on each line.' },
  {
    pattern: /^\d|\d[/.-]\d|(?:[(–—]| -|\baged?) ?\d| \d+\D/i,
    cause: 'has a number in the name. Put an age after a comma, like “Ana Ruiz, 12”.',
  },
  { pattern: / [-–—] |\)$/, cause: 'has a note after the name. Keep only the name.' },
  { pattern: /[-–—]$/, cause: 'ends in a dash. If the name goes on below, put it on one line.' },
  { pattern: /[:=]|^#|^(?:n\/a|null|none|tbd)$/i, cause: "doesn't look like a student's name." },
];

/** Frequent values of a second column, which must not become part of a name. */
const NON_NAME_WORDS = new Set([
  ...['m', 'f', 'male', 'female', 'boy', 'girl', 'student', 'pupil', 'teacher', 'age', 'email'],
  ...['absent', 'present', 'yes', 'no', 'true', 'false', 'n/a', 'null', 'none', 'unknown', 'tbd'],
  ...['five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve', 'thirteen', 'fourteen'],
  ...['fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen'],
]);

export function validateName(name: string): ParseFailure | undefined {
  if (!LETTER.test(name)) {
    return { error: `${quoteValue(name)} has no letters, so it can't be a name.` };
  }
  const issue = nameFieldSchema.safeParse(name).error?.issues[0];
  if (issue) {
    return { error: `${quoteValue(name)} is too long. ${issue.message}.` };
  }
  const rule = INVALID_NAME_RULES.find(({ pattern }) => pattern.test(name));
  if (rule) {
    return { error: `${quoteValue(name)} ${rule.cause}` };
  }
  const [character] = INVALID_CHARACTER.exec(name) ?? [];
  return character === undefined
    ? undefined
    : { error: `${quoteValue(name)} has “${character}”, which isn't part of a name.` };
}

/** Checks that `parts` can be one student's first and last name, in either order. */
export function validateNameParts(parts: string[]): ParseFailure | undefined {
  const invalidPart = parts.find(
    part => !LETTER.test(part) || /[\d@]/.test(part) || NON_NAME_WORDS.has(part.toLowerCase()),
  );
  if (invalidPart !== undefined) {
    const value = quoteValue(invalidPart);
    return { error: `${value} isn't a name or an age. Remove it, or give it a column heading.` };
  }
  // A quoted or tab-separated part can itself be "Last, First".
  const names = parts.flatMap(splitAtCommas).filter(part => !isGenerationalSuffix(part));
  if (names.length > 2) {
    const value = quoteValue(parts.join(', '));
    return {
      error: `${value} has too many parts. Put one student on a line, or add a header row.`,
    };
  }
  return undefined;
}

/** Converts "Ruiz, Ana" to "Ana Ruiz", and returns a name without a comma unchanged. */
export function reorderName(name: string): string | ParseFailure {
  const parts = splitAtCommas(name);
  if (parts.length < 2) {
    return parts[0] ?? name;
  }
  const names = parts.filter(part => !isGenerationalSuffix(part)).reverse();
  return validateNameParts(parts) ?? [...names, ...parts.filter(isGenerationalSuffix)].join(' ');
}

function splitAtCommas(text: string): string[] {
  return text
    .split(',')
    .map(part => part.trim())
    .filter(part => part !== '');
}

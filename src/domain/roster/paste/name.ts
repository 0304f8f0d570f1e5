import { isGenerationalSuffix } from '../displayName';
import { studentSchema } from '../student';
import { quoteValue, type ParseFailure } from './failure';

const LETTER = /\p{L}/u;

/** Text that passes `studentSchema` and is still no name. The first match gives the cause. */
const INVALID_NAME_RULES = [
  { pattern: /\S@\S/, cause: 'has an email address. Keep only the name.' },
  { pattern: /\uFFFD/, cause: 'has a letter that was lost in copying. Type the name again.' },
  { pattern: /^[^"]*"[^"]*$/, cause: 'has only one quotation mark. Remove it.' },
  { pattern: /[;|]/, cause: 'has more than a name. Write it like “Ana Ruiz, 12”.' },
  {
    pattern: /\b(?:students|pupils|roster|class list|name\W+age)\b|^(?:total|average|teachers?)$/i,
    cause: 'looks like a heading or a total, not a student.',
  },
  {
    pattern: /^(?:class|period|grade|year|form|room|page|total|parent|teacher) (?:\d|name)/i,
    cause: 'looks like a heading or a total, not a student.',
  },
  {
    pattern: /^\d|\d[/.-]\d|(?:[(–—]| -|\baged?) ?\d|\d ?(?:years?|yrs?|yo)\b/i,
    cause: 'has a number in the name. Put an age after a comma, like “Ana Ruiz, 12”.',
  },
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
  const rule = INVALID_NAME_RULES.find(({ pattern }) => pattern.test(name));
  if (rule) {
    return { error: `${quoteValue(name)} ${rule.cause}` };
  }
  const issue = studentSchema.shape.displayName.safeParse(name).error?.issues[0];
  return issue && { error: `${quoteValue(name)} is too long. ${issue.message}.` };
}

/** Checks that `parts` can be one student's first and last name, in either order. */
export function validateNameParts(parts: string[]): ParseFailure | undefined {
  const invalidPart = parts.find(
    part => !LETTER.test(part) || /[\d@]/.test(part) || NON_NAME_WORDS.has(part.toLowerCase()),
  );
  if (invalidPart !== undefined) {
    const value = quoteValue(invalidPart);
    return { error: `${value} isn't part of a name. Remove it, or add a header row.` };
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

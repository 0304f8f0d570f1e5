import { normalizeText } from '../../utils/text';
import { isGenerationalSuffix } from './displayName';
import type { Student } from './student';

const LETTERS = /\p{L}/gu;

/** For a name that has no visible character. */
const FALLBACK_INITIALS = '?';

/** Initials are projected, so a third letter must not turn them into one of these. */
const OFFENSIVE_WORDS = new Set(
  'ape ass bra bum cow cum die dik dog fag fat fuc fuk gay hag hoe jap jew nig pee pig poo rat sex sob tit wee'.split(
    ' ',
  ),
);

/**
 * Returns the first letters of the first and last word. If `existingInitials` contains them, another
 * letter is added. A suffix such as "2" or "Jr." does not count as a word.
 */
export function deriveInitials(displayName: string, existingInitials: string[]): string {
  const name = normalizeText(displayName);
  const [firstWord, ...otherWords] = name
    .split(' ')
    .filter((word, index) => index === 0 || !isGenerationalSuffix(word))
    .map(word => word.match(LETTERS))
    .filter(letters => letters !== null);
  const lastWord = otherWords.pop();

  if (firstWord === undefined) {
    return Array.from(name)[0] ?? FALLBACK_INITIALS;
  }
  const [shortest, ...longer] = listCandidates(firstWord, lastWord);
  const candidates = [shortest, ...longer.filter(text => !OFFENSIVE_WORDS.has(text.toLowerCase()))];
  return candidates.find(text => !existingInitials.includes(text)) ?? shortest;
}

/** Returns the initials that two or more of `students` share. Letter case counts. */
export function findDuplicateInitials(students: Pick<Student, 'initials'>[]): Set<string> {
  const allInitials = students.map(student => student.initials);
  return new Set(allInitials.filter((initials, index) => allInitials.indexOf(initials) < index));
}

/** "Alex Reed" gives AR, ARe and AlR. "Emma" gives E, Em and Emm. */
function listCandidates(
  firstWord: RegExpMatchArray,
  lastWord: RegExpMatchArray | undefined,
): [string, ...string[]] {
  const first = capitalizeLetter(firstWord[0]);
  const firstTwo = first + lowercaseLetter(firstWord[1]);
  if (lastWord === undefined) {
    return [first, firstTwo, firstTwo + lowercaseLetter(firstWord[2])];
  }
  const last = capitalizeLetter(lastWord[0]);
  return [first + last, first + last + lowercaseLetter(lastWord[1]), firstTwo + last];
}

/** Returns at most one code point, although lower-casing "İ" adds a combining dot. */
function lowercaseLetter(letter = ''): string {
  return Array.from(letter.toLowerCase())[0] ?? '';
}

/** Returns one code point, although upper-casing can add more: "ß" becomes "SS". */
function capitalizeLetter(letter: string): string {
  return Array.from(letter.toUpperCase())[0] ?? letter;
}
